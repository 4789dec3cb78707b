import type { FurnitureItem } from '../furniture/types';

/** Lengths are in metres, angles in degrees, and y points down. All records are immutable. */
export type Plan = {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
  /** Floor ids from the lowest floor up. `floors` has the same order. */
  floorOrder: string[];
  sourceTemplateId: string | null;
  thumbnailPath: string | null;
  floors: Floor[];
};

export const FLOOR_TYPES = ['cellar', 'ground', 'first', 'second', 'attic'] as const;
export type FloorType = (typeof FLOOR_TYPES)[number];

export type Floor = {
  id: string;
  planId: string;
  /** The user's own text. When empty, the translated name of `floorType` is displayed. */
  name: string;
  floorType: FloorType;
  elevation: number;
  wallHeight: number;
  vertices: Vertex[];
  walls: Wall[];
  rooms: Room[];
  openings: Opening[];
  furniture: FurnitureItem[];
  lengthConstraints: LengthConstraint[];
};

export type Vertex = { id: string; floorId: string; x: number; y: number };

/** `inside` is the right-hand side on screen, looking from the wall's start to its end. */
export const WALL_SIDES = ['inside', 'outside'] as const;
export type WallSide = (typeof WALL_SIDES)[number];

export const SEGMENT_ENDS = ['start', 'end'] as const;
export type SegmentEnd = (typeof SEGMENT_ENDS)[number];

export type Wall = {
  id: string;
  floorId: string;
  startVertexId: string;
  endVertexId: string;
  thickness: number;
  materialInside: string;
  materialOutside: string;
};

export const DEFAULT_WALL_MATERIAL = 'paint-white';
export const DEFAULT_FLOOR_MATERIAL = 'parquet-oak';

export const ROOM_TYPES = [
  'room',
  'livingRoom',
  'livingKitchen',
  'kitchen',
  'diningRoom',
  'bedroom',
  'childBedroom',
  'bathroom',
  'toilet',
  'hall',
  'landing',
  'office',
  'laundry',
  'dressingRoom',
  'storage',
  'garage',
  'balcony',
  'terrace',
  'garden',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const ROOM_KINDS = ['rect', 'free'] as const;

export type Room = {
  id: string;
  floorId: string;
  /** The user's own text. When empty, the translated name of `roomType` and `ordinal` is displayed. */
  name: string;
  roomType: RoomType;
  /** Distinguishes the rooms of one `roomType` on a floor, from 1. */
  ordinal: number;
  kind: (typeof ROOM_KINDS)[number];
  vertexIds: string[];
  floorMaterial: string;
  /** Derived from the inside outline by every edit. */
  area: number;
};

export const OPENING_KINDS = ['door', 'window', 'slidingBay', 'opening'] as const;
export type OpeningKind = (typeof OPENING_KINDS)[number];

export type Opening = {
  id: string;
  wallId: string;
  styleId: string;
  kind: OpeningKind;
  /** Distance along the centreline from the wall's start vertex to the opening's near edge. */
  offset: number;
  width: number;
  height: number;
  sillHeight: number;
  hingeSide: SegmentEnd;
  swingSide: WallSide;
  /** Number of leaves that sweep the floor: 0 for windows and sliding doors. */
  swingLeafCount: 0 | 1 | 2;
  /** The inside corner from which the opening keeps its distance through wall edits. */
  anchorEnd: SegmentEnd;
};

/** A typed length, held between the two walls that bound a wall face. */
export type LengthConstraint = {
  id: string;
  floorId: string;
  /** The graph vertices at the two corners of the face, in the direction that has the face on its right. */
  startVertexId: string;
  endVertexId: string;
  length: number;
};
