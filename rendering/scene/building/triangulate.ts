import earcut from 'earcut';
import { getSignedArea } from '@/domain/geometry/polygon';
import type { PolygonWithHoles } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/vector';

export type Facing = 'up' | 'down';

const QUAD_INDICES: Record<Facing, number[]> = { up: [0, 2, 1, 0, 3, 2], down: [0, 1, 2, 0, 2, 3] };

/** Most wall caps and decals are convex quads, which need no search for ears. */
function isClockwiseConvexQuad(ring: Point[]): boolean {
  if (ring.length !== 4) return false;
  return getSignedArea([ring[0], ring[1], ring[2]]) >= 0 && getSignedArea([ring[0], ring[2], ring[3]]) >= 0;
}

/** Triangulates a horizontal polygon. `indices` refer to `points` and wind so that the front is `facing`. */
export function triangulatePolygon(
  { outline, holes }: PolygonWithHoles,
  facing: Facing,
): { points: Point[]; indices: readonly number[] } {
  if (holes.length === 0 && isClockwiseConvexQuad(outline)) {
    return { points: outline, indices: QUAD_INDICES[facing] };
  }
  const points = outline.slice();
  const holeStarts = holes.map((hole) => points.push(...hole) - hole.length);
  const coordinates: number[] = [];
  points.forEach(({ x, y }) => coordinates.push(x, y));
  // earcut returns triangles that are clockwise on the plan, which face down in the scene.
  const indices = earcut(coordinates, holeStarts);
  return { points, indices: facing === 'down' ? indices : indices.reverse() };
}
