import {
  WINDOW_STYLE,
  addOpeningAt,
  addRectangle,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import { addItems, buildItem, getItem, matchPosition } from '@/test/builders/furniture';
import type { ItemValues } from '@/test/builders/furniture';
import { createFloor, findRoomAt, measureRooms } from '../plan';
import type { Floor } from '../plan';
import {
  addFurniture,
  duplicateFurniture,
  getBaseElevation,
  getFitWarnings,
  measureRoomShortfall,
  moveFurnitureToRoom,
  placeFurniture,
} from '.';

const itemId = 'sofa';
const WHOLE_VIEW = { minX: -1, minY: -1, maxX: 6, maxY: 5 };
const COUNTER: ItemValues = { width: 0.6, depth: 0.6, height: 0.9, overlapGroup: 'counter' };

function placeItem(floor: Floor, values: ItemValues = {}, visibleBounds = WHOLE_VIEW): Floor {
  return unwrapFloor(placeFurniture(floor, buildItem(values), visibleBounds));
}

describe('addFurniture', () => {
  it('stands an item without stacking fields on the floor', () => {
    const item = { ...buildItem(), mount: undefined, elevation: undefined, overlapGroup: undefined };
    expect(getItem(addFurniture(buildRectangleFloor(5, 4), item))).toMatchObject({
      mount: 'floor',
      elevation: 0,
      overlapGroup: 'none',
    });
  });

  it('pushes the item out of a corner', () => {
    expect(getItem(addItems(buildRectangleFloor(5, 4), { x: 0.2, y: 0.1 }))).toMatchObject(
      matchPosition(1.1, 0.45),
    );
  });

  it('puts an item whose centre is in an outer wall inside the room', () => {
    expect(getItem(addItems(buildRectangleFloor(5, 4), { x: 2, y: -0.1 }))).toMatchObject(
      matchPosition(2, 0.45),
    );
  });

  it('marks an item that is too large for its room, at its full size', () => {
    const result = addFurniture(buildRectangleFloor(2, 4), buildItem({ x: 0.5, y: 2 }));
    expect(getItem(result)).toMatchObject({ x: expect.closeTo(1, 3), width: 2.2 });
    expect(result).toMatchObject({
      notices: [{ code: 'furnitureMarkedAsNotFitting', lengths: { shortfall: 0.2 } }],
    });
  });

  it('refuses the 2,001st item', () => {
    const furniture = Array.from({ length: 2000 }, (_, index) => buildItem({ id: `item-${index}` }));
    expect(unwrapError(addFurniture({ ...createFloor(), furniture }, buildItem()))).toEqual({
      code: 'furnitureLimitReached',
      count: 2000,
    });
  });

  it('refuses an item more than 500 m from the origin', () => {
    expect(unwrapError(addFurniture(createFloor(), buildItem({ x: 501 }))).code).toBe(
      'furnitureTooFarFromOrigin',
    );
  });
});

describe('placeFurniture', () => {
  const roomFloor = buildRectangleFloor(5, 4);

  it('places the item at the centre of the visible room', () => {
    const floor = placeItem(buildTwoRoomFloor(), {}, { minX: 3, minY: 0, maxX: 7, maxY: 2 });
    expect(getItem(floor)).toMatchObject(matchPosition(4.65, 1.5));
  });

  it('places the item at the centre of a view without rooms', () => {
    expect(getItem(placeItem(createFloor()))).toMatchObject({ x: 2.5, y: 2 });
  });

  it('lands inside an L-shaped room whose centroid is outside it', () => {
    const lFloor = buildPolygonFloor([
      [0, 0],
      [6, 0],
      [6, 1.2],
      [1.2, 1.2],
      [1.2, 6],
      [0, 6],
    ]);
    const floor = placeItem(lFloor, {}, { minX: -1, minY: -1, maxX: 7, maxY: 7 });
    expect(findRoomAt(floor, getItem(floor))).not.toBeNull();
    expect(getFitWarnings(floor)).toEqual([]);
  });

  it('moves off an item at the centre', () => {
    const floor = placeItem(addItems(roomFloor, { id: 'other', x: 2.5, y: 1.9 }));
    expect(getItem(floor)).toMatchObject(matchPosition(2.5, 2.8));
  });

  it('stays at the centre on a rug', () => {
    const floor = placeItem(addItems(roomFloor, { id: 'rug', x: 2.5, y: 2, overlapGroup: 'rug' }));
    expect(getItem(floor)).toMatchObject(matchPosition(2.5, 2));
  });

  it('overlaps another item rather than a wall', () => {
    const floor = placeItem(addItems(buildRectangleFloor(2.3, 1.2), { id: 'other', x: 1, y: 0.6 }));
    expect(getFitWarnings(floor).map(({ kind }) => kind)).toEqual(['overlaps']);
  });

  it('keeps clear of a door swing', () => {
    const floor = placeItem(addOpeningAt(buildRectangleFloor(3, 2.4), { x: 1.5, y: 0 }));
    expect(getFitWarnings(floor)).toEqual([]);
  });

  it('turns an item that only fits lengthwise', () => {
    expect(getItem(placeItem(buildRectangleFloor(2, 4))).rotationDeg).toBe(90);
  });

  it('hangs a wall-mounted item on a wall, beside a window', () => {
    const windowFloor = [0, 4].reduce(
      (floor, y) => addOpeningAt(floor, { x: 2.5, y }, WINDOW_STYLE),
      roomFloor,
    );
    const item = getItem(placeItem(windowFloor, { mount: 'wall', width: 0.8, depth: 0.1, elevation: 1.2 }));
    expect([Math.abs(item.x - 2.5), Math.abs(item.y - 2)]).toEqual([
      expect.closeTo(1, 6),
      expect.closeTo(1.95, 6),
    ]);
  });

  it('continues a row of kitchen units', () => {
    const floor = placeItem(addItems(roomFloor, { ...COUNTER, id: 'first', x: 0.3, y: 0.3 }), COUNTER);
    expect(getItem(floor)).toMatchObject({ ...matchPosition(0.9, 0.3), rotationDeg: 0 });
  });

  it('stands a surface item on a table', () => {
    const tableFloor = addItems(roomFloor, {
      id: 'table',
      x: 1.5,
      y: 1,
      height: 0.75,
      overlapGroup: 'table',
    });
    const floor = placeItem(tableFloor, { mount: 'surface', width: 0.3, depth: 0.3, height: 0.5 });
    expect(getBaseElevation(floor, getItem(floor))).toBe(0.75);
  });
});

describe('duplicateFurniture', () => {
  function getCopy(floor: Floor) {
    return unwrapFloor(duplicateFurniture(floor, { itemId })).furniture[1];
  }

  it('puts a copy with a new id beside the original', () => {
    const copy = getCopy(addItems(buildRectangleFloor(5, 4), { x: 1.2, y: 1, tint: '#93A995' }));
    expect(copy).toMatchObject({ ...matchPosition(3.4, 1), tint: '#93A995' });
    expect(copy.id).not.toBe(itemId);
  });

  it('uses the other side next to a wall', () => {
    expect(getCopy(addItems(buildRectangleFloor(5, 4), { x: 3.9, y: 1 }))).toMatchObject(
      matchPosition(1.7, 1),
    );
  });

  it('stays in the room when neither side has space', () => {
    expect(getCopy(addItems(buildTwoRoomFloor(), { x: 1.9, y: 0.45 }))).toMatchObject(
      matchPosition(1.9, 1.35),
    );
  });
});

describe('moveFurnitureToRoom', () => {
  const floor = addItems(addRectangle(buildTwoRoomFloor(), 6.3, 0, 1, 2), { x: 1.5, y: 1 });
  const getRoom = (x: number) => measureRooms(floor).find((room) => room === findRoomAt(floor, { x, y: 1 }))!;

  it('moves the item to the centre of the room', () => {
    const result = moveFurnitureToRoom(floor, { itemId, roomId: getRoom(4).id });
    expect(getItem(result)).toMatchObject(matchPosition(4.65, 1.5));
  });

  it('moves the item to the nearest position outside', () => {
    const result = moveFurnitureToRoom(floor, { itemId, roomId: null });
    expect(getItem(result)).toMatchObject(matchPosition(1.5, -0.6));
  });

  it('marks the item in a room that is too small', () => {
    const movedFloor = unwrapFloor(moveFurnitureToRoom(floor, { itemId, roomId: getRoom(7).id }));
    expect(getFitWarnings(movedFloor)).toEqual([{ kind: 'doesNotFit', itemId, shortfall: 0.2 }]);
  });

  it('reports a room that is too small before the move', () => {
    expect([4, 7].map((x) => measureRoomShortfall(floor, getItem(floor), getRoom(x)))).toEqual([null, 0.2]);
  });
});
