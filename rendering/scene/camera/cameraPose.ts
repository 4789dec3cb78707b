import { MathUtils, Vector3 } from 'three';
import { normalizeDegrees, toDegrees } from '@/domain/geometry/angle';
import type { Walker } from '@/domain/walk/types';
import { getHalfAngleTangent, ORBIT_FIELD_OF_VIEW_DEG } from './orbit';
import type { Orbit } from './orbit';
import { getLensShift } from './viewport';
import type { Viewport } from './viewport';

/** The camera of either mode. In walk mode the target is the eye and the distance is 0. */
export type CameraPose = Orbit & {
  /** Vertical. */
  fieldOfViewDeg: number;
  /** Offset of the view axis from the image's centre, as ratios of the image's size. */
  shiftX: number;
  shiftY: number;
};

const WALK_FIELD_OF_VIEW_DEG = 76;
/** A wider view stretches the sides of a landscape screen. */
const MAX_WALK_HORIZONTAL_FIELD_OF_VIEW_DEG = 98;

export function getOrbitPose(orbit: Orbit, viewport: Viewport): CameraPose {
  return { ...orbit, ...getLensShift(viewport), fieldOfViewDeg: ORBIT_FIELD_OF_VIEW_DEG };
}

/** `eyeElevation` is the scene y of the eye. */
export function getWalkPose(
  { position, headingDeg, pitchDeg }: Walker,
  eyeElevation: number,
  viewport: Viewport,
): CameraPose {
  const maxTangent =
    (getHalfAngleTangent(MAX_WALK_HORIZONTAL_FIELD_OF_VIEW_DEG) * viewport.height) / viewport.width;
  return {
    target: { x: position.x, y: eyeElevation, z: position.y },
    distance: 0,
    azimuthDeg: -90 - headingDeg,
    elevationDeg: -pitchDeg,
    fieldOfViewDeg: Math.min(WALK_FIELD_OF_VIEW_DEG, 2 * toDegrees(Math.atan(maxTangent))),
    ...getLensShift(viewport),
  };
}

/** Turns the shorter way, and interpolates the framed height so that the zoom stays even while the lens changes. */
export function interpolatePoses(start: CameraPose, end: CameraPose, ratio: number): CameraPose {
  const fieldOfViewDeg = MathUtils.lerp(start.fieldOfViewDeg, end.fieldOfViewDeg, ratio);
  const turnDeg = normalizeDegrees(end.azimuthDeg - start.azimuthDeg + 180) - 180;
  return {
    target: new Vector3().lerpVectors(start.target, end.target, ratio),
    distance:
      MathUtils.lerp(getFramedHalfHeight(start), getFramedHalfHeight(end), ratio) /
      getHalfAngleTangent(fieldOfViewDeg),
    azimuthDeg: start.azimuthDeg + turnDeg * ratio,
    elevationDeg: MathUtils.lerp(start.elevationDeg, end.elevationDeg, ratio),
    fieldOfViewDeg,
    shiftX: MathUtils.lerp(start.shiftX, end.shiftX, ratio),
    shiftY: MathUtils.lerp(start.shiftY, end.shiftY, ratio),
  };
}

function getFramedHalfHeight({ distance, fieldOfViewDeg }: CameraPose): number {
  return distance * getHalfAngleTangent(fieldOfViewDeg);
}
