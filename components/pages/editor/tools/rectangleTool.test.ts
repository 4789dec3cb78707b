import { buildRectangleFloor } from '@/test/builders/floors';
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
