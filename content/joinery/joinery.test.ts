import { LANGUAGES } from '@/constants/languages';
import { getJoineryStyle, joineryStyles } from '.';

test('there are 29 styles with distinct ids', () => {
  expect(new Set(joineryStyles.map(({ id }) => id)).size).toBe(29);
});

test('the styles are grouped into the four kinds', () => {
  const kindRuns = joineryStyles
    .map(({ kind }) => kind)
    .filter((kind, index, kinds) => kind !== kinds[index - 1]);
  expect(kindRuns).toEqual(['door', 'window', 'slidingBay', 'opening']);
});

test.each(LANGUAGES)('every style has its own name in %s', (language) => {
  expect(new Set(joineryStyles.map(({ names }) => names[language])).size).toBe(joineryStyles.length);
});

test('only hinged leaves sweep the floor', () => {
  const mismatches = joineryStyles.filter(
    ({ operation, panelCount, swingLeafCount }) =>
      swingLeafCount !== (operation === 'hinged' ? panelCount : 0),
  );
  expect(mismatches).toEqual([]);
});

test('every style fits under the default wall height', () => {
  expect(joineryStyles.filter(({ sillHeight, defaultHeight }) => sillHeight + defaultHeight > 2.5)).toEqual(
    [],
  );
});

test('an unknown id is drawn as a plain opening', () => {
  expect(getJoineryStyle('door-from-a-later-version').id).toBe('opening-plain');
});
