import { getBounds, getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { toPlanPoint, toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { Insets, ScreenPoint, Size, ViewTransform } from '@/rendering/drawing/viewTransform';
import { clamp } from '@/utils/numbers';

/** Points per metre. */
const MIN_SCALE = 2;
const MAX_SCALE = 500;

/** The scale at which the camera view is not magnified. Android ignores a transform whose scale is near 0. */
export const REFERENCE_SCALE = 40;

/** The least width and height, in points, that insets leave to the plan. */
const MIN_VISIBLE_SIZE = 48;

/** Points. A smaller difference between two transforms is invisible. */
const TRANSFORM_TOLERANCE = 0.01;

/** Returns the transform that shows `planPoint` at `screenPoint`. */
export function createTransform(planPoint: Point, screenPoint: ScreenPoint, scale: number): ViewTransform {
  'worklet';
  const clampedScale = clamp(scale, MIN_SCALE, MAX_SCALE);
  return {
    scale: clampedScale,
    offsetX: screenPoint.x - planPoint.x * clampedScale,
    offsetY: screenPoint.y - planPoint.y * clampedScale,
  };
}

export function zoomTransform(transform: ViewTransform, pivot: ScreenPoint, factor: number): ViewTransform {
  return createTransform(toPlanPoint(pivot, transform), pivot, transform.scale * factor);
}

export function areTransformsClose(a: ViewTransform, b: ViewTransform): boolean {
  const differences = [a.scale - b.scale, a.offsetX - b.offsetX, a.offsetY - b.offsetY];
  return differences.every((difference) => Math.abs(difference) < TRANSFORM_TOLERANCE);
}

function insetRange(min: number, max: number, minInset: number, maxInset: number): [number, number] {
  const availableSize = Math.max(max - min - MIN_VISIBLE_SIZE, 0);
  const ratio = Math.min(availableSize / (minInset + maxInset || 1), 1);
  return [min + minInset * ratio, max - maxInset * ratio];
}

/** Insets that do not fit shrink in proportion. */
export function insetBounds(bounds: Bounds, { top, right, bottom, left }: Insets): Bounds {
  const [minX, maxX] = insetRange(bounds.minX, bounds.maxX, left, right);
  const [minY, maxY] = insetRange(bounds.minY, bounds.maxY, top, bottom);
  return { minX, minY, maxX, maxY };
}

export function toPlanBounds({ minX, minY, maxX, maxY }: Bounds, transform: ViewTransform): Bounds {
  return getBounds([
    toPlanPoint({ x: minX, y: minY }, transform),
    toPlanPoint({ x: maxX, y: maxY }, transform),
  ]);
}

export function getSizeBounds({ width, height }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

/** Returns the largest scale at which `planBounds` fits in `screenBounds`; infinite for a point. */
export function getFittingScale(planBounds: Bounds, screenBounds: Bounds): number {
  return Math.min(
    (screenBounds.maxX - screenBounds.minX) / (planBounds.maxX - planBounds.minX),
    (screenBounds.maxY - screenBounds.minY) / (planBounds.maxY - planBounds.minY),
  );
}

/** The smallest shift that puts the first range inside the second, or around it when it is longer. */
function getRevealShift(min: number, max: number, visibleMin: number, visibleMax: number): number {
  const minShift = visibleMin - min;
  const maxShift = visibleMax - max;
  return clamp(0, Math.min(minShift, maxShift), Math.max(minShift, maxShift));
}

/** Pans by the least distance that shows `planBounds`, or as much of it as fits, in `screenBounds`. */
export function panToReveal(
  transform: ViewTransform,
  planBounds: Bounds,
  screenBounds: Bounds,
): ViewTransform {
  const min = toScreenPoint({ x: planBounds.minX, y: planBounds.minY }, transform);
  const max = toScreenPoint({ x: planBounds.maxX, y: planBounds.maxY }, transform);
  return {
    scale: transform.scale,
    offsetX: transform.offsetX + getRevealShift(min.x, max.x, screenBounds.minX, screenBounds.maxX),
    offsetY: transform.offsetY + getRevealShift(min.y, max.y, screenBounds.minY, screenBounds.maxY),
  };
}

/** As `panToReveal`, zooming out first when `planBounds` is too large. */
export function zoomToReveal(
  transform: ViewTransform,
  planBounds: Bounds,
  screenBounds: Bounds,
): ViewTransform {
  const factor = Math.min(getFittingScale(planBounds, screenBounds) / transform.scale, 1);
  const pivot = toScreenPoint(getBoundsCenter(planBounds), transform);
  return panToReveal(zoomTransform(transform, pivot, factor), planBounds, screenBounds);
}
