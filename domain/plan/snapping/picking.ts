import { findMinBy } from '@/utils/findMinBy';
import { getDistanceToSegment } from '../../geometry/segment';
import type { Segment } from '../../geometry/segment';
import { getDistance, getDotProduct, subtractVectors } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { OpeningShape, WallFace, WallShape } from '../measurementTypes';
import { getOpeningShapes } from '../queries/openingShapes';
import { getWallFaces } from '../queries/wallFaces';
import { getWallShapes } from '../queries/wallShapes';
import type { Floor, WallSide } from '../types';
import { getGapAlong, getOffsetAcross } from './snapLines';

/** `distance` is from the picked point to the wall's body; 0 inside it. */
export type WallPick = { shape: WallShape; side: WallSide; distance: number };

/** Negative inside the body. */
function getDistanceToBody(point: Point, centerline: Segment, thickness: number): number {
  return getDistanceToSegment(point, centerline) - thickness / 2;
}

export function pickWall(floor: Floor, point: Point, tolerance: number): WallPick | null {
  const getWallDistance = (shape: WallShape) => getDistanceToBody(point, shape, shape.wall.thickness);
  const shape = findMinBy(getWallShapes(floor), getWallDistance);
  if (!shape || getWallDistance(shape) > tolerance) return null;
  const side = getOffsetAcross(shape, point) >= 0 ? 'inside' : 'outside';
  return { shape, side, distance: Math.max(getWallDistance(shape), 0) };
}

/** Returns the face on the picked side of the wall, or the face behind it when no room is on that side. */
export function pickFace(floor: Floor, { shape, side }: WallPick, point: Point): WallFace | null {
  const faces = getWallFaces(floor).filter((face) => face.wallIds.includes(shape.wall.id));
  const facesOnSide = faces.filter(
    (face) => getDotProduct(face.normal, shape.normal) > 0 === (side === 'inside'),
  );
  const nearestFace = findMinBy(facesOnSide.length > 0 ? facesOnSide : faces, (face) =>
    getDistanceToSegment(point, face),
  );
  return nearestFace ?? null;
}

/** Returns the opening of the picked wall whose span, widened by `margin` at each end, is level with `point`. */
export function pickOpening(
  floor: Floor,
  { shape }: WallPick,
  point: Point,
  margin: number,
): OpeningShape | null {
  const getGap = ({ start, opening }: OpeningShape) =>
    getGapAlong({ start, direction: shape.direction, length: opening.width }, { start: point, end: point });
  const openingShapes = getOpeningShapes(floor).filter(({ opening }) => opening.wallId === shape.wall.id);
  const openingShape = findMinBy(openingShapes, getGap);
  return openingShape && getGap(openingShape) <= margin ? openingShape : null;
}

/** Returns the door whose leaf sweeps `point`. */
export function pickDoorSwing(floor: Floor, point: Point): OpeningShape | null {
  const openingShape = getOpeningShapes(floor).find(({ swings }) =>
    swings.some(({ hinge, radius, closedDirection, openDirection }) => {
      const offset = subtractVectors(point, hinge);
      const isInQuadrant =
        getDotProduct(offset, closedDirection) >= 0 && getDotProduct(offset, openDirection) >= 0;
      return isInQuadrant && getDistance(point, hinge) <= radius;
    }),
  );
  return openingShape ?? null;
}

/** Returns the id of the graph vertex behind `corner`, one of the two ends of `face`. */
export function pickCornerVertexId(floor: Floor, face: WallFace, corner: Point): string | null {
  const wallEnds = getWallShapes(floor)
    .filter(({ wall }) => face.wallIds.includes(wall.id))
    .flatMap(({ wall, start, end }) => [
      { vertexId: wall.startVertexId, position: start },
      { vertexId: wall.endVertexId, position: end },
    ]);
  return findMinBy(wallEnds, ({ position }) => getDistance(position, corner))?.vertexId ?? null;
}
