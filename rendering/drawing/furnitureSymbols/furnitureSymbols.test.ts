import { catalogEntries, getCatalogEntry } from '@/content/catalog';
import { getSignedArea } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/geometry/vector';
import type { SymbolShape } from '../symbolTypes';
import { getFurnitureSymbol } from '.';

type Size = { width: number; depth: number };

function getSize(catalogId: string, changes: Partial<Size>): Size {
  const { defaultW, defaultD } = getCatalogEntry(catalogId);
  return { width: defaultW, depth: defaultD, ...changes };
}

function getSymbol(catalogId: string, changes: Partial<Size> = {}): SymbolShape[] {
  return getFurnitureSymbol({ catalogId, ...getSize(catalogId, changes) });
}

function getPoints(shapes: SymbolShape[]): Point[] {
  return shapes.flatMap((shape) => shape.points);
}

function findInvalidIds(isValid: (catalogId: string) => boolean): string[] {
  return catalogEntries.map((entry) => entry.id).filter((id) => !isValid(id));
}

function getArrowCorner(catalogId: string): Point | undefined {
  return getSymbol(catalogId).find((shape) => shape.fill === 'dark')?.points[0];
}

describe.each<[name: string, changes: Partial<Size>, maxPointCount: number]>([
  ['its default size', {}, 160],
  ['the smallest size', { width: 0.1, depth: 0.1 }, 160],
  ['the largest size', { width: 10, depth: 10 }, 500],
  ['the largest width and the smallest depth', { width: 10, depth: 0.1 }, 500],
])('every symbol at %s', (_name, changes, maxPointCount) => {
  it('stays within its footprint', () => {
    const isInside = (id: string) => {
      const { width, depth } = getSize(id, changes);
      return getPoints(getSymbol(id, changes)).every(
        ({ x, y }) => Math.abs(x) <= width / 2 && Math.abs(y) <= depth / 2,
      );
    };

    expect(findInvalidIds(isInside)).toEqual([]);
  });

  it(`has at most ${maxPointCount} points`, () => {
    expect(findInvalidIds((id) => getPoints(getSymbol(id, changes)).length <= maxPointCount)).toEqual([]);
  });

  it('has a silhouette on layer 0', () => {
    expect(findInvalidIds((id) => getSymbol(id, changes).some((shape) => shape.layer === 0))).toEqual([]);
  });

  it('runs its closed shapes clockwise on screen', () => {
    const isClockwise = ({ points }: SymbolShape) => getSignedArea(points) > 0;

    expect(
      findInvalidIds((id) =>
        getSymbol(id, changes)
          .filter((shape) => shape.isClosed)
          .every(isClockwise),
      ),
    ).toEqual([]);
  });
});

describe('getFurnitureSymbol', () => {
  it.each([
    ['bed-single', 1],
    ['bed-double', 2],
  ])('draws %s with %i pillows', (id, pillowCount) => {
    expect(getSymbol(id).filter((shape) => shape.layer === 2 && shape.fill === 'base')).toHaveLength(
      pillowCount,
    );
  });

  it('draws the 14 treads of straight stairs', () => {
    expect(getSymbol('stairs-straight').filter((shape) => shape.layer === 0)).toHaveLength(14);
  });

  it('ends the arrow of straight stairs at the back', () => {
    expect(getArrowCorner('stairs-straight')?.y).toBeLessThan(-1.3);
  });

  it('ends the arrow of quarter-turn stairs on the side that they turn to', () => {
    const sides = ['stairs-quarter-left', 'stairs-quarter-right'].map((id) =>
      Math.sign(getArrowCorner(id)?.x ?? 0),
    );

    expect(sides).toEqual([-1, 1]);
  });

  it('shares one symbol between items of one size', () => {
    expect(getSymbol('armchair')).toBe(getSymbol('armchair'));
  });
});
