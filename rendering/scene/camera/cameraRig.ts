import { MathUtils, Vector3 } from 'three';
import type { Vector3Like } from 'three';
import { toDegrees } from '@/domain/geometry/angle';
import { clamp } from '@/utils/numbers';
import type { SceneMode } from '../lighting';
import { interpolatePoses } from './cameraPose';
import type { CameraPose } from './cameraPose';
import { DollhouseCamera } from './dollhouseCamera';
import { getHalfAngleTangent, getOrbitAxes, getOrbitPosition } from './orbit';
import type { CameraSetup, SavedCamera } from './types';
import { WalkCamera } from './walkCamera';

type Transition = { startPose: CameraPose; duration: number; elapsed: number; changesMode: boolean };

const MODE_TRANSITION_SECONDS = 0.9;
const FRAMING_TRANSITION_SECONDS = 0.35;
/** Points kept between a revealed point and the controls. */
const REVEAL_MARGIN = 56;

/** Holds the camera of each mode and eases between their poses. */
export class CameraRig {
  readonly dollhouse: DollhouseCamera;
  readonly walk: WalkCamera;
  private setup: CameraSetup;
  private transition: Transition | null = null;

  constructor(setup: CameraSetup, saved: SavedCamera | null) {
    this.setup = setup;
    this.dollhouse = new DollhouseCamera(setup, saved?.dollhouse);
    this.walk = new WalkCamera(setup, saved?.walk ?? null);
  }

  /** Eases to the pose of `setup`. A resize and a walker's change of floor are cuts. */
  configure(setup: CameraSetup): void {
    const previous = this.setup;
    const startPose = this.getPose();
    this.setup = setup;
    this.dollhouse.configure(setup);
    this.walk.configure(setup);

    const isResized =
      setup.viewport.width !== previous.viewport.width || setup.viewport.height !== previous.viewport.height;
    if (setup.mode !== previous.mode) {
      this.stop();
      this.transition = { startPose, duration: MODE_TRANSITION_SECONDS, elapsed: 0, changesMode: true };
    } else if (isResized || (setup.mode === 'walk' && setup.activeFloor.id !== previous.activeFloor.id)) {
      this.finishTransition();
    } else {
      this.easeFrom(startPose);
    }
  }

  fit(): void {
    const startPose = this.getPose();
    this.dollhouse.fit();
    this.easeFrom(startPose);
  }

  /** Pans or turns just enough to bring `point` clear of the viewport's insets. */
  revealPoint(point: Vector3Like): void {
    const startPose = this.getPose();
    const pose = this.getRestPose();
    const { width, height, insets } = this.setup.viewport;
    const { right, up, forward } = getOrbitAxes(pose);
    const offset = new Vector3().subVectors(point, getOrbitPosition(pose));
    const depth = offset.dot(forward);
    if (depth <= 0) return;

    const focalLength = height / (2 * getHalfAngleTangent(pose.fieldOfViewDeg));
    const x = (offset.dot(right) / depth) * focalLength;
    const y = (-offset.dot(up) / depth) * focalLength;
    const maxX = Math.max(0, (width - insets.left - insets.right) / 2 - REVEAL_MARGIN);
    const maxY = Math.max(0, (height - insets.top - insets.bottom) / 2 - REVEAL_MARGIN);
    const visibleX = clamp(x, -maxX, maxX);
    const visibleY = clamp(y, -maxY, maxY);
    if (this.setup.mode === 'dollhouse') {
      this.dollhouse.pan(visibleX - x, visibleY - y);
    } else {
      const getAngleDeg = (screenOffset: number) => toDegrees(Math.atan(screenOffset / focalLength));
      this.walk.turn(getAngleDeg(x) - getAngleDeg(visibleX), getAngleDeg(visibleY) - getAngleDeg(y));
    }
    this.easeFrom(startPose);
  }

  stop(): void {
    this.dollhouse.stop();
    this.walk.stop();
  }

  finishTransition(): void {
    this.transition = null;
  }

  isMoving(): boolean {
    return this.transition !== null || this.dollhouse.isMoving() || this.walk.isMoving();
  }

  /** Returns whether the walker passed through an opening. */
  advance(seconds: number): boolean {
    if (this.transition) {
      this.transition.elapsed += seconds;
      if (this.transition.elapsed >= this.transition.duration) this.finishTransition();
    }
    this.dollhouse.advance(seconds);
    return this.walk.advance(seconds);
  }

  getPose(): CameraPose {
    const restPose = this.getRestPose();
    if (!this.transition) return restPose;
    const { startPose, elapsed, duration } = this.transition;
    const pose = interpolatePoses(startPose, restPose, MathUtils.smootherstep(elapsed, 0, duration));
    // An interpolated eye position could cut through the corner of a wall.
    return this.getSceneMode() === 'walk' ? { ...pose, target: restPose.target } : pose;
  }

  /** The ceilings stay off until the camera has arrived under them. */
  getSceneMode(): SceneMode {
    return this.transition?.changesMode ? 'dollhouse' : this.setup.mode;
  }

  save(): SavedCamera {
    return { dollhouse: this.dollhouse.getView(), walk: this.walk.getView(), viewport: this.setup.viewport };
  }

  private getRestPose(): CameraPose {
    return this.setup.mode === 'walk' ? this.walk.getPose() : this.dollhouse.getPose();
  }

  private easeFrom(startPose: CameraPose): void {
    // A flight between modes already ends at the new pose.
    if (this.transition?.changesMode) return;
    this.transition = { startPose, duration: FRAMING_TRANSITION_SECONDS, elapsed: 0, changesMode: false };
  }
}
