import { getWallMaterial } from '@/content/materials';
import { getDirection, getDotProduct } from '@/domain/geometry/vector';
import type { RoomMeasurement } from '@/domain/plan/measurementTypes';
import type { WallSide } from '@/domain/plan/types';
import type { Surface } from '../surface';
import { findOccludedEnds } from './faceCorners';
import { getFenceFinish, PLASTER_FINISH } from './finishes';
import type { FaceExtent, Finish, SurfaceBuilder, SurfaceStyle } from './surfaceBuilder';
import { isIndoorRoom } from './wallLayout';
import type { WallNode } from './wallLayout';

/** Style indices. `edge` is for reveals, ends and caps. */
export type WallStyles = Record<WallSide | 'edge', number>;

type RoomsById = Map<string | null, RoomMeasurement>;

/** Cosine of the angle within which a room's face is taken to be the side of a wall. */
const MIN_FACE_ALIGNMENT = 0.9;

function getWallSurface({ shape }: WallNode, side: WallSide): Surface {
  return {
    kind: 'wall',
    floorId: shape.wall.floorId,
    wallId: shape.wall.id,
    side,
    roomId: shape[side].roomId,
  };
}

/** A room's face can run on past the wall, and its corners shade the whole run. */
function getFaceExtent({ shape }: WallNode, side: WallSide, rooms: RoomsById): FaceExtent {
  const sign = side === 'inside' ? 1 : -1;
  const room = rooms.get(shape[side].roomId);
  const face = room?.faces.find(
    ({ wallIds, normal }) =>
      wallIds.includes(shape.wall.id) && sign * getDotProduct(normal, shape.normal) > MIN_FACE_ALIGNMENT,
  );
  const { start, end } = face ?? shape[side];
  const direction = side === 'inside' ? shape.direction : getDirection(shape.end, shape.start);
  const startPosition = getDotProduct(start, direction);
  const endPosition = getDotProduct(end, direction);
  const occludedEnds = room && face && findOccludedEnds(face, room);
  return {
    start: Math.min(startPosition, endPosition),
    end: Math.max(startPosition, endPosition),
    isStartOccluded: occludedEnds?.isStartOccluded ?? false,
    isEndOccluded: occludedEnds?.isEndOccluded ?? false,
  };
}

function createSideStyle(wall: WallNode, side: WallSide, rooms: RoomsById): SurfaceStyle {
  const { materialInside, materialOutside } = wall.shape.wall;
  const material = getWallMaterial(side === 'inside' ? materialInside : materialOutside);
  const isFence = wall.isParapet && Object.values(wall.rooms).some((room) => room?.roomType === 'garden');
  return {
    finish: isFence ? getFenceFinish(material) : material,
    pickTarget: getWallSurface(wall, side),

    isIndoorWall: isIndoorRoom(wall.rooms[side]),
    faceExtent: getFaceExtent(wall, side, rooms),
  };
}

/** A paint that is on both sides also covers the ends and the reveals. */
function getEdgeFinish({ shape: { wall } }: WallNode): Finish {
  const material = getWallMaterial(wall.materialInside);
  return wall.materialInside === wall.materialOutside && material.pattern.layout === 'plain'
    ? material
    : PLASTER_FINISH;
}

export function addWallStyles(builder: SurfaceBuilder, wall: WallNode, rooms: RoomsById): WallStyles {
  const isOutsideEnclosed =
    wall.outwardNormal !== null && getDotProduct(wall.outwardNormal, wall.shape.normal) > 0;
  return {
    inside: builder.addStyle(createSideStyle(wall, 'inside', rooms)),
    outside: builder.addStyle(createSideStyle(wall, 'outside', rooms)),
    edge: builder.addStyle({
      finish: getEdgeFinish(wall),
      pickTarget: getWallSurface(wall, isOutsideEnclosed ? 'outside' : 'inside'),
      isIndoorWall: isIndoorRoom(wall.rooms.inside) && isIndoorRoom(wall.rooms.outside),
      isCapped: !wall.isParapet,
    }),
  };
}
