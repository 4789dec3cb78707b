import { LANGUAGES } from '@/constants/languages';
import { DEFAULT_FLOOR_MATERIAL, DEFAULT_WALL_MATERIAL } from '@/domain/plan/types';
import { floorMaterials, getFloorMaterial, getWallMaterial, wallMaterials } from '.';

test('there are 19 floor materials and 20 wall materials', () => {
  expect([floorMaterials.length, wallMaterials.length]).toEqual([19, 20]);
});

test('ids are distinct across both lists, which share one set of thumbnails', () => {
  expect(new Set([...floorMaterials, ...wallMaterials].map(({ id }) => id)).size).toBe(39);
});

test.each(LANGUAGES)('every material has its own name within its list in %s', (language) => {
  [floorMaterials, wallMaterials].forEach((materials) => {
    expect(new Set(materials.map(({ names }) => names[language])).size).toBe(materials.length);
  });
});

test('a herringbone plank is a whole number of widths long, or the pattern would not close', () => {
  const ratios = floorMaterials
    .filter(({ pattern }) => pattern.layout === 'herringbone')
    .map(({ pattern }) => pattern.unitLength / pattern.unitWidth);
  ratios.forEach((ratio) => expect(ratio).toBeCloseTo(Math.round(ratio)));
});

test('an unknown floor material is drawn as the default', () => {
  expect(getFloorMaterial('unknown').id).toBe(DEFAULT_FLOOR_MATERIAL);
});

test('an unknown wall material is drawn as the default', () => {
  expect(getWallMaterial('unknown').id).toBe(DEFAULT_WALL_MATERIAL);
});
