import { addRectangle, buildRectangleFloor, getFaceAt } from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import { measureRooms } from '..';
import { snapFaceDistance, snapOpeningDistance, snapRoomDisplacement } from './snapDrag';
import { getWallSideLines } from './snapLines';
import { getSnapResolution } from './snapResolution';

const resolution = getSnapResolution(40);

describe('snapFaceDistance', () => {
  const floor = addRectangle(buildRectangleFloor(3.47, 3), 0, 5, 5.23, 3);
  const face = getFaceAt(floor, 3.4, 1.5);
  const snapDistance = (distance: number) =>
    snapFaceDistance(
      face,
      { distance, referencePoint: { x: 0, y: 3 } },
      { lines: getWallSideLines([floor]), resolution },
    ).distance;

  it('makes the adjoining length round', () => {
    expect(snapDistance(-0.5)).toBeCloseTo(-0.53);
  });

  it('lines up with a wall of another room', () => {
    expect(snapDistance(-1.65)).toBeCloseTo(-1.76);
  });

  it('returns to the starting position', () => {
    expect(snapDistance(0.04)).toBe(0);
  });
});

describe('snapRoomDisplacement', () => {
  it('docks a room against the wall of another, in line with it', () => {
    const [{ faces }] = measureRooms(buildRectangleFloor(2, 2));
    const lines = getWallSideLines([addRectangle(buildRectangleFloor(1, 1), 5.02, 4.03, 4, 3)]);
    const { displacement } = snapRoomDisplacement(faces, { x: 9.3, y: 4.2 }, { lines, resolution });
    expect(toCoordinates(displacement)).toEqual([9.17, 4.03]);
  });
});

describe('snapOpeningDistance', () => {
  const distances = { startDistance: 0.47, endDistance: 2.6 };

  it('rounds the distance from the nearer corner', () => {
    expect(snapOpeningDistance(distances, 0.31, resolution).distance).toBeCloseTo(0.33);
  });

  it('centres the opening', () => {
    expect(snapOpeningDistance(distances, 1, resolution).distance).toBeCloseTo(1.065);
  });
});
