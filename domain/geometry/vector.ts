/** A position or displacement on the plan, in metres. The y axis points down. */
export type Point = { x: number; y: number };

/** Distances below this value, in metres, are floating-point error. */
export const EPSILON = 1e-6;

export function addVectors(a: Point, b: Point): Point {
  return { x: a.x + b.x, y: a.y + b.y };
}

export function subtractVectors(a: Point, b: Point): Point {
  return { x: a.x - b.x, y: a.y - b.y };
}

export function scaleVector(vector: Point, factor: number): Point {
  return { x: vector.x * factor, y: vector.y * factor };
}

/** Returns `origin + direction * distance`. */
export function offsetPoint(origin: Point, direction: Point, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

export function getDotProduct(a: Point, b: Point): number {
  return a.x * b.x + a.y * b.y;
}

/** Positive when `b` is clockwise from `a` on screen. */
export function getCrossProduct(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

export function getMagnitude(vector: Point): number {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y);
}

export function getDistance(a: Point, b: Point): number {
  const deltaX = b.x - a.x;
  const deltaY = b.y - a.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns the unit vector from `start` to `end`, or the zero vector when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end) || 1;
  return { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** Returns `direction` rotated 90° clockwise on screen. */
export function getNormal(direction: Point): Point {
  return { x: -direction.y, y: direction.x };
}

export function interpolatePoints(start: Point, end: Point, ratio: number): Point {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function arePointsEqual(a: Point, b: Point, tolerance = EPSILON): boolean {
  return Math.abs(a.x - b.x) <= tolerance && Math.abs(a.y - b.y) <= tolerance;
}
