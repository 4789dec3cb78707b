import { toRadians } from '@/domain/geometry/angle';
import { getCenter, getLength } from './range';
import type { Point2, Range } from './range';

/** A closed 2D polygon. The functions here return it with a positive signed area. */
export type Outline = readonly Point2[];

type Arc = {
  center: Point2;
  radius: number;
  /** Radius along v, for an elliptical arc. */
  radiusV?: number;
  /** Start and end, in degrees from +u towards +v. */
  angles: readonly [start: number, end: number];
  segmentCount?: number;
};

export function traceArc({ center, radius, radiusV = radius, angles, segmentCount = 6 }: Arc): Point2[] {
  const points: Point2[] = [];
  for (let index = 0; index <= segmentCount; index++) {
    const angle = toRadians(angles[0] + ((angles[1] - angles[0]) * index) / segmentCount);
    points.push([center[0] + radius * Math.cos(angle), center[1] + radiusV * Math.sin(angle)]);
  }
  return points;
}

export function traceRectangle(u: Range, v: Range): Point2[] {
  return [
    [u[0], v[0]],
    [u[1], v[0]],
    [u[1], v[1]],
    [u[0], v[1]],
  ];
}

export function traceEllipse(u: Range, v: Range, segmentCount = 16): Point2[] {
  const center: Point2 = [getCenter(u), getCenter(v)];
  const radius = getLength(u) / 2;
  return traceArc({ center, radius, radiusV: getLength(v) / 2, angles: [0, 360], segmentCount }).slice(1);
}

export function traceCircle(center: Point2, radius: number, segmentCount = 12): Point2[] {
  return traceArc({ center, radius, angles: [0, 360], segmentCount }).slice(1);
}

/** Keeps the ends of neighbouring corner arcs apart, so that no edge has zero length. */
const MAX_RADIUS_FRACTION = 0.499;

export function limitCornerRadius(u: Range, v: Range, radius: number): number {
  return Math.min(radius, getLength(u) * MAX_RADIUS_FRACTION, getLength(v) * MAX_RADIUS_FRACTION);
}

export function traceRoundedRectangle(u: Range, v: Range, cornerRadius: number, segmentCount = 3): Point2[] {
  const radius = limitCornerRadius(u, v, cornerRadius);
  const centers = traceRectangle([u[0] + radius, u[1] - radius], [v[0] + radius, v[1] - radius]);
  return centers.flatMap((center, index) =>
    traceArc({ center, radius, angles: [180 + index * 90, 270 + index * 90], segmentCount }),
  );
}

/** Returns the outline of a band of `thickness` that is centred on the open polyline `path`. */
export function traceRibbon(path: readonly Point2[], thickness: number): Point2[] {
  const right: Point2[] = [];
  const left: Point2[] = [];
  path.forEach(([u, v], index) => {
    const before = path[Math.max(index - 1, 0)];
    const after = path[Math.min(index + 1, path.length - 1)];
    const scale = thickness / 2 / Math.hypot(after[0] - before[0], after[1] - before[1]);
    const offsetU = (after[1] - before[1]) * scale;
    const offsetV = (before[0] - after[0]) * scale;
    right.push([u + offsetU, v + offsetV]);
    left.push([u - offsetU, v - offsetV]);
  });
  return right.concat(left.reverse());
}

function hasPositiveArea(outline: Outline): boolean {
  let doubleArea = 0;
  for (let index = 0, previous = outline.length - 1; index < outline.length; previous = index++) {
    doubleArea += outline[previous][0] * outline[index][1] - outline[index][0] * outline[previous][1];
  }
  return doubleArea > 0;
}

/** Returns `outline`, reversed if its signed area is negative. */
export function orientOutline(outline: Outline): Outline {
  return hasPositiveArea(outline) ? outline : outline.slice().reverse();
}
