import type { Locator, Page } from '@playwright/test';
import { measureRooms } from '@/domain/plan';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import {
  addOpeningAt,
  addRectangle,
  buildRectangleFloor,
  buildTwoRoomFloor,
  WINDOW_STYLE,
} from '../builders/floors';
import { buildTypicalFloor } from '../builders/workloads';
import { getButton, getField, openBlankPlan, openFloor, readFloor, typeInField } from './support/app';
import {
  addOpening,
  chooseTool,
  dragPlan,
  drawRectangleRoom,
  getPageTransform,
  pinchPlan,
  sendTouch,
  tapPoints,
  tapScreen,
  toPagePoint,
  watchMutations,
} from './support/canvas';
import { getElementCenter } from './support/elements';
import { expect, test } from './support/fixtures';

async function readAreas(page: Page): Promise<string[]> {
  const floor = await readFloor(page);
  return measureRooms(floor)
    .map(({ area }) => area.toFixed(2))
    .sort();
}

function getDrawingLabel(page: Page, text: string) {
  return page.getByTestId('plan-drawing').getByText(text, { exact: true }).first();
}

function getPills(page: Page) {
  return page.getByTestId('measurement-pill');
}

async function tapLocatorCenter(page: Page, locator: Locator): Promise<void> {
  await tapScreen(page, await getElementCenter(page, locator));
}

test.describe('typed lengths', () => {
  test('acceptance check 2: typing 5.2 on the 4 m wall gives 5.20 m and 15.60 m²', async ({ page }) => {
    await openBlankPlan(page);
    await drawRectangleRoom(page, { x: 0, y: 0 }, { x: 4, y: 3 });
    await tapPoints(page, [2, 0]);
    await typeInField(page, 'Length', '5.2');
    await expect(getField(page, 'Length')).toHaveValue('5.20');
    await expect(getDrawingLabel(page, '15.60 m²')).toBeVisible();
  });

  test('acceptance check 3: 0.05 is refused with an inline error', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await tapPoints(page, [2, 0]);
    await typeInField(page, 'Length', '0.05');
    await expect(page.getByRole('alert')).toContainText('0.10');
    await expect(getPills(page)).toHaveText('4.00 m');
  });

  test('a tap on a dimension label edits it', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await tapLocatorCenter(page, getDrawingLabel(page, '3.00 m'));
    await expect(getField(page, 'Length')).toBeFocused();
    await expect(getField(page, 'Length')).toHaveValue('3.00');
  });

  test('a tap on the lock of the selected dimension releases it', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await tapPoints(page, [2, 0]);
    await typeInField(page, 'Length', '4.1');
    await tapLocatorCenter(page, getPills(page).locator(':scope > :nth-child(2)'));
    await expect(getButton(page, 'Lock length')).toBeVisible();
  });

  test('a length still being typed is kept when another wall is tapped', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await tapPoints(page, [2, 0]);
    await getField(page, 'Length').fill('3.5');
    await tapPoints(page, [0, 1.5]);
    await expect(getField(page, 'Length')).toHaveValue('3.00');
    expect(await readAreas(page)).toEqual(['10.50']);
  });
});

