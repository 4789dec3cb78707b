import { FillRule, unionD } from 'clipper2-ts';
import type { Point } from './vector';

const DECIMAL_PLACE_COUNT = 7;

/**
 * Returns the area that `rings` wind around in `orientation`, as simple rings. Outlines of the result run
 * clockwise on screen and holes counterclockwise.
 */
export function uniteRings(rings: Point[][], orientation: 'clockwise' | 'counterclockwise'): Point[][] {
  const fillRule = orientation === 'clockwise' ? FillRule.Positive : FillRule.Negative;
  return unionD(rings, fillRule, DECIMAL_PLACE_COUNT).map((ring) => ring.map(({ x, y }) => ({ x, y })));
}
