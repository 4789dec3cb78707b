import { getFootprintBox, getSideDirection } from '@/domain/furniture/footprint';
import { getBaseElevation } from '@/domain/furniture/stacking';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import { addVectors, getDirection, getDotProduct } from '@/domain/geometry/vector';
import type { Floor, RoomMeasurement } from '@/domain/plan';
import { clamp } from '@/utils/numbers';
import { getDecorationBase } from '../building/cutaway';
import { findWallBehind } from '../building/placements';
import type { WallLayout } from '../building/wallLayout';
import { getFurnitureMesh } from '../furniture';
import { traceRectangle } from '../parts';
import { WARM_SHADE } from './decal';
import type { Decal, DecalPlane } from './decal';
import { findFrontSilhouette } from './frontSilhouette';
import { findSolidRanges, getDistanceAlongFace } from './solidRanges';

const CONTACT_SHADOW = { blur: 0.3, spread: 0.05, strength: 3.8 };
/** The blur grows with the item's depth, and the shadow falls by a fraction of the blur. */
const WALL_SHADOW = { blurPerDepth: 0.6, minBlur: 0.04, maxBlur: 0.28, dropPerBlur: 0.3, strength: 1.1 };
/** Cosine of the angle within which an item's back is parallel to a wall. */
const MIN_ALIGNMENT = 0.98;
/** Excludes an item that is mostly legs, such as a table. */
const MIN_BULK_HEIGHT_FRACTION = 0.35;

export function getContactShadow(
  item: FurnitureItem,
  room: RoomMeasurement | null,
  plane: DecalPlane,
): Decal {
  const { center, axis, halfWidth, halfDepth } = getFootprintBox(item);
  const { blur, spread, strength } = CONTACT_SHADOW;
  return {
    plane,
    box: {
      center,
      axis,
      halfWidth: halfWidth + spread,
      halfDepth: halfDepth + spread,
    },
    blur: Math.min(blur, halfWidth + halfDepth),
    exposure: WARM_SHADE,
    strength: strength * getFurnitureMesh(item).shadowOpacity,
    outline: room?.outline,
  };
}

/** Returns the shadow on the wall behind a cupboard, a picture or a radiator. */
export function findShadowOnWall(
  item: FurnitureItem,
  room: RoomMeasurement,
  floor: Floor,
  layout: WallLayout,
): Decal | null {
  const wall = findWallBehind(item, floor, layout);
  // The front silhouette of stairs is mostly far from the wall.
  if (!wall || item.overlapGroup === 'stairs') return null;
  const front = getSideDirection(item, 'front');
  const face = room.faces.find(
    ({ wallIds, normal }) =>
      wallIds.includes(wall.shape.wall.id) && getDotProduct(normal, front) > MIN_ALIGNMENT,
  );
  const silhouette = face && findFrontSilhouette(getFurnitureMesh(item));
  if (!face || !silhouette || silhouette.maxY - silhouette.minY < item.height * MIN_BULK_HEIGHT_FRACTION)
    return null;
  const distance = getDistanceAlongFace(face, item);
  const solidRange = findSolidRanges(face, [0, face.length], layout).find(
    ([start, end]) => start <= distance && distance <= end,
  );
  if (!solidRange) return null;

  const { blurPerDepth, minBlur, maxBlur, dropPerBlur, strength } = WALL_SHADOW;
  const blur = clamp(item.depth * blurPerDepth, minBlur, maxBlur);
  const elevation = getBaseElevation(floor, item);
  const base = item.mount === 'wall' ? getDecorationBase(elevation + item.height, wall, layout) : 0;
  return {
    plane: {
      kind: 'wall',
      origin: face.start,
      direction: getDirection(face.start, face.end),
      cutIndex: wall.cutIndex,
      base,
    },
    box: {
      center: addVectors(getBoundsCenter(silhouette), { x: distance, y: elevation - blur * dropPerBlur }),
      axis: { x: 1, y: 0 },
      halfWidth: (silhouette.maxX - silhouette.minX) / 2,
      halfDepth: (silhouette.maxY - silhouette.minY) / 2,
    },
    blur,
    exposure: WARM_SHADE,
    strength,
    outline: traceRectangle(solidRange, [0, floor.wallHeight]).map(([x, y]) => ({ x, y })),
  };
}
