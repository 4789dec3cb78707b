import type { PlanPattern } from '@/content/materials';
import { isPointInRing } from '@/domain/geometry/polygon';
import { getMidpoint } from '@/domain/geometry/vector';
import { getRectangleCorners, toPoint } from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { parsePathData } from '@/test/drawingChecks';
import { traceFloorJoints } from './floorJoints';

const TRANSFORM = { scale: 100, offsetX: 0, offsetY: 0 };
const TILES: PlanPattern = { layout: 'grid', unitLength: 1, unitWidth: 1 };
const L_SHAPE: Coordinates[] = [
  [0.03, 0.03],
  [4.07, 0.03],
  [4.07, 1.53],
  [1.57, 1.53],
  [1.57, 3.03],
  [0.03, 3.03],
];

test('tile joints are anchored at the origin and end at the walls', () => {
  const room = getRectangleCorners(0.5, 0.5, 1, 1);
  expect(traceFloorJoints([room], TILES, TRANSFORM)).toMatch(/^M50 100l100 0M100 50l-?0 100$/);
});

test('a joint is interrupted by a hole', () => {
  const rings = [getRectangleCorners(0.1, 0.5, 0.8, 1), getRectangleCorners(0.4, 0.9, 0.2, 0.2)];
  expect(traceFloorJoints(rings, TILES, TRANSFORM)).toBe('M10 100l30 0M60 100l30 0');
});

test.each(['grid', 'runningBond', 'planks', 'herringbone'] as const)(
  '%s joints stay inside an L-shaped room',
  (layout) => {
    const ring = L_SHAPE.map(toPoint);
    const screenRing = ring.map(({ x, y }) => ({ x: x * 100, y: y * 100 }));
    const lines = parsePathData(
      traceFloorJoints([ring], { layout, unitLength: 0.8, unitWidth: 0.2 }, TRANSFORM),
    );
    const longLines = lines.filter(([start, end]) => Math.hypot(end.x - start.x, end.y - start.y) > 1);
    expect(longLines.length).toBeGreaterThan(15);
    expect(longLines.filter(([start, end]) => !isPointInRing(getMidpoint(start, end), screenRing))).toEqual(
      [],
    );
  },
);

test('joints are left out below the minimum spacing on screen', () => {
  expect(traceFloorJoints([getRectangleCorners(0, 0, 9, 9)], TILES, { ...TRANSFORM, scale: 4 })).toBe('');
});
