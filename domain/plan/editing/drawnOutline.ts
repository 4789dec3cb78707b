import { MAX_WALL_COUNT, WALL_LENGTH_RANGE } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { areDirectionsEqual, areParallel } from '../../geometry/direction';
import { reverseSegment } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import { findSegmentContact } from '../../geometry/segmentContact';
import { arePointsEqual, getDirection, getDistance } from '../../geometry/vector';
import { acceptEdit } from '../editResult';
import type { EditError, EditResult } from '../editResult';
import { findRangeError } from '../limits';
import type { WallFace } from '../measurementTypes';
import { getWallFaces, resolveFace } from '../queries/wallFaces';
import type { Floor, LengthConstraint } from '../types';
import { releaseBrokenConstraints } from './finishEdit';

/** Edge `i` runs from corner `i` to the next corner. */
export type DrawnRoomOptions = { lockedEdgeIndices?: number[] };

/** Removes the floating-point error of a length that was typed and then turned into coordinates. */
const LENGTH_DECIMAL_COUNT = 9;

export function reversePath(edges: Segment[]): Segment[] {
  return edges.map(reverseSegment).reverse();
}

/** Drops repeated points and joins consecutive edges that have one direction. */
export function simplifyPath(edges: Segment[], isClosed: boolean): Segment[] {
  const simplified: Segment[] = [];
  for (const edge of edges.filter(({ start, end }) => !arePointsEqual(start, end))) {
    const previous = simplified[simplified.length - 1];
    if (previous && haveSameDirection(previous, edge)) previous.end = edge.end;
    else simplified.push({ ...edge });
  }
  if (
    isClosed &&
    simplified.length > 1 &&
    haveSameDirection(simplified[simplified.length - 1], simplified[0])
  ) {
    simplified[0].start = simplified.pop()!.start;
  }
  return simplified;
}

export function findPathError(edges: Segment[], isClosed: boolean): EditError | null {
  if (edges.length > MAX_WALL_COUNT) return { code: 'tooManyWalls', count: MAX_WALL_COUNT };
  for (let index = 0; index < edges.length; index++) {
    for (let otherIndex = index + 1; otherIndex < edges.length; otherIndex++) {
      const isClosingPair = isClosed && index === 0 && otherIndex === edges.length - 1;
      const position =
        otherIndex === index + 1 || isClosingPair
          ? findReversal(edges[index], edges[otherIndex], isClosingPair)
          : findSegmentContact(edges[index], edges[otherIndex]);
      if (position) return { code: 'outlineCrossesItself', position };
    }
  }
  const lengths = edges.map(({ start, end }) => getDistance(start, end));
  return (
    findRangeError(Math.min(...lengths), WALL_LENGTH_RANGE, 'wallLengthOutOfRange') ??
    findRangeError(Math.max(...lengths), WALL_LENGTH_RANGE, 'wallLengthOutOfRange')
  );
}

/** Locks each of `edges` that became a wall face with the drawn length. The room is on their right. */
export function lockDrawnEdges(result: EditResult, edges: Segment[]): EditResult {
  if (!result.ok || edges.length === 0) return result;
  const { floor, notices } = result;
  const constraints = edges.flatMap((edge) => createConstraint(floor, edge) ?? []);
  const lengthConstraints = constraints.reduce(replaceConstraint, floor.lengthConstraints);
  return acceptEdit(releaseBrokenConstraints({ ...floor, lengthConstraints }), notices);
}

/** A constraint between the same two vertices keeps its id and takes the new length. */
export function replaceConstraint(
  constraints: LengthConstraint[],
  constraint: LengthConstraint,
): LengthConstraint[] {
  const replaced = constraints.find(
    ({ startVertexId, endVertexId }) =>
      startVertexId === constraint.startVertexId && endVertexId === constraint.endVertexId,
  );
  if (!replaced) return [...constraints, constraint];
  if (replaced.length === constraint.length) return constraints;
  return constraints.map((other) =>
    other === replaced ? { ...replaced, length: constraint.length } : other,
  );
}

function createConstraint(floor: Floor, edge: Segment): LengthConstraint | null {
  const faces = getWallFaces(floor).filter((face) => haveSameDirection(face, edge));
  const first = faces.find((face) => arePointsEqual(face.start, edge.start));
  const last = faces.find((face) => arePointsEqual(face.end, edge.end));
  if (!first || !last) return null;
  const getEdges = (face: WallFace) => resolveFace(floor, face.id)!.edges;
  const lastEdges = getEdges(last);
  return {
    id: createId(),
    floorId: floor.id,
    startVertexId: getEdges(first)[0].start.id,
    endVertexId: lastEdges[lastEdges.length - 1].end.id,
    length: Number(getDistance(edge.start, edge.end).toFixed(LENGTH_DECIMAL_COUNT)),
  };
}

function haveSameDirection(a: Segment, b: Segment): boolean {
  return areDirectionsEqual(getDirection(a.start, a.end), getDirection(b.start, b.end));
}

/** Consecutive edges of a simplified path are parallel only where the path turns back on itself. */
function findReversal(edge: Segment, other: Segment, isClosingPair: boolean) {
  if (!areParallel(getDirection(edge.start, edge.end), getDirection(other.start, other.end))) return null;
  return isClosingPair ? edge.start : edge.end;
}
