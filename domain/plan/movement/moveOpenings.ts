import { getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { EPSILON } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { packOpenings } from '../editing/placeOpenings';
import { getRunEdges } from '../graph/wallGraph';
import type { HalfEdge } from '../graph/wallGraph';
import { getOpeningSegment, getReferenceEdge } from '../queries/openingShapes';
import type { Opening, SegmentEnd } from '../types';
import { createFaceEnd, getSurfacePoint } from './faceEnd';
import type { FaceEnd } from './faceEnd';
import { getCurrentDirection, getCurrentLine, isNodeMoved } from './lineGeometry';
import { getLine } from './lineModel';
import type { LineModel } from './lineModel';
import { getCornersAtStart, getOpeningsByWallId } from './requirements';

/** `slidCount` openings could not keep their distance from their anchor corner. */
type MovedOpenings = { segmentByOpening: Map<Opening, Segment>; slidCount: number };

/** Returns where the openings near the moved nodes are at the model's current values. */
export function moveOpenings(model: LineModel): MovedOpenings {
  const moved: MovedOpenings = { segmentByOpening: new Map(), slidCount: 0 };
  const openingsByWallId = getOpeningsByWallId(model.floor.openings);
  for (const edge of findAffectedEdges(model)) {
    const openings = openingsByWallId.get(edge.wall.id);
    if (openings) moveWallOpenings(model, edge, openings, moved);
  }
  return moved;
}

/** An opening is measured from a corner of its face, which can be several walls away. */
function findAffectedEdges(model: LineModel): Set<HalfEdge> {
  const { edges, outgoingByVertexId } = model.roomLayout.layout;
  const affectedEdges = new Set<HalfEdge>();
  const addRun = (member: HalfEdge) =>
    getRunEdges(member).forEach(({ wallIndex }) => affectedEdges.add(edges[wallIndex]));
  model.nodes.filter(isNodeMoved).forEach(({ vertex }) =>
    outgoingByVertexId.get(vertex.id)!.forEach((edge) => {
      addRun(edge);
      addRun(edge.twin);
    }),
  );
  return affectedEdges;
}

function moveWallOpenings(model: LineModel, edge: HalfEdge, openings: Opening[], moved: MovedOpenings): void {
  const axis = {
    start: getCurrentLine(getLine(model, edge)).origin,
    direction: getCurrentDirection(model, edge),
  };
  const getOffsetOf = (point: Point) => getDistanceAlong(axis.start, axis.direction, point);
  const getCornerOffset = (corner: FaceEnd) => getOffsetOf(getSurfacePoint(model, corner));

  const sorted = [...openings].sort((a, b) => a.offset - b.offset);
  const anchored = sorted.map((opening) => {
    const anchor = getAnchorCorner(model, edge, opening.anchorEnd);
    const distance = opening.offset - getDistanceAlong(edge.start, edge.direction, anchor.initialPoint);
    return { ...opening, offset: getCornerOffset(anchor) + distance };
  });
  const offsets = packOpenings(anchored, {
    start: Math.max(...getCornersAtStart(model, edge).map(getCornerOffset)),
    end: Math.min(...getCornersAtStart(model, edge.twin).map(getCornerOffset)),
  });
  sorted.forEach((opening, index) => {
    if (Math.abs(offsets[index] - anchored[index].offset) > EPSILON) moved.slidCount++;
    moved.segmentByOpening.set(opening, getOpeningSegment({ ...opening, offset: offsets[index] }, axis));
  });
}

function getAnchorCorner(model: LineModel, edge: HalfEdge, anchorEnd: SegmentEnd): FaceEnd {
  const referenceEdge = getReferenceEdge(model.roomLayout, edge);
  const runEdges = getRunEdges(referenceEdge);
  const isAtRunEnd = (anchorEnd === 'end') === (referenceEdge === edge);
  return isAtRunEnd
    ? createFaceEnd(model, runEdges[runEdges.length - 1], 'end')
    : createFaceEnd(model, runEdges[0], 'start');
}
