export type NumberRange = { min: number; max: number };

/** Lengths are in metres. */
export const WALL_LENGTH_RANGE: NumberRange = { min: 0.1, max: 50 };
export const WALL_THICKNESS_RANGE: NumberRange = { min: 0.05, max: 1 };
export const WALL_HEIGHT_RANGE: NumberRange = { min: 2, max: 6 };
export const FURNITURE_SIZE_RANGE: NumberRange = { min: 0.1, max: 10 };

export const DEFAULT_WALL_THICKNESS = 0.15;
export const DEFAULT_WALL_HEIGHT = 2.5;
export const MAX_DISTANCE_FROM_ORIGIN = 500;

export const MAX_FLOOR_COUNT = 3;
export const MAX_WALL_COUNT = 2000;
export const MAX_FURNITURE_COUNT = 2000;
export const MAX_NAME_LENGTH = 60;
export const MAX_UNDO_STEP_COUNT = 50;
export const MAX_FREE_PLAN_COUNT = 1;
export const MAX_PLAN_FILE_MEGABYTES = 20;
