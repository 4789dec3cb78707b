import {
  addItemAt,
  addOpeningAt,
  addRectangle,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  getFaceLengths,
  getNotices,
  getRoomAreas,
  toExactCoordinates,
  unwrapError,
  unwrapFloor,
} from '@/test/builders/floors';
import { buildGridFloor } from '@/test/builders/workloads';
import { deleteRoom, deleteWallFace, findRoomAt, getMergeCandidates, getOpeningShapes } from '..';
import type { Floor } from '..';

const deleteFaceAt = (floor: Floor, x: number, y: number) =>
  deleteWallFace(floor, { faceId: getFaceAt(floor, x, y).id });

describe('deleteWallFace', () => {
  test('deleting a shared wall merges its rooms into the larger one', () => {
    const floor = addRectangle(buildRectangleFloor(2, 3), 2.15, 0, 4, 3);
    const merged = unwrapFloor(deleteFaceAt(floor, 2, 1));
    expect(merged.rooms.map(({ id }) => id)).toEqual([floor.rooms[1].id]);
    expect(getFaceLengths(merged)[0].sort()).toEqual([3, 3, 6.15, 6.15]);
  });

  test('the notices list what was deleted', () => {
    expect(getNotices(deleteFaceAt(addOpeningAt(buildTwoRoomFloor(), { x: 3, y: 1 }), 3, 1))).toEqual([
      { code: 'wallDeleted' },
      { code: 'roomsMerged', count: 2 },
      { code: 'openingsDeleted', count: 1 },
    ]);
  });

  test('a door on a wall that merges with its neighbour stays in place', () => {
    const floor = addOpeningAt(buildTwoRoomFloor(), { x: 5, y: 0 });
    const getHinge = (current: Floor) => toExactCoordinates(getOpeningShapes(current)[0].swings[0].hinge);
    expect(getHinge(unwrapFloor(deleteFaceAt(floor, 3, 1)))).toEqual(getHinge(floor));
  });

  test('deleting an outer wall opens the room and leaves its furniture', () => {
    const result = deleteFaceAt(addItemAt(buildRectangleFloor(4, 3), 1, 1), 4, 1);
    expect(unwrapFloor(result)).toMatchObject({ rooms: [], furniture: [{ x: 1, y: 1 }] });
    expect(getNotices(result)).toContainEqual({ code: 'roomsOpened', count: 1 });
  });
});

describe('deleteRoom', () => {
  test('it removes the walls that only the room uses', () => {
    const floor = buildTwoRoomFloor();
    const remaining = unwrapFloor(deleteRoom(floor, { roomId: floor.rooms[0].id }));
    expect(remaining.rooms.map(({ id }) => id)).toEqual([floor.rooms[1].id]);
    expect([remaining.walls.length, remaining.vertices.length]).toEqual([4, 4]);
  });

  test('it removes the furniture of that room only, and says so', () => {
    const floor = addItemAt(addItemAt(buildTwoRoomFloor(), 1, 1), 5, 1);
    const result = deleteRoom(floor, { roomId: floor.rooms[0].id });
    expect(unwrapFloor(result).furniture).toEqual([floor.furniture[1]]);
    expect(getNotices(result)).toEqual([{ code: 'roomDeleted' }, { code: 'furnitureDeleted', count: 1 }]);
  });

  test('a closet merges into the room around it without mergeIntoRoomId', () => {
    const floor = addRectangle(buildRectangleFloor(6, 5), 1, 1, 2, 2);
    expect(getMergeCandidates(floor, floor.rooms[1].id)).toEqual([]);
    expect(getRoomAreas(unwrapFloor(deleteRoom(floor, { roomId: floor.rooms[1].id })))).toEqual([30]);
  });

  test('a room with no wall of its own needs a neighbour to merge into', () => {
    const floor = buildGridFloor(3, 3);
    const roomId = findRoomAt(floor, { x: 6, y: 4.5 })!.id;
    expect(getMergeCandidates(floor, roomId)).toHaveLength(4);
    expect(unwrapError(deleteRoom(floor, { roomId })).code).toBe('mergeRoomRequired');
  });

  test('the picked neighbour takes over the space', () => {
    const floor = buildGridFloor(3, 3);
    const [roomId, mergeIntoRoomId] = [4.5, 1.5].map((y) => findRoomAt(floor, { x: 6, y })!.id);
    expect(
      findRoomAt(unwrapFloor(deleteRoom(floor, { roomId, mergeIntoRoomId })), { x: 6, y: 4.5 })?.id,
    ).toBe(mergeIntoRoomId);
  });
});
