import { buildRectangleFloor } from '@/test/builders/floors';
import { addItems, getItem, matchPosition } from '@/test/builders/furniture';
import { createToolDriver } from '@/test/builders/toolDriver';

const CENTER = { x: 3, y: 2.5 };
const SOFA_FLOOR = addItems(buildRectangleFloor(6, 5), CENTER);
const STACK_FLOOR = addItems(
  buildRectangleFloor(6, 5),
  { ...CENTER, id: 'rug', width: 4, depth: 4, overlapGroup: 'rug' },
  { ...CENTER, id: 'table', depth: 1.6, overlapGroup: 'table' },
  { ...CENTER, id: 'lamp', width: 0.2, depth: 0.2, mount: 'surface' },
);

function selectAtCenter(floor = SOFA_FLOOR) {
  const driver = createToolDriver('select', floor);
  driver.tap([3, 2.5]);
  return driver;
}

describe('moving', () => {
  it('leaves the store unchanged until the release', () => {
    const driver = selectAtCenter();
    const state = driver.store.getState();
    driver.press([3, 2.5], [3.5, 2], [3.5, 1.5]).cancel();
    expect(driver.store.getState()).toBe(state);
  });

  it('keeps the offset between the finger and the centre', () => {
    const driver = createToolDriver('select', SOFA_FLOOR);
    driver.drag([2.5, 2.5], [3, 2]);
    expect(getItem(driver.getState().floor)).toMatchObject(matchPosition(3.5, 2));
  });

  it('keeps the stored item when the item returns to where it was', () => {
    const driver = selectAtCenter();
    driver.drag([3, 2.5], [3.5, 2], [3, 2.5]);
    expect(getItem(driver.getState().floor)).toBe(getItem(SOFA_FLOOR));
  });

  it('plays one haptic on contact, and none while sliding', () => {
    const driver = selectAtCenter();
    driver.drag([3, 2.5], [3, 0], [3.3, 0], [3.6, 0]);
    expect(driver.record.hapticCount).toBe(1);
  });

  it('pans from a rug that is not selected', () => {
    const driver = createToolDriver('select', STACK_FLOOR);
    driver.drag([1.4, 1], [2, 2]);
    expect(driver.record.panCount).toBe(1);
  });

  it('moves a selected item that is smaller than its handles', () => {
    const driver = selectAtCenter(STACK_FLOOR);
    driver.drag([3.1, 2.6], [3.6, 2.6]);
    expect(getItem(driver.getState().floor, 'lamp')).toMatchObject({
      ...matchPosition(3.5, 2.5),
      width: 0.2,
    });
  });
});

describe('handles', () => {
  it('resizes by whole centimetres, ignoring drift in the other dimension', () => {
    const driver = selectAtCenter();
    driver.drag([4.1, 2.05], [4.613, 2.1]);
    expect(getItem(driver.getState().floor)).toMatchObject({ width: 2.71, depth: 0.9 });
  });

  it('reports a turn that does not fit', () => {
    const driver = createToolDriver('select', addItems(buildRectangleFloor(2.3, 5), { x: 1.15, y: 2 }));
    driver.tap([1.15, 2]);
    driver.drag([1.15, 3.2], [0.83, 3.2]);
    expect(driver.record.errorCodes).toEqual(['furnitureDoesNotFit']);
  });
});

describe('picking in a stack', () => {
  it('selects the next item of the stack on repeated taps', () => {
    const driver = selectAtCenter(STACK_FLOOR);
    driver.tap([3, 2.5], [3, 2.5]);
    expect(driver.getState().selection).toMatchObject({ itemId: 'rug' });
  });

  it('picks the top item on a tap at another position', () => {
    const driver = createToolDriver('select', STACK_FLOOR);
    driver.tap([2.3, 2.5], [3, 2.5]);
    expect(driver.getState().selection).toMatchObject({ itemId: 'lamp' });
  });
});
