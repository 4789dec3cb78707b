import { clamp } from '@/utils/numbers';
import type { JoystickInput } from './types';

export const IDLE_JOYSTICK: JoystickInput = { x: 0, y: 0 };

/** Metres per second. */
const FORWARD_SPEED = 1.5;
const BACKWARD_SPEED = 1;
const TURN_SPEED_DEG = 95;
/** Applies to each axis, so that a thumb that is slightly off the vertical still walks straight. */
const DEAD_ZONE = 0.15;
/** Above 1, small deflections give finer control. */
const RESPONSE_EXPONENT = 1.5;

export function getTargetSpeed({ y }: JoystickInput): number {
  return getAxisResponse(-y) * (y < 0 ? FORWARD_SPEED : BACKWARD_SPEED);
}

export function getTargetTurnSpeedDeg({ x }: JoystickInput): number {
  return getAxisResponse(x) * TURN_SPEED_DEG;
}

function getAxisResponse(deflection: number): number {
  const ratio = clamp((Math.abs(deflection) - DEAD_ZONE) / (1 - DEAD_ZONE), 0, 1);
  return ratio === 0 ? 0 : Math.sign(deflection) * ratio ** RESPONSE_EXPONENT;
}
