import { isStairs } from '@/content/catalog/isStairs';
import { getFootprintBounds } from '@/domain/furniture/footprint';
import type { FurnitureItem } from '@/domain/furniture/types';
import { areBoundsEqual, doBoundsOverlap } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { OpeningShape } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { memoizeByLatestArgument } from '@/utils/memoize';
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

/** The frames of a wall drag share the array, and with it the paths that are cached on its identity. */
const findVisibleItems = memoizeByLatestArgument(
  (items: FurnitureItem[], bounds: Bounds) =>
    items.filter((item) => doBoundsOverlap(getFootprintBounds(item), bounds)),
  areBoundsEqual,
);

export function createScene(
  floor: Floor,
  { transform, bounds }: Viewport,
  { showsFurniture, floorBelow }: { showsFurniture: boolean; floorBelow?: Floor | null },
): FloorScene {
  const geometry = getFloorGeometry(floor);
  const visibleItems = findVisibleItems(floor.furniture, bounds);
  return {
    transform,
    bounds,
    geometry,
    showsFurniture,
    // Stairs belong to the building, so they show even without the furniture.
    items: showsFurniture ? visibleItems : visibleItems.filter(isStairs),
    stairwells: floorBelow ? findVisibleItems(floorBelow.furniture, bounds).filter(isStairs) : [],
    openings: geometry.openingShapes.filter((shape) => doBoundsOverlap(getOpeningBounds(shape), bounds)),
  };
}
