import { buildRectangleFloor, toPoint } from '@/test/builders/floors';
import type { Coordinates } from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import type { Floor } from '../types';
import { getWallSideLines } from './snapLines';
import { snapChainPoint } from './snapPoint';
import { getSnapResolution } from './snapResolution';

function snapNext(chain: Coordinates[], finger: Coordinates, floors: Floor[] = []) {
  const options = {
    lines: getWallSideLines(floors),
    resolution: getSnapResolution(40),
    isCenterline: false,
  };
  const { point, guides } = snapChainPoint(chain.map(toPoint), toPoint(finger), options);
  return { point: toCoordinates(point), guideCount: guides.length };
}

describe('snapChainPoint', () => {
  it('puts the first point on the grid', () => {
    expect(snapNext([], [1.04, 1.96]).point).toEqual([1, 2]);
  });

  it('straightens a nearly horizontal edge and rounds its length', () => {
    expect(snapNext([[0, 0]], [3.52, 0.25]).point).toEqual([3.5, 0]);
  });

  it('snaps to 45 degrees', () => {
    expect(snapNext([[0, 0]], [1.5, 1.33]).point).toEqual([1.414, 1.414]);
  });

  it('keeps a free angle and rounds the length', () => {
    expect(snapNext([[0, 0]], [4.82, 1.406]).point).toEqual([4.8, 1.4]);
  });

  it('continues at exactly 90 degrees from a 3.47 edge', () => {
    expect(
      snapNext(
        [
          [0, 0],
          [3.47, 0],
        ],
        [3.52, 2.02],
      ).point,
    ).toEqual([3.47, 2]);
  });

  it('turns at a right angle from a slanted edge', () => {
    expect(
      snapNext(
        [
          [0, 0],
          [4.8, 1.4],
        ],
        [3.5, 6.2],
      ).point,
    ).toEqual([3.4, 6.2]);
  });

  it('is horizontal after an edge that is almost diagonal', () => {
    expect(
      snapNext(
        [
          [0, 0],
          [2, 2.1],
        ],
        [5, 2.17],
      ).point,
    ).toEqual([5, 2.1]);
  });

  it('lines up with an earlier point and shows a guide', () => {
    expect(
      snapNext(
        [
          [0.03, 0],
          [3.47, 0],
          [3.47, 2],
        ],
        [0.25, 2.1],
      ),
    ).toEqual({ point: [0.03, 2], guideCount: 1 });
  });

  it('stops at the near face of a wall', () => {
    expect(snapNext([[7, 1]], [3.95, 1.1], [buildRectangleFloor(4, 3)]).point).toEqual([4.15, 1]);
  });

  it('reaches a wall corner at a free angle', () => {
    expect(snapNext([[8, 1.5]], [4.3, 3.3], [buildRectangleFloor(4, 3)]).point).toEqual([4.15, 3.15]);
  });
});
