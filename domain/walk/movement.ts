import { clamp } from '@/utils/numbers';
import { getUnitVector } from '../geometry/angle';
import { scaleVector } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { resolveCollisions } from './collision';
import { getTargetSpeed, getTargetTurnSpeedDeg } from './joystick';
import type { Obstacles } from './obstacles';
import { doesCrossPassage, steerIntoPassage } from './passages';
import type { JoystickInput, Walker } from './types';

type WalkStep = { walker: Walker; hasCrossedPassage: boolean };

/** Keeps each move far shorter than the walker's radius, so that it cannot cross an edge. */
const MAX_SUBSTEP_SECONDS = 1 / 40;
/** Time constant of the approach to the joystick's speeds. */
const EASING_SECONDS = 0.12;
/** Below these speeds a walker without input stops. */
const MIN_SPEED = 0.02;
const MIN_TURN_SPEED_DEG = 1;
const MAX_PITCH_DEG = 75;

/** Advances `walker` by `seconds`. The path does not depend on how a duration is divided into calls. */
export function stepWalker(
  obstacles: Obstacles,
  walker: Walker,
  input: JoystickInput,
  seconds: number,
): WalkStep {
  const substepCount = Math.ceil(seconds / MAX_SUBSTEP_SECONDS);
  const substepSeconds = seconds / substepCount;
  const decay = Math.exp(-substepSeconds / EASING_SECONDS);
  /** The integral of the decay over one substep. */
  const lagSeconds = EASING_SECONDS * (1 - decay);
  const targetSpeed = getTargetSpeed(input);
  const targetTurnSpeedDeg = getTargetTurnSpeedDeg(input);
  let { position, headingDeg, speed, turnSpeedDeg } = walker;
  let hasCrossedPassage = false;

  for (let index = 0; index < substepCount; index++) {
    const distance = targetSpeed * substepSeconds + (speed - targetSpeed) * lagSeconds;
    const turnDeg = targetTurnSpeedDeg * substepSeconds + (turnSpeedDeg - targetTurnSpeedDeg) * lagSeconds;
    const displacement = scaleVector(getUnitVector(headingDeg + turnDeg / 2), distance);
    const passages = obstacles.findPassagesNear(position);
    const end = moveAmongWalls(obstacles, position, steerIntoPassage(passages, position, displacement));

    hasCrossedPassage ||= doesCrossPassage(passages, position, end);
    position = end;
    headingDeg += turnDeg;
    speed = targetSpeed + (speed - targetSpeed) * decay;
    turnSpeedDeg = targetTurnSpeedDeg + (turnSpeedDeg - targetTurnSpeedDeg) * decay;
  }

  if (targetSpeed === 0 && Math.abs(speed) < MIN_SPEED) speed = 0;
  if (targetTurnSpeedDeg === 0 && Math.abs(turnSpeedDeg) < MIN_TURN_SPEED_DEG) turnSpeedDeg = 0;
  return {
    walker: { position, headingDeg, pitchDeg: walker.pitchDeg, speed, turnSpeedDeg },
    hasCrossedPassage,
  };
}

function moveAmongWalls({ findEdgesNear, walkableBounds }: Obstacles, start: Point, target: Point): Point {
  const boundedTarget = {
    x: clamp(target.x, walkableBounds.minX, walkableBounds.maxX),
    y: clamp(target.y, walkableBounds.minY, walkableBounds.maxY),
  };
  return resolveCollisions(findEdgesNear(boundedTarget), boundedTarget) ?? start;
}

/** Returns whether `stepWalker` would move or turn `walker`. */
export function isWalkerMoving(walker: Walker, input: JoystickInput): boolean {
  return (
    walker.speed !== 0 ||
    walker.turnSpeedDeg !== 0 ||
    getTargetSpeed(input) !== 0 ||
    getTargetTurnSpeedDeg(input) !== 0
  );
}

export function turnWalker(walker: Walker, headingDeltaDeg: number, pitchDeltaDeg: number): Walker {
  return {
    ...walker,
    headingDeg: walker.headingDeg + headingDeltaDeg,
    pitchDeg: clamp(walker.pitchDeg + pitchDeltaDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
  };
}
