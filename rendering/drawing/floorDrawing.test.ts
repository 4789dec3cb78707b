import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import type { FurnitureItem } from '@/domain/furniture/types';
import { getBounds } from '@/domain/geometry/bounds';
import { createFloor, findRoomAt, setRoomType } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { DRAWING_TEXT } from '@/test/builders/drawingText';
import {
  addOpeningAt,
  buildRectangleFloor,
  buildTwoRoomFloor,
  DOOR_STYLE,
  unwrapFloor,
} from '@/test/builders/floors';
import { buildLargeFloor, buildTypicalFloor } from '@/test/builders/workloads';
import { getPathPoints } from '@/test/drawingChecks';
import { buildFloorDrawing, buildFurnitureDrawing, getDrawnBounds } from '.';
import type { FloorDrawingOptions } from '.';

const TRANSFORM = { scale: 100, offsetX: 0, offsetY: 0 };

function drawFloor(floor: Floor, options: Partial<FloorDrawingOptions> = {}) {
  return buildFloorDrawing(floor, {
    transform: TRANSFORM,
    size: { width: 1000, height: 1000 },
    text: DRAWING_TEXT,
    showsGrid: false,
    showsFurniture: true,
    showsLabels: false,
    ...options,
  });
}

function getPathKeys(floor: Floor, options?: Partial<FloorDrawingOptions>): string[] {
  return drawFloor(floor, options).paths.map(({ key }) => key);
}

function createItem(catalogId: string, changes: Partial<FurnitureItem> = {}): FurnitureItem {
  return {
    ...createFurnitureItem(getCatalogEntry(catalogId), { floorId: 'floor', x: 2, y: 1.5 }),
    ...changes,
  };
}

function furnishRoom(...furniture: FurnitureItem[]): Floor {
  return { ...buildRectangleFloor(4, 3), furniture };
}

test('an empty floor shows only the grid', () => {
  expect(getPathKeys(createFloor(), { showsGrid: true, showsLabels: true })).toEqual([
    'grid-minor',
    'grid-major',
  ]);
});

test('a room is its floor, its joints and one path of walls', () => {
  expect(getPathKeys(buildRectangleFloor(4, 3))).toEqual([
    'floor-parquet-oak',
    'joints-parquet-oak',
    'walls',
  ]);
});

test('the walls stand outside the inside outline', () => {
  const walls = getPathPoints(drawFloor(buildRectangleFloor(4, 3)), 'walls');
  expect(getBounds(walls)).toEqual({ minX: -15, minY: -15, maxX: 415, maxY: 315 });
});

test('the floor below is drawn beneath the rooms', () => {
  expect(getPathKeys(buildRectangleFloor(4, 3), { floorBelow: buildRectangleFloor(5, 5) })[0]).toBe(
    'floor-below',
  );
});

test('the walls around a terrace are low, and the wall that it shares is not', () => {
  const rooms = buildTwoRoomFloor();
  const roomId = findRoomAt(rooms, { x: 5, y: 1 })!.id;
  const drawing = drawFloor(unwrapFloor(setRoomType(rooms, { roomId, roomType: 'terrace' })));
  expect(getBounds(getPathPoints(drawing, 'walls'))).toEqual({ minX: -15, minY: -15, maxX: 315, maxY: 315 });
  expect(getBounds(getPathPoints(drawing, 'low-walls')).maxX).toBe(630);
});

test('furniture is stacked from the rug up, whatever its stored order', () => {
  const floor = furnishRoom(
    ...['pendant-dome', 'vase', 'dining-table', 'dining-chair', 'rug'].map((id) => createItem(id)),
  );
  const tiers = getPathKeys(floor).flatMap((key) => /^(\w+)-\d-/.exec(key)?.[1] ?? []);
  expect([...new Set(tiers)]).toEqual(['rug', 'seat', 'floor', 'surface', 'ceiling']);
});

test('stairs show even without the furniture', () => {
  const floor = furnishRoom(createItem('stairs-straight'), createItem('dining-table'));
  expect(drawFloor(floor, { showsFurniture: false })).toEqual(
    drawFloor({ ...floor, furniture: [floor.furniture[0]] }),
  );
});

test('the stairs of the floor below show through this floor', () => {
  const floorBelow = furnishRoom(createItem('stairs-straight'));
  expect(getPathKeys(furnishRoom(), { floorBelow })).toContainEqual(expect.stringMatching(/^below-stairs-/));
});

test('a tinted item shows a pale wash of its tint', () => {
  const { paths } = buildFurnitureDrawing(createItem('dining-table', { tint: '#0000FF' }), TRANSFORM);
  expect(paths[0].style.fill).toBe('#CCCCFF');
});

test('a rotated item is drawn over its rotated footprint', () => {
  const table = createItem('dining-table', { width: 2, depth: 1, rotationDeg: 90 });
  const drawing = buildFurnitureDrawing(table, TRANSFORM);
  const { minX, minY, maxX, maxY } = getBounds(getPathPoints(drawing, drawing.paths[0].key));
  expect([minX, minY, maxX, maxY].map(Math.round)).toEqual([150, 50, 250, 250]);
});

test('a hidden item is left out', () => {
  const table = createItem('dining-table');
  expect(drawFloor(furnishRoom(table), { hiddenItemId: table.id })).toEqual(drawFloor(furnishRoom()));
});

test('a hidden opening leaves its wall whole', () => {
  const room = buildRectangleFloor(4, 3);
  const floor = addOpeningAt(room, { x: 2, y: 0 });
  expect(drawFloor(floor, { hiddenOpeningId: floor.openings[0].id })).toEqual(drawFloor(room));
});

test('what lies outside the surface is culled', () => {
  expect(getPathKeys(buildTypicalFloor(), { transform: { ...TRANSFORM, offsetX: 5000 } })).toEqual([]);
});

test('ten times the rooms need no more paths', () => {
  const transform = { ...TRANSFORM, scale: 20 };
  expect(getPathKeys(buildLargeFloor(), { transform })).toEqual(
    getPathKeys(buildTypicalFloor(), { transform }),
  );
});

test('the drawn bounds include a door that swings outwards', () => {
  const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 }, DOOR_STYLE, 'outside');
  expect(getDrawnBounds(floor)?.minY).toBeCloseTo(-1.05);
});
