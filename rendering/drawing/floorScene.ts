import { isStairs } from '@/content/catalog/isStairs';
import { getFootprintBounds } from '@/domain/furniture/footprint';
import type { FurnitureItem } from '@/domain/furniture/types';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import type { Viewport } from './drawingTypes';
import { getFloorGeometry } from './floorGeometry';
import type { FloorGeometry } from './floorGeometry';
import { getOpeningBounds } from './layers/openingLayer';

/** A floor in a viewport, with the furniture and the openings that are visible there. */
export type FloorScene = Viewport & {
  geometry: FloorGeometry;
  items: FurnitureItem[];
  openings: OpeningShape[];
  /** The stairs of the floor below, which come up through this floor. */
  stairwells: FurnitureItem[];
  showsFurniture: boolean;
};

export function createScene(
  floor: Floor,
  { transform, bounds }: Viewport,
  { showsFurniture, floorBelow }: { showsFurniture: boolean; floorBelow?: Floor | null },
): FloorScene {
  const geometry = getFloorGeometry(floor);
  const isVisible = (item: FurnitureItem) => doBoundsOverlap(getFootprintBounds(item), bounds);
  return {
    transform,
    bounds,
    geometry,
    showsFurniture,
    // Stairs belong to the building, so they show even without the furniture.
    items: floor.furniture.filter((item) => (showsFurniture || isStairs(item)) && isVisible(item)),
    stairwells: floorBelow?.furniture.filter((item) => isStairs(item) && isVisible(item)) ?? [],
    openings: geometry.openingShapes.filter((shape) => doBoundsOverlap(getOpeningBounds(shape), bounds)),
  };
}
