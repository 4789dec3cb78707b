import { getBoundsCenter } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { measureRooms, setWallLength } from '@/domain/plan';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import {
  addOpeningAt,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  unwrapFloor,
  WINDOW_STYLE,
} from '@/test/builders/floors';
import { toCoordinates } from '@/test/builders/points';
import { createToolDriver } from '@/test/builders/toolDriver';
import { OVERSCAN } from '../canvas/overscan';

const ROOM_FLOOR = buildRectangleFloor(4, 3);
const WINDOW_FLOOR = addOpeningAt(ROOM_FLOOR, { x: 1, y: 0 }, WINDOW_STYLE);
const LOCKED_FLOOR = unwrapFloor(
  setWallLength(ROOM_FLOOR, { faceId: getFaceAt(ROOM_FLOOR, 2, 0).id, length: 4 }),
);

function tapLabelBox(driver: ReturnType<typeof createToolDriver>, box: Bounds | undefined): void {
  if (!box) throw new Error('Expected a label box, received undefined');
  const { x, y } = getBoundsCenter(box);
  driver.tap(
    toCoordinates(toPlanPoint({ x: x - OVERSCAN, y: y - OVERSCAN }, driver.createContext().transform)),
  );
}

describe('a tap with the select tool', () => {
  it.each([
    { target: 'a wall, from 16 points away', x: 3, y: 0.4, expectedKind: 'face' },
    { target: 'a window, from 16 points away', x: 1, y: 0.4, expectedKind: 'opening' },
    { target: 'a room', x: 2, y: 1.5, expectedKind: 'room' },
  ])('selects $target', ({ x, y, expectedKind }) => {
    const driver = createToolDriver('select', WINDOW_FLOOR);
    driver.tap([x, y]);
    expect(driver.getState().selection?.kind).toBe(expectedKind);
  });

  it('selects a room narrower than two touch targets', () => {
    const driver = createToolDriver('select', buildRectangleFloor(0.8, 3));
    driver.tap([0.4, 1.5]);
    expect(driver.getState().selection?.kind).toBe('room');
  });

  it('clears the selection on empty space', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.tap([2, 1.5], [9, 9]);
    expect(driver.getState().selection).toBeNull();
  });

  it('switches the moving end on the arrow', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.tap([2, 0], [4, 0]);
    expect(driver.getState().movingEnd).toBe('start');
  });

  it('asks for the length field on a dimension label', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    tapLabelBox(driver, driver.createContext().drawing.labels.find(({ faceId }) => faceId)?.hitBox);
    expect(driver.store.getState().editor.requestedField).toBe('length');
  });

  it('releases the lock of a dimension label', () => {
    const driver = createToolDriver('select', LOCKED_FLOOR);
    tapLabelBox(driver, driver.createContext().drawing.labels.find(({ lockBox }) => lockBox)?.lockBox);
    expect(driver.getState().floor.lengthConstraints).toEqual([]);
  });
});

describe('a drag with the select tool', () => {
  it('moves a wall as one undo step', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.drag([4.05, 1.5], [4.5, 1.5], [5.27, 1.8]);
    expect([driver.getAreas(), driver.getUndoStepCount()]).toEqual([[15.6], 1]);
  });

  it('shows the lengths on both sides of a shared wall', () => {
    const driver = createToolDriver('select', buildTwoRoomFloor());
    driver.press([3.02, 1.5], [3.52, 1.5]).cancel();
    expect(driver.getPreviewTexts().sort()).toEqual(['2.50 m', '3.50 m']);
  });

  it('stops a wall at the limit', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.drag([4.05, 1.5], [-3, 1.5]);
    expect([driver.getAreas(), driver.record.errorCodes]).toEqual([[0.3], []]);
  });

  it('adds no undo step for a wall that returns to its position', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.drag([4.05, 1.5], [5, 1.5], [4.06, 1.5]);
    expect(driver.getUndoStepCount()).toBe(0);
  });

  it('moves the dashed wall by the arrow', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.tap([2, 0]);
    driver.drag([4, 0], [5, 0.5]);
    expect(driver.getAreas()).toEqual([15]);
  });

  it('moves a corner of the selected room', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.tap([2, 1.5]);
    driver.drag([4, 3], [5, 3.1]);
    expect(driver.getState().floor.vertices.map(toCoordinates)).toContainEqual([5.075, 3.075]);
  });

  it('moves a selected free-standing room', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.tap([2, 1.5]);
    driver.drag([2, 1.5], [4.02, 2.5]);
    expect(measureRooms(driver.getState().floor)[0].outline.map(toCoordinates)).toContainEqual([2, 1]);
  });

  it('pans from an unselected room', () => {
    const driver = createToolDriver('select', ROOM_FLOOR);
    driver.drag([2, 1.5], [4, 2.5]);
    expect([driver.record.panCount, driver.getUndoStepCount()]).toEqual([1, 0]);
  });

  it('slides a window and shows both corner distances', () => {
    const driver = createToolDriver('select', WINDOW_FLOOR);
    driver.press([1, -0.05], [1.52, 0.3]).cancel();
    expect(driver.getPreviewTexts().sort()).toEqual(['0.90 m', '1.90 m']);
  });
});
