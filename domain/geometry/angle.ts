import type { Point } from './vector';

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the angle of `vector` from the x axis, clockwise on screen, in (-180, 180]. */
export function getAngleDeg(vector: Point): number {
  return toDegrees(Math.atan2(vector.y, vector.x));
}

export function getUnitVector(angleDeg: number): Point {
  const radians = toRadians(angleDeg);
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** Rotates `vector` clockwise on screen. */
export function rotateVector(vector: Point, angleDeg: number): Point {
  const axis = getUnitVector(angleDeg);
  return { x: vector.x * axis.x - vector.y * axis.y, y: vector.x * axis.y + vector.y * axis.x };
}
