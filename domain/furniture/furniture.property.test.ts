import fc from 'fast-check';
import { addWallPath, buildPolygonFloor, buildTwoRoomFloor } from '@/test/builders/floors';
import { addItems, buildAlcoveFloor } from '@/test/builders/furniture';
import type { Point } from '../geometry/vector';
import {
  addWall,
  findRoomAt,
  getWallFaces,
  getWallShapes,
  moveCorner,
  moveWallFace,
  setWallLength,
  setWallThickness,
} from '../plan';
import type { EditResult, Floor } from '../plan';
import {
  dragItem,
  duplicateFurniture,
  getFitWarnings,
  moveFurniture,
  moveFurnitureToRoom,
  replaceFurniture,
  resizeFurniture,
  rotateFurniture,
} from '.';
import type { FurnitureItem } from './types';

const SEED = 20_270_111;
const RUN_COUNT = 80;
const SNAP_DISTANCE = 0.15;
/** The footprint is inset by this much, in metres, so that contact has no area. */
const CONTACT_INSET = 1e-5;
const MAX_OVERLAP_AREA = 1e-12;

const FLOORS = [
  buildTwoRoomFloor(),
  buildAlcoveFloor(2.2),
  buildPolygonFloor([
    [0, 0],
    [7, 0.4],
    [3.1, 4.6],
    [2, 3],
    [-0.6, 4],
  ]),
  addWallPath(
    addWallPath(
      buildAlcoveFloor(1.5),
      [
        [3, 4.075],
        [3, 2.2],
      ],
      0.05,
    ),
    [
      [-0.075, 1.5],
      [1.7, 4.075],
    ],
    0.3,
  ),
].map((floor) =>
  addItems(
    floor,
    { x: 1.4, y: 1 },
    { id: 'armchair', x: 4, y: 1.5, width: 0.8, depth: 0.8, rotationDeg: 20 },
    { id: 'vase', x: 2, y: 2, width: 0.1, depth: 0.1 },
    { id: 'bench', x: 3, y: 6.5, width: 1.5, depth: 0.5 },
  ),
);

function createCentimetreArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

const pointArbitrary = fc.record({
  x: createCentimetreArbitrary(-6, 12),
  y: createCentimetreArbitrary(-6, 10),
});
const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['move', 'drag', 'drag', 'rotate', 'resize', 'duplicate', 'moveToRoom'] as const),
    ...(['typeLength', 'moveWall', 'moveCorner', 'thicken', 'addWall'] as const),
  ),
  index: fc.nat(1000),
  point: pointArbitrary,
  otherPoint: pointArbitrary,
  length: createCentimetreArbitrary(0.1, 5),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function selectCyclic<Value>(values: Value[], index: number): Value {
  return values[index % values.length];
}

function applyStep(floor: Floor, { kind, index, point, otherPoint, length }: Step): EditResult {
  const item = selectCyclic(floor.furniture, index);
  const itemId = item.id;
  const faceId = selectCyclic(getWallFaces(floor), index).id;
  switch (kind) {
    case 'move':
      return moveFurniture(floor, { itemId, targetPosition: point });
    case 'drag':
      return replaceFurniture(
        floor,
        dragItem(floor, dragItem(floor, item, otherPoint, SNAP_DISTANCE), point, SNAP_DISTANCE),
      );
    case 'rotate':
      return rotateFurniture(floor, { itemId, rotationDeg: length * 100 });
    case 'resize':
      return resizeFurniture(floor, { itemId, [point.x > 3 ? 'width' : 'depth']: length });
    case 'duplicate':
      return duplicateFurniture(floor, { itemId });
    case 'moveToRoom':
      return moveFurnitureToRoom(floor, { itemId, roomId: findRoomAt(floor, point)?.id ?? null });
    case 'typeLength':
      return setWallLength(floor, { faceId, length });
    case 'moveWall':
      return moveWallFace(floor, { faceId, distance: length - 2 });
    case 'moveCorner':
      return moveCorner(floor, { vertexId: selectCyclic(floor.vertices, index).id, position: point });
    case 'thicken':
      return setWallThickness(floor, { faceId, thickness: length / 5 });
    case 'addWall':
      return addWall(floor, { start: point, end: otherPoint, thickness: 0.1 });
  }
}

