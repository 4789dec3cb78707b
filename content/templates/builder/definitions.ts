import type { FloorType, RoomType } from '@/domain/plan/types';
import type { CatalogId } from '../../catalog';
import type { Template } from '../types';
import type { Tint } from './tints';

/** North is the top of the plan. */
export type Side = 'north' | 'east' | 'south' | 'west';
export type Coordinates = [x: number, y: number];

/**
 * A point on one side of a room. `distance` is measured from the room's westmost inside corner on the north
 * and south sides, and from its northmost inside corner on the east and west sides.
 */
export type WallPosition = [side: Side, distance: number];

/** Wall centrelines in floor coordinates: a rectangle, or the corners of a polygon. */
export type Outline = [west: number, north: number, east: number, south: number] | Coordinates[];

/** A catalogue item, and the items that are positioned relative to it. */
export type ItemDefinition = {
  id: CatalogId;
  tint?: Tint;
  width?: number;
  depth?: number;
  height?: number;
  elevation?: number;
  /** Surface items, evenly spaced along the width. */
  top?: ItemReference[];
  /** A wall item behind this one, or a ceiling item over its centre. */
  above?: ItemReference;
  /** Repeated on the left and the right. */
  beside?: ItemReference;
  front?: ItemReference;
  rug?: ItemReference;
  seats?: SeatsDefinition;
};

export type ItemReference = CatalogId | ItemDefinition;

/** By default one seat, at the front. `sides` divides `count` between the front and the back. */
export type SeatsDefinition = ItemDefinition & {
  count?: number;
  layout?: 'front' | 'back' | 'sides' | 'around';
};

export type PlacedItem = ItemDefinition & {
  /** The middle of the item's back on a wall, or its centre from the room's north-west inside corner. */
  at: WallPosition | Coordinates;
  /** Distance from the wall, for a `WallPosition`. */
  gap?: number;
  /** Clockwise degrees from facing south, for `Coordinates`. */
  rotation?: number;
};

/** Items side by side along a wall, eastwards or southwards. `tint` applies to those without their own. */
export type ItemRow = { row: ItemReference[]; from: WallPosition; tint?: Tint };

/** A door swings into the room that declares it. */
export type OpeningDefinition = {
  style: string;
  /** The opening's centre. */
  at: WallPosition;
  width?: number;
  height?: number;
  /** The hinge is on the side of the nearer corner unless this is set. */
  isHingeFlipped?: boolean;
  curtains?: Tint;
  /** A radiator under the window. */
  radiator?: CatalogId;
};

/** An indoor room that declares no ceiling item gets a ceiling light at its centre. */
export type RoomDefinition = {
  type: RoomType;
  outline: Outline;
  floor: string;
  /** Defaults to the floor's `paint` indoors and to its `facade` outdoors. */
  walls?: string;
  accentWalls?: Partial<Record<Side, string>>;
  openings?: OpeningDefinition[];
  furniture: (PlacedItem | ItemRow)[];
};

export type FloorDefinition = {
  type: FloorType;
  wallHeight?: number;
  /** The outlines that have outer walls. Every other edge of a room is a partition. */
  shells: Outline[];
  facade: string;
  paint: string;
  rooms: RoomDefinition[];
};

/** `floors` is ordered from the lowest up. */
export type HomeDefinition = Pick<Template, 'id' | 'names' | 'descriptions' | 'area'> & {
  floors: FloorDefinition[];
};
