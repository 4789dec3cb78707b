import { doBoundsOverlap, getBounds } from '../geometry/bounds';
import type { Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/vector';
import { measureRooms } from './queries/rooms';
import { getWallShapes } from './queries/wallShapes';
import type { Floor } from './types';

/**
 * Returns the whole rooms and the walls of `floor` that reach into `bounds`, with the same ids, for a
 * preview. It has no length constraints, and keeps all furniture.
 */
export function cropFloor(floor: Floor, bounds: Bounds): Floor {
  const isInBounds = ({ outline }: { outline: Point[] }) => doBoundsOverlap(getBounds(outline), bounds);
  const roomIds = new Set<string | null>(
    measureRooms(floor)
      .filter(isInBounds)
      .map(({ id }) => id),
  );
  const walls = getWallShapes(floor)
    .filter(
      (shape) => roomIds.has(shape.inside.roomId) || roomIds.has(shape.outside.roomId) || isInBounds(shape),
    )
    .map(({ wall }) => wall);
  const wallIds = new Set(walls.map(({ id }) => id));
  const vertexIds = new Set(walls.flatMap(({ startVertexId, endVertexId }) => [startVertexId, endVertexId]));
  return {
    ...floor,
    vertices: floor.vertices.filter(({ id }) => vertexIds.has(id)),
    walls,
    rooms: floor.rooms.filter(({ id }) => roomIds.has(id)),
    openings: floor.openings.filter(({ wallId }) => wallIds.has(wallId)),
    lengthConstraints: [],
  };
}
