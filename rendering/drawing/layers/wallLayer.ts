import { doBoundsOverlap, getBounds } from '@/domain/geometry/bounds';
import { getWallSilhouette, isOutdoorRoom } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import type { DrawingPath, Viewport } from '../drawingTypes';
import type { FloorGeometry } from '../floorGeometry';
import { memoizeByTransform } from '../memoizeByTransform';
import { createPath } from '../pathBatch';
import { traceRing } from '../pathData';
import { PLAN_COLORS } from '../planStyle';
import { getWallRole } from '../wallRole';

const getRingBounds = memoizeByIdentity(getBounds);
const traceSilhouetteRing = memoizeByTransform(traceRing);

export function buildWallLayer(geometry: FloorGeometry, viewport: Viewport): DrawingPath[] {
  const { floor } = geometry;
  if (!floor.rooms.some(isOutdoorRoom)) return buildSilhouette('walls', floor, PLAN_COLORS.wall, viewport);
  return [
    ...buildSilhouette('low-walls', floor, PLAN_COLORS.lowWall, viewport),
    ...buildSilhouette('walls', removeLowWalls(geometry), PLAN_COLORS.wall, viewport),
  ];
}

export function buildFloorBelowLayer(floorBelow: Floor, viewport: Viewport): DrawingPath[] {
  return buildSilhouette('floor-below', floorBelow, PLAN_COLORS.floorBelow, viewport);
}

/** The remaining walls are mitred again, so that the junctions of the low ones leave no notch in the building. */
const removeLowWalls = memoizeByIdentity((geometry: FloorGeometry): Floor => {
  const walls = geometry.wallShapes
    .filter((shape) => getWallRole(geometry, shape) !== 'low')
    .map(({ wall }) => wall);
  return { ...geometry.floor, walls, rooms: [], openings: [], lengthConstraints: [] };
});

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
