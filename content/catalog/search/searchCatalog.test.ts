import fc from 'fast-check';
import { LANGUAGES } from '@/constants/languages';
import type { Language } from '@/constants/languages';
import { catalogEntries } from '../catalogEntries';
import { searchCatalog } from './searchCatalog';

type FirstResultCase = [language: Language, query: string, expectedId: string];

function searchIds(query: string, language: Language): string[] {
  return searchCatalog(query, language).map(({ id }) => id);
}

function testFirstResults(cases: FirstResultCase[]): void {
  test.each(cases)('%s "%s" lists %s first', (language, query, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  });
}

describe('case and accents', () =>
  testFirstResults([
    ['fr', 'canape', 'sofa-three-seat'],
    ['fr', 'EVIER', 'kitchen-sink-unit'],
    ['de', 'Kühlschrank', 'fridge-freezer'],
    ['de', 'kuehlschrank', 'fridge-freezer'],
    ['de', 'fusshocker', 'footstool'],
    ['es', 'banera', 'bathtub'],
    ['it', 'como', 'chest-of-drawers-wide'],
    ['pt', 'televisao', 'television'],
  ]));

describe('plurals', () =>
  testFirstResults([
    ['en', 'benches', 'bed-bench'],
    ['en', 'bookshelves', 'bookcase'],
    ['fr', 'bureaux', 'desk'],
    ['de', 'Stühle', 'dining-chair'],
    ['de', 'Betten', 'bed-double'],
    ['es', 'sillones', 'armchair'],
    ['it', 'armadi', 'wardrobe'],
    ['it', 'vasche', 'bathtub'],
    ['pt', 'fogões', 'cooker'],
    ['pt', 'estendais', 'drying-rack'],
  ]));

describe('synonyms', () =>
  testFirstResults([
    ['en', 'couch', 'sofa-three-seat'],
    ['en', 'closet', 'wardrobe'],
    ['en', 'crib', 'cot'],
    ['fr', 'frigo', 'fridge-freezer'],
    ['fr', 'télé', 'television'],
    ['fr', 'machine à laver', 'washing-machine'],
    ['de', 'Klo', 'toilet'],
    ['es', 'nevera', 'fridge-freezer'],
    ['it', 'water', 'toilet'],
    ['pt', 'geladeira', 'fridge-freezer'],
    ['pt', 'guarda-roupa', 'wardrobe'],
  ]));

describe('typos', () =>
  testFirstResults([
    ['en', 'tabel', 'dining-table'],
    ['en', 'wardorbe', 'wardrobe'],
    ['en', 'refridgerater', 'fridge-freezer'],
    ['fr', 'fauteil', 'armchair'],
    ['de', 'Kühlschrnak', 'fridge-freezer'],
    ['es', 'frigorifco', 'fridge-freezer'],
    ['it', 'lavatrise', 'washing-machine'],
    ['pt', 'secretraia', 'desk'],
  ]));

describe('unfinished words', () =>
  testFirstResults([
    ['en', 'ward', 'wardrobe'],
    ['en', 'coffee t', 'coffee-table'],
    ['fr', 'lit d', 'bed-double'],
    ['fr', 'la', 'floor-lamp'],
    ['de', 'Waschm', 'washing-machine'],
    ['es', 'lavav', 'dishwasher'],
  ]));

describe('compounds', () =>
  testFirstResults([
    ['de', 'Tisch', 'dining-table'],
    ['de', 'Wanne', 'bathtub'],
    ['de', 'Holztisch', 'dining-table'],
    ['de', 'Ledersessel', 'armchair'],
    ['de', 'Badezimmerspiegel', 'bathroom-mirror'],
    ['de', 'Wasch Maschine', 'washing-machine'],
    ['en', 'night stand', 'bedside-table'],
    ['en', 'arm chair', 'armchair'],
  ]));

describe('spoken phrases', () =>
  testFirstResults([
    ['en', 'I’m looking for a black office chair', 'office-chair'],
    ['en', 'a table for six', 'dining-table-six'],
    ['en', '3 seater sofa', 'sofa-three-seat'],
    ['en', 'L-shaped couch', 'sofa-corner'],
    ['fr', 'un lit double', 'bed-double'],
    ['fr', 'un lit une place', 'bed-single'],
    ['fr', 'un canapé deux places', 'sofa-two-seat'],
    ['fr', "je cherche un canapé d'angle", 'sofa-corner'],
    ['de', 'ich suche einen runden Esstisch', 'dining-table-round'],
    ['es', 'quiero una cama de matrimonio', 'bed-double'],
    ['it', 'vorrei un letto a castello', 'bunk-bed'],
    ['pt', 'uma máquina de lavar', 'washing-machine'],
  ]));

test('"lit" lists every bed before any other entry', () => {
  const firstCategories = searchCatalog('lit', 'fr')
    .slice(0, 10)
    .map(({ category }) => category);
  expect(new Set(firstCategories)).toEqual(new Set(['beds']));
});

test('a match on the head noun ranks above a match on a modifier', () => {
  const ids = searchIds('table', 'en');
  expect(ids.indexOf('garden-table')).toBeLessThan(ids.indexOf('table-lamp'));
});

test('a room name lists the whole category', () => {
  expect(searchIds('salle de bain', 'fr')).toHaveLength(23);
});

test('a second word narrows the results', () => {
  expect(searchIds('round rug', 'en')).toEqual(['rug-round']);
});

test('an unknown word beside a known one is ignored', () => {
  expect(searchIds('gigantic wardrobe', 'en')).toEqual(searchIds('wardrobe', 'en'));
});

test('only the active language is searched', () => {
  expect(searchIds('Kühlschrank', 'fr')).toEqual([]);
});

test.each(['xylophone', '???', '椅子'])('"%s" finds nothing', (query) => {
  expect(searchIds(query, 'en')).toEqual([]);
});

test.each(['', '  ', 'je cherche un'])('"%s" lists the whole catalogue', (query) => {
  expect(searchIds(query, 'fr')).toHaveLength(244);
});

test.each(LANGUAGES)('every %s name lists its own entry first', (language) => {
  const misses = catalogEntries.filter(({ id, names }) => searchIds(names[language], language)[0] !== id);
  expect(misses.map(({ names }) => names[language])).toEqual([]);
});

test.each(LANGUAGES)('every unfinished %s name still finds its entry', (language) => {
  const misses = catalogEntries.flatMap(({ id, names }) => {
    const [firstWord] = names[language].split(/[ -]/);
    const prefixes = Array.from(firstWord, (_letter, index) => firstWord.slice(0, index + 1));
    return prefixes.filter((prefix) => !searchIds(prefix, language).includes(id));
  });
  expect(misses).toEqual([]);
});

test('any text gives a list without duplicates', () => {
  const query = fc.oneof(fc.string({ unit: 'binary' }), fc.lorem(), fc.constant('constructor __proto__'));
  fc.assert(
    fc.property(query, fc.constantFrom(...LANGUAGES), (text, language) => {
      const ids = searchIds(text, language);
      return new Set(ids).size === ids.length;
    }),
    { seed: 244 },
  );
});
