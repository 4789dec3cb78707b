import { buildPolygonFloor, buildRectangleFloor } from '@/test/builders/floors';
import { createToolDriver } from '@/test/builders/toolDriver';

describe('the rectangle tool', () => {
  it('adds the room as one undo step', () => {
    const driver = createToolDriver('rectangleRoom');
    driver.drag([0, 0], [2, 1], [4.02, 2.97]);
    expect([driver.getAreas(), driver.getUndoStepCount()]).toEqual([[12], 1]);
  });

  it('selects the new room', () => {
    const driver = createToolDriver('rectangleRoom');
    driver.drag([0, 0], [4, 3]);
    expect(driver.getState().selection).toEqual({
      kind: 'room',
      roomId: driver.getState().floor.rooms[0].id,
    });
  });

  it('shows the width, the depth and the area during the drag', () => {
    const driver = createToolDriver('rectangleRoom');
    driver.press([0, 0], [4, 3]).cancel();
    expect(driver.getPreviewTexts()).toEqual(['4.00 m', '3.00 m', '12.00 m²']);
  });

  it('leaves the store unchanged until release', () => {
    const driver = createToolDriver('rectangleRoom');
    const initialState = driver.store.getState();
    driver.press([0, 0], [2, 1], [4, 3]).cancel();
    expect(driver.store.getState()).toBe(initialState);
  });

  it('shares the wall of the room beside it', () => {
    const driver = createToolDriver('rectangleRoom', buildRectangleFloor(4, 3));
    driver.drag([3.9, -0.2], [7.13, 3.2]);
    expect([driver.getAreas(), driver.getState().floor.walls.length]).toEqual([[12, 9], 7]);
  });

  it.each<[string, [number, number], [number, number], number]>([
    ['part of an out-of-square wall', [0, 4.05], [3, 7], 8],
    ['all of an out-of-square wall', [0, 4.05], [4.55, 7], 7],
    ['an out-of-square wall that the drag ends on', [8, 1], [4.7, 3], 9],
  ])('shares %s and leaves the first room its area', (_name, start, end, wallCount) => {
    const floor = buildPolygonFloor([
      [0, 0],
      [4.62, 0],
      [4.55, 3.91],
      [0, 3.85],
    ]);
    const driver = createToolDriver('rectangleRoom', floor);
    driver.drag(start, end);
    expect(driver.getAreas()).toEqual([expect.closeTo(17.79, 2), expect.any(Number)]);
    expect(driver.getState().floor.walls).toHaveLength(wallCount);
  });

  it('plays a haptic when an edge snaps', () => {
    const driver = createToolDriver('rectangleRoom', buildRectangleFloor(4, 3));
    driver.drag([7, 1], [6, 2], [4.3, 2], [4.2, 2]);
    expect(driver.record.hapticCount).toBe(1);
  });

  it('selects a tapped wall', () => {
    const driver = createToolDriver('rectangleRoom', buildRectangleFloor(4, 3));
    driver.tap([2, 0]);
    expect(driver.getState().selection?.kind).toBe('face');
  });

  it('adds nothing for a straight stroke', () => {
    const driver = createToolDriver('rectangleRoom');
    driver.drag([0, 0], [4, 0.1]);
    expect(driver.getUndoStepCount()).toBe(0);
  });
});
