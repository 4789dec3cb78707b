import { memoizeByIdentity } from '@/utils/memoize';
import { roundDownToCentimetre, roundUpToCentimetre } from '../geometry/centimetres';
import { doBoxesOverlap, getBoxBounds, getHalfExtent, scaleBox } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { EPSILON, getDotProduct, getNormal, scaleVector } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { findFreePosition } from './freePosition';
import { getEdgeSegment, measureGap } from './gap';
import { findRegionEdges } from './region';
import type { Region } from './region';

/** Lengths along the direction in which the space is too small. `shortfall` is a whole number of centimetres. */
export type Shortfall = { needed: number; available: number; shortfall: number };

/** The largest scale, up to 1, at which a footprint fits somewhere in a region. */
type LargestFit = { scale: number; shortfall: Shortfall | null };

const MIN_SHORTFALL = 0.01;
const BISECTION_COUNT = 14;
/** Two edges form a recess when the angle between them is below about 25°. */
const MIN_OPPOSING_COSINE = 0.9;
/** The scale at which a footprint stands in for its centre point. */
const POINT_SCALE = 0.001;

const getFitCache = memoizeByIdentity((_region: Region) => new Map<string, LargestFit>());

export function roundShortfallUp(length: number): number {
  return Math.max(MIN_SHORTFALL, roundUpToCentimetre(length));
}

/** Returns the largest whole number of centimetres within `limit`, which the user can type back. */
export function roundLimitDown(limit: number): number {
  return Math.max(0, roundDownToCentimetre(limit));
}

/** The result does not depend on `box.center`, so a drag computes it once. */
export function getLargestFit(region: Region, box: OrientedBox): LargestFit {
  const cache = getFitCache(region);
  const key = [box.halfWidth, box.halfDepth, box.axis.x, box.axis.y].join();
  const fit = cache.get(key) ?? findLargestFit(region, box);
  cache.set(key, fit);
  return fit;
}

/** Returns the shortfall of the recess around `box`, or null when the box is not between two close walls. */
export function measureRecessShortfall(region: Region, box: OrientedBox): Shortfall | null {
  const center = findFreePosition(region, scaleBox(box, POINT_SCALE));
  return center && measureNarrowestSpan(region, box, { ...box, center });
}

function findLargestFit(region: Region, box: OrientedBox): LargestFit {
  if (findFreePosition(region, box)) return { scale: 1, shortfall: null };
  let fittingBox = scaleBox(box, POINT_SCALE);
  let fittingScale = POINT_SCALE;
  let failingScale = 1;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const scale = (fittingScale + failingScale) / 2;
    const center = findFreePosition(region, scaleBox(box, scale));
    if (center) {
      fittingBox = { ...scaleBox(box, scale), center };
      fittingScale = scale;
    } else {
      failingScale = scale;
    }
  }
  // Without parallel walls, as in a triangle, the shortfall is taken along the footprint's longer side.
  const longerSide = 2 * Math.max(box.halfWidth, box.halfDepth);
  const shortfall =
    measureNarrowestSpan(region, { ...box, center: fittingBox.center }, fittingBox) ??
    createShortfall(longerSide, longerSide * fittingScale);
  return { scale: fittingScale, shortfall };
}

/** Across each wall edge that `box` overlaps, compares its extent with the free span around `probeBox`. */
function measureNarrowestSpan(region: Region, box: OrientedBox, probeBox: OrientedBox): Shortfall | null {
  let narrowest: Shortfall | null = null;
  for (const edge of findRegionEdges(region, getBoxBounds(box))) {
    if (!doBoxesOverlap(box, edge, EPSILON)) continue;
    const direction = getNormal(edge.axis);
    const needed = 2 * getHalfExtent(box, direction);
    const available =
      measureReach(region, probeBox, direction) + measureReach(region, probeBox, scaleVector(direction, -1));
    const excess = narrowest ? narrowest.needed - narrowest.available : EPSILON;
    if (needed - available > excess) narrowest = createShortfall(needed, available);
  }
  return narrowest;
}

/** Returns the distance from the box's centre to the nearest wall edge that faces it along `direction`. */
function measureReach(region: Region, box: OrientedBox, direction: Point): number {
  const facingEdges = region.edges
    .filter((edge) => getDotProduct(getNormal(edge.box.axis), direction) > MIN_OPPOSING_COSINE)
    .map((edge) => getEdgeSegment(edge.box));
  const gap = measureGap(box, direction, facingEdges);
  return gap ? gap.distance + getHalfExtent(box, direction) : Infinity;
}

function createShortfall(needed: number, available: number): Shortfall {
  return { needed, available, shortfall: roundShortfallUp(needed - available) };
}
