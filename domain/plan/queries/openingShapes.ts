import { memoizeByIdentity } from '@/utils/memoize';
import { getDistanceAlong } from '../../geometry/direction';
import type { Segment } from '../../geometry/segment';
import { offsetPoint, scaleVector } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { getSide } from '../graph/floorLayout';
import type { FloorLayout } from '../graph/floorLayout';
import type { HalfEdge } from '../graph/wallGraph';
import type { DoorSwing, OpeningMeasurement, OpeningShape, WallShape } from '../measurementTypes';
import type { Floor, Opening, SegmentEnd } from '../types';
import { findRoomFaceOfEdge, getRoomLayout } from './roomLayout';
import type { RoomLayout } from './roomLayout';
import { getWallShapesByLayout } from './wallShapes';

/** Distances along a wall's centreline from its start vertex. */
export type Span = { start: number; end: number };

export type OpeningExtent = Pick<Opening, 'offset' | 'width'>;

const SAME_LENGTH_TOLERANCE = 0.001;

const latestShapes = new WeakMap<Opening, OpeningShape>();
const getOpeningShapesByLayout = memoizeByIdentity((roomLayout: RoomLayout) =>
  memoizeByIdentity((openings: Opening[]) => buildOpeningShapes(roomLayout, openings)),
);

/** In the order of `floor.openings`. An opening that an edit did not touch keeps its `OpeningShape` object. */
export function getOpeningShapes(floor: Floor): OpeningShape[] {
  return getOpeningShapesByLayout(getRoomLayout(floor))(floor.openings);
}

/** Returns the stretch of the wall that is clear of corners and junctions on both sides. */
export function getClearSpan(layout: FloorLayout, edge: HalfEdge): Span {
  const { start, direction, length } = edge;
  const side = getSide(layout, edge);
  const twinSide = getSide(layout, edge.twin);
  return {
    start: Math.max(
      0,
      getDistanceAlong(start, direction, side.start),
      getDistanceAlong(start, direction, twinSide.end),
    ),
    end: Math.min(
      length,
      getDistanceAlong(start, direction, side.end),
      getDistanceAlong(start, direction, twinSide.start),
    ),
  };
}

export function getOpeningSegment(
  { offset, width }: OpeningExtent,
  wall: { start: Point; direction: Point },
): Segment {
  return {
    start: offsetPoint(wall.start, wall.direction, offset),
    end: offsetPoint(wall.start, wall.direction, offset + width),
  };
}

/** Returns the side of the wall that an opening's distances are measured on: the shorter room face. */
export function getReferenceEdge(roomLayout: RoomLayout, edge: HalfEdge): HalfEdge {
  const length = findRoomFaceOfEdge(roomLayout, edge)?.length ?? Infinity;
  const twinLength = findRoomFaceOfEdge(roomLayout, edge.twin)?.length ?? Infinity;
  return twinLength < length - SAME_LENGTH_TOLERANCE ? edge.twin : edge;
}

/** `openingId` must be on the floor. `startCorner` is the corner towards the wall's start vertex. */
export function measureOpening(floor: Floor, openingId: string): OpeningMeasurement {
  const opening = floor.openings.find(({ id }) => id === openingId);
  if (!opening) throw new Error(`measureOpening: no opening has the id "${openingId}"`);
  const roomLayout = getRoomLayout(floor);
  const edge = roomLayout.layout.edgeByWallId.get(opening.wallId)!;
  const referenceEdge = getReferenceEdge(roomLayout, edge);
  const face = findRoomFaceOfEdge(roomLayout, referenceEdge) ?? getSide(roomLayout.layout, referenceEdge);
  const [startCorner, endCorner] = referenceEdge === edge ? [face.start, face.end] : [face.end, face.start];
  const { start, end } = getOpeningSegment(opening, edge);
  return {
    startCorner,
    endCorner,
    startDistance: getDistanceAlong(startCorner, edge.direction, start),
    endDistance: getDistanceAlong(end, edge.direction, endCorner),
  };
}

function buildOpeningShapes(roomLayout: RoomLayout, openings: Opening[]): OpeningShape[] {
  const wallShapes = getWallShapesByLayout(roomLayout);
  return openings.map((opening) => {
    const wallShape = wallShapes[roomLayout.layout.edgeByWallId.get(opening.wallId)!.wallIndex];
    const latest = latestShapes.get(opening);
    if (latest?.wallShape === wallShape) return latest;
    const segment = getOpeningSegment(opening, wallShape);
    const swings = getDoorSwings(opening, wallShape, segment);
    const shape = { opening, wallShape, start: segment.start, end: segment.end, swings };
    latestShapes.set(opening, shape);
    return shape;
  });
}

/** The hinges are on the face of the wall that the door opens towards. */
function getDoorSwings(
  opening: Opening,
  { wall, direction, normal }: WallShape,
  segment: Segment,
): DoorSwing[] {
  if (opening.swingLeafCount === 0) return [];
  const hingeEnds: SegmentEnd[] = opening.swingLeafCount === 2 ? ['start', 'end'] : [opening.hingeSide];
  const openDirection = opening.swingSide === 'inside' ? normal : scaleVector(normal, -1);
  return hingeEnds.map((hingeEnd) => ({
    hinge: offsetPoint(segment[hingeEnd], openDirection, wall.thickness / 2),
    radius: opening.width / opening.swingLeafCount,
    closedDirection: hingeEnd === 'start' ? direction : scaleVector(direction, -1),
    openDirection,
  }));
}
