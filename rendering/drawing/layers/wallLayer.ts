import { doBoundsOverlap, getBounds } from '@/domain/geometry/bounds';
import { getWallShapes, isOutdoorRoom } from '@/domain/plan';
import type { WallShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';
import type { DrawingPath, Viewport } from '../drawingTypes';
import type { FloorGeometry } from '../floorGeometry';
import { memoizeByTransform } from '../memoizeByTransform';
import { createPath } from '../pathBatch';
import { traceRing } from '../pathData';
import { PLAN_COLORS } from '../planStyle';

const getWallBounds = memoizeByIdentity(({ outline }: WallShape) => getBounds(outline));
const traceWall = memoizeByTransform(({ outline }: WallShape, transform) => traceRing(outline, transform));

export function buildWallLayer(geometry: FloorGeometry, viewport: Viewport): DrawingPath[] {
  const fullWalls = getFullHeightWalls(geometry);
  const hasLowWalls = fullWalls !== geometry.wallShapes;
  return [
    ...(hasLowWalls
      ? createPath('low-walls', traceWalls(geometry.wallShapes, viewport), { fill: PLAN_COLORS.lowWall })
      : []),
    ...createPath('walls', traceWalls(fullWalls, viewport), { fill: PLAN_COLORS.wall }),
  ];
}

export function buildFloorBelowLayer(floorBelow: Floor, viewport: Viewport): DrawingPath[] {
  return createPath('floor-below', traceWalls(getWallShapes(floorBelow), viewport), {
    fill: PLAN_COLORS.floorBelow,
  });
}

/** A low wall, such as a parapet or a fence, borders outdoor rooms only. */
function isLowWall({ roomsById }: FloorGeometry, { inside, outside }: WallShape): boolean {
  const rooms = [inside, outside].flatMap(({ roomId }) => (roomId && roomsById.get(roomId)) || []);
  return rooms.length > 0 && rooms.every(isOutdoorRoom);
}

/** Mitres the walls again without the low ones, whose junctions would notch the building's outline. */
const getFullHeightWalls = memoizeByIdentity((geometry: FloorGeometry): WallShape[] => {
  const { floor, wallShapes } = geometry;
  if (!floor.rooms.some(isOutdoorRoom)) return wallShapes;
  const walls = wallShapes.filter((shape) => !isLowWall(geometry, shape)).map(({ wall }) => wall);
  return getWallShapes({ ...floor, walls, rooms: [], openings: [], lengthConstraints: [] });
});

/** The mitred bodies share their edges, so as one path they fill a seamless silhouette. */
function traceWalls(shapes: WallShape[], { transform, bounds }: Viewport): string {
  const rings: string[] = [];
  for (let index = 0; index < shapes.length; index++) {
    if (doBoundsOverlap(getWallBounds(shapes[index]), bounds))
      rings.push(traceWall(shapes[index], transform));
  }
  return rings.join('');
}