/** Clips each wall body to the footprint and sums the areas. It shares no code with the collision modules. */
function measureWallOverlapArea(floor: Floor, item: FurnitureItem): number {
  let area = 0;
  for (const { outline } of getWallShapes(floor)) {
    let ring = outline.map(({ x, y }) => ({ x: x - item.x, y: y - item.y }));
    [item.width, item.depth, item.width, item.depth].forEach((size, sideIndex) => {
      const angle = ((item.rotationDeg + 90 * sideIndex) * Math.PI) / 180;
      ring = clipRing(
        ring,
        ({ x, y }) => size / 2 - CONTACT_INSET - x * Math.cos(angle) - y * Math.sin(angle),
      );
    });
    const terms = ring.map(
      (a, index) => a.x * selectCyclic(ring, index + 1).y - a.y * selectCyclic(ring, index + 1).x,
    );
    area += Math.abs(terms.reduce((sum, term) => sum + term, 0)) / 2;
  }
  return area;
}

function clipRing(ring: Point[], getDepth: (point: Point) => number): Point[] {
  return ring.flatMap((start, index) => {
    const end = selectCyclic(ring, index + 1);
    const ratio = getDepth(start) / (getDepth(start) - getDepth(end));
    const crossing = { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
    return [
      ...(getDepth(start) >= 0 ? [start] : []),
      ...(getDepth(start) >= 0 !== getDepth(end) >= 0 ? [crossing] : []),
    ];
  });
}

function getMarkedIds(floor: Floor): string[] {
  return getFitWarnings(floor)
    .filter(({ kind }) => kind === 'doesNotFit')
    .map(({ itemId }) => itemId);
}

function assertAfterEachStep(assertStep: (previousFloor: Floor, floor: Floor, step: Step) => void): void {
  const floorArbitrary = fc.nat(FLOORS.length - 1);
  const property = fc.property(
    floorArbitrary,
    fc.array(stepArbitrary, { maxLength: 14, size: 'max' }),
    (floorIndex, steps) => {
      let floor = FLOORS[floorIndex];
      for (const step of steps) {
        const result = applyStep(floor, step);
        if (!result.ok) continue;
        assertStep(floor, result.floor, step);
        floor = result.floor;
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe('random drags, rotations, resizes and wall edits', () => {
  it('leave no item in a wall unless it is marked as not fitting', () => {
    assertAfterEachStep((_previousFloor, floor) => {
      const unmarkedItems = floor.furniture.filter(({ id }) => !getMarkedIds(floor).includes(id));
      expect(unmarkedItems.filter((item) => measureWallOverlapArea(floor, item) > MAX_OVERLAP_AREA)).toEqual(
        [],
      );
    });
  });

  it('mark only items that their room has no position for', () => {
    assertAfterEachStep((_previousFloor, floor) => {
      for (const item of floor.furniture.filter(({ id }) => getMarkedIds(floor).includes(id))) {
        expect(measureWallOverlapArea(floor, dragItem(floor, item, item))).toBeGreaterThan(0);
      }
    });
  });

  it('never change the room of a dragged, rotated or resized item', () => {
    assertAfterEachStep((previousFloor, floor, { kind }) => {
      if (!['move', 'drag', 'rotate', 'resize'].includes(kind)) return;
      const getRoomIds = ({ furniture }: Floor) => furniture.map((item) => findRoomAt(floor, item)?.id);
      expect(getRoomIds(floor)).toEqual(getRoomIds(previousFloor));
    });
  });

  it('never mark an item that fitted, except by a wall edit or a change of room', () => {
    assertAfterEachStep((previousFloor, floor, { kind }) => {
      if (!['move', 'drag', 'rotate', 'resize'].includes(kind)) return;
      expect(getMarkedIds(previousFloor)).toEqual(expect.arrayContaining(getMarkedIds(floor)));
    });
  });

  it('bring an item to rest while the finger rests', () => {
    assertAfterEachStep((_previousFloor, floor, { index, point }) => {
      const dragTowardsPoint = (item: FurnitureItem) => dragItem(floor, item, point, SNAP_DISTANCE);
      // A turn to one wall can free a slide to the next, so the item may take a few events to arrive.
      const restingItem = [1, 2, 3, 4].reduce(dragTowardsPoint, selectCyclic(floor.furniture, index));
      const { x, y, rotationDeg } = dragTowardsPoint(restingItem);
      expect(restingItem).toMatchObject({ x: expect.closeTo(x, 4), y: expect.closeTo(y, 4), rotationDeg });
    });
  });
});
