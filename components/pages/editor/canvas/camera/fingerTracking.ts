import type { Point } from '@/domain/geometry/vector';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import { createTransform } from './cameraMath';

/** The plan point under the fingers' centroid, and their spread, when their number last changed. */
export type FingerAnchor = { planPoint: Point; spread: number; scale: number };

/** Points. Closer fingers give an unstable ratio. */
const MIN_SPREAD = 10;

function getCentroid(fingers: ScreenPoint[]): ScreenPoint {
  'worklet';
  const first = fingers[0];
  const second = fingers[1] ?? first;
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpread(fingers: ScreenPoint[]): number {
  'worklet';
  const first = fingers[0];
  const second = fingers[1] ?? first;
  return Math.max(Math.hypot(second.x - first.x, second.y - first.y), MIN_SPREAD);
}

/** Only the first two of `fingers` count. */
export function createFingerAnchor(fingers: ScreenPoint[], transform: ViewTransform): FingerAnchor {
  'worklet';
  const planPoint = toPlanPoint(getCentroid(fingers), transform);
  return { planPoint, spread: getSpread(fingers), scale: transform.scale };
}

/** Returns the transform that keeps the anchored plan point under `fingers`. */
export function followFingers(
  fingers: ScreenPoint[],
  { planPoint, spread, scale }: FingerAnchor,
): ViewTransform {
  'worklet';
  return createTransform(planPoint, getCentroid(fingers), (scale * getSpread(fingers)) / spread);
}
