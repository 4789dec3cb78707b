import polylabel from 'polylabel';
import type { PolygonWithHoles } from './polygon';
import type { Point } from './vector';

/** Returns the interior point farthest from the polygon's edges, within `precision` metres. */
export function findInteriorPoint({ outline, holes }: PolygonWithHoles, precision = 0.05): Point {
  const rings = [outline, ...holes].map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const [x, y] = polylabel(rings, precision);
  return { x, y };
}
