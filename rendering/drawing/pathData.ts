import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import type { ScreenPoint, ViewTransform } from './viewTransform';

const STEPS_PER_POINT = 100;
const FRACTION_TEXTS = Array.from({ length: STEPS_PER_POINT }, (_, step) =>
  String(step / STEPS_PER_POINT).slice(1),
);

/** Rounds to the precision of path data, so that relative commands accumulate no error. */
export function roundCoordinate(value: number): number {
  return Math.round(value * STEPS_PER_POINT) / STEPS_PER_POINT;
}

/** Hermes converts an integer to text several times faster than a fraction, so the fraction is looked up. */
export function formatCoordinate(value: number): string {
  const stepCount = Math.round((value < 0 ? -value : value) * STEPS_PER_POINT);
  const fraction = stepCount % STEPS_PER_POINT;
  const text = (stepCount - fraction) / STEPS_PER_POINT + FRACTION_TEXTS[fraction];
  return value < 0 ? '-' + text : text;
}

export function formatPair(x: number, y: number): string {
  return formatCoordinate(x) + ' ' + formatCoordinate(y);
}

export function tracePolyline(points: Point[], { scale, offsetX, offsetY }: ViewTransform): string {
  let data = '';
  for (let index = 0; index < points.length; index++) {
    const { x, y } = points[index];
    data += (index === 0 ? 'M' : 'L') + formatPair(x * scale + offsetX, y * scale + offsetY);
  }
  return data;
}

export function traceRing(points: Point[], transform: ViewTransform): string {
  return tracePolyline(points, transform) + 'Z';
}

export function traceScreenLine(start: ScreenPoint, end: ScreenPoint): string {
  return 'M' + formatPair(start.x, start.y) + 'L' + formatPair(end.x, end.y);
}

export function traceScreenBounds({ minX, minY, maxX, maxY }: Bounds): string {
  return `M${formatPair(minX, minY)}H${formatCoordinate(maxX)}V${formatCoordinate(maxY)}H${formatCoordinate(minX)}Z`;
}
