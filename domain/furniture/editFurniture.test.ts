import { buildRectangleFloor, unwrapError, unwrapFloor } from '@/test/builders/floors';
import { addItems, buildAlcoveFloor, getItem, matchPosition } from '@/test/builders/furniture';
import {
  deleteFurniture,
  getFitWarnings,
  resizeFurniture,
  rotateFurniture,
  setFurnitureElevation,
  setFurnitureTint,
  stretchItem,
} from '.';

const itemId = 'sofa';
const roomFloor = addItems(buildRectangleFloor(5, 4), { x: 2.5, y: 2 });
const againstWallFloor = addItems(buildRectangleFloor(5, 4), { x: 2.5, y: 0.45 });
const tooNarrowFloor = addItems(buildRectangleFloor(2, 4), { x: 1, y: 2 });

describe('rotateFurniture', () => {
  it('turns about the centre', () => {
    expect(getItem(rotateFurniture(roomFloor, { itemId, rotationDeg: 30 }))).toMatchObject({
      x: 2.5,
      y: 2,
      rotationDeg: 30,
    });
  });

  it('stores an angle from 0 to 360', () => {
    expect(getItem(rotateFurniture(roomFloor, { itemId, rotationDeg: -90 })).rotationDeg).toBe(270);
  });

  it('pushes the item off a wall', () => {
    const result = rotateFurniture(againstWallFloor, { itemId, rotationDeg: 90 });
    expect(getItem(result)).toMatchObject(matchPosition(2.5, 1.1));
  });

  it('gives no notice for a push off a wall', () => {
    expect(rotateFurniture(againstWallFloor, { itemId, rotationDeg: 90 })).toMatchObject({ notices: [] });
  });

  it('refuses 15° in a closed 2.30 x 4.00 room, where the sofa needs 2.36', () => {
    const floor = addItems(buildRectangleFloor(2.3, 4), { x: 1.15, y: 2 });
    expect(unwrapError(rotateFurniture(floor, { itemId, rotationDeg: 15 }))).toEqual({
      code: 'furnitureDoesNotFit',
      lengths: { needed: expect.closeTo(2.36, 2), available: expect.closeTo(2.3, 6), shortfall: 0.06 },
    });
  });

  it('gives the shortfall when the turn takes the item out of a recess', () => {
    const floor = addItems(buildAlcoveFloor(2.3), { x: 3.15, y: -0.55 });
    expect(rotateFurniture(floor, { itemId, rotationDeg: 15 })).toMatchObject({
      notices: [{ code: 'furnitureLeftRecess', lengths: { shortfall: 0.06 } }],
    });
  });

  it('never refuses an item that did not fit', () => {
    expect(rotateFurniture(tooNarrowFloor, { itemId, rotationDeg: 15 }).ok).toBe(true);
  });

  it('clears the mark when the turned item fits', () => {
    expect(getFitWarnings(unwrapFloor(rotateFurniture(tooNarrowFloor, { itemId, rotationDeg: 90 })))).toEqual(
      [],
    );
  });

  it('refuses an angle that is not a number', () => {
    expect(unwrapError(rotateFurniture(roomFloor, { itemId, rotationDeg: NaN })).code).toBe(
      'furnitureAngleInvalid',
    );
  });
});

describe('resizeFurniture', () => {
  it('changes only the given dimension, about the centre', () => {
    expect(getItem(resizeFurniture(roomFloor, { itemId, width: 3 }))).toMatchObject({
      x: 2.5,
      y: 2,
      width: 3,
      depth: 0.9,
    });
  });

  it('keeps a side against its wall', () => {
    expect(getItem(resizeFurniture(againstWallFloor, { itemId, depth: 0.6 }))).toMatchObject(
      matchPosition(2.5, 0.3),
    );
  });

  it('accepts the exact width of the room', () => {
    expect(getFitWarnings(unwrapFloor(resizeFurniture(roomFloor, { itemId, width: 5 })))).toEqual([]);
  });

  it('refuses a centimetre more than the room, with the shortfall', () => {
    expect(unwrapError(resizeFurniture(roomFloor, { itemId, width: 5.01 })).lengths?.shortfall).toBe(0.01);
  });

  it('moves the item out of a recess that is too narrow, with the shortfall', () => {
    const floor = addItems(buildAlcoveFloor(2.3), { x: 3.15, y: -0.55 });
    const result = resizeFurniture(floor, { itemId, width: 2.4 });
    expect(getItem(result)).toMatchObject(matchPosition(3.15, 0.45));
    expect(result).toMatchObject({ notices: [{ code: 'furnitureLeftRecess', lengths: { shortfall: 0.1 } }] });
  });

  it.each([0.09, 10.01, -1, NaN])('refuses a size of %d', (height) => {
    expect(unwrapError(resizeFurniture(roomFloor, { itemId, height }))).toEqual({
      code: 'furnitureSizeOutOfRange',
      lengths: { min: 0.1, max: 10 },
    });
  });

  it('never refuses an item that did not fit', () => {
    expect(getItem(resizeFurniture(tooNarrowFloor, { itemId, width: 3 })).width).toBe(3);
  });
});

describe('stretchItem', () => {
  it('keeps the opposite side', () => {
    expect(stretchItem(roomFloor, getItem(roomFloor), 'right', 3)).toMatchObject({
      ...matchPosition(2.9, 2),
      width: 3,
    });
  });

  it('stops at a wall', () => {
    expect(stretchItem(roomFloor, getItem(roomFloor), 'left', 9).width).toBeCloseTo(3.6, 6);
  });

  it('stops at the smallest size', () => {
    expect(stretchItem(roomFloor, getItem(roomFloor), 'front', -1).depth).toBe(0.1);
  });
});

describe('setFurnitureElevation', () => {
  const floor = addItems(buildRectangleFloor(5, 4), { x: 2, y: 2, mount: 'wall', height: 0.7 });

  it('raises a wall-mounted item up to the ceiling', () => {
    expect(getItem(setFurnitureElevation(floor, { itemId, elevation: 1.8 })).elevation).toBe(1.8);
  });

  it.each([1.81, -0.1])('refuses %d with the largest value that fits', (elevation) => {
    expect(unwrapError(setFurnitureElevation(floor, { itemId, elevation })).lengths).toEqual({ max: 1.8 });
  });
});

describe('setFurnitureTint', () => {
  it('sets a tint', () => {
    expect(getItem(setFurnitureTint(roomFloor, { itemId, tint: '#93A995' })).tint).toBe('#93A995');
  });

  it('returns the same floor for the same tint, so that no undo step is added', () => {
    expect(unwrapFloor(setFurnitureTint(roomFloor, { itemId, tint: null }))).toBe(roomFloor);
  });
});

describe('deleteFurniture', () => {
  it('removes only the given item', () => {
    const floor = addItems(roomFloor, { id: 'other', x: 2, y: 3 });
    expect(unwrapFloor(deleteFurniture(floor, { itemId })).furniture.map(({ id }) => id)).toEqual(['other']);
  });
});
