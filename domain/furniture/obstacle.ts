import { getHalfExtent } from '../geometry/orientedBox';
import type { OrientedBox } from '../geometry/orientedBox';
import { EPSILON, getCrossProduct, getDotProduct, getNormal } from '../geometry/vector';
import type { Point } from '../geometry/vector';

/** The points whose distance from the obstacle's centre along `normal` is below `halfExtent`. */
export type Slab = { normal: Point; halfExtent: number };

/**
 * A configuration-space obstacle: the centre positions at which a moving box overlaps a fixed box. It is
 * their Minkowski sum, stored as an intersection of slabs. Its boundary is contact, which is not overlap.
 */
export type Obstacle = { center: Point; slabs: Slab[] };

/** Multiples of a line's direction, from its origin. */
export type LineInterval = { enter: number; exit: number };

const PARALLEL_TOLERANCE = 1e-12;

export function createObstacle(fixedBox: OrientedBox, movingBox: OrientedBox): Obstacle {
  const normals = [getNormal(fixedBox.axis), fixedBox.axis];
  const skew = getCrossProduct(fixedBox.axis, movingBox.axis) * getDotProduct(fixedBox.axis, movingBox.axis);
  if (Math.abs(skew) > PARALLEL_TOLERANCE) normals.push(getNormal(movingBox.axis), movingBox.axis);
  return {
    center: fixedBox.center,
    slabs: normals.map((normal) => ({
      normal,
      halfExtent: getHalfExtent(fixedBox, normal) + getHalfExtent(movingBox, normal),
    })),
  };
}

/** Returns the signed distance of `position` from the obstacle's centre along the slab's normal. */
export function getSlabOffset({ center }: Obstacle, { normal }: Slab, position: Point): number {
  return (position.x - center.x) * normal.x + (position.y - center.y) * normal.y;
}

/** Tests against the obstacle grown by `margin`. The default margin excludes contact. */
export function isInsideObstacle(position: Point, obstacle: Obstacle, margin = -EPSILON): boolean {
  for (let index = 0; index < obstacle.slabs.length; index++) {
    const slab = obstacle.slabs[index];
    if (Math.abs(getSlabOffset(obstacle, slab, position)) >= slab.halfExtent + margin) return false;
  }
  return true;
}

export function isInsideAnyObstacle(position: Point, obstacles: Obstacle[]): boolean {
  for (let index = 0; index < obstacles.length; index++) {
    if (isInsideObstacle(position, obstacles[index])) return true;
  }
  return false;
}

/** Returns the part of a line inside the obstacle grown by `margin`, or null when the line misses it. */
export function clipLine(
  obstacle: Obstacle,
  origin: Point,
  direction: Point,
  margin: number,
): LineInterval | null {
  let enter = -Infinity;
  let exit = Infinity;
  for (let index = 0; index < obstacle.slabs.length; index++) {
    const slab = obstacle.slabs[index];
    const offset = getSlabOffset(obstacle, slab, origin);
    const halfExtent = slab.halfExtent + margin;
    const rate = direction.x * slab.normal.x + direction.y * slab.normal.y;
    if (Math.abs(rate) < PARALLEL_TOLERANCE) {
      if (Math.abs(offset) >= halfExtent) return null;
      continue;
    }
    const middle = -offset / rate;
    const halfLength = halfExtent / Math.abs(rate);
    if (middle - halfLength > enter) enter = middle - halfLength;
    if (middle + halfLength < exit) exit = middle + halfLength;
    if (enter >= exit) return null;
  }
  return { enter, exit };
}
