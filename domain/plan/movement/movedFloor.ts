import { getBounds } from '../../geometry/bounds';
import { isPointInPolygon } from '../../geometry/polygon';
import { EPSILON, arePointsEqual } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import { findItemsInBounds } from '../../furniture/stacking';
import type { FurnitureItem } from '../../furniture/types';
import { updateRoomShape } from '../editing/reconcileRooms';
import { reuseArray, updateRecord } from '../editing/records';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditError, EditResult } from '../editResult';
import type { ClearRegion } from '../graph/clearRegion';
import { getFloorLayout } from '../graph/floorLayout';
import type { BoundedFace, FloorLayout, FloorWalls } from '../graph/floorLayout';
import { findWallCrossing } from '../graph/wallCrossing';
import type { HalfEdge } from '../graph/wallGraph';
import { findPositionError, findWallCountError } from '../limits';
import { findBoundedFaceOfRoom } from '../queries/roomLayout';
import { getExteriorRings } from '../queries/wallShapes';
import type { Floor, Room, Vertex } from '../types';

/** Returns the bounded face of the moved floor that `room` became. */
type FindMovedFace = (layout: FloorLayout, room: Room, previousFace: BoundedFace) => BoundedFace | undefined;

/**
 * Returns `previous` with the moved `records`, its rooms remeasured and the furniture of rooms that moved
 * whole carried along. Refuses a move that crosses walls, or that collapses, pinches or creates a room.
 */
export function createMovedFloor(
  previous: Floor,
  { vertices, walls }: FloorWalls,
  findMovedFace: FindMovedFace,
): EditResult {
  const limitError = findWallCountError({ vertices, walls }) ?? findPositionError(vertices);
  if (limitError) return refuseEdit(limitError);
  // A wall whose ends were welded into one vertex has no direction, so no layout can be built with it.
  if (walls.some((wall) => wall.startVertexId === wall.endVertexId))
    return refuseEdit({ code: 'roomCollapses' });
  const previousLayout = getFloorLayout(previous);
  const layout = getFloorLayout({ vertices, walls });
  const crossingError = findCrossingError(previousLayout, layout);
  if (crossingError) return refuseEdit(crossingError);

  const unmatchedFaces = new Set(layout.boundedFaces);
  const rooms: Room[] = [];
  const carriedItems: [FurnitureItem, Point][] = [];
  for (const room of previous.rooms) {
    const previousFace = findBoundedFaceOfRoom(previousLayout, room)!;
    const previousRegion = previousFace.region;
    const boundedFace = findMovedFace(layout, room, previousFace);
    if (!boundedFace || !unmatchedFaces.delete(boundedFace)) return refuseEdit({ code: 'roomCollapses' });
    if (boundedFace.region === previousRegion) {
      rooms.push(room);
      continue;
    }
    if (isRegionObstructed(previousRegion, boundedFace.region)) return refuseEdit({ code: 'wallsCross' });
    rooms.push(updateRoomShape(room, boundedFace));
    carriedItems.push(...findCarriedItems(previous, previousRegion, boundedFace.region));
  }
  if (unmatchedFaces.size > 0) return refuseEdit({ code: 'wallsCross' });
  const furniture = carryFurniture(previous.furniture, new Map(carriedItems));
  return acceptEdit(
    updateRecord(previous, { vertices, walls, rooms: reuseArray(previous.rooms, rooms), furniture }),
  );
}

export function translateVertices(vertices: Vertex[], vertexIds: Set<string>, displacement: Point): Vertex[] {
  return vertices.map((vertex) =>
    vertexIds.has(vertex.id) ? translateRecord(vertex, displacement) : vertex,
  );
}

export function translateRecord<Item extends Point>(record: Item, displacement: Point): Item {
  return { ...record, x: record.x + displacement.x, y: record.y + displacement.y };
}

function findCrossingError(previousLayout: FloorLayout, layout: FloorLayout): EditError | null {
  const isMoved = ({ wall, start, end }: HalfEdge) => {
    const previousEdge = previousLayout.edgeByWallId.get(wall.id);
    return previousEdge?.start !== start || previousEdge.end !== end;
  };
  const position = findWallCrossing(layout, layout.edges.filter(isMoved));
  if (position) return { code: 'wallsCross', position };
  return countContacts(layout.exteriorBoundaries.length, getExteriorRings(layout)) >
    countContacts(previousLayout.exteriorBoundaries.length, getExteriorRings(previousLayout))
    ? { code: 'wallsCross' }
    : null;
}

/** Each contact between wall bodies that share no vertex splits a ring in two or joins two rings. */
function countContacts(boundaryCount: number, rings: Point[][]): number {
  return Math.abs(rings.length - boundaryCount);
}

function isRegionObstructed(previous: ClearRegion, moved: ClearRegion): boolean {
  return (
    moved.boundaries.length !== previous.boundaries.length ||
    countContacts(moved.boundaries.length, moved.rings) >
      countContacts(previous.boundaries.length, previous.rings)
  );
}

/** Returns the items of a region that moved whole, each with the region's displacement. */
function findCarriedItems(floor: Floor, previous: ClearRegion, moved: ClearRegion): [FurnitureItem, Point][] {
  const displacement = findTranslation(previous, moved);
  if (!displacement) return [];
  return findItemsInBounds(floor, getBounds(previous.outline))
    .filter((item) => isPointInPolygon(item, previous))
    .map((item) => [item, displacement]);
}

function carryFurniture(items: FurnitureItem[], displacements: Map<FurnitureItem, Point>): FurnitureItem[] {
  if (displacements.size === 0) return items;
  return items.map((item) => {
    const displacement = displacements.get(item);
    return displacement ? translateRecord(item, displacement) : item;
  });
}

/** Returns the displacement of a region that moved and kept its size, or null. */
function findTranslation(previous: ClearRegion, moved: ClearRegion): Point | null {
  if (Math.abs(previous.area - moved.area) > EPSILON) return null;
  const from = getBounds(previous.outline);
  const to = getBounds(moved.outline);
  const displacement = { x: to.minX - from.minX, y: to.minY - from.minY };
  const isRigid = arePointsEqual(displacement, { x: to.maxX - from.maxX, y: to.maxY - from.maxY });
  return isRigid && !arePointsEqual(displacement, { x: 0, y: 0 }) ? displacement : null;
}
