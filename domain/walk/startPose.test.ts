import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { buildRectangleFloor, unwrapFloor } from '@/test/builders/floors';
import { buildPartitionedFloor } from '@/test/builders/walkFloors';
import { getFootprint } from '../furniture';
import { getUnitVector } from '../geometry/angle';
import { isPointInRing } from '../geometry/polygon';
import { getDirection, getDotProduct } from '../geometry/vector';
import type { Point } from '../geometry/vector';
import { addRoom, addWall, createFloor, findRoomAt, setRoomType } from '../plan';
import type { Floor } from '../plan/types';
import { findStartWalker, isWalkablePosition } from '.';

const SMALL_ROOM_POINT = { x: 0.5, y: 2 };
const LARGE_ROOM_POINT = { x: 6, y: 2 };

function buildUnevenFloor(partitionX = 3): Floor {
  const partition = { start: { x: partitionX, y: -0.075 }, end: { x: partitionX, y: 4.075 }, thickness: 0.1 };
  return unwrapFloor(addWall(buildRectangleFloor(8, 4), partition));
}

function getRoomId(floor: Floor, point: Point): string {
  return findRoomAt(floor, point)?.id ?? 'outside';
}

function furnishFloor(floor: Floor, catalogId: string, position: Point): Floor {
  return {
    ...floor,
    furniture: [createFurnitureItem(getCatalogEntry(catalogId)!, { floorId: floor.id, ...position })],
  };
}

describe('findStartWalker', () => {
  it('starts in the largest room', () => {
    const floor = buildUnevenFloor();

    expect(getRoomId(floor, findStartWalker(floor, null).position)).toBe(getRoomId(floor, LARGE_ROOM_POINT));
  });

  it('starts in the selected room', () => {
    const floor = buildUnevenFloor();
    const roomId = getRoomId(floor, SMALL_ROOM_POINT);

    expect(getRoomId(floor, findStartWalker(floor, roomId).position)).toBe(roomId);
  });

  it('prefers an indoor room to a larger garden', () => {
    const house = buildUnevenFloor();
    const floor = unwrapFloor(
      setRoomType(house, { roomId: getRoomId(house, LARGE_ROOM_POINT), roomType: 'garden' }),
    );

    expect(getRoomId(floor, findStartWalker(floor, null).position)).toBe(getRoomId(floor, SMALL_ROOM_POINT));
  });

  it('skips a selected room that is narrower than the walker', () => {
    const floor = buildUnevenFloor(0.4);

    const { position } = findStartWalker(floor, getRoomId(floor, { x: 0.2, y: 2 }));

    expect(getRoomId(floor, position)).toBe(getRoomId(floor, LARGE_ROOM_POINT));
  });

  it('faces into the room', () => {
    const { position, headingDeg } = findStartWalker(buildRectangleFloor(5, 4), null);

    expect(
      getDotProduct(getUnitVector(headingDeg), getDirection(position, { x: 2.5, y: 2 })),
    ).toBeGreaterThan(0.9);
  });

  it('stands clear of the furniture', () => {
    const floor = furnishFloor(buildRectangleFloor(2.6, 2.6), 'bed-double', { x: 0.9, y: 1.1 });

    expect(isPointInRing(findStartWalker(floor, null).position, getFootprint(floor.furniture[0]))).toBe(
      false,
    );
  });

  it('sees the front of a sofa', () => {
    const floor = furnishFloor(buildRectangleFloor(5, 5), 'sofa-three-seat', { x: 2.5, y: 1.5 });

    expect(findStartWalker(floor, null).position.y).toBeGreaterThan(3.5);
  });

  it('starts inside an L-shaped room', () => {
    const corners = [
      [0, 0],
      [6, 0],
      [6, 1],
      [1, 1],
      [1, 6],
      [0, 6],
    ].map(([x, y]) => ({ x, y }));
    const floor = unwrapFloor(addRoom(createFloor(), corners));

    expect(getRoomId(floor, findStartWalker(floor, null).position)).toBe(floor.rooms[0].id);
  });

  it('faces the walls of a floor that has no room', () => {
    const floor = unwrapFloor(
      addWall(createFloor(), { start: { x: 0, y: 0 }, end: { x: 4, y: 0 }, thickness: 0.2 }),
    );

    expect(findStartWalker(floor, null)).toMatchObject({ position: { x: 2, y: 4.1 }, headingDeg: -90 });
  });
});

describe('isWalkablePosition', () => {
  it('accepts a doorway', () => {
    expect(isWalkablePosition(buildPartitionedFloor(), { x: 4, y: 2 })).toBe(true);
  });

  it('rejects a position within one radius of a wall', () => {
    expect(isWalkablePosition(buildPartitionedFloor(), { x: 3.8, y: 1 })).toBe(false);
  });

  it('rejects the middle of a thick wall', () => {
    const floor = unwrapFloor(
      addWall(createFloor(), { start: { x: 0, y: 0 }, end: { x: 4, y: 0 }, thickness: 1 }),
    );

    expect(isWalkablePosition(floor, { x: 2, y: 0 })).toBe(false);
  });
});
