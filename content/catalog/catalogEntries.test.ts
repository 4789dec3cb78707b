import { LANGUAGES } from '@/constants/languages';
import { createFurnitureItem, findCatalogEntry, getCatalogEntry, catalogEntries } from '.';
import type { CatalogEntry } from '.';

function findIds(predicate: (entry: CatalogEntry) => boolean): string[] {
  return catalogEntries.filter(predicate).map(({ id }) => id);
}

test('the catalogue has 244 entries with distinct ids', () => {
  expect(catalogEntries).toHaveLength(244);
  expect(new Set(catalogEntries.map(({ id }) => id)).size).toBe(244);
});

test.each(LANGUAGES)('every entry has a %s name of its own', (language) => {
  const names = catalogEntries.map((entry) => entry.names[language]).filter(Boolean);
  expect(new Set(names).size).toBe(244);
});

test.each(LANGUAGES)('no %s name has a word too long for one line of the grid', (language) => {
  expect(findIds(({ names }) => /[^ -]{17}/.test(names[language]))).toEqual([]);
});

test('no two entries differ by colour alone', () => {
  const shapes = catalogEntries.map((entry) => [entry.modelAsset, entry.defaultW, entry.defaultH].join());
  expect(new Set(shapes).size).toBe(244);
});

test('every default size is between 0.1 and 10 m', () => {
  const ids = findIds(({ defaultW, defaultD, defaultH }) =>
    [defaultW, defaultD, defaultH].some((size) => size < 0.1 || size > 10),
  );
  expect(ids).toEqual([]);
});

test('every indoor entry fits under a 2.5 m ceiling', () => {
  const ids = findIds(
    (entry) => entry.category !== 'garden' && entry.defaultElevation + entry.defaultH > 2.5,
  );
  expect(ids).toEqual([]);
});

test('exactly the wall-mounted entries have an elevation', () => {
  expect(findIds((entry) => entry.defaultElevation > 0)).toEqual(findIds((entry) => entry.mount === 'wall'));
});

test('an unknown id is not found', () => {
  expect(findCatalogEntry('flying-carpet')).toBeUndefined();
  expect(() => getCatalogEntry('flying-carpet')).toThrow('Unknown catalog entry id "flying-carpet".');
});

test('a new item takes the size and mount of its entry', () => {
  expect(createFurnitureItem(getCatalogEntry('radiator-panel'), { floorId: 'floor', x: 1, y: 2 })).toEqual({
    id: expect.any(String),
    floorId: 'floor',
    catalogId: 'radiator-panel',
    x: 1,
    y: 2,
    rotationDeg: 0,
    width: 1,
    depth: 0.1,
    height: 0.6,
    tint: null,
    mount: 'wall',
    elevation: 0.15,
    overlapGroup: 'none',
  });
});
