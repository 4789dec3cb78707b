import { sumValues } from '@/utils/numbers';
import { getDistanceAcross, getDistanceAlong } from '../../geometry/direction';
import { getRingEdges, getSignedArea } from '../../geometry/polygon';
import { bridgeRings } from '../../geometry/ringBridge';
import { findRingCrossing } from '../../geometry/ringCrossing';
import { uniteRings } from '../../geometry/ringUnion';
import type { Segment } from '../../geometry/segment';
import { EPSILON, arePointsEqual, offsetPoint } from '../../geometry/vector';
import type { Point } from '../../geometry/vector';
import type { Boundary, Run } from './boundary';

/** A bounded face less all wall bodies. */
export type ClearRegion = {
  /** The face's own boundary, then those of the free-standing walls in it. */
  boundaries: Boundary[];
  area: number;
  /** Where overlapping wall bodies cut the region into components, they are bridged into one ring. */
  outline: Point[];
  holes: Point[][];
  /** The outlines and holes of every component. */
  rings: Point[][];
  isClipped: boolean;
};

const latestRegions = new WeakMap<Boundary, ClearRegion>();

/** Returns the same object for as long as `boundaries` has the same members. */
export function getClearRegion(boundaries: Boundary[]): ClearRegion {
  const latest = latestRegions.get(boundaries[0]);
  const isCurrent =
    latest?.boundaries.length === boundaries.length &&
    latest.boundaries.every((boundary, index) => boundary === boundaries[index]);
  if (isCurrent) return latest;
  const region = buildClearRegion(boundaries);
  latestRegions.set(boundaries[0], region);
  return region;
}

export function doBoundariesNeedClipping(boundaries: Boundary[]): boolean {
  if (boundaries.some((boundary) => boundary.hasOverlap)) return true;
  if (boundaries.length === 1 && boundaries[0].isConvex) return false;
  return findRingCrossing(boundaries.map((boundary) => boundary.ring)) !== null;
}

function buildClearRegion(boundaries: Boundary[]): ClearRegion {
  const rings = boundaries.map((boundary) => boundary.ring);
  if (doBoundariesNeedClipping(boundaries))
    return buildClippedRegion(boundaries, uniteRings(rings, 'clockwise'));
  const area = sumValues(rings.map(getSignedArea));
  return { boundaries, area, outline: rings[0], holes: rings.slice(1), rings, isClipped: false };
}

function buildClippedRegion(boundaries: Boundary[], rings: Point[][]): ClearRegion {
  const areas = rings.map(getSignedArea);
  const components = rings.filter((_, index) => areas[index] > 0);
  const outline = components.length > 0 ? components.reduce(bridgeRings) : [];
  const holes = rings.filter((_, index) => areas[index] < 0);
  return { boundaries, area: sumValues(areas), outline, holes, rings, isClipped: true };
}

/** Returns the part of `run` that no other wall body covers, or null when there is none. */
export function getExposedSegment(run: Run, region: ClearRegion): Segment | null {
  const length = getDistanceAlong(run.start, run.direction, run.end);
  if (!region.isClipped) return length > EPSILON ? run : null;

  let startDistance = Infinity;
  let endDistance = -Infinity;
  for (const { start, end } of region.rings.flatMap(getRingEdges)) {
    if (!isOnRunLine(run, start) || !isOnRunLine(run, end)) continue;
    const edgeStartDistance = Math.max(0, getDistanceAlong(run.start, run.direction, start));
    const edgeEndDistance = Math.min(length, getDistanceAlong(run.start, run.direction, end));
    if (edgeEndDistance - edgeStartDistance <= EPSILON) continue;
    startDistance = Math.min(startDistance, edgeStartDistance);
    endDistance = Math.max(endDistance, edgeEndDistance);
  }
  if (startDistance > endDistance) return null;
  return {
    start: preferExactPoint(offsetPoint(run.start, run.direction, startDistance), run.start),
    end: preferExactPoint(offsetPoint(run.start, run.direction, endDistance), run.end),
  };
}

function isOnRunLine(run: Run, point: Point): boolean {
  return Math.abs(getDistanceAcross(run.start, run.direction, point)) < EPSILON;
}

/** Clipping rounds coordinates, so a corner that it did not move keeps its computed position. */
function preferExactPoint(clippedPoint: Point, exactPoint: Point): Point {
  return arePointsEqual(clippedPoint, exactPoint) ? exactPoint : clippedPoint;
}
