export { IDLE_JOYSTICK } from './joystick';
export { isWalkerMoving, stepWalker, turnWalker } from './movement';
export { getObstacles } from './obstacles';
export { getEyeHeight } from './passages';
export { findStartWalker, isWalkablePosition } from './startPose';
