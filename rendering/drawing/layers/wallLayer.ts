import { doBoundsOverlap, getBounds } from '@/domain/geometry/bounds';
import { getWallSilhouette } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import type { DrawingPath, Viewport } from '../drawingTypes';
import type { FloorGeometry } from '../floorGeometry';
import { memoizeByTransform } from '../memoizeByTransform';
import { createPath } from '../pathBatch';
import { traceRing } from '../pathData';
import { PLAN_COLORS } from '../planStyle';
import { removeLowWalls } from '../wallRole';

const getRingBounds = memoizeByIdentity(getBounds);
const traceSilhouetteRing = memoizeByTransform(traceRing);

export function buildWallLayer(geometry: FloorGeometry, viewport: Viewport): DrawingPath[] {
  const building = removeLowWalls(geometry);
  return [
    ...(building === geometry.floor
      ? []
      : buildSilhouette('low-walls', geometry.floor, PLAN_COLORS.lowWall, viewport)),
    ...buildSilhouette('walls', building, PLAN_COLORS.wall, viewport),
  ];
}

export function buildFloorBelowLayer(floorBelow: Floor, viewport: Viewport): DrawingPath[] {
  return buildSilhouette('floor-below', floorBelow, PLAN_COLORS.floorBelow, viewport);
}

function buildSilhouette(
  key: string,
  floor: Floor,
  fill: string,
  { transform, bounds }: Viewport,
): DrawingPath[] {
  const data = getWallSilhouette(floor)
    .filter((ring) => doBoundsOverlap(getRingBounds(ring), bounds))
    .map((ring) => traceSilhouetteRing(ring, transform))
    .join('');
  return createPath(key, data, { fill, fillRule: 'evenodd' });
}
