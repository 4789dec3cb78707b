import { traceArc } from '../parts';
import type { Point2 } from '../parts';

const ARCH_SEGMENT_COUNT = 12;
const MAX_RISE_FRACTION = 1 / 3;

type OpeningSize = { width: number; height: number };

/** Returns the height above the sill at which the arch starts. */
export function getSpringHeight({ width, height }: OpeningSize): number {
  return height - Math.min(width / 2, height * MAX_RISE_FRACTION);
}

/** Returns the arch from -x to +x, measured from the centre of the sill and moved inwards by `inset`. */
export function traceArch(size: OpeningSize, inset = 0): Point2[] {
  const springHeight = getSpringHeight(size);
  return traceArc({
    center: [0, springHeight],
    radius: size.width / 2 - inset,
    radiusV: size.height - springHeight - inset,
    angles: [180, 0],
    segmentCount: ARCH_SEGMENT_COUNT,
  });
}
