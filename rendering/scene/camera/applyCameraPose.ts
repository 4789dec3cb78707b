import { Vector3 } from 'three';
import type { Box3, PerspectiveCamera } from 'three';
import { toRadians } from '@/domain/geometry/angle';
import { WALKER_RADIUS } from '@/domain/walk/constants';
import type { CameraPose } from './cameraPose';
import { getHalfAngleTangent, getOrbitAxes, getOrbitPosition } from './orbit';

/** Metres from the eye to the near plane's corners, which must stay clear of skirting and door casings. */
const NEAR_CORNER_DISTANCE = WALKER_RADIUS - 0.03;
/** Metres around the building that hold its ground shadow and outward door leaves. */
const BUILDING_MARGIN = 3;

/** Sets `camera` to `pose`, with clip planes fitted to `buildingBounds` for Android's 16-bit depth buffer. */
export function applyCameraPose(
  camera: PerspectiveCamera,
  pose: CameraPose,
  aspect: number,
  buildingBounds: Box3,
): void {
  camera.position.copy(getOrbitPosition(pose));
  camera.rotation.set(toRadians(-pose.elevationDeg), toRadians(pose.azimuthDeg), 0, 'YXZ');
  camera.fov = pose.fieldOfViewDeg;

  const depthRange = getDepthRange(buildingBounds, camera.position, getOrbitAxes(pose).forward);
  camera.near = Math.max(getMinNear(pose, aspect), depthRange.min - BUILDING_MARGIN);
  camera.far = Math.max(depthRange.max, 0) + BUILDING_MARGIN;

  // Also sets the aspect and updates the projection matrix.
  camera.setViewOffset(aspect, 1, -pose.shiftX * aspect, -pose.shiftY, aspect, 1);
  camera.updateMatrixWorld();
}

function getMinNear({ fieldOfViewDeg, shiftX, shiftY }: CameraPose, aspect: number): number {
  const tangent = getHalfAngleTangent(fieldOfViewDeg);
  const cornerX = tangent * aspect * (1 + 2 * Math.abs(shiftX));
  const cornerY = tangent * (1 + 2 * Math.abs(shiftY));
  return NEAR_CORNER_DISTANCE / Math.hypot(cornerX, cornerY, 1);
}

function getDepthRange(bounds: Box3, position: Vector3, forward: Vector3): { min: number; max: number } {
  const centerDepth = bounds.getCenter(new Vector3()).sub(position).dot(forward);
  const size = bounds.getSize(new Vector3());
  const halfDepth =
    (Math.abs(size.x * forward.x) + Math.abs(size.y * forward.y) + Math.abs(size.z * forward.z)) / 2;
  return { min: centerDepth - halfDepth, max: centerDepth + halfDepth };
}
