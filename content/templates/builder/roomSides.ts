import { getBounds } from '@/domain/geometry/bounds';
import { getDotProduct, interpolatePoints } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { RoomMeasurement, WallFace } from '@/domain/plan';
import type { Coordinates, Side, WallPosition } from './definitions';

const INWARD_NORMALS: Record<Side, Point> = {
  north: { x: 0, y: 1 },
  east: { x: -1, y: 0 },
  south: { x: 0, y: -1 },
  west: { x: 1, y: 0 },
};
/** A wall at 45° belongs to both of its sides. */
const MIN_SIDE_COSINE = 0.7;

export function isFacingFromSide(inwardNormal: Point, side: Side): boolean {
  return getDotProduct(inwardNormal, INWARD_NORMALS[side]) > MIN_SIDE_COSINE;
}

export function getRoomPoint(room: RoomMeasurement, [x, y]: Coordinates): Point {
  const { minX, minY } = getBounds(room.outline);
  return { x: minX + x, y: minY + y };
}

export function resolveWallPosition(
  room: RoomMeasurement,
  [side, distance]: WallPosition,
): { face: WallFace; point: Point } {
  const axis = side === 'north' || side === 'south' ? 'x' : 'y';
  const coordinate = getRoomPoint(room, [distance, distance])[axis];
  for (const face of room.faces.filter(({ normal }) => isFacingFromSide(normal, side))) {
    const ratio = (coordinate - face.start[axis]) / (face.end[axis] - face.start[axis]);
    if (ratio >= 0 && ratio <= 1) return { face, point: interpolatePoints(face.start, face.end, ratio) };
  }
  throw new Error(`Room has no wall face on side "${side}" at distance ${distance}`);
}
