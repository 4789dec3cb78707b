import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import type { Floor } from '@/domain/plan';
import { addOpeningAt, buildRectangleFloor, buildTwoRoomFloor, WINDOW_STYLE } from '@/test/builders/floors';
import { createWallLayout } from '../building/wallLayout';
import { DAYLIGHT } from './decal';
import { createDecalLayers } from './decalLayers';

const room = buildRectangleFloor(4, 3);

function getLayers(floor: Floor) {
  return createDecalLayers(floor, createWallLayout(floor));
}

/** Adds items whose backs are `gap` from the upper wall. */
function furnishRoom(catalogIds: string[], gap = 0): Floor {
  const furniture = catalogIds
    .map(getCatalogEntry)
    .map((entry) => createFurnitureItem(entry, { floorId: room.id, x: 2, y: entry.defaultD / 2 + gap }));
  return { ...room, furniture };
}

function countShadowsOnWalls(floor: Floor): number {
  return getLayers(floor).walls.filter(({ plane }) => plane.kind === 'wall').length;
}

function countWindowLights(floor: Floor): number {
  return getLayers(floor).walls.filter(({ exposure }) => exposure === DAYLIGHT).length;
}

test('a contact shadow lies on top of a rug', () => {
  expect(getLayers(furnishRoom(['rug', 'armchair'])).furniture).toMatchObject([{ plane: { height: 0.02 } }]);
});

test('a doorway interrupts the shadow along its wall', () => {
  expect([room, addOpeningAt(room, { x: 2, y: 0 })].map((floor) => getLayers(floor).walls.length)).toEqual([
    4, 5,
  ]);
});

test('a wardrobe shades the wall behind it', () => {
  expect(countShadowsOnWalls(furnishRoom(['wardrobe']))).toBe(1);
});

test('a wardrobe away from the wall does not shade it', () => {
  expect(countShadowsOnWalls(furnishRoom(['wardrobe'], 0.5))).toBe(0);
});

test.each(['dining-table', 'mirror-round'])('a %s casts no rectangle on the wall', (catalogId) => {
  expect(countShadowsOnWalls(furnishRoom([catalogId]))).toBe(0);
});

test('a window in an outer wall lights the floor', () => {
  expect(countWindowLights(addOpeningAt(room, { x: 2, y: 0 }, WINDOW_STYLE))).toBe(1);
});

test('a window in a partition does not light the floor', () => {
  expect(countWindowLights(addOpeningAt(buildTwoRoomFloor(), { x: 3, y: 1.5 }, WINDOW_STYLE))).toBe(0);
});