test.describe('tools', () => {
  test('a rectangle dragged beside a room shares its wall', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await drawRectangleRoom(page, { x: 3.9, y: -0.2 }, { x: 6.63, y: 3.2 });
    await expect(getField(page, 'Width')).toHaveValue('2.50');
    expect((await readFloor(page)).walls).toHaveLength(7);
  });

  test('a second finger cancels the rectangle', async ({ page }) => {
    await openBlankPlan(page);
    await chooseTool(page, 'Room');
    const fingers = [await toPagePoint(page, { x: 4, y: 3 }), await toPagePoint(page, { x: 0, y: 5 })];
    await dragPlan(
      page,
      { x: 0, y: 0 },
      { x: 4, y: 3 },
      { beforeRelease: () => sendTouch(page, 'touchStart', fingers) },
    );
    await expect(getPills(page)).toHaveCount(0);
    expect(await readAreas(page)).toEqual([]);
  });

  test('a self-crossing shape shows the crossing and closes once it is corrected', async ({ page }) => {
    await openBlankPlan(page);
    await chooseTool(page, 'Free room');
    await tapPoints(page, [0, 0], [4, 0], [4, 3], [2, -1.5], [0, 0]);
    await expect(page.getByTestId('handle-error')).toBeVisible();
    await getButton(page, 'Undo point').tap();
    await tapPoints(page, [0, 3], [0, 0]);
    await expect(getDrawingLabel(page, '12.00 m²')).toBeVisible();
  });

  test('a wall dragged across a room divides it', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(5, 4));
    await chooseTool(page, 'Wall');
    await dragPlan(page, { x: 2.08, y: 0.1 }, { x: 2.15, y: 3.9 });
    await expect.poll(() => readAreas(page)).toEqual(['11.40', '8.00']);
  });

  test('a tapped wall takes the chosen window', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await addOpening(page, 'window-double', [2, 0.2]);
    await expect(getPills(page)).toHaveText(['1.40 m', '1.40 m']);
  });

  test('a window slides with live corner distances', async ({ page }) => {
    await openFloor(page, addOpeningAt(buildRectangleFloor(4, 3), { x: 1, y: 0 }, WINDOW_STYLE));
    const beforeRelease = () => expect(getPills(page)).toHaveText(['2.30 m', '0.50 m']);
    await dragPlan(page, { x: 1, y: -0.05 }, { x: 2.9, y: 0.2 }, { beforeRelease });
    await expect(getField(page, 'From right corner')).toHaveValue('0.50');
  });

  test('a tap on a corner distance of a window edits it', async ({ page }) => {
    await openFloor(page, addOpeningAt(buildRectangleFloor(4, 3), { x: 1, y: 0 }, WINDOW_STYLE));
    await tapPoints(page, [1, 0]);
    await tapLocatorCenter(page, getPills(page).filter({ hasText: '2.40 m' }));
    await expect(getField(page, 'From right corner')).toBeFocused();
  });

  test('a wall drag is one undo step', async ({ page }) => {
    await openFloor(page, buildTwoRoomFloor());
    await dragPlan(page, { x: 3.05, y: 1 }, { x: 4.05, y: 1 });
    await expect.poll(() => readAreas(page)).toEqual(['12.00', '6.00']);
    await getButton(page, 'Undo').first().tap();
    await expect.poll(() => readAreas(page)).toEqual(['9.00', '9.00']);
  });

  test('a free-standing room dragged against another shares its wall', async ({ page }) => {
    await openFloor(page, addRectangle(buildRectangleFloor(4, 3), 5.5, 1, 2, 3));
    await tapPoints(page, [6.5, 2.5]);
    await dragPlan(page, { x: 6.5, y: 2.5 }, { x: 5.3, y: 1.6 });
    await expect.poll(async () => (await readFloor(page)).walls.length).toBe(7);
  });

  test('a room on a new floor snaps to the floor below', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(3.47, 2.93));
    await getButton(page, 'Add floor').tap();
    await drawRectangleRoom(page, { x: 0.1, y: -0.1 }, { x: 3.6, y: 3.1 });
    await expect(getField(page, 'Width')).toHaveValue('3.47');
  });
});

test.describe('camera', () => {
  test('a pan and a pinch redraw nothing until release', async ({ page }) => {
    await openFloor(page, buildTypicalFloor());
    const initialTransform = await getPageTransform(page);
    const expectNoRedraw = async () => {
      const readMutationCount = await watchMutations(page, '[data-testid=plan-camera] > *');
      return async () => expect(await readMutationCount()).toBe(0);
    };
    await dragPlan(page, { x: 8, y: 12 }, { x: 9, y: 11 }, { beforeRelease: await expectNoRedraw() });
    await getPageTransform(page);
    await pinchPlan(page, { x: 8, y: 4 }, 2, { beforeRelease: await expectNoRedraw() });
    expect((await getPageTransform(page)).scale).toBeCloseTo(2 * initialTransform.scale, 1);
  });

  test('a wall drag does not redraw the floor on each move', async ({ page }) => {
    await openFloor(page, buildTypicalFloor());
    const start = await toPagePoint(page, { x: 6, y: 3 });
    await sendTouch(page, 'touchStart', [start]);
    await sendTouch(page, 'touchMove', [{ x: start.x, y: start.y + 18 }]);
    await expect(getPills(page).first()).toBeVisible();
    const readMutationCount = await watchMutations(page, '[data-testid=plan-drawing]');
    for (const offset of [21, 24, 27, 30])
      await sendTouch(page, 'touchMove', [{ x: start.x, y: start.y + offset }]);
    expect(await readMutationCount()).toBe(0);
  });

  test('the fit button restores the fitted view', async ({ page }) => {
    await openFloor(page, buildTwoRoomFloor());
    const initialTransform = await getPageTransform(page);
    await pinchPlan(page, { x: 2, y: 1 }, 3);
    await getButton(page, 'Fit plan to screen').tap();
    await expect.poll(() => getPageTransform(page)).toEqual(initialTransform);
  });

  test('the centre survives a rotation and its reverse', async ({ page }) => {
    await openFloor(page, buildTypicalFloor());
    await pinchPlan(page, { x: 6, y: 4 }, 2);
    const probe = { x: 195, y: 400 };
    const initialPoint = toPlanPoint(probe, await getPageTransform(page));
    await page.setViewportSize({ width: 844, height: 390 });
    await toPagePoint(page, initialPoint);
    await page.setViewportSize({ width: 390, height: 844 });
    await expect
      .poll(async () => toPlanPoint(probe, await getPageTransform(page)))
      .toEqual({ x: expect.closeTo(initialPoint.x, 1), y: expect.closeTo(initialPoint.y, 1) });
  });
});
