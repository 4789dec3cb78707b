export type Haptics = {
  /** A value snapped to a step, a guide or a wall. */
  playSnap(): void;
  /** A dragged object hit an obstacle, or a long press took effect. */
  playContact(): void;
};
