import { getFootprintBounds } from '@/domain/furniture/footprint';
import { expandBounds, getBounds, mergeBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { getOpeningShapes, getWallShapes } from '@/domain/plan';
import type { Floor } from '@/domain/plan/types';
import type { Drawing } from './drawingTypes';
import { buildLayers } from './floorDrawing';
import type { FloorDrawingOptions } from './floorDrawing';
import { createScene } from './floorScene';
import { getOpeningBounds } from './layers/openingLayer';
import { createPath } from './pathBatch';
import { traceScreenBounds } from './pathData';
import { PLAN_COLORS } from './planStyle';
import { toPlanPoint, toScreenBounds } from './viewTransform';
import type { Size } from './viewTransform';

/** Screen points around the changed shapes, for their strokes. */
const PATCH_MARGIN = 3;

/**
 * Returns an opaque patch, without labels, that turns the drawing of `previousFloor` into that of `previewFloor`.
 * It repaints only the rectangle in which they differ. `options` are those of the drawing beneath.
 */
export function buildWallPreviewDrawing(
  previousFloor: Floor,
  previewFloor: Floor,
  options: FloorDrawingOptions,
): Drawing {
  const { transform, size } = options;
  const changedBounds = findChangedBounds(previousFloor, previewFloor);
  const clipBounds =
    changedBounds &&
    toPixelBounds(expandBounds(toScreenBounds(changedBounds, transform), PATCH_MARGIN), size);
  if (!clipBounds) return { paths: [], labels: [] };
  const { minX, minY, maxX, maxY } = clipBounds;
  const bounds = getBounds([
    toPlanPoint({ x: minX, y: minY }, transform),
    toPlanPoint({ x: maxX, y: maxY }, transform),
  ]);
  const paths = buildLayers(createScene(previewFloor, { transform, bounds }, options), options);
  const background = createPath('background', traceScreenBounds(clipBounds), { fill: PLAN_COLORS.canvas });
  return { paths: background.concat(paths), labels: [], clipBounds };
}

function findChangedBounds(previousFloor: Floor, previewFloor: Floor): Bounds | null {
  const changes = [
    ...findChanged(getWallShapes(previousFloor), getWallShapes(previewFloor)).map(({ outline }) =>
      getBounds(outline),
    ),
    ...findChanged(getOpeningShapes(previousFloor), getOpeningShapes(previewFloor)).map(getOpeningBounds),
    ...findChanged(previousFloor.furniture, previewFloor.furniture).map(getFootprintBounds),
  ];
  return changes.length > 0 ? changes.reduce(mergeBounds) : null;
}

/** The domain keeps the identity of unchanged shapes. A reordering would only enlarge the patch. */
function findChanged<Shape>(previous: Shape[], preview: Shape[]): Shape[] {
  if (previous === preview) return [];
  return previous
    .filter((shape, index) => shape !== preview[index])
    .concat(preview.filter((shape, index) => shape !== previous[index]));
}

/** Whole points keep the patch aligned with the drawing beneath. Returns null outside the surface. */
function toPixelBounds(bounds: Bounds, { width, height }: Size): Bounds | null {
  const minX = Math.max(Math.floor(bounds.minX), 0);
  const minY = Math.max(Math.floor(bounds.minY), 0);
  const maxX = Math.min(Math.ceil(bounds.maxX), Math.floor(width));
  const maxY = Math.min(Math.ceil(bounds.maxY), Math.floor(height));
  return minX < maxX && minY < maxY ? { minX, minY, maxX, maxY } : null;
}
