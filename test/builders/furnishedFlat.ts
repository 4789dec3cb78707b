import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { getJoineryStyle } from '@/content/joinery';
import { createFloor, findRoomAt } from '@/domain/plan';
import type { Floor, Room, WallSide } from '@/domain/plan';
import { addOpeningAt, addWallPath } from './floors';
import type { Coordinates } from './floors';

const OUTER_WALL: Coordinates[] = [
  [-0.125, -0.125],
  [7.125, -0.125],
  [7.125, 9.725],
  [-0.125, 9.725],
  [-0.125, -0.125],
];

const PARTITIONS: Coordinates[][] = [
  [
    [-0.125, 3.25],
    [7.125, 3.25],
  ],
  [
    [-0.125, 5.35],
    [7.125, 5.35],
  ],
  [
    [4.25, -0.125],
    [4.25, 3.25],
  ],
  [
    [2.65, 3.25],
    [2.65, 5.35],
  ],
];

const OPENINGS: [styleId: string, x: number, y: number, swingSide: WallSide][] = [
  ['window-double', 1.5, -0.1, 'inside'],
  ['window-double', 5.2, -0.1, 'inside'],
  ['window-single', -0.1, 4.3, 'inside'],
  ['sliding-bay-two', 2.7, 9.7, 'inside'],
  ['door-single', 3.6, 3.25, 'outside'],
  ['door-single', 4.9, 3.25, 'outside'],
  ['door-single', 2.65, 4.5, 'outside'],
  ['door-single', 3.7, 5.35, 'inside'],
  ['door-entrance', 7.1, 4.3, 'inside'],
];

const ROOMS: [x: number, y: number, properties: Pick<Room, 'roomType' | 'ordinal' | 'floorMaterial'>][] = [
  [1, 1, { roomType: 'bedroom', ordinal: 1, floorMaterial: 'parquet-oak' }],
  [5, 1, { roomType: 'office', ordinal: 1, floorMaterial: 'parquet-oak' }],
  [1, 4, { roomType: 'bathroom', ordinal: 1, floorMaterial: 'tile-blue' }],
  [5, 4, { roomType: 'hall', ordinal: 1, floorMaterial: 'tile-stone' }],
  [1, 7, { roomType: 'livingRoom', ordinal: 1, floorMaterial: 'herringbone-oak' }],
];

const ITEMS: [catalogId: string, x: number, y: number, rotationDeg: number][] = [
  ['bed-double', 1.1, 1.6, 270],
  ['wardrobe', 3.4, 0.31, 0],
  ['desk', 5.2, 0.35, 0],
  ['office-chair', 5.2, 0.8, 180],
  ['bathtub', 0.4, 4.3, 90],
  ['washstand', 1.3, 3.56, 0],
  ['toilet', 2.2, 3.66, 0],
  ['sofa-three-seat', 5.5, 5.9, 0],
  ['rug-large', 5.3, 7.4, 0],
  ['coffee-table', 5.4, 7.3, 0],
  ['dining-table', 1.8, 7.5, 90],
  ['dining-chair', 1.3, 7.5, 270],
  ['dining-chair', 2.3, 7.5, 90],
];

/** A furnished flat of five rooms and 65.28 m², 7.00 x 9.60 inside, with 0.25 outer walls and 0.10 partitions. */
export function buildFurnishedFlat(): Floor {
  let floor = addWallPath(createFloor(), OUTER_WALL, 0.25);
  for (const partition of PARTITIONS) floor = addWallPath(floor, partition, 0.1);
  for (const [styleId, x, y, swingSide] of OPENINGS)
    floor = addOpeningAt(floor, { x, y }, getJoineryStyle(styleId), swingSide);
  const propertiesByRoomId = new Map(
    ROOMS.map(([x, y, properties]) => [findRoomAt(floor, { x, y })?.id, properties]),
  );
  return {
    ...floor,
    rooms: floor.rooms.map((room) => ({ ...room, ...propertiesByRoomId.get(room.id) })),
    furniture: ITEMS.map(([catalogId, x, y, rotationDeg]) => ({
      ...createFurnitureItem(getCatalogEntry(catalogId), { floorId: floor.id, x, y }),
      rotationDeg,
    })),
  };
}
