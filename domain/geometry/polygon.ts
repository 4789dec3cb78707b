import type { Segment } from './segment';
import type { Point } from './vector';

/** Rings are open: the last point does not repeat the first. */
export type PolygonWithHoles = { outline: Point[]; holes: Point[][] };

/** Shoelace formula. Positive for a ring that runs clockwise on screen. */
export function getSignedArea(ring: Point[]): number {
  let doubleArea = 0;
  let previous = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const point = ring[index];
    doubleArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubleArea / 2;
}

export function getRingEdges(ring: Point[]): Segment[] {
  return ring.map((start, index) => ({ start, end: ring[(index + 1) % ring.length] }));
}

export function isPointInRing({ x, y }: Point, ring: Point[]): boolean {
  let isInside = false;
  let start = ring[ring.length - 1];
  for (let index = 0; index < ring.length; index++) {
    const end = ring[index];
    const spansY = start.y > y !== end.y > y;
    if (spansY && x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x)) isInside = !isInside;
    start = end;
  }
  return isInside;
}

export function isPointInPolygon(point: Point, { outline, holes }: PolygonWithHoles): boolean {
  return isPointInRing(point, outline) && !holes.some((hole) => isPointInRing(point, hole));
}
