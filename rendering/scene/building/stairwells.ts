import { differenceD, FillRule } from 'clipper2-ts';
import { isStairs } from '@/content/catalog/isStairs';
import { doBoundsOverlap, getBounds } from '@/domain/geometry/bounds';
import { getFootprintBox } from '@/domain/furniture/footprint';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getBoxCorners } from '@/domain/geometry/orientedBox';
import { getSignedArea, isPointInRing } from '@/domain/geometry/polygon';
import type { PolygonWithHoles } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/vector';

/** Keeps the well's rim off the plane of a wall that the stairs touch. */
const WELL_INSET = 0.015;
const DECIMAL_PLACE_COUNT = 6;

export function findStairs(furniture: FurnitureItem[]): FurnitureItem[] {
  return furniture.filter(isStairs);
}

/** Returns the clockwise outline of the hole above `stairs`. */
export function getStairwell(stairs: FurnitureItem): Point[] {
  const box = getFootprintBox(stairs);
  return getBoxCorners({
    ...box,
    halfWidth: box.halfWidth - WELL_INSET,
    halfDepth: box.halfDepth - WELL_INSET,
  });
}

export function subtractStairwells(polygon: PolygonWithHoles, wells: Point[][]): PolygonWithHoles[] {
  const nearWells = wells.filter((well) => doBoundsOverlap(getBounds(well), getBounds(polygon.outline)));
  if (nearWells.length === 0) return [polygon];
  const clockwiseHoles = polygon.holes.map((hole) =>
    getSignedArea(hole) > 0 ? hole : hole.slice().reverse(),
  );
  const rings = differenceD(
    [polygon.outline],
    nearWells.concat(clockwiseHoles),
    FillRule.NonZero,
    DECIMAL_PLACE_COUNT,
  );
  const holes = rings.filter((ring) => getSignedArea(ring) < 0);
  return rings
    .filter((ring) => getSignedArea(ring) > 0)
    .map((outline) => ({ outline, holes: holes.filter((hole) => isPointInRing(hole[0], outline)) }));
}
