import { Vector3 } from 'three';
import type { Ray } from 'three';
import { SURFACE_VERTEX_LAYOUT } from './surfaceBuilder';
import type { SurfaceGeometry, SurfaceStyle } from './surfaceBuilder';

export type SurfaceHit = { distance: number; style: SurfaceStyle };

/** Returns the nearest front face along `ray`, with the vertices cut as the vertex shader cuts them. */
export function intersectSurfaces(
  { vertices, indices, styles }: SurfaceGeometry,
  cutHeights: number[],
  ray: Ray,
): SurfaceHit | null {
  const { stride, normal, styleIndex, cutIndex, base } = SURFACE_VERTEX_LAYOUT;
  const [a, b, c, intersection] = [new Vector3(), new Vector3(), new Vector3(), new Vector3()];
  const readPosition = (target: Vector3, offset: number) =>
    target.set(
      vertices[offset],
      Math.min(vertices[offset + 1], cutHeights[vertices[offset + cutIndex]]),
      vertices[offset + 2],
    );

  let nearestHit: SurfaceHit | null = null;
  for (let index = 0; index < indices.length; index += 3) {
    const offset = indices[index] * stride;
    const isHidden = cutHeights[vertices[offset + cutIndex]] <= vertices[offset + base];
    if (isHidden || a.fromArray(vertices, offset + normal).dot(ray.direction) >= 0) continue;
    readPosition(a, offset);
    readPosition(b, indices[index + 1] * stride);
    readPosition(c, indices[index + 2] * stride);
    if (!ray.intersectTriangle(a, b, c, true, intersection)) continue;
    const distance = intersection.distanceTo(ray.origin);
    if (!nearestHit || distance < nearestHit.distance) {
      nearestHit = { distance, style: styles[vertices[offset + styleIndex]] };
    }
  }
  return nearestHit;
}
