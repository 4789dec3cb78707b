import {
  addRectangle,
  addWallPath,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  unwrapFloor,
} from '@/test/builders/floors';
import { addItems, buildAlcoveFloor, getItem, matchPosition } from '@/test/builders/furniture';
import { createFloor, deleteWallFace, moveWallFace, setWallLength } from '../plan';
import type { Floor } from '../plan';
import { getFitWarnings } from '.';

function typeLength(floor: Floor, x: number, y: number, length: number) {
  return setWallLength(floor, { faceId: getFaceAt(floor, x, y).id, length });
}

describe('furniture after a wall edit', () => {
  const roomFloor = addItems(buildRectangleFloor(5, 4), { x: 3.8, y: 2 });

  it('is pushed by a wall that moves into it', () => {
    expect(getItem(typeLength(roomFloor, 2, 0, 4.5))).toMatchObject(matchPosition(3.4, 2));
  });

  it('stays in its room when the wall jumps over it', () => {
    expect(getItem(typeLength(roomFloor, 2, 0, 2.5))).toMatchObject(matchPosition(1.4, 2));
  });

  it('stays in its room when a neighbour grows over it', () => {
    const floor = addItems(buildTwoRoomFloor(), { x: 2.7, y: 1.5, width: 0.4, depth: 0.4 });
    const result = moveWallFace(floor, { faceId: getFaceAt(floor, 2.9, 1.5).id, distance: 1.5 });
    expect(getItem(result)).toMatchObject(matchPosition(1.3, 1.5));
  });

  it('keeps the same records when no item is reached', () => {
    expect(unwrapFloor(typeLength(roomFloor, 2, 0, 6)).furniture).toBe(roomFloor.furniture);
  });

  it('stays in an alcove typed as exactly its width', () => {
    const floor = addItems(buildAlcoveFloor(2.5), { x: 3.3, y: -0.55 });
    expect(getItem(typeLength(floor, 3, -1, 2.2))).toMatchObject(matchPosition(3.1, -0.55));
  });

  it('leaves an alcove typed as too narrow, with the shortfall', () => {
    const floor = addItems(buildAlcoveFloor(2.5), { x: 3.3, y: -0.55 });
    expect(typeLength(floor, 3, -1, 2.12)).toMatchObject({
      notices: [{ code: 'furnitureLeftRecess', lengths: { shortfall: 0.08 } }],
    });
  });

  it('is marked, at its full size, when it then fits nowhere', () => {
    const floor = unwrapFloor(typeLength(roomFloor, 2, 0, 2));
    expect(getItem(floor)).toMatchObject({ x: expect.closeTo(1, 3), width: 2.2 });
    expect(getFitWarnings(floor)).toEqual([{ kind: 'doesNotFit', itemId: 'sofa', shortfall: 0.2 }]);
  });

  it('loses its mark when the room grows again', () => {
    const narrowFloor = unwrapFloor(typeLength(roomFloor, 2, 0, 2));
    expect(getFitWarnings(unwrapFloor(typeLength(narrowFloor, 1, 0, 3)))).toEqual([]);
  });

  it('moves to the nearer side of a partition drawn through it', () => {
    const floor = addItems(buildRectangleFloor(8, 4), { x: 2.6, y: 2 });
    expect(
      getItem(
        addWallPath(
          floor,
          [
            [3, -0.075],
            [3, 4.075],
          ],
          0.1,
        ),
      ),
    ).toMatchObject(matchPosition(1.85, 2));
  });

  it('stays inside a room that is drawn around it', () => {
    const floor = addRectangle(addItems(createFloor(), { x: 1, y: 2 }), 0, 0, 5, 4);
    expect(getItem(floor)).toMatchObject(matchPosition(1.1, 2));
  });

  it('stays outside when a room grows over it', () => {
    const floor = addItems(buildRectangleFloor(5, 6), { x: 6.5, y: 3, width: 1, depth: 1 });
    expect(getItem(typeLength(floor, 2, 0, 7))).toMatchObject(matchPosition(7.65, 3));
  });

  it('stays where it is when its room is opened', () => {
    const result = deleteWallFace(roomFloor, { faceId: getFaceAt(roomFloor, 0, 2).id });
    expect(getItem(result)).toBe(getItem(roomFloor));
  });
});
