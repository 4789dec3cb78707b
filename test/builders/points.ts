import type { Point } from '@/domain/geometry/vector';
import type { Coordinates } from './floors';

/** Rounds to the millimetre, so that points compare with literal values. */
export function toCoordinates({ x, y }: Point): Coordinates {
  const round = (value: number) => Math.round(value * 1000) / 1000 + 0;
  return [round(x), round(y)];
}
