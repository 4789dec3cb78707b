import { expandBounds } from './bounds';
import type { Bounds } from './bounds';
import { clipSegment } from './clipSegment';
import { getRingEdges } from './polygon';
import type { Segment } from './segment';
import { EPSILON, addVectors, getDirection, getDistance, getMidpoint, scaleVector } from './vector';
import type { Point } from './vector';

/** A rectangle. Its width runs along the unit vector `axis`, and its depth along `getNormal(axis)`. */
export type OrientedBox = { center: Point; axis: Point; halfWidth: number; halfDepth: number };

/** Returns the segment as a box of zero depth. */
export function createSegmentBox({ start, end }: Segment): OrientedBox {
  return {
    center: getMidpoint(start, end),
    axis: getDirection(start, end),
    halfWidth: getDistance(start, end) / 2,
    halfDepth: 0,
  };
}

export function scaleBox(box: OrientedBox, scale: number): OrientedBox {
  return { ...box, halfWidth: box.halfWidth * scale, halfDepth: box.halfDepth * scale };
}

/** Converts `point` to coordinates along the box's width and depth, from its centre. */
export function toBoxPoint({ center, axis }: OrientedBox, point: Point): Point {
  const deltaX = point.x - center.x;
  const deltaY = point.y - center.y;
  return { x: deltaX * axis.x + deltaY * axis.y, y: deltaY * axis.x - deltaX * axis.y };
}

export function fromBoxPoint({ center, axis }: OrientedBox, { x, y }: Point): Point {
  return { x: center.x + x * axis.x - y * axis.y, y: center.y + x * axis.y + y * axis.x };
}

/** Returns the corners clockwise on screen, from the one at negative width and depth. */
export function getBoxCorners(box: OrientedBox): Point[] {
  const { halfWidth, halfDepth } = box;
  return [
    fromBoxPoint(box, { x: -halfWidth, y: -halfDepth }),
    fromBoxPoint(box, { x: halfWidth, y: -halfDepth }),
    fromBoxPoint(box, { x: halfWidth, y: halfDepth }),
    fromBoxPoint(box, { x: -halfWidth, y: halfDepth }),
  ];
}

/** Returns half the length of the box's projection on the unit vector `direction`. */
export function getHalfExtent(box: OrientedBox, direction: Point): number {
  return getHalfExtentAlong(box, direction.x, direction.y);
}

export function getBoxBounds(box: OrientedBox): Bounds {
  const halfX = getHalfExtentAlong(box, 1, 0);
  const halfY = getHalfExtentAlong(box, 0, 1);
  const { x, y } = box.center;
  return { minX: x - halfX, minY: y - halfY, maxX: x + halfX, maxY: y + halfY };
}

/** Returns 0 for a point inside the box. */
export function getDistanceToBox(point: Point, box: OrientedBox): number {
  const { x, y } = toBoxPoint(box, point);
  return Math.hypot(Math.max(Math.abs(x) - box.halfWidth, 0), Math.max(Math.abs(y) - box.halfDepth, 0));
}

/** Separating axis test: true when the boxes penetrate each other by more than `tolerance`. */
export function doBoxesOverlap(a: OrientedBox, b: OrientedBox, tolerance: number): boolean {
  return (
    getOverlapAlong(a, b, -b.axis.y, b.axis.x) > tolerance &&
    getOverlapAlong(a, b, b.axis.x, b.axis.y) > tolerance &&
    getOverlapAlong(a, b, -a.axis.y, a.axis.x) > tolerance &&
    getOverlapAlong(a, b, a.axis.x, a.axis.y) > tolerance
  );
}

function getHalfExtentAlong({ axis, halfWidth, halfDepth }: OrientedBox, x: number, y: number): number {
  return halfWidth * Math.abs(axis.x * x + axis.y * y) + halfDepth * Math.abs(axis.x * y - axis.y * x);
}

function getOverlapAlong(a: OrientedBox, b: OrientedBox, x: number, y: number): number {
  const centerDistance = Math.abs((b.center.x - a.center.x) * x + (b.center.y - a.center.y) * y);
  return getHalfExtentAlong(a, x, y) + getHalfExtentAlong(b, x, y) - centerDistance;
}

/** Returns the convex ring that both boxes cover, in which a corner may repeat. Empty for disjoint boxes. */
export function intersectBoxes(a: OrientedBox, b: OrientedBox): Point[] {
  const corners = [...clipEdgesToBox(a, b), ...clipEdgesToBox(b, a)];
  const center = scaleVector(corners.reduce(addVectors, { x: 0, y: 0 }), 1 / corners.length);
  const getBearing = ({ x, y }: Point) => Math.atan2(y - center.y, x - center.x);
  return corners.sort((first, second) => getBearing(first) - getBearing(second));
}

function clipEdgesToBox(source: OrientedBox, clip: OrientedBox): Point[] {
  const { halfWidth, halfDepth } = clip;
  const bounds = expandBounds(
    { minX: -halfWidth, minY: -halfDepth, maxX: halfWidth, maxY: halfDepth },
    EPSILON,
  );
  return getRingEdges(getBoxCorners(source).map((corner) => toBoxPoint(clip, corner))).flatMap((edge) => {
    const clipped = clipSegment(edge, bounds);
    return clipped ? [fromBoxPoint(clip, clipped.start), fromBoxPoint(clip, clipped.end)] : [];
  });
}
