import { buildPolygonFloor, buildRectangleFloor, unwrapError } from '@/test/builders/floors';
import { addItems, buildAlcoveFloor, getItem, matchPosition } from '@/test/builders/furniture';
import { createFloor } from '../plan';
import type { Floor } from '../plan';
import { getFitWarnings, measureClearances, setFurnitureClearance } from '.';

const itemId = 'sofa';
const roomFloor = addItems(buildRectangleFloor(5, 4), { x: 2, y: 1 });

/** Rounded to a micrometre. */
function getDistances(floor: Floor): Record<string, number> {
  const clearances = measureClearances(floor, getItem(floor));
  return Object.fromEntries(
    clearances.map(({ side, distance }) => [side, Math.abs(Number(distance.toFixed(6)))]),
  );
}

describe('measureClearances', () => {
  it('measures from each side to the inside faces', () => {
    expect(getDistances(roomFloor)).toEqual({ left: 0.9, right: 1.9, back: 0.55, front: 2.55 });
  });

  it('totals 0.10 beside a 2.20 sofa in a 2.30 alcove', () => {
    const floor = addItems(buildAlcoveFloor(2.3), { x: 3.13, y: -0.55 });
    expect(getDistances(floor)).toMatchObject({ left: 0.03, right: 0.07 });
  });

  it('is 0.00 beside a 2.20 sofa in a 2.20 alcove, which fits', () => {
    const floor = addItems(buildAlcoveFloor(2.2), { x: 3.2, y: -0.6 });
    expect(getDistances(floor)).toEqual({ left: 0, right: 0, back: 0, front: 4.1 });
    expect(getFitWarnings(floor)).toEqual([]);
  });

  it('follows the rotation of the item', () => {
    const floor = addItems(buildRectangleFloor(5, 4), { x: 4, y: 1.5, rotationDeg: 90 });
    expect(getDistances(floor)).toEqual({ left: 0.4, right: 1.4, back: 0.55, front: 3.55 });
  });

  it('measures to the nearest point of a slanted wall', () => {
    const floor = addItems(
      buildPolygonFloor([
        [0, 0],
        [6, 0],
        [2, 4],
        [0, 4],
      ]),
      { x: 2, y: 1 },
    );
    expect(getDistances(floor).right).toBe(1.45);
  });

  it('measures to an item in line with the side, where they face each other', () => {
    const floor = addItems(roomFloor, { id: 'table', x: 3.1, y: 2.5, width: 1, depth: 0.6 });
    expect(measureClearances(floor, getItem(floor))[3]).toMatchObject({
      start: matchPosition(2.85, 1.45),
      end: matchPosition(2.85, 2.2),
    });
  });

  it.each([
    ['a rug', { overlapGroup: 'rug', height: 0.1 }],
    ['a ceiling lamp', { mount: 'ceiling', height: 0.4 }],
  ] as const)('ignores %s', (_name, values) => {
    expect(getDistances(addItems(roomFloor, { id: 'other', x: 2, y: 3, ...values })).front).toBe(2.55);
  });

  it('is empty with nothing to measure to', () => {
    expect(getDistances(addItems(createFloor(), {}))).toEqual({});
  });
});

describe('setFurnitureClearance', () => {
  it('moves the item to the typed distance', () => {
    const result = setFurnitureClearance(roomFloor, { itemId, side: 'right', distance: 0.25 });
    expect(getItem(result)).toMatchObject(matchPosition(3.65, 1));
  });

  it('measures from the item that the side faces', () => {
    const floor = addItems(roomFloor, { id: 'table', x: 2, y: 3, width: 1, depth: 0.6 });
    const result = setFurnitureClearance(floor, { itemId, side: 'front', distance: 0.4 });
    expect(getItem(result)).toMatchObject(matchPosition(2, 1.85));
  });

  it('accepts all of the spare space', () => {
    const result = setFurnitureClearance(roomFloor, { itemId, side: 'left', distance: 2.8 });
    expect(getItem(result)).toMatchObject(matchPosition(3.9, 1));
  });

  it.each([2.81, -0.1, NaN])('refuses %d with the largest distance that fits', (distance) => {
    expect(unwrapError(setFurnitureClearance(roomFloor, { itemId, side: 'left', distance }))).toEqual({
      code: 'furnitureClearanceOutOfRange',
      lengths: { max: 2.8 },
    });
  });
});
