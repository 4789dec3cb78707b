import {
  addWallPath,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  addOpeningAt,
  unwrapError,
} from '@/test/builders/floors';
import { addItems, buildAlcoveFloor, getItem, matchPosition } from '@/test/builders/furniture';
import { createFloor } from '../plan';
import type { Floor } from '../plan';
import { dragItem, getFitWarnings, moveFurniture } from '.';

const SNAP_DISTANCE = 0.15;

function moveSofa(floor: Floor, x: number, y: number) {
  return getItem(moveFurniture(floor, { itemId: 'sofa', targetPosition: { x, y } }));
}

function dragSofa(floor: Floor, x: number, y: number) {
  return dragItem(floor, getItem(floor), { x, y }, SNAP_DISTANCE);
}

/** The right wall runs from (6, 0) to (2, 4). */
function buildSlantedFloor(): Floor {
  return buildPolygonFloor([
    [0, 0],
    [6, 0],
    [2, 4],
    [0, 4],
  ]);
}

describe('moveFurniture', () => {
  const roomFloor = addItems(buildRectangleFloor(5, 4), { x: 2, y: 2 });

  it('moves an item to a free target', () => {
    expect(moveSofa(roomFloor, 3, 1)).toMatchObject({ x: 3, y: 1 });
  });

  it('acceptance check 6: a sofa dragged across a wall stops at its face', () => {
    expect(moveSofa(roomFloor, 6, 2)).toMatchObject({ ...matchPosition(3.9, 2), rotationDeg: 0 });
  });

  it('stops at a 0.05 wall when dragged 20 m in one event', () => {
    const floor = addItems(
      addWallPath(
        createFloor(),
        [
          [5, -5],
          [5, 5],
        ],
        0.05,
      ),
      { x: 0, y: 0 },
    );
    expect(moveSofa(floor, 20, 0)).toMatchObject(matchPosition(3.875, 0));
  });

  it('slides along the wall that stops it', () => {
    expect(moveSofa(roomFloor, 3, -5)).toMatchObject(matchPosition(3, 0.45));
  });

  it('slides into an inside corner', () => {
    expect(moveSofa(roomFloor, 30, -20)).toMatchObject(matchPosition(3.9, 0.45));
  });

  it('slides along a slanted wall', () => {
    const floor = addItems(buildSlantedFloor(), { x: 1, y: 1, width: 1, depth: 1 });
    expect(moveSofa(floor, 5, 4)).toMatchObject(matchPosition(3, 2));
  });

  it('comes to rest in an acute corner', () => {
    const floor = addItems(buildSlantedFloor(), { x: 1, y: 2, width: 1, depth: 1 });
    expect(moveSofa(floor, 20, -1)).toMatchObject(matchPosition(4.5, 0.5));
  });

  it('slides past a junction behind the wall', () => {
    const floor = addItems(
      addWallPath(buildRectangleFloor(8, 4), [
        [4, -0.075],
        [4, -3],
      ]),
      { x: 1.5, y: 0.45 },
    );
    expect(moveSofa(floor, 6.5, -1)).toMatchObject(matchPosition(6.5, 0.45));
  });

  it('does not pass through a doorway', () => {
    const doorFloor = addOpeningAt(buildTwoRoomFloor(), { x: 3.075, y: 1.5 });
    const floor = addItems(doorFloor, { x: 1, y: 1.5, width: 0.4, depth: 0.4 });
    expect(moveSofa(floor, 5, 1.5)).toMatchObject(matchPosition(2.8, 1.5));
  });

  it('keeps an outside item outside', () => {
    const floor = addItems(buildRectangleFloor(5, 4), { x: -3, y: 2 });
    expect(moveSofa(floor, 2, 2)).toMatchObject(matchPosition(-1.25, 2));
  });

  it('enters an alcove of exactly its width from an offset drag', () => {
    const floor = addItems(buildAlcoveFloor(2.2), { x: 1.5, y: 2 });
    expect(moveSofa(floor, 3.3, -2)).toMatchObject(matchPosition(3.1, -0.55));
  });

  it.each([5e-7, 1.5e-6, 5e-6, 1e-4])('enters an exact alcove from %d m beside its mouth', (offset) => {
    const floor = addItems(buildAlcoveFloor(2.2), { x: 3.1 - offset, y: 0.45 });
    expect(moveSofa(floor, 3.3, -2).y).toBeCloseTo(-0.55, 6);
  });

  it('stays out of an alcove that is a centimetre too narrow', () => {
    const floor = addItems(buildAlcoveFloor(2.19), { x: 1.5, y: 2 });
    expect(moveSofa(floor, 3.3, -2)).toMatchObject(matchPosition(3.3, 0.45));
  });

  it('passes over other items', () => {
    expect(moveSofa(addItems(roomFloor, { id: 'other', x: 2, y: 3.4 }), 2, 3.4)).toMatchObject({
      x: 2,
      y: 3.4,
    });
  });

  it('slides an item that does not fit along its room', () => {
    const floor = addItems(buildRectangleFloor(2, 4), { x: 1, y: 1 });
    expect(moveSofa(floor, 9, 3)).toMatchObject({ x: expect.closeTo(1, 3), y: expect.closeTo(3, 6) });
  });

  it('frees an imported item from a wall', () => {
    const floor = { ...roomFloor, furniture: [{ ...getItem(roomFloor), x: 0.5 }] };
    expect(getFitWarnings({ ...floor, furniture: [moveSofa(floor, 0.5, 2)] })).toEqual([]);
  });

  it('stops 500 m from the origin', () => {
    expect(moveSofa(addItems(createFloor(), {}), 900, 0)).toMatchObject(matchPosition(500, 0));
  });

  it('refuses a target that is not a number', () => {
    const result = moveFurniture(roomFloor, { itemId: 'sofa', targetPosition: { x: NaN, y: 0 } });
    expect(unwrapError(result).code).toBe('furnitureTooFarFromOrigin');
  });

  it('refuses an unknown item', () => {
    const result = moveFurniture(roomFloor, { itemId: 'unknown', targetPosition: { x: 1, y: 1 } });
    expect(unwrapError(result).code).toBe('furnitureNotFound');
  });
});

