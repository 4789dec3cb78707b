import { memoizeByIdentity } from '@/utils/memoize';
import { getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { EPSILON } from '../../geometry/vector';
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

/** The openings of one wall, sorted by offset, with the corners that position them. */
type WallOpenings = {
  anchoredOpenings: { opening: Opening; anchor: FaceEnd; distance: number }[];
  startCorners: FaceEnd[];
  endCorners: FaceEnd[];
};

/** Independent of the model's values, so the frames of a drag share it. */
const getWallOpeningsByModel = memoizeByIdentity((model: LineModel) =>
  memoizeByIdentity((edge: HalfEdge) => findWallOpenings(model, edge)),
);

/** Returns where the openings near the moved nodes are at the model's current values. */
export function moveOpenings(model: LineModel): MovedOpenings {
  const moved: MovedOpenings = { segmentByOpening: new Map(), slidCount: 0 };
  const getWallOpenings = getWallOpeningsByModel(model);
  findAffectedEdges(model).forEach((edge) => {
    const wallOpenings = getWallOpenings(edge);
    if (wallOpenings) moveWallOpenings(model, edge, wallOpenings, moved);
  });
  return moved;
}

function findWallOpenings(model: LineModel, edge: HalfEdge): WallOpenings | null {
  const openings = getOpeningsByWallId(model.floor.openings).get(edge.wall.id);
  if (!openings) return null;
  const anchoredOpenings = [...openings]
    .sort((a, b) => a.offset - b.offset)
    .map((opening) => {
      const anchor = getAnchorCorner(model, edge, opening.anchorEnd);
      const distance = opening.offset - getDistanceAlong(edge.start, edge.direction, anchor.initialPoint);
      return { opening, anchor, distance };
    });
  return {
    anchoredOpenings,
    startCorners: getCornersAtStart(model, edge),
    endCorners: getCornersAtStart(model, edge.twin),
  };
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

function moveWallOpenings(
  model: LineModel,
  edge: HalfEdge,
  { anchoredOpenings, startCorners, endCorners }: WallOpenings,
  moved: MovedOpenings,
): void {
  const axis = {
    start: getCurrentLine(getLine(model, edge)).origin,
    direction: getCurrentDirection(model, edge),
  };
  const getCornerOffset = (corner: FaceEnd) =>
    getDistanceAlong(axis.start, axis.direction, getSurfacePoint(model, corner));

  const extents = anchoredOpenings.map(({ opening, anchor, distance }) => ({
    offset: getCornerOffset(anchor) + distance,
    width: opening.width,
  }));
  const offsets = packOpenings(extents, {
    start: Math.max(...startCorners.map(getCornerOffset)),
    end: Math.min(...endCorners.map(getCornerOffset)),
  });
  anchoredOpenings.forEach(({ opening }, index) => {
    const offset = offsets[index];
    if (Math.abs(offset - extents[index].offset) > EPSILON) moved.slidCount++;
    moved.segmentByOpening.set(opening, getOpeningSegment({ offset, width: opening.width }, axis));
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
