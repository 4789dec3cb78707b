import { addItems } from '@/test/builders/furniture';
import { createFloor } from '../plan';
import { findFurnitureAt } from '.';

const TOLERANCE = 0.25;

const floor = addItems(
  createFloor(),
  { id: 'lamp', width: 0.2, depth: 0.2, mount: 'surface' },
  { id: 'table', width: 1.6, depth: 1, overlapGroup: 'table' },
  { id: 'rug', width: 3, depth: 3, overlapGroup: 'rug' },
);

function pickIds(x: number, y: number): string[] {
  return findFurnitureAt(floor, { x, y }, TOLERANCE).map(({ id }) => id);
}

describe('findFurnitureAt', () => {
  it('lists a stack from the smallest item down to the rug', () => {
    expect(pickIds(0, 0)).toEqual(['lamp', 'table', 'rug']);
  });

  it('picks a small item from just beside it', () => {
    expect(pickIds(0.2, 0)[0]).toBe('lamp');
  });

  it('picks the item beneath from farther off', () => {
    expect(pickIds(0.3, 0)[0]).toBe('table');
  });

  it('prefers an item under the point to a large one nearby', () => {
    expect(pickIds(0.9, 0)).toEqual(['rug', 'table']);
  });

  it('finds nothing beyond the tolerance', () => {
    expect(pickIds(1.8, 0)).toEqual([]);
  });
});
