import type { Point } from '../geometry/vector';

export type Walker = {
  position: Point;
  /** From the x axis, clockwise on the plan. */
  headingDeg: number;
  /** Positive when looking up. */
  pitchDeg: number;
  /** Metres per second; negative when walking backwards. */
  speed: number;
  /** Degrees per second, clockwise on the plan. */
  turnSpeedDeg: number;
};

/** The joystick's deflection within the unit circle: +x turns right and -y walks forwards. */
export type JoystickInput = { x: number; y: number };
