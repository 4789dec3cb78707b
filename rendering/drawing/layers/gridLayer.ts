import type { DrawingPath, Viewport } from '../drawingTypes';
import { createPath } from '../pathBatch';
import { formatCoordinate, formatPair } from '../pathData';
import { PLAN_COLORS, PLAN_STROKES } from '../planStyle';
import { toScreenBounds } from '../viewTransform';

/** Steps are in metres and `minScale` in points per metre. The first matching level applies. */
const GRID_LEVELS = [
  { minScale: 160, majorStep: 1, subdivisionCount: 10 },
  { minScale: 64, majorStep: 1, subdivisionCount: 5 },
  { minScale: 24, majorStep: 1, subdivisionCount: 2 },
  { minScale: 9, majorStep: 5, subdivisionCount: 5 },
  { minScale: 2, majorStep: 10, subdivisionCount: 2 },
  { minScale: 0, majorStep: 100, subdivisionCount: 2 },
];

export function buildGridLayer({ transform, bounds }: Viewport): DrawingPath[] {
  const { scale, offsetX, offsetY } = transform;
  const { majorStep, subdivisionCount } =
    GRID_LEVELS.find(({ minScale }) => scale >= minScale) ?? GRID_LEVELS[0];
  const step = majorStep / subdivisionCount;
  const { minX, minY, maxX, maxY } = toScreenBounds(bounds, transform);
  const majorLines: string[] = [];
  const minorLines: string[] = [];

  function addLines(min: number, max: number, traceLine: (distance: number) => string): void {
    for (let index = Math.ceil(min / step); index * step <= max; index++) {
      (index % subdivisionCount === 0 ? majorLines : minorLines).push(traceLine(index * step * scale));
    }
  }

  const lineToBottom = 'V' + formatCoordinate(maxY);
  const lineToRight = 'H' + formatCoordinate(maxX);
  addLines(bounds.minX, bounds.maxX, (x) => 'M' + formatPair(x + offsetX, minY) + lineToBottom);
  addLines(bounds.minY, bounds.maxY, (y) => 'M' + formatPair(minX, y + offsetY) + lineToRight);
  return [
    ...createPath('grid-minor', minorLines.join(''), {
      stroke: PLAN_COLORS.gridMinor,
      strokeWidth: PLAN_STROKES.gridMinor,
    }),
    ...createPath('grid-major', majorLines.join(''), {
      stroke: PLAN_COLORS.gridMajor,
      strokeWidth: PLAN_STROKES.gridMajor,
    }),
  ];
}
