import type { Floor } from '@/domain/plan/types';
import {
  findStartWalker,
  getEyeHeight,
  getObstacles,
  IDLE_JOYSTICK,
  isWalkablePosition,
  isWalkerMoving,
  stepWalker,
  turnWalker,
} from '@/domain/walk';
import type { JoystickInput, Walker } from '@/domain/walk/types';
import { getWalkPose } from './cameraPose';
import type { CameraPose } from './cameraPose';
import type { CameraSetup, WalkView } from './types';

export const LOOK_DEG_PER_POINT = 0.22;

/** Follows a walker at eye level. Screen distances are in points. */
export class WalkCamera {
  private setup: CameraSetup;
  /** Null until it is first needed, because choosing a start pose takes a few milliseconds. */
  private view: WalkView | null;
  private input = IDLE_JOYSTICK;

  constructor(setup: CameraSetup, view: WalkView | null) {
    this.setup = setup;
    this.view = getValidView(view, setup.activeFloor);
  }

  configure(setup: CameraSetup): void {
    if (setup.activeFloor !== this.setup.activeFloor) this.view = getValidView(this.view, setup.activeFloor);
    this.setup = setup;
  }

  getView(): WalkView | null {
    return this.view;
  }

  getWalker(): Walker {
    const { activeFloor, startRoomId } = this.setup;
    this.view ??= { floorId: activeFloor.id, walker: findStartWalker(activeFloor, startRoomId) };
    return this.view.walker;
  }

  getPose(): CameraPose {
    const { activeFloor, viewport } = this.setup;
    const walker = this.getWalker();
    return getWalkPose(
      walker,
      activeFloor.elevation + getEyeHeight(getObstacles(activeFloor), walker.position),
      viewport,
    );
  }

  /** `floor` is the active floor, or the one that the next `configure` call activates. */
  goToRoom(floor: Floor, roomId: string): void {
    this.view = { floorId: floor.id, walker: findStartWalker(floor, roomId) };
  }

  /** Turns the view in the direction of the drag. */
  look(deltaX: number, deltaY: number): void {
    this.turn(deltaX * LOOK_DEG_PER_POINT, -deltaY * LOOK_DEG_PER_POINT);
  }

  turn(headingDeltaDeg: number, pitchDeltaDeg: number): void {
    this.setWalker(turnWalker(this.getWalker(), headingDeltaDeg, pitchDeltaDeg));
  }

  /** `input` is null once the joystick is released. */
  setInput(input: JoystickInput | null): void {
    this.input = input ?? IDLE_JOYSTICK;
  }

  stop(): void {
    this.input = IDLE_JOYSTICK;
    if (this.view) this.setWalker({ ...this.view.walker, speed: 0, turnSpeedDeg: 0 });
  }

  isMoving(): boolean {
    return this.view !== null && isWalkerMoving(this.view.walker, this.input);
  }

  /** Returns whether the walker passed through an opening. */
  advance(seconds: number): boolean {
    if (!this.isMoving()) return false;
    const step = stepWalker(getObstacles(this.setup.activeFloor), this.getWalker(), this.input, seconds);
    this.setWalker(step.walker);
    return step.hasCrossedPassage;
  }

  private setWalker(walker: Walker): void {
    this.view = { floorId: this.setup.activeFloor.id, walker };
  }
}

function getValidView(view: WalkView | null, floor: Floor): WalkView | null {
  return view?.floorId === floor.id && isWalkablePosition(floor, view.walker.position) ? view : null;
}
