import { expandBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Size } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';

/** Points drawn beyond each edge of the canvas, which a pan uncovers before the redraw on release. */
export const OVERSCAN = 200;

/** Half of the widest stroke, rounded up. */
const STROKE_MARGIN = 10;

/** Returns the frame of a small Svg around `screenBounds`, within the overscan: an oversized Svg crashes Android. */
export function getPatchBounds(screenBounds: Bounds, { width, height }: Size): Bounds {
  const { minX, minY, maxX, maxY } = expandBounds(screenBounds, STROKE_MARGIN);
  const clampToOverscan = (value: number, length: number) =>
    Math.round(clamp(value, -OVERSCAN, length + OVERSCAN));
  return {
    minX: clampToOverscan(minX, width),
    minY: clampToOverscan(minY, height),
    maxX: clampToOverscan(maxX, width),
    maxY: clampToOverscan(maxY, height),
  };
}
