import type { Point } from '../geometry/vector';
import type { Opening, Wall } from './types';

/** One straight run of a room's inside outline, or the length of a wall that bounds no room. */
export type WallFace = {
  /** Stable through edits that only move walls. */
  id: string;
  start: Point;
  end: Point;
  length: number;
  /** Unit vector from the wall into the room: `getNormal` of the direction from `start` to `end`. */
  normal: Point;
  roomId: string | null;
  /** The stored walls behind the face, from `start` to `end`. */
  wallIds: string[];
};

export type RoomMeasurement = {
  id: string;
  area: number;
  perimeter: number;
  /** Inside outline, clockwise on screen. */
  outline: Point[];
  holes: Point[][];
  faces: WallFace[];
};

/** One long side of a wall's mitred body. `start` is the corner nearer the wall's start vertex. */
export type WallSideShape = { start: Point; end: Point; roomId: string | null };

export type WallShape = {
  wall: Wall;
  /** Centreline. */
  start: Point;
  end: Point;
  length: number;
  direction: Point;
  /** Unit vector towards the `inside` side. */
  normal: Point;
  inside: WallSideShape;
  outside: WallSideShape;
  /** The mitred body, clockwise on screen. The bodies of a floor's walls cover every junction. */
  outline: Point[];
};

/** The quarter circle that a door leaf sweeps, from `closedDirection` to `openDirection`. */
export type DoorSwing = { hinge: Point; radius: number; closedDirection: Point; openDirection: Point };

export type OpeningShape = {
  opening: Opening;
  wallShape: WallShape;
  /** The opening's edges on the wall's centreline. */
  start: Point;
  end: Point;
  swings: DoorSwing[];
};

/** A `LengthConstraint` resolved to the inside corners that it holds apart. */
export type ConstraintSpan = {
  constraintId: string;
  start: Point;
  end: Point;
  length: number;
  /** Null when a partition has split the face and the constraint holds the overall length. */
  faceId: string | null;
};

/** An opening's distances from the inside corners of its wall face. */
export type OpeningMeasurement = {
  startCorner: Point;
  endCorner: Point;
  startDistance: number;
  endDistance: number;
};
