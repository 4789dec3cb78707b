/** Metres. The radius leaves 0.16 m of clearance in a 0.60 m door. */
export const WALKER_RADIUS = 0.22;
export const EYE_HEIGHT = 1.6;

export const DEFAULT_PITCH_DEG = -13;

/** Metres in front of a passage within which the walker is steered into it. */
export const STEERING_DEPTH = 0.9;
