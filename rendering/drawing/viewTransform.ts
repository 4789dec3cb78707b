import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';

/** A position on a drawing surface, in points from its top-left corner. */
export type ScreenPoint = { x: number; y: number };

export type Size = { width: number; height: number };

export type Insets = { top: number; right: number; bottom: number; left: number };

/** Maps plan to screen: `screen = plan * scale + offset`. `scale` is in points per metre. */
export type ViewTransform = { scale: number; offsetX: number; offsetY: number };

/** Keeps the scale finite and positive for degenerate bounds and for insets that exceed the size. */
const MIN_FITTED_METRES = 0.01;
const MIN_FITTED_POINTS = 1;

export function toScreenPoint(point: Point, { scale, offsetX, offsetY }: ViewTransform): ScreenPoint {
  'worklet';
  return { x: point.x * scale + offsetX, y: point.y * scale + offsetY };
}

export function toPlanPoint(point: ScreenPoint, { scale, offsetX, offsetY }: ViewTransform): Point {
  'worklet';
  return { x: (point.x - offsetX) / scale, y: (point.y - offsetY) / scale };
}

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** Returns the part of the plan that a surface of `size` shows. */
export function getVisibleBounds({ scale, offsetX, offsetY }: ViewTransform, size: Size): Bounds {
  return {
    minX: -offsetX / scale,
    minY: -offsetY / scale,
    maxX: (size.width - offsetX) / scale,
    maxY: (size.height - offsetY) / scale,
  };
}

/** Centres `bounds` in the area of `size` inside `insets`, at the largest scale up to `maxScale` that fits. */
export function fitBounds(bounds: Bounds, size: Size, insets: Insets, maxScale = Infinity): ViewTransform {
  const availableWidth = Math.max(size.width - insets.left - insets.right, MIN_FITTED_POINTS);
  const availableHeight = Math.max(size.height - insets.top - insets.bottom, MIN_FITTED_POINTS);
  const scale = Math.min(
    availableWidth / Math.max(bounds.maxX - bounds.minX, MIN_FITTED_METRES),
    availableHeight / Math.max(bounds.maxY - bounds.minY, MIN_FITTED_METRES),
    maxScale,
  );
  const center = getBoundsCenter(bounds);
  return {
    scale,
    offsetX: insets.left + availableWidth / 2 - center.x * scale,
    offsetY: insets.top + availableHeight / 2 - center.y * scale,
  };
}

export function toScreenBounds(bounds: Bounds, { scale, offsetX, offsetY }: ViewTransform): Bounds {
  return {
    minX: bounds.minX * scale + offsetX,
    minY: bounds.minY * scale + offsetY,
    maxX: bounds.maxX * scale + offsetX,
    maxY: bounds.maxY * scale + offsetY,
  };
}

export function areTransformsEqual(a: ViewTransform, b: ViewTransform): boolean {
  return a.scale === b.scale && a.offsetX === b.offsetX && a.offsetY === b.offsetY;
}
