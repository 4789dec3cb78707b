import { formatCoordinate, traceRing } from './pathData';

test.each([
  [0, '0'],
  [12, '12'],
  [12.5, '12.5'],
  [3.046, '3.05'],
  [-0.25, '-0.25'],
  [-7.999, '-8'],
  [1e-9, '0'],
])('the coordinate %d is written as %s', (value, expected) => {
  expect(formatCoordinate(value)).toBe(expected);
});

test('a ring is traced in screen points and closed', () => {
  const ring = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 2 },
  ];
  expect(traceRing(ring, { scale: 10, offsetX: 5, offsetY: 1 })).toBe('M5 1L15 1L15 21Z');
});
