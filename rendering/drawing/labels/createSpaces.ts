import { getFootprintBounds, getFootprintBox } from '@/domain/furniture/footprint';

import { doBoundsOverlap, isPointInBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { createSegmentBox } from '@/domain/geometry/orientedBox';
import { getRingEdges, isPointInPolygon } from '@/domain/geometry/polygon';
import { getMidpoint } from '@/domain/geometry/vector';
import type { WallShape } from '@/domain/plan/measurementTypes';
import type { RoomGeometry } from '../floorGeometry';
import type { FloorScene } from '../floorScene';
import { getFrontSide, getOpeningBox } from '../layers/openingLayer';
import { toPlanPoint } from '../viewTransform';
import type { ViewTransform } from '../viewTransform';
import { createPlanObstacle } from './labelSpace';
import type { LabelSpace, Obstacle } from './labelSpace';

export function createRoomSpace(
  scene: FloorScene,
  { room, rings, measurement, bounds }: RoomGeometry,
): LabelSpace {
  const { transform } = scene;
  return {
    containsPoint: (point) => isPointInPolygon(toPlanPoint(point, transform), measurement),
    blocked: rings.flatMap(getRingEdges).map((edge) => createPlanObstacle(createSegmentBox(edge), transform)),
    labels: [],
    avoided: [...getItemObstacles(scene, bounds), ...getOpeningObstacles(scene, room.id)],
  };
}

export function createOutsideSpace(scene: FloorScene): LabelSpace {
  const { geometry, transform } = scene;
  return {
    containsPoint(screenPoint) {
      const point = toPlanPoint(screenPoint, transform);
      if (!geometry.bounds || !isPointInBounds(point, geometry.bounds)) return true;
      return !geometry.rooms.some(
        ({ bounds, measurement }) => isPointInBounds(point, bounds) && isPointInPolygon(point, measurement),
      );
    },
    blocked: geometry.wallShapes.filter(isExteriorWall).map((shape) => createWallObstacle(shape, transform)),
    labels: [],
    avoided: getOpeningObstacles(scene, null),
  };
}

export function isExteriorWall({ inside, outside }: WallShape): boolean {
  return inside.roomId === null || outside.roomId === null;
}

export function createWallObstacle(
  { wall, start, end, direction, length }: WallShape,
  transform: ViewTransform,
): Obstacle {
  const halfDepth = wall.thickness / 2;
  const box = {
    center: getMidpoint(start, end),
    axis: direction,
    halfWidth: length / 2 + halfDepth,
    halfDepth,
  };
  return createPlanObstacle(box, transform);
}

function getItemObstacles({ items, transform }: FloorScene, bounds: Bounds): Obstacle[] {
  return items
    .filter((item) => item.overlapGroup !== 'rug' && doBoundsOverlap(getFootprintBounds(item), bounds))
    .map((item) => createPlanObstacle(getFootprintBox(item), transform));
}

function getOpeningObstacles({ openings, transform }: FloorScene, roomId: string | null): Obstacle[] {
  return openings
    .filter((shape) => shape.wallShape[getFrontSide(shape)].roomId === roomId)
    .map((shape) => createPlanObstacle(getOpeningBox(shape), transform));
}
