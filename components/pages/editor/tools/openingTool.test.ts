import { getOpeningShapes, measureOpening } from '@/domain/plan';
import { buildRectangleFloor, buildTwoRoomFloor } from '@/test/builders/floors';
import { createToolDriver } from '@/test/builders/toolDriver';

describe('the opening tool', () => {
  it('adds and selects a door on a tapped wall', () => {
    const driver = createToolDriver('opening', buildRectangleFloor(4, 3));
    driver.tap([1, 0.4]);
    const { floor, selection } = driver.getState();
    expect(selection).toEqual({ kind: 'opening', openingId: floor.openings[0].id });
  });

  it('puts it at a round distance from the nearer corner', () => {
    const driver = createToolDriver('opening', buildRectangleFloor(4, 3));
    driver.tap([0.97, 0]);
    const { floor } = driver.getState();
    const { startDistance, endDistance } = measureOpening(floor, floor.openings[0].id);
    expect(Math.min(startDistance, endDistance)).toBeCloseTo(0.6);
  });

  it.each([
    { side: 'the tapped side of a shared wall', x: 3.3, expectedDirection: 1 },
    { side: 'the room of an outer wall tapped from outside', x: 6.5, expectedDirection: -1 },
  ])('swings a door to $side', ({ x, expectedDirection }) => {
    const driver = createToolDriver('opening', buildTwoRoomFloor());
    driver.tap([x, 1.5]);
    expect(getOpeningShapes(driver.getState().floor)[0].swings[0].openDirection.x).toBeCloseTo(
      expectedDirection,
    );
  });

  it('reports a wall that is too short', () => {
    const driver = createToolDriver('opening', buildRectangleFloor(0.5, 3));
    driver.tap([0.25, -0.1]);
    expect([driver.record.errorCodes.length, driver.getUndoStepCount()]).toEqual([1, 0]);
  });

  it('pans from free floor', () => {
    const driver = createToolDriver('opening', buildRectangleFloor(4, 3));
    driver.drag([2, 1.5], [3, 2]);
    expect(driver.record.panCount).toBe(1);
  });
});
