import type { Page } from '@playwright/test';
import { addFloor } from '@/domain/plan';
import { buildFurnishedPlan } from '../builders/plans';
import { getButton, openPlan, savePlan, typeInField } from './support/app';
import { dragFingers } from './support/canvas';
import { expect, test } from './support/fixtures';

const LIMIT_MESSAGE = 'A plan has at most 3 floors.';

function getFloorTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

async function getTabCenter(page: Page, name: string) {
  const { x, y, width, height } = (await getFloorTab(page, name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function readFloors(page: Page) {
  return (await savePlan(page)).floors;
}

test('acceptance check 4: at three floors add and duplicate are disabled, and reordering works', async ({
  page,
}) => {
  await openPlan(page, addFloor(buildFurnishedPlan()));
  const [start, end] = [await getTabCenter(page, 'Ground floor'), await getTabCenter(page, 'First floor')];
  await dragFingers(page, [start], [end], {
    holdDuration: 800,
    beforeRelease: () => page.waitForTimeout(300),
  });

  await getButton(page, `Add floor. ${LIMIT_MESSAGE}`).tap();
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await getFloorTab(page, 'Ground floor').tap();
  await getButton(page, `Duplicate. ${LIMIT_MESSAGE}`).tap();

  expect((await readFloors(page)).map(({ floorType, elevation }) => [floorType, elevation])).toEqual([
    ['first', 0],
    ['ground', 2.5],
    ['second', 5],
  ]);
});

test.describe('the floor menu', () => {
  test.beforeEach(async ({ page }) => {
    await openPlan(page, buildFurnishedPlan());
    await getFloorTab(page, 'Ground floor').tap();
  });

  test('duplicates a floor with its contents', async ({ page }) => {
    await getButton(page, 'Duplicate').tap();
    expect((await readFloors(page)).map(({ openings }) => openings.length)).toEqual([2, 2, 0]);
  });

  test('keeps a typed name when the sheet is closed without return', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Name' }).fill('Workshop');
    await getButton(page, 'Close').tap();
    await expect(getFloorTab(page, 'Workshop')).toBeVisible();
  });

  test('raises the floors above when the wall height changes', async ({ page }) => {
    await typeInField(page, 'Wall height', '2,8');
    expect((await readFloors(page)).map(({ elevation }) => elevation)).toEqual([0, 2.8]);
  });

  test('deletes a floor after a confirmation', async ({ page }) => {
    await getButton(page, 'Delete').tap();
    await expect(page.getByRole('dialog', { name: 'Delete this floor?' })).toContainText('“Ground floor”');
    await getButton(page, 'Delete').tap();
    await expect(getFloorTab(page, 'Ground floor')).toHaveCount(0);
  });
});
