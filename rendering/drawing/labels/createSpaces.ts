import { isStairs } from '@/content/catalog/isStairs';
import { getFloorMaterial } from '@/content/materials';
import { getFootprintBox } from '@/domain/furniture/footprint';
import { findItemsInBounds } from '@/domain/furniture/stacking';
import type { FurnitureItem } from '@/domain/furniture/types';
import { isPointInBounds } from '@/domain/geometry/bounds';
import { createSegmentBox } from '@/domain/geometry/orientedBox';
import { getRingEdges, isPointInPolygon, isPointInRing } from '@/domain/geometry/polygon';
import { getMidpoint } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { OpeningShape, WallShape } from '@/domain/plan/measurementTypes';
import { groupBy } from '@/utils/groupBy';
import { memoizeByIdentity } from '@/utils/memoize';
import type { FloorGeometry, RoomGeometry } from '../floorGeometry';
import type { FloorScene } from '../floorScene';
import { getFrontSide, getOpeningBox } from '../layers/openingLayer';
import { PLAN_COLORS } from '../planStyle';
import { toPlanPoint } from '../viewTransform';
import type { ViewTransform } from '../viewTransform';
import { createPlanObstacle } from './labelSpace';
import type { LabelSpace, Obstacle } from './labelSpace';

export function createRoomSpace(scene: FloorScene, roomGeometry: RoomGeometry): LabelSpace {
  const { room, measurement, bounds } = roomGeometry;
  const { geometry, transform } = scene;
  const items = findItemsInBounds(geometry.floor, bounds)
    .filter((item) => scene.showsFurniture || isStairs(item))
    .concat(scene.stairwells);
  const getItemObstacle = (item: FurnitureItem) => createPlanObstacle(getFootprintBox(item), transform);
  return {
    containsPoint: (point) => isPointInPolygon(toPlanPoint(point, transform), measurement),
    blocked: getEdgeBoxes(roomGeometry).map((box) => createPlanObstacle(box, transform)),
    labels: [],
    avoided: items
      .filter((item) => !isRug(item))
      .map(getItemObstacle)
      .concat(getOpeningObstacles(scene, room.id)),
    backdropColor: getFloorMaterial(room.floorMaterial).planFill,
    rugs: items.filter(isRug).map((item) => getItemObstacle(item).bounds),
  };
}

export function createOutsideSpace(scene: FloorScene): LabelSpace {
  const { geometry, transform } = scene;
  return {
    containsPoint: (point) => isOutside(geometry, toPlanPoint(point, transform)),
    blocked: geometry.wallShapes.filter(isExteriorWall).map((shape) => createWallObstacle(shape, transform)),
    labels: [],
    backdropColor: PLAN_COLORS.paper,
    avoided: getOpeningObstacles(scene, null),
  };
}

function isOutside({ bounds, rooms, wallShapes }: FloorGeometry, point: Point): boolean {
  if (!bounds || !isPointInBounds(point, bounds)) return true;
  const isInRoom = rooms.some(
    (room) => isPointInBounds(point, room.bounds) && isPointInPolygon(point, room.measurement),
  );
  return !isInRoom && !wallShapes.some(({ outline }) => isPointInRing(point, outline));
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

function isRug({ overlapGroup }: FurnitureItem): boolean {
  return overlapGroup === 'rug';
}

function getOpeningObstacles({ geometry, transform }: FloorScene, roomId: string | null): Obstacle[] {
  const shapes = groupByFrontRoom(geometry.openingShapes).get(roomId) ?? [];
  return shapes.map((shape) => createPlanObstacle(getOpeningBox(shape), transform));
}

const groupByFrontRoom = memoizeByIdentity((shapes: OpeningShape[]) =>
  groupBy(shapes, (shape) => shape.wallShape[getFrontSide(shape)].roomId),
);

/** In plan coordinates. */
const getEdgeBoxes = memoizeByIdentity(({ rings }: RoomGeometry) =>
  rings.flatMap(getRingEdges).map(createSegmentBox),
);