describe('dragItem with a snap distance', () => {
  const roomFloor = addItems(buildRectangleFloor(6, 5), { x: 3, y: 2.5 });

  it('closes a small gap to the wall behind', () => {
    expect(dragSofa(roomFloor, 3, 0.55)).toMatchObject({ ...matchPosition(3, 0.45), rotationDeg: 0 });
  });

  it('leaves a larger gap', () => {
    expect(dragSofa(roomFloor, 3, 0.65)).toMatchObject(matchPosition(3, 0.65));
  });

  it('turns its back to a wall that it is pushed against', () => {
    expect(dragSofa(roomFloor, 5.6, 2.5)).toMatchObject({ ...matchPosition(5.55, 2.5), rotationDeg: 90 });
  });

  it('stays sideways to a wall that it only touches', () => {
    expect(dragSofa(roomFloor, 5, 2.5)).toMatchObject({ ...matchPosition(4.9, 2.5), rotationDeg: 0 });
  });

  it('lines up with a slanted wall', () => {
    const floor = addItems(buildSlantedFloor(), { x: 1.5, y: 1.5, width: 1, depth: 0.5 });
    expect(dragSofa(floor, 4, 2.2).rotationDeg).toBe(135);
  });

  it('slides into a corner without turning', () => {
    const floor = addItems(buildRectangleFloor(6, 5), { x: 3, y: 0.45 });
    expect(dragSofa(floor, 9, 0.5)).toMatchObject({ ...matchPosition(4.9, 0.45), rotationDeg: 0 });
  });

  it('finds an alcove of exactly its width that the finger misses slightly', () => {
    const floor = addItems(buildAlcoveFloor(2.2), { x: 3, y: 2 });
    expect(dragSofa(floor, 3, -0.6)).toMatchObject({ ...matchPosition(3.1, -0.55), rotationDeg: 0 });
  });

  it('does not turn where the turned item would not fit', () => {
    const floor = addItems(buildRectangleFloor(6, 2), { x: 3, y: 1 });
    expect(dragSofa(floor, 9, 1)).toMatchObject({ ...matchPosition(4.9, 1), rotationDeg: 0 });
  });

  it('does not turn its back to the end of a wall', () => {
    const floor = addItems(
      addWallPath(createFloor(), [
        [5, 0],
        [8, 0],
      ]),
      { x: 0, y: 0 },
    );
    expect(dragSofa(floor, 5, 0).rotationDeg).toBe(0);
  });

  it('lines up the nearest side of a table', () => {
    const floor = addItems(buildRectangleFloor(6, 5), {
      x: 3,
      y: 2.5,
      rotationDeg: 10,
      overlapGroup: 'table',
    });
    expect(dragSofa(floor, 9, 2.5)).toMatchObject({ ...matchPosition(4.9, 2.5), rotationDeg: 0 });
  });

  it.each([3.4, 3.6])('abuts the next item along the wall from x = %d', (x) => {
    const floor = addItems(roomFloor, { id: 'unit', x: 2.1, y: 0.3, width: 0.6, depth: 0.6 });
    expect(dragSofa(floor, x, 0.5)).toMatchObject(matchPosition(3.5, 0.45));
  });
});
