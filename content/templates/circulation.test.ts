import { getBaseElevation, getFootprint, getFootprintBox } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import { rotateVector } from '@/domain/geometry/angle';
import { doBoxesOverlap } from '@/domain/geometry/orientedBox';
import { addVectors, getDistance, getMidpoint, interpolatePoints } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { findRoomAt, getOpeningShapes } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { EYE_HEIGHT } from '@/domain/walk/constants';
import { findReachablePoints } from '@/test/builders/walkableArea';
import { templates } from '.';

/** Metres from the first or last tread to the middle of its landing. */
const LANDING_DISTANCE = 0.45;
const ARRIVAL_DISTANCE = 0.15;
const CONTACT_TOLERANCE = 0.01;

function findStairs(floor: Floor): FurnitureItem[] {
  return floor.furniture.filter(({ overlapGroup }) => overlapGroup === 'stairs');
}

/** A straight flight rises from its front to its back. A half turn starts and ends at its front. */
function getLandings(stairs: FurnitureItem): { bottom: Point; top: Point } {
  const toFloorPoint = (x: number, y: number) =>
    addVectors(stairs, rotateVector({ x, y }, stairs.rotationDeg));
  const y = stairs.depth / 2 + LANDING_DISTANCE;
  return stairs.catalogId === 'stairs-half-turn'
    ? { bottom: toFloorPoint(stairs.width / 4, y), top: toFloorPoint(-stairs.width / 4, y) }
    : { bottom: toFloorPoint(0, y), top: toFloorPoint(0, -y) };
}

function getEntrancePoint(floor: Floor): Point {
  const [{ start, end }] = getOpeningShapes(floor).filter(
    ({ opening }) => opening.styleId === 'door-entrance',
  );
  return getMidpoint(start, end);
}

/** The walk view passes through furniture, but a person does not. */
function walkFloor(floor: Floor, floorBelow: Floor | undefined): Point[] {
  const arrivingStairs = floorBelow ? findStairs(floorBelow) : [];
  const start = floorBelow ? getLandings(arrivingStairs[0]).top : getEntrancePoint(floor);
  const solidItems = floor.furniture.filter(
    (item) => item.overlapGroup !== 'rug' && getBaseElevation(floor, item) < EYE_HEIGHT,
  );
  return findReachablePoints(floor, start, [...solidItems, ...arrivingStairs]);
}

const floorCases = templates.flatMap(({ id, planJson: { floors } }) =>
  floors.map((floor, index) => ({ id, index, floor, floorBelow: floors[index - 1] })),
);

describe.each(floorCases)('floor $index of the $id template', ({ floor, floorBelow }) => {
  const reachablePoints = walkFloor(floor, floorBelow);
  const isReachable = (target: Point) =>
    reachablePoints.some((point) => getDistance(point, target) < ARRIVAL_DISTANCE);

  it('has every room reachable on foot from the entrance or the stairs', () => {
    const reachedIds = new Set(reachablePoints.map((point) => findRoomAt(floor, point)?.id));
    expect(floor.rooms.filter(({ id }) => !reachedIds.has(id)).map(({ roomType }) => roomType)).toEqual([]);
  });

  it('has every doorway reachable on foot', () => {
    const doorways = getOpeningShapes(floor)
      .filter(({ opening }) => opening.kind !== 'window')
      .map(({ start, end }) => getMidpoint(start, end));
    expect(doorways.filter((doorway) => !isReachable(doorway))).toEqual([]);
  });

  it('has the foot of its stairs reachable on foot', () => {
    const landings = findStairs(floor).map((stairs) => getLandings(stairs).bottom);
    expect(landings.filter((landing) => !isReachable(landing))).toEqual([]);
  });
});

describe.each(floorCases.filter(({ index }) => index > 0))(
  'the stairs to floor $index of the $id template',
  ({ floor, floorBelow }) => {
    const [stairs] = findStairs(floorBelow);

    it('rise to the level of the floor', () => {
      expect(floorBelow.elevation + stairs.height).toBeCloseTo(floor.elevation);
    });

    it('arrive within the landing', () => {
      const points = getFootprint(stairs).map((corner) =>
        interpolatePoints(corner, stairs, CONTACT_TOLERANCE),
      );
      const roomIds = new Set(
        [...points, getLandings(stairs).top].map((point) => findRoomAt(floor, point)?.id),
      );
      expect(roomIds).toEqual(new Set([floor.rooms.find(({ roomType }) => roomType === 'landing')?.id]));
    });

    it('have no furniture over their well', () => {
      const itemsOverWell = floor.furniture
        .filter(({ overlapGroup }) => overlapGroup !== 'stairs')
        .filter((item) => doBoxesOverlap(getFootprintBox(item), getFootprintBox(stairs), CONTACT_TOLERANCE));
      expect(itemsOverWell.map(({ catalogId }) => catalogId)).toEqual([]);
    });

    it('are guarded by a railing or by the next flight', () => {
      const guardIds = ['stair-railing', stairs.catalogId];
      expect(floor.furniture.some(({ catalogId }) => guardIds.includes(catalogId))).toBe(true);
    });
  },
);
