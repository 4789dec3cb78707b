import type { Segment } from '@/domain/geometry/segment';
import { getDirection, getDotProduct, getMidpoint, scaleVector } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { findRoomAt, getWallFaces } from '@/domain/plan';
import type { WallFace, WallShape } from '@/domain/plan/measurementTypes';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoize';
import { getWallShapesById } from '../floorGeometry';
import type { FloorGeometry } from '../floorGeometry';
import type { FloorScene } from '../floorScene';
import { EXTENSION_GAP } from '../planStyle';
import { toScreenPoint } from '../viewTransform';
import type { ViewTransform } from '../viewTransform';
import { isExteriorWall } from './createSpaces';
import type { DimensionLine } from './dimension';

/** Metres. */
const SPAN_TOLERANCE = 0.002;

/** True when both faces measure the same interval along the same direction, as opposite walls of a rectangle do. */
export function haveSameSpan(a: WallFace, b: WallFace): boolean {
  if (Math.abs(a.length - b.length) > SPAN_TOLERANCE) return false;
  const direction = getDirection(a.start, a.end);
  const [first, last] = getDotProduct(a.normal, b.normal) > 0 ? [b.start, b.end] : [b.end, b.start];
  const isAligned = (point: Point, other: Point) =>
    Math.abs(getDotProduct(point, direction) - getDotProduct(other, direction)) <= SPAN_TOLERANCE;
  return isAligned(a.start, first) && isAligned(a.end, last);
}

/** Groups the faces of a room that one dimension describes. A group's top or left face comes first. */
export const groupFacesBySpan = memoizeByIdentity((faces: WallFace[]): WallFace[][] => {
  const groups: WallFace[][] = [];
  faces.forEach((face) => {
    const group = groups.find((candidate) => haveSameSpan(candidate[0], face));
    if (!group) groups.push([face]);
    else if (isTopOrLeftFace(face)) group.unshift(face);
    else group.push(face);
  });
  return groups;
});

export function isTopOrLeftFace({ normal }: WallFace): boolean {
  return normal.x + normal.y > 0;
}

/** Returns the faces of the walls that bound no room, by the id of the room that they stand in. */
export function findFreeFaces({ floor }: FloorGeometry): Map<string | null, WallFace[]> {
  const freeFaces = getWallFaces(floor).filter(({ roomId }) => roomId === null);
  return groupBy(freeFaces, ({ start, end }) => findRoomAt(floor, getMidpoint(start, end))?.id ?? null);
}

/** True when the outside lies behind the whole face. */
export function isExteriorFace(geometry: FloorGeometry, face: WallFace): boolean {
  return getFaceWalls(geometry, face).every(isExteriorWall);
}

/** Returns the line for `span`, a part of `face`, `offset` points from the wall on the face's side. */
export function getInsideLine(
  scene: FloorScene,
  face: WallFace,
  offset: number,
  span: Segment = face,
): DimensionLine {
  const wallDepth = face.roomId === null ? getWallDepth(scene, face) : 0;
  return createLine(span, face.normal, wallDepth + offset, scene.transform);
}

/** Returns the line for `span`, a part of `face`, `offset` points beyond the wall behind the face. */
export function getOutsideLine(
  scene: FloorScene,
  face: WallFace,
  offset: number,
  span: Segment = face,
): DimensionLine {
  const wallDepth = getWallDepth(scene, face);
  const line = createLine(span, scaleVector(face.normal, -1), wallDepth + offset, scene.transform);
  line.extensionGaps = [wallDepth + EXTENSION_GAP, wallDepth + EXTENSION_GAP];
  return line;
}

export function createLine(
  span: Segment,
  normal: Point,
  offset: number,
  transform: ViewTransform,
): DimensionLine {
  return {
    start: toScreenPoint(span.start, transform),
    end: toScreenPoint(span.end, transform),
    normal,
    offset,
  };
}

/** Screen points of wall behind `face`. The face of a wall that bounds no room is on its centreline. */
function getWallDepth({ geometry, transform }: FloorScene, face: WallFace): number {
  const thickness = getFaceWalls(geometry, face).reduce((max, { wall }) => Math.max(max, wall.thickness), 0);
  return (face.roomId === null ? thickness / 2 : thickness) * transform.scale;
}

function getFaceWalls({ wallShapes }: FloorGeometry, { wallIds }: WallFace): WallShape[] {
  const shapesById = getWallShapesById(wallShapes);
  return wallIds.map((wallId) => shapesById.get(wallId)).filter((shape) => shape !== undefined);
}
