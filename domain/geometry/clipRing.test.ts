import { getRectangleCorners, toPoint } from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { clipRing } from './clipRing';
import { getSignedArea } from './polygon';

const SQUARE = getRectangleCorners(0, 0, 4, 4);

test('a ring within the bounds is unchanged', () => {
  expect(clipRing(SQUARE, { minX: -1, minY: -1, maxX: 5, maxY: 5 })).toEqual(SQUARE);
});

test('a ring outside the bounds becomes empty', () => {
  expect(clipRing(SQUARE, { minX: 5, minY: 5, maxX: 6, maxY: 6 })).toEqual([]);
});

test('infinite bounds clip on one side only', () => {
  const bounds = { minX: 3, minY: -Infinity, maxX: Infinity, maxY: Infinity };
  expect(getSignedArea(clipRing(SQUARE, bounds))).toBe(4);
});

test('a U shape cut through both arms keeps the area of both', () => {
  const corners: Coordinates[] = [
    [0, 0],
    [1, 0],
    [1, 3],
    [3, 3],
    [3, 0],
    [4, 0],
    [4, 4],
    [0, 4],
  ];
  expect(getSignedArea(clipRing(corners.map(toPoint), { minX: 0, minY: 0, maxX: 4, maxY: 2 }))).toBe(4);
});
