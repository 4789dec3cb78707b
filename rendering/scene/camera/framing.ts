import { Box3, Vector3 } from 'three';
import type { Floor } from '@/domain/plan/types';
import { getHalfAngleTangent, getOrbitAxes, ORBIT_FIELD_OF_VIEW_DEG } from './orbit';
import type { Orbit, OrbitAngles } from './orbit';
import { getVisibleSize } from './viewport';
import type { Viewport } from './viewport';

const PORTRAIT_ANGLES: OrbitAngles = { azimuthDeg: 17, elevationDeg: 50 };
const LANDSCAPE_ANGLES: OrbitAngles = { azimuthDeg: 40, elevationDeg: 45 };

/** Metres kept visible around each point: half an outer wall, or the floor slab. */
const POINT_MARGIN = 0.22;

export function getDefaultAngles({ width, height }: Viewport): OrbitAngles {
  return width < height ? PORTRAIT_ANGLES : LANDSCAPE_ANGLES;
}

/** Returns the scene points whose convex hull holds the walls and furniture of `floors`. */
export function getFramingPoints(floors: Floor[]): Vector3[] {
  const points: Vector3[] = [];
  floors.forEach(({ vertices, furniture, elevation, wallHeight }) => {
    vertices.forEach(({ x, y }) =>
      points.push(new Vector3(x, elevation, y), new Vector3(x, elevation + wallHeight, y)),
    );
    furniture.forEach(({ x, y, height }) => points.push(new Vector3(x, elevation + height, y)));
  });
  return points;
}

/**
 * Returns the closest orbit at `angles` that shows all `points` in the uncovered region of `viewport`,
 * given the lens shift of `getOrbitPose`. `points` must not be empty.
 */
export function frameOrbit(points: Vector3[], angles: OrbitAngles, viewport: Viewport): Orbit {
  const { right, up, forward } = getOrbitAxes(angles);
  const visibleSize = getVisibleSize(viewport);
  const slopePerPoint = getHalfAngleTangent(ORBIT_FIELD_OF_VIEW_DEG) / viewport.height;
  const horizontal = fitFrustumPlanes(points, right, forward, slopePerPoint * visibleSize.width);
  const vertical = fitFrustumPlanes(points, up, forward, slopePerPoint * visibleSize.height);
  const position = right
    .multiplyScalar(horizontal.offset)
    .addScaledVector(up, vertical.offset)
    .addScaledVector(forward, Math.min(horizontal.depth, vertical.depth));

  // The pivot is at half the height of the home, so that the home turns in place.
  const pivotHeight = new Box3().setFromPoints(points).getCenter(new Vector3()).y;
  const distance = (pivotHeight - position.y) / forward.y;
  const { x, y, z } = position.addScaledVector(forward, distance);
  return { azimuthDeg: angles.azimuthDeg, elevationDeg: angles.elevationDeg, distance, target: { x, y, z } };
}

/**
 * Moves two opposite frustum planes inwards until each touches a point, and returns where they meet,
 * along `axis` and along `forward`. `slope` is the tangent of half the angle between the planes.
 */
function fitFrustumPlanes(points: Vector3[], axis: Vector3, forward: Vector3, slope: number) {
  let upperPlane = -Infinity;
  let lowerPlane = Infinity;
  for (let index = 0; index < points.length; index++) {
    const offset = points[index].dot(axis);
    const spread = points[index].dot(forward) * slope;
    upperPlane = Math.max(upperPlane, offset - spread + POINT_MARGIN);
    lowerPlane = Math.min(lowerPlane, offset + spread - POINT_MARGIN);
  }
  return { offset: (upperPlane + lowerPlane) / 2, depth: (lowerPlane - upperPlane) / (2 * slope) };
}
