import { Box3, Vector3 } from 'three';
import { getOrbitPose } from './cameraPose';
import type { CameraPose } from './cameraPose';
import { frameOrbit, getDefaultAngles, getFramingPoints } from './framing';
import { panOrbit, rotateOrbit, zoomOrbit } from './orbit';
import type { Orbit, OrbitLimits } from './orbit';
import type { CameraSetup, DollhouseView } from './types';
import { getLensShift } from './viewport';

const FRAMED_VIEW: DollhouseView = {
  framingAngles: null,
  angles: null,
  distanceRatio: 1,
  targetOffset: { x: 0, y: 0 },
};

const AZIMUTH_DEG_PER_POINT = 0.4;
const ELEVATION_DEG_PER_POINT = 0.25;
const MAX_DISTANCE_RATIO = 1.8;
/** Time constant of the slowdown after a fling. */
const INERTIA_SECONDS = 0.28;
/** Points per second. */
const FLING_SPEED_RANGE = { min: 12, max: 1600 };

/** Orbits the home. Screen distances are in points. */
export class DollhouseCamera {
  private setup: CameraSetup;
  private view: DollhouseView;
  private framing: { orbit: Orbit; limits: OrbitLimits };
  private velocity = { x: 0, y: 0 };

  constructor(setup: CameraSetup, view = FRAMED_VIEW) {
    this.setup = setup;
    this.view = view;
    this.framing = this.frameHome();
  }

  configure(setup: CameraSetup): void {
    this.setup = setup;
    this.framing = this.frameHome();
  }

  getView(): DollhouseView {
    return this.view;
  }

  getPose(): CameraPose {
    return getOrbitPose(this.getOrbit(), this.setup.viewport);
  }

  /** Frames the home tightly from the current angles. */
  fit(): void {
    this.stop();
    this.view = { ...FRAMED_VIEW, framingAngles: this.view.angles ?? this.view.framingAngles };
    this.framing = this.frameHome();
  }

  rotate(deltaX: number, deltaY: number): void {
    const orbit = rotateOrbit(
      this.getOrbit(),
      -deltaX * AZIMUTH_DEG_PER_POINT,
      deltaY * ELEVATION_DEG_PER_POINT,
    );
    this.view = { ...this.view, angles: { azimuthDeg: orbit.azimuthDeg, elevationDeg: orbit.elevationDeg } };
  }

  pan(deltaX: number, deltaY: number): void {
    const { height } = this.setup.viewport;
    const { target } = panOrbit(this.getOrbit(), deltaX / height, deltaY / height, this.framing.limits);
    const framedTarget = this.framing.orbit.target;
    this.view = {
      ...this.view,
      targetOffset: { x: target.x - framedTarget.x, y: target.z - framedTarget.z },
    };
  }

  /** Zooms by `scale` about the screen point (`focalX`, `focalY`). */
  zoom(scale: number, focalX: number, focalY: number): void {
    const orbit = this.getOrbit();
    const { distance } = zoomOrbit(orbit, scale, this.framing.limits);
    this.view = { ...this.view, distanceRatio: distance / this.framing.orbit.distance };

    const { viewport } = this.setup;
    const { shiftX, shiftY } = getLensShift(viewport);
    const correction = 1 - orbit.distance / distance;
    this.pan(
      (focalX - viewport.width * (0.5 + shiftX)) * correction,
      (focalY - viewport.height * (0.5 + shiftY)) * correction,
    );
  }

  /** Continues a rotation that was released at the given points per second. */
  fling(velocityX: number, velocityY: number): void {
    const ratio = Math.min(1, FLING_SPEED_RANGE.max / Math.hypot(velocityX, velocityY));
    this.velocity = { x: velocityX * ratio, y: velocityY * ratio };
  }

  stop(): void {
    this.velocity = { x: 0, y: 0 };
  }

  isMoving(): boolean {
    return Math.hypot(this.velocity.x, this.velocity.y) > FLING_SPEED_RANGE.min;
  }

  advance(seconds: number): void {
    if (!this.isMoving()) return;
    const decay = Math.exp(-seconds / INERTIA_SECONDS);
    const { x, y } = this.velocity;
    this.rotate(x * INERTIA_SECONDS * (1 - decay), y * INERTIA_SECONDS * (1 - decay));
    this.velocity = { x: x * decay, y: y * decay };
  }

  private getOrbit(): Orbit {
    const { orbit, limits } = this.framing;
    const { angles, distanceRatio, targetOffset } = this.view;
    const target = new Vector3(targetOffset.x, 0, targetOffset.y).add(orbit.target);
    return {
      ...orbit,
      ...angles,
      distance: orbit.distance * distanceRatio,
      target: limits.targetBounds.clampPoint(target, target),
    };
  }

  private frameHome(): { orbit: Orbit; limits: OrbitLimits } {
    const { framedFloors, viewport } = this.setup;
    const points = getFramingPoints(framedFloors);
    const orbit = frameOrbit(points, this.view.framingAngles ?? getDefaultAngles(viewport), viewport);
    const targetBounds = new Box3().setFromPoints([...points, new Vector3().copy(orbit.target)]);
    return { orbit, limits: { targetBounds, maxDistance: orbit.distance * MAX_DISTANCE_RATIO } };
  }
}
