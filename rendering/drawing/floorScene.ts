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
};

export function createScene(
  floor: Floor,
  { transform, bounds }: Viewport,
  showsFurniture: boolean,
): FloorScene {
  const geometry = getFloorGeometry(floor);
  return {
    transform,
    bounds,
    geometry,
    items: showsFurniture
      ? floor.furniture.filter((item) => doBoundsOverlap(getFootprintBounds(item), bounds))
      : [],
    openings: geometry.openingShapes.filter((shape) => doBoundsOverlap(getOpeningBounds(shape), bounds)),
  };
}
