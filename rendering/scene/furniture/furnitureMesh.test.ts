import { catalogEntries, getCatalogEntry } from '@/content/catalog';
import type { CatalogEntry } from '@/content/catalog';
import {
  countTriangles,
  getTriangles,
  hasFiniteAttributes,
  measureBounds,
  measureLevelArea,
} from '@/test/meshMeasurements';
import type { ModelMesh } from '../meshData';
import { getFurnitureMesh } from '.';

type Size = { width: number; depth: number; height: number };

const TOLERANCE = 0.0001;

function getDefaultSize({ defaultW, defaultD, defaultH }: CatalogEntry): Size {
  return { width: defaultW, depth: defaultD, height: defaultH };
}

function getMesh(catalogId: string, changes: Partial<Size & { tint: string }> = {}): ModelMesh {
  return getFurnitureMesh({
    catalogId,
    tint: null,
    ...getDefaultSize(getCatalogEntry(catalogId)),
    ...changes,
  });
}

/** Returns the ids of the entries for which `isValid` is false, so that a failure names them. */
function findInvalidIds(isValid: (entry: CatalogEntry) => boolean, entries = catalogEntries): string[] {
  return entries.filter((entry) => !isValid(entry)).map((entry) => entry.id);
}

function doesMeshFit(mesh: ModelMesh, { width, depth, height }: Size): boolean {
  const { min, max } = measureBounds(mesh);
  const overhangs = [
    -min.x - width / 2,
    max.x - width / 2,
    -min.y,
    max.y - height,
    -min.z - depth / 2,
    max.z - depth / 2,
  ];
  return overhangs.every((overhang) => overhang < TOLERANCE);
}

describe.each<[name: string, changes: Partial<Size>, maxTriangleCount: number]>([
  ['its default size', {}, 2000],
  ['the smallest size', { width: 0.1, depth: 0.1, height: 0.1 }, 2000],
  ['the largest size', { width: 10, depth: 10, height: 10 }, 5000],
  ['the largest width and the smallest depth', { width: 10, depth: 0.1 }, 5000],
  ['the largest depth and the smallest height', { depth: 10, height: 0.1 }, 5000],
])('every model at %s', (_name, changes, maxTriangleCount) => {
  it('stays within its stated box', () => {
    expect(
      findInvalidIds((entry) =>
        doesMeshFit(getMesh(entry.id, changes), { ...getDefaultSize(entry), ...changes }),
      ),
    ).toEqual([]);
  });

  it('has finite attributes', () => {
    expect(findInvalidIds(({ id }) => hasFiniteAttributes(getMesh(id, changes)))).toEqual([]);
  });

  it(`has at most ${maxTriangleCount} triangles`, () => {
    expect(findInvalidIds(({ id }) => countTriangles(getMesh(id, changes)) <= maxTriangleCount)).toEqual([]);
  });
});

describe('getFurnitureMesh', () => {
  it('fills the width of every entry', () => {
    const isFilled = ({ id, defaultW }: CatalogEntry) => {
      const { min, max } = measureBounds(getMesh(id));
      return max.x - min.x > defaultW * 0.93;
    };

    expect(findInvalidIds(isFilled)).toEqual([]);
  });

  it('keeps the five items of the benchmark room within 3,000 triangles', () => {
    const ids = ['sofa-three-seat', 'coffee-table', 'armchair', 'bookcase', 'bedside-table'];

    expect(ids.reduce((count, id) => count + countTriangles(getMesh(id)), 0)).toBeLessThanOrEqual(3000);
  });

  it.each([
    'dining-table',
    'dining-table-round',
    'coffee-table',
    'side-table',
    'console-table',
    'desk',
    'bedside-table',
    'chest-of-drawers',
    'sideboard',
    'tv-unit',
    'kitchen-base-unit',
    'kitchen-island',
    'garden-table',
  ])('puts the top of %s at its stated height, where surface items rest', (id) => {
    const { defaultW, defaultD, defaultH } = getCatalogEntry(id);

    expect(measureLevelArea(getMesh(id).solid, defaultH) / (defaultW * defaultD)).toBeGreaterThan(0.7);
  });

  it('levels the worktop of a sink unit with those of the other kitchen units', () => {
    expect(measureLevelArea(getMesh('kitchen-sink-unit').solid, 0.9)).toBeGreaterThan(0.25);
  });

  it('hangs ceiling items from the top of their box', () => {
    const ceilingEntries = catalogEntries.filter((entry) => entry.mount === 'ceiling');

    expect(
      findInvalidIds(
        ({ id, defaultH }) => measureBounds(getMesh(id)).max.y > defaultH - TOLERANCE,
        ceilingEntries,
      ),
    ).toEqual([]);
  });

  it('makes straight stairs rise towards the back', () => {
    const topTread = getTriangles(getMesh('stairs-straight').solid).filter(
      ({ shape, faceNormal }) => faceNormal.y > 0.999 && shape.a.y > 2.499,
    );

    expect(Math.min(...topTread.map(({ shape }) => shape.a.z))).toBeCloseTo(-1.6);
  });

  it('gives a rug a pile of 16 mm without overlapping faces', () => {
    expect(measureLevelArea(getMesh('rug-large').solid, 0.016)).toBeCloseTo(6);
  });

  it.each([
    ['cushions', 'sofa-three-seat', 3.4],
    ['doors', 'wardrobe', 2.5],
    ['fins', 'radiator-column', 1.4],
  ])('adds %s to a wider %s', (_parts, id, width) => {
    expect(countTriangles(getMesh(id, { width }))).toBeGreaterThan(countTriangles(getMesh(id)));
  });

  it('keeps the thickness of the legs of a wider table', () => {
    const measureFootWidth = (width: number) => {
      const corners = getTriangles(getMesh('dining-table', { width }).solid).flatMap(({ shape }) => [
        shape.a,
        shape.b,
        shape.c,
      ]);
      const rightFeet = corners.filter(({ x, y }) => x > 0 && y < 0.01).map(({ x }) => x);
      return Math.max(...rightFeet) - Math.min(...rightFeet);
    };

    expect([measureFootWidth(1.5), measureFootWidth(3)]).toEqual([
      expect.closeTo(0.04, 2),
      expect.closeTo(0.04, 2),
    ]);
  });

  it('shows a tint on every model', () => {
    const isTinted = ({ id }: CatalogEntry) => {
      const [plain, tinted] = [getMesh(id), getMesh(id, { tint: '#FF00FF' })];
      return (['solid', 'unlit'] as const).some((batch) =>
        plain[batch].colors.some((value, index) => value !== tinted[batch].colors[index]),
      );
    };

    expect(findInvalidIds(isTinted)).toEqual([]);
  });

  it("leaves a sofa's legs untinted", () => {
    const getFootColors = ({ solid }: ModelMesh) =>
      solid.colors.filter((_, index) => solid.positions[index - (index % 3) + 1] < 0.01);

    expect(getFootColors(getMesh('sofa-three-seat', { tint: '#FF00FF' }))).toEqual(
      getFootColors(getMesh('sofa-three-seat')),
    );
  });

  it('shares one mesh between items that look the same', () => {
    expect(getMesh('armchair')).toBe(getMesh('armchair'));
  });
});
