import { toCoordinates } from '@/test/builders/points';
import { createAxisLines } from './snapLines';
import { X_AXIS } from './snapPoint';
import { getStretchedEnd } from './stretchEdge';

/** One of them is y = 3. */
const LINES = createAxisLines({ x: -5, y: 3 }, X_AXIS);

function stretchEdgeTo(x: number, y: number, length: number) {
  return toCoordinates(getStretchedEnd({ start: { x: 0, y: 0 }, end: { x, y } }, length, LINES));
}

describe('getStretchedEnd', () => {
  it('keeps the end of a slanted edge on its line', () => {
    expect(stretchEdgeTo(3, 3, 5)).toEqual([4, 3]);
  });

  it('keeps the direction of a perpendicular edge', () => {
    expect(stretchEdgeTo(0, 3, 5)).toEqual([0, 5]);
  });

  it('keeps the direction of an edge too short to reach the line', () => {
    expect(stretchEdgeTo(4, 3, 2.5)).toEqual([2, 1.5]);
  });
});
