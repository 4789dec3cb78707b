import type { Point } from '../geometry/vector';

/** A `surface` item rests on the item below it. */
export const FURNITURE_MOUNTS = ['floor', 'wall', 'ceiling', 'surface'] as const;
export type FurnitureMount = (typeof FURNITURE_MOUNTS)[number];

/**
 * Selects the overlaps that are normal: anything on a `rug`, a `seat` under a `table`, a `builtIn`
 * appliance in a `counter`, and low items under `stairs`.
 */
export const OVERLAP_GROUPS = ['none', 'rug', 'table', 'seat', 'counter', 'builtIn', 'stairs'] as const;
export type OverlapGroup = (typeof OVERLAP_GROUPS)[number];

/**
 * `x` and `y` are the footprint's centre. At `rotationDeg` 0 the width runs along x and the front faces +y;
 * rotation is clockwise on screen.
 */
export type FurnitureItem = {
  id: string;
  floorId: string;
  catalogId: string;
  x: number;
  y: number;
  rotationDeg: number;
  width: number;
  depth: number;
  height: number;
  /** `#RRGGBB`, or null for the catalogue colour. */
  tint: string | null;
  mount: FurnitureMount;
  /** Height of a wall-mounted item's underside above the floor; 0 for the other mounts. */
  elevation: number;
  overlapGroup: OverlapGroup;
};

/** Left and right are as drawn at `rotationDeg` 0, with the back at the top. */
export const FURNITURE_SIDES = ['left', 'right', 'back', 'front'] as const;
export type FurnitureSide = (typeof FURNITURE_SIDES)[number];

/** The gap from one side of an item to the nearest wall or item in line with that side. */
export type Clearance = { side: FurnitureSide; start: Point; end: Point; distance: number };

/** `shortfall` is rounded up to the centimetre. `tooTall` compares the item's top with the wall height. */
export type FitWarning = {
  kind: 'doesNotFit' | 'tooTall' | 'blocksDoor' | 'overlaps';
  itemId: string;
  openingId?: string;
  otherItemId?: string;
  shortfall?: number;
};
