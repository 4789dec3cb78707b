import { addOpeningAt, buildTwoRoomFloor, getFaceAt } from '@/test/builders/floors';
import { pickDoorSwing, pickFace, pickOpening, pickWall } from './picking';

const floor = addOpeningAt(buildTwoRoomFloor(), { x: 1.5, y: 3 });

function pickFaceAt(x: number, y: number) {
  const pick = pickWall(floor, { x, y }, 0.3);
  return pick && pickFace(floor, pick, { x, y });
}

function pickOpeningAt(x: number, y: number) {
  const pick = pickWall(floor, { x, y }, 0.3);
  return pick && pickOpening(floor, pick, { x, y }, 0);
}

describe('picking', () => {
  it.each([
    [3.05, 2.9],
    [3.1, 3.3],
  ])('picks the face on the tapped side of a shared wall at x = %d', (x, faceX) => {
    expect(pickFaceAt(x, 1.5)).toBe(getFaceAt(floor, faceX, 1.5));
  });

  it('picks the room face behind the outside of an outer wall', () => {
    expect(pickFaceAt(5, -0.3)).toBe(getFaceAt(floor, 5, 0.1));
  });

  it('picks nothing beyond the tolerance', () => {
    expect(pickFaceAt(1.5, 1.5)).toBeNull();
  });

  it('picks an opening level with the point', () => {
    expect(pickOpeningAt(1.2, 3.3)?.opening).toBe(floor.openings[0]);
  });

  it('picks no opening beside its span', () => {
    expect(pickOpeningAt(0.9, 3.05)).toBeNull();
  });

  it('picks a door by its swing', () => {
    expect(pickDoorSwing(floor, { x: 1.5, y: 2.6 })?.opening).toBe(floor.openings[0]);
  });
});
