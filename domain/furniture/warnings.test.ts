import { addOpeningAt, buildRectangleFloor, unwrapFloor } from '@/test/builders/floors';
import { addItems, getItem } from '@/test/builders/furniture';
import type { ItemValues } from '@/test/builders/furniture';
import { getOpeningShapes, setRoomType } from '../plan';
import type { Floor } from '../plan';
import { getBaseElevation, getFitWarnings, getItemWarnings, getSwingPoint } from '.';

const roomFloor = buildRectangleFloor(5, 4);
const CENTER = { x: 2.5, y: 2 };
const TABLE: ItemValues = { ...CENTER, id: 'table', height: 0.75, overlapGroup: 'table' };
const LAMP: ItemValues = { ...CENTER, id: 'lamp', width: 0.3, depth: 0.3, height: 0.5, mount: 'surface' };

function getKinds(floor: Floor): string[] {
  return getFitWarnings(floor).map(({ kind }) => kind);
}

describe('wall and ceiling warnings', () => {
  it('gives the shortfall of an item that does not fit', () => {
    expect(getFitWarnings(addItems(buildRectangleFloor(2.15, 4), { x: 1, y: 2 }))).toEqual([
      { kind: 'doesNotFit', itemId: 'sofa', shortfall: 0.05 },
    ]);
  });

  it('does not count touching a wall', () => {
    expect(getKinds(addItems(roomFloor, { x: 1.1, y: 0.45 }))).toEqual([]);
  });

  it('gives the excess of an item taller than the walls', () => {
    expect(getFitWarnings(addItems(roomFloor, { ...CENTER, height: 2.6 }))).toEqual([
      { kind: 'tooTall', itemId: 'sofa', shortfall: 0.1 },
    ]);
  });

  it('allows a tall item in a garden', () => {
    const garden = unwrapFloor(setRoomType(roomFloor, { roomId: roomFloor.rooms[0].id, roomType: 'garden' }));
    expect(getKinds(addItems(garden, { ...CENTER, height: 4 }))).toEqual([]);
  });
});

describe('door warnings', () => {
  const doorFloor = addOpeningAt(roomFloor, { x: 2.5, y: 0 });
  const [swing] = getOpeningShapes(doorFloor)[0].swings;
  const SMALL_ITEM = { width: 0.1, depth: 0.1 };

  it('names the door whose swing an item is in', () => {
    expect(getFitWarnings(addItems(doorFloor, { x: 2.5, y: 1 }))).toEqual([
      { kind: 'blocksDoor', itemId: 'sofa', openingId: doorFloor.openings[0].id },
    ]);
  });

  it('warns of an item that covers the whole swing', () => {
    expect(getKinds(addItems(doorFloor, { x: 2.5, y: 1, depth: 2 }))).toEqual(['blocksDoor']);
  });

  it('follows the arc, not the square around it', () => {
    expect(getKinds(addItems(doorFloor, { ...SMALL_ITEM, ...getSwingPoint(swing, 0.85, 0.85) }))).toEqual([]);
  });

  it.each([
    ['a rug', { overlapGroup: 'rug', height: 0.1 }],
    ['a ceiling lamp above the door', { mount: 'ceiling', height: 0.3 }],
  ] as const)('ignores %s', (_name, values) => {
    expect(getKinds(addItems(doorFloor, { x: 2.5, y: 0.5, ...values }))).toEqual([]);
  });
});

describe('overlap warnings', () => {
  const overlappingFloor = addItems(roomFloor, CENTER, { id: 'other', x: 2.5, y: 2.5 });

  it('reports a pair once, on the later item', () => {
    expect(getFitWarnings(overlappingFloor)).toEqual([
      { kind: 'overlaps', itemId: 'other', otherItemId: 'sofa' },
    ]);
  });

  it('reports the pair for either item', () => {
    expect(getItemWarnings(overlappingFloor, getItem(overlappingFloor))).toEqual([
      { kind: 'overlaps', itemId: 'sofa', otherItemId: 'other' },
    ]);
  });

  it.each<[string, ItemValues, ItemValues]>([
    ['items that touch', CENTER, { x: 2.5, y: 2.9 }],
    ['a sofa on a rug', { ...CENTER, overlapGroup: 'rug', height: 0.1 }, CENTER],
    ['a chair under a table', TABLE, { ...CENTER, overlapGroup: 'seat' }],
    [
      'an appliance in a counter',
      { ...CENTER, overlapGroup: 'counter' },
      { ...CENTER, overlapGroup: 'builtIn' },
    ],
    ['a shelf above a sofa', CENTER, { ...CENTER, mount: 'wall', elevation: 1.2, height: 0.2 }],
    ['a lamp on a table', TABLE, LAMP],
    ['a low item under stairs', { ...CENTER, overlapGroup: 'stairs', height: 2.7 }, CENTER],
  ])('allows %s', (_name, first, second) => {
    expect(getKinds(addItems(roomFloor, first, { ...second, id: 'second' }))).toEqual([]);
  });

  it('lists the most severe warning first', () => {
    const floor = addItems(overlappingFloor, { id: 'long', x: 2.5, y: 0.5, width: 6 });
    expect(getKinds(floor)).toEqual(['doesNotFit', 'overlaps']);
  });
});

describe('getBaseElevation', () => {
  function getLampElevation(...items: ItemValues[]): number {
    const floor = addItems(roomFloor, ...items);
    return getBaseElevation(floor, getItem(floor, 'lamp'));
  }

  it('hangs a ceiling item from the wall height', () => {
    expect(getLampElevation({ ...LAMP, mount: 'ceiling' })).toBe(2);
  });

  it('keeps a wall-mounted item below the ceiling', () => {
    expect(getLampElevation({ ...LAMP, mount: 'wall', elevation: 2.4 })).toBe(2);
  });

  it('rests a surface item on the floor with nothing below it', () => {
    expect(getLampElevation(LAMP)).toBe(0);
  });

  it('rests a surface item on the table, not on a taller chair under it', () => {
    expect(getLampElevation(TABLE, { ...CENTER, height: 0.9, overlapGroup: 'seat' }, LAMP)).toBe(0.75);
  });
});

describe('many items at one position', () => {
  it('gives each item at most 8 overlap warnings', () => {
    const items = Array.from({ length: 30 }, (_, index) => ({ ...CENTER, id: `sofa-${index}` }));
    const floor = addItems(roomFloor, ...items);
    expect(getItemWarnings(floor, getItem(floor, 'sofa-29'))).toHaveLength(8);
  });
});
