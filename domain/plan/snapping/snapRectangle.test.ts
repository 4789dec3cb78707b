import { buildRectangleFloor, toPoint } from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import { createFloor } from '..';
import type { Floor } from '../types';
import { getWallSideLines } from './snapLines';
import { snapRectangle } from './snapRectangle';
import { getSnapResolution } from './snapResolution';

const ROOM_FLOOR = buildRectangleFloor(4, 3);

/** Returns the top-left and bottom-right corners. */
function snapCorners(floors: Floor[], start: Coordinates, end: Coordinates, scale = 40): Coordinates[] {
  const options = { lines: getWallSideLines(floors), resolution: getSnapResolution(scale) };
  const { corners } = snapRectangle(toPoint(start), toPoint(end), options);
  return [corners[0], corners[2]].map(toCoordinates);
}

describe('snapRectangle', () => {
  it('rounds a free rectangle to 0.10 m', () => {
    expect(snapCorners([], [0.03, -0.04], [4.02, 2.97])).toEqual([
      [0, 0],
      [4, 3],
    ]);
  });

  it('rounds to 0.01 m when zoomed in', () => {
    expect(snapCorners([], [0, 0], [1.234, 0.876], 300)).toEqual([
      [0, 0],
      [1.23, 0.88],
    ]);
  });

  it.each<[string, Coordinates]>([
    ['the inside corner', [3.9, 0.1]],
    ['the outside corner', [4.2, -0.2]],
    ['free space near the corner', [4.45, 0.2]],
  ])('shares the wall and lines up with the room when started from %s', (_name, start) => {
    expect(snapCorners([ROOM_FLOOR], start, [7.13, 3.2])).toEqual([
      [4.15, 0],
      [7.15, 3],
    ]);
  });

  it('keeps a round width when it ends on a wall', () => {
    expect(snapCorners([ROOM_FLOOR], [7.13, 0], [4.1, 3])).toEqual([
      [4.15, 0],
      [7.15, 3],
    ]);
  });

  it('snaps to the inside faces when drawn in a room', () => {
    expect(snapCorners([ROOM_FLOOR], [-0.1, -0.1], [1.52, 1.01])).toEqual([
      [0, 0],
      [1.5, 1],
    ]);
  });

  it('measures the snap distance in screen points', () => {
    expect(snapCorners([ROOM_FLOOR], [4.45, 0], [7, 3], 200)).toEqual([
      [4.45, 0],
      [7, 3],
    ]);
  });

  it('snaps to the floor below', () => {
    expect(snapCorners([createFloor(), buildRectangleFloor(3.47, 3)], [0.1, 0.1], [3.6, 2.9])).toEqual([
      [0, 0],
      [3.47, 3],
    ]);
  });
});
