import { measureRooms } from '@/domain/plan';
import { getButton, launchApp, openBlankPlan, readFloor, readSavedPlans, typeInField } from './support/app';
import { chooseTool, dragPlan, drawRectangleRoom, pinchPlan, tapPlan } from './support/canvas';
import { addCatalogEntry } from './support/catalog';
import { expect, test } from './support/fixtures';
import {
  FORWARD,
  chooseMode,
  expectCurrentRoom,
  holdJoystick,
  lookAtPoint,
  openViewer,
  readPosition,
  tapMinimap,
  walkIntoRoom,
} from './support/viewer';

const DOOR_POSITION = { x: 5.275, y: 2.2 };

test('the core job: draw, type a length, furnish, walk through and reopen', async ({ page }) => {
  await openBlankPlan(page);

  await test.step('draw 4 x 3 and type 5.2', async () => {
    await drawRectangleRoom(page, { x: 0, y: 0 }, { x: 4, y: 3 });
    await tapPlan(page, { x: 1, y: 0 });
    await typeInField(page, 'Length', '5.2');
    await getButton(page, 'Done').tap();
    await expect(getButton(page, '1 room, Ground floor, 15.60 m²')).toBeVisible();
  });

  await test.step('attach a second room and add a door', async () => {
    await pinchPlan(page, { x: 2, y: 1.5 }, 0.45);
    await drawRectangleRoom(page, { x: 5.3, y: 0 }, { x: 8, y: 3 });
    await chooseTool(page, 'Opening');
    await getButton(page, /^Single door,/).tap();
    await tapPlan(page, DOOR_POSITION);
    await getButton(page, 'Done').tap();
  });

  await test.step('drag a sofa into the wall', async () => {
    await tapPlan(page, { x: 2.6, y: 1.5 });
    await addCatalogEntry(page, 'sofa-three-seat');
    const [sofa] = (await readFloor(page)).furniture;
    await dragPlan(page, sofa, { x: sofa.x, y: -2 });
    const [draggedSofa] = (await readFloor(page)).furniture;
    expect(draggedSofa.y - draggedSofa.depth / 2).toBeCloseTo(0, 6);
  });

  const floor = await readFloor(page);

  await test.step('walk into the wall, then through the door', async () => {
    await openViewer(page);
    await chooseMode(page, 'walk');
    await lookAtPoint(page, floor, { x: 5.2, y: 0.4 });
    await holdJoystick(page, FORWARD, async () => {
      await expect.poll(async () => (await readPosition(page, floor)).x).toBeGreaterThan(4.8);
      await page.waitForTimeout(1000);
    });
    await expectCurrentRoom(page, 'Room 1');

    await tapMinimap(page, floor, { x: 2.6, y: 1.5 });
    await lookAtPoint(page, floor, DOOR_POSITION);
    await walkIntoRoom(page, 'Room 2');
  });

  await test.step('reload and find everything there', async () => {
    await launchApp(page);
    await getButton(page, 'Open').tap();
    await expect(getButton(page, /^2 rooms, Ground floor/)).toBeVisible();
    const [{ floors }] = await readSavedPlans(page);
    expect(floors).toEqual([floor]);
    expect(measureRooms(floor)[0].area).toBeCloseTo(15.6, 9);
    expect([floor.walls.length, floor.openings.length, floor.furniture.length]).toEqual([7, 1, 1]);
  });
});
