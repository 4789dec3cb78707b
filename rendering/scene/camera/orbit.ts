import { Vector3 } from 'three';
import type { Box3, Vector3Like } from 'three';
import { toRadians } from '@/domain/geometry/angle';
import { clamp } from '@/utils/numbers';

export type OrbitAngles = {
  /** At 0 the camera is below the plan's lower edge; positive values move it towards +x. */
  azimuthDeg: number;
  /** Positive when the camera looks down. */
  elevationDeg: number;
};

/** A camera that looks at `target` from `distance` metres. */
export type Orbit = OrbitAngles & { target: Vector3Like; distance: number };

export type OrbitLimits = { targetBounds: Box3; maxDistance: number };

export const ORBIT_FIELD_OF_VIEW_DEG = 26;

const ELEVATION_RANGE_DEG = { min: 12, max: 89 };
const MIN_DISTANCE = 5;

export function getHalfAngleTangent(fieldOfViewDeg: number): number {
  return Math.tan(toRadians(fieldOfViewDeg / 2));
}

export function getOrbitAxes({
  azimuthDeg,
  elevationDeg,
}: OrbitAngles): Record<'right' | 'up' | 'forward', Vector3> {
  const azimuth = toRadians(azimuthDeg);
  const right = new Vector3(Math.cos(azimuth), 0, -Math.sin(azimuth));
  const forward = new Vector3().setFromSphericalCoords(-1, toRadians(90 - elevationDeg), azimuth);
  return { right, up: new Vector3().crossVectors(right, forward), forward };
}

export function getOrbitPosition(orbit: Orbit): Vector3 {
  return getOrbitAxes(orbit).forward.multiplyScalar(-orbit.distance).add(orbit.target);
}

export function rotateOrbit(orbit: Orbit, azimuthDeltaDeg: number, elevationDeltaDeg: number): Orbit {
  return {
    ...orbit,
    azimuthDeg: orbit.azimuthDeg + azimuthDeltaDeg,
    elevationDeg: clamp(
      orbit.elevationDeg + elevationDeltaDeg,
      ELEVATION_RANGE_DEG.min,
      ELEVATION_RANGE_DEG.max,
    ),
  };
}

/** A `scale` above 1 moves the camera closer. */
export function zoomOrbit(orbit: Orbit, scale: number, { maxDistance }: OrbitLimits): Orbit {
  return {
    ...orbit,
    distance: clamp(orbit.distance / scale, Math.min(MIN_DISTANCE, maxDistance), maxDistance),
  };
}

/** Slides the target horizontally so that the scene follows a drag. `deltaX` and `deltaY` are ratios of the view's height. */
export function panOrbit(orbit: Orbit, deltaX: number, deltaY: number, { targetBounds }: OrbitLimits): Orbit {
  const { right } = getOrbitAxes(orbit);
  const ahead = new Vector3(right.z, 0, -right.x);
  const visibleHeight = 2 * orbit.distance * getHalfAngleTangent(ORBIT_FIELD_OF_VIEW_DEG);
  const foreshortening = Math.sin(toRadians(orbit.elevationDeg));
  const { x, z } = right
    .multiplyScalar(-deltaX * visibleHeight)
    .addScaledVector(ahead, (deltaY * visibleHeight) / foreshortening)
    .add(orbit.target)
    .clamp(targetBounds.min, targetBounds.max);
  return { ...orbit, target: { x, y: orbit.target.y, z } };
}
