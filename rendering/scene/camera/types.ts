import type { Point } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan/types';
import type { Walker } from '@/domain/walk/types';
import type { SceneMode } from '../lighting';
import type { OrbitAngles } from './orbit';
import type { Viewport } from './viewport';

/** The dollhouse camera relative to the tight framing of the home, so that it holds for any viewport. */
export type DollhouseView = {
  /** The angles at which the home is framed; null for the viewport's default. */
  framingAngles: OrbitAngles | null;
  /** Null until the user orbits away from `framingAngles`. */
  angles: OrbitAngles | null;
  distanceRatio: number;
  /** On the plan, in metres. */
  targetOffset: Point;
};

export type WalkView = { floorId: string; walker: Walker };

/** The camera of both modes, as plain data that outlives the GL context. */
export type SavedCamera = { dollhouse: DollhouseView; walk: WalkView | null; viewport: Viewport };

export type CameraSetup = {
  mode: SceneMode;
  activeFloor: Floor;
  /** The floors that the dollhouse shows. */
  framedFloors: Floor[];
  /** The room in which a new walk starts; null for the largest. */
  startRoomId: string | null;
  viewport: Viewport;
};
