import {
  createUniformInsets,
  fitBounds,
  getVisibleBounds,
  toPlanPoint,
  toScreenPoint,
} from './viewTransform';

const TRANSFORM = { scale: 50, offsetX: 20, offsetY: -10 };
const BOUNDS = { minX: 0, minY: 0, maxX: 4, maxY: 2 };
const SIZE = { width: 440, height: 600 };

test('a plan point is scaled, then offset', () => {
  expect(toScreenPoint({ x: 2, y: 1 }, TRANSFORM)).toEqual({ x: 120, y: 40 });
});

test('a screen point converts back to its plan point', () => {
  expect(toPlanPoint({ x: 120, y: 40 }, TRANSFORM)).toEqual({ x: 2, y: 1 });
});

test('the visible bounds are the surface in metres', () => {
  expect(getVisibleBounds(TRANSFORM, { width: 120, height: 40 })).toEqual({
    minX: -0.4,
    minY: 0.2,
    maxX: 2,
    maxY: 1,
  });
});

test('fitted bounds fill the tighter axis and are centred on the other', () => {
  expect(fitBounds(BOUNDS, SIZE, createUniformInsets(20))).toEqual({ scale: 100, offsetX: 20, offsetY: 200 });
});

test('fitting stops at the maximum scale', () => {
  expect(fitBounds(BOUNDS, SIZE, createUniformInsets(20), 60).scale).toBe(60);
});

test('insets larger than the surface still give a positive scale', () => {
  expect(fitBounds(BOUNDS, SIZE, createUniformInsets(500)).scale).toBe(0.25);
});
