import { memoizeByIdentity } from '@/utils/memoize';
import { doBoundsOverlap, expandBounds, getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import { getBoxBounds } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { isPointInPolygon } from '../geometry/polygon';
import { getDistanceToSegment } from '../geometry/segment';
import { arePointsEqual, getMidpoint } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import type { RoomMeasurement, WallShape } from '../plan/measurementTypes';
import { findRoomAt, findRoomMeasurement } from '../plan/queries/rooms';
import { getWallShapes } from '../plan/queries/wallShapes';
import type { Floor } from '../plan/types';
import { findWallBodyAt, findWallsInBounds, getWallEdges } from './wallBodies';

export type RegionEdge = { box: OrientedBox; bounds: Bounds };

/** The space in which an item moves: one room, or everything outside the rooms. */
export type Region = {
  roomId: string | null;
  bounds: Bounds;
  /** The wall edges that an item in the region can touch. */
  edges: RegionEdge[];
  containsPoint: (point: Point) => boolean;
};

const UNBOUNDED: Bounds = { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity };
/** Metres. A room's walls only touch its bounds, so rounding error could otherwise exclude one. */
const WALL_SEARCH_MARGIN = 0.01;
const EDGE_KEY_STEPS_PER_METRE = 1e5;

const getRegionCache = memoizeByIdentity((_shapes: WallShape[]) => new Map<string | null, Region>());

/** A `roomId` that is null or names no room gives the outside region. */
export function getRegion(floor: Floor, roomId: string | null): Region {
  const cache = getRegionCache(getWallShapes(floor));
  const region = cache.get(roomId) ?? createRegion(floor, findRoomMeasurement(floor, roomId));
  cache.set(roomId, region);
  return region;
}

/** Returns the room at `point`. A point inside a wall belongs to the room on the wall's nearer side. */
export function findRoomIdNear(floor: Floor, point: Point): string | null {
  const room = findRoomAt(floor, point);
  if (room) return room.id;
  const shape = findWallBodyAt(floor, point);
  if (!shape) return null;
  const { inside, outside } = shape;
  const isInsideNearer = getDistanceToSegment(point, inside) <= getDistanceToSegment(point, outside);
  return isInsideNearer ? (inside.roomId ?? outside.roomId) : (outside.roomId ?? inside.roomId);
}

export function getRegionAt(floor: Floor, point: Point): Region {
  return getRegion(floor, findRoomIdNear(floor, point));
}

export function findRegionEdges(region: Region, bounds: Bounds): OrientedBox[] {
  return region.edges.filter((edge) => doBoundsOverlap(edge.bounds, bounds)).map((edge) => edge.box);
}

function createRegion(floor: Floor, room: RoomMeasurement | undefined): Region {
  const roomId = room?.id ?? null;
  const bounds = room ? getBounds(room.outline) : UNBOUNDED;
  // A thick wall can reach through a thin one into a room that it does not bound.
  const shapes = findWallsInBounds(floor, expandBounds(bounds, WALL_SEARCH_MARGIN)).filter(
    ({ inside, outside, outline }) =>
      inside.roomId === roomId ||
      outside.roomId === roomId ||
      (room !== undefined && outline.some((corner) => isPointInPolygon(corner, room))),
  );
  const edges = removeSharedEdges(shapes.flatMap((shape) => getEdgesFacingRoom(shape, roomId)));
  return {
    roomId,
    bounds,
    edges: edges.map((box) => ({ box, bounds: getBoxBounds(box) })),
    containsPoint: (point) =>
      (room ? isPointInPolygon(point, room) : !findRoomAt(floor, point)) && !findWallBodyAt(floor, point),
  };
}

function getEdgesFacingRoom(shape: WallShape, roomId: string | null): OrientedBox[] {
  const farSides = [shape.inside, shape.outside].filter((side) => side.roomId !== roomId);
  if (farSides.length !== 1) return getWallEdges(shape);
  const farSideCenter = getMidpoint(farSides[0].start, farSides[0].end);
  return getWallEdges(shape).filter((edge) => !arePointsEqual(edge.center, farSideCenter));
}

/** An edge that two wall bodies share is a mitre inside their junction, which no item can reach. */
function removeSharedEdges(edges: OrientedBox[]): OrientedBox[] {
  const edgesByKey = new Map<string, OrientedBox>();
  for (const edge of edges) {
    const key = [edge.center.x, edge.center.y, edge.halfWidth]
      .map((value) => Math.round(value * EDGE_KEY_STEPS_PER_METRE))
      .join();
    if (!edgesByKey.delete(key)) edgesByKey.set(key, edge);
  }
  return [...edgesByKey.values()];
}
