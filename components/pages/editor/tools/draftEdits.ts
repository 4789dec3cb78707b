import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { intersectSegments } from '@/domain/geometry/segment';
import type { Segment } from '@/domain/geometry/segment';
import {
  addVectors,
  EPSILON,
  getDirection,
  getDistance,
  getDotProduct,
  getMidpoint,
  subtractVectors,
} from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { WallFace } from '@/domain/plan/measurementTypes';
import { alignOpenOutline } from '@/domain/plan/snapping/alignOutline';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import { pickFace, pickWall } from '@/domain/plan/snapping/picking';
import { createAxisLines, getWallCenterlines, getWallSideLines } from '@/domain/plan/snapping/snapLines';
import type { SnapLine } from '@/domain/plan/snapping/snapLines';
import { X_AXIS } from '@/domain/plan/snapping/snapPoint';
import { getStretchedEnd } from '@/domain/plan/snapping/stretchEdge';
import type { Floor } from '@/domain/plan/types';
import { roundToStep } from '@/utils/numbers';

/** The points of a `freeRoom` draft are inside corners; those of a `wall` draft are on the centreline. */
export type DraftKind = 'freeRoom' | 'wall';

export const MIN_ROOM_POINT_COUNT = 3;

/** Metres. Absorbs the rounding of a point snapped to a wall side. */
const WALL_CONTACT_TOLERANCE = 0.001;

export function getDraftSnapLines(floors: Floor[], kind: DraftKind): SnapLine[] {
  return kind === 'wall' ? getWallCenterlines(floors) : getWallSideLines(floors);
}

export function getDraftEdges(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index], end }));
}

/** Returns the part of `edge` that a tape measures: a wall's length starts at the face of the wall it leaves. */
export function getMeasuredEdge(floor: Floor, kind: DraftKind, edge: Segment): Segment {
  if (kind === 'freeRoom') return edge;
  const [start, end] = alignOpenOutline(floor, { points: [edge.start, edge.end], lockedEdgeIndices: [] });
  return { start, end };
}

/** Returns the first point where two edges that are not consecutive meet. */
export function findDraftCrossing(points: Point[]): Point | null {
  const edges = getDraftEdges(points);
  for (let index = 2; index < edges.length; index++) {
    for (const earlierEdge of edges.slice(0, index - 1)) {
      const crossing = intersectSegments(edges[index], earlierEdge);
      if (crossing) return crossing;
    }
  }
  return null;
}

export function isOnWall(floor: Floor, point: Point): boolean {
  return pickWall(floor, point, WALL_CONTACT_TOLERANCE) !== null;
}

function alignDraft(floor: Floor, kind: DraftKind, outline: Outline): Outline {
  return kind === 'freeRoom' ? { ...outline, points: alignOpenOutline(floor, outline) } : outline;
}

export function appendDraftPoint(floor: Floor, kind: DraftKind, outline: Outline, point: Point): Outline {
  return alignDraft(floor, kind, { ...outline, points: [...outline.points, point] });
}

/** The two edges at the moved point lose their typed lengths. */
export function moveDraftPoint(
  { points, lockedEdgeIndices }: Outline,
  pointIndex: number,
  point: Point,
): Outline {
  return {
    points: points.map((other, index) => (index === pointIndex ? point : other)),
    lockedEdgeIndices: lockedEdgeIndices.filter((index) => index !== pointIndex && index !== pointIndex - 1),
  };
}

/** Stretches an edge to `length` and locks it. The points after it move with its end. */
export function setDraftEdgeLength(
  floor: Floor,
  kind: DraftKind,
  { points, lockedEdgeIndices }: Outline,
  { edgeIndex, length }: { edgeIndex: number; length: number },
): Outline {
  const edge = getDraftEdges(points)[edgeIndex];
  const lines = [
    ...getDraftSnapLines([floor], kind),
    ...points.slice(0, edgeIndex).flatMap((point) => createAxisLines(point, X_AXIS)),
  ];
  const end = getStretchedEnd(
    { start: getMeasuredEdge(floor, kind, edge).start, end: edge.end },
    length,
    lines,
  );
  const displacement = subtractVectors(end, edge.end);
  return {
    points: points.map((point, index) => (index > edgeIndex ? addVectors(point, displacement) : point)),
    lockedEdgeIndices: [...lockedEdgeIndices.filter((index) => index !== edgeIndex), edgeIndex],
  };
}

/** Makes the measured length of the last edge a multiple of `lengthStep`, without locking it. */
export function roundLastEdge(floor: Floor, kind: DraftKind, outline: Outline, lengthStep: number): Outline {
  const edge = getDraftEdges(outline.points).pop();
  if (!edge) return outline;
  const { start } = getMeasuredEdge(floor, kind, edge);
  const length = Math.max(roundToStep(getDistance(start, edge.end), lengthStep), WALL_LENGTH_RANGE.min);
  const edgeIndex = outline.points.length - 2;
  return { ...outline, points: setDraftEdgeLength(floor, kind, outline, { edgeIndex, length }).points };
}

export function findFaceAlong(floor: Floor, { start, end }: Segment): WallFace | null {
  const midpoint = getMidpoint(start, end);
  const pick = pickWall(floor, midpoint, WALL_CONTACT_TOLERANCE);
  return pick && pickFace(floor, pick, midpoint);
}

/** Returns the room face that a wall's `edge` starts on, if it heads into that room. */
export function findStartFace(floor: Floor, edge: Segment): WallFace | null {
  const { start } = getMeasuredEdge(floor, 'wall', edge);
  const pick = pickWall(floor, start, WALL_CONTACT_TOLERANCE);
  const face = pick && pickFace(floor, pick, start);
  return face?.roomId && getDotProduct(face.normal, getDirection(edge.start, edge.end)) > EPSILON
    ? face
    : null;
}
