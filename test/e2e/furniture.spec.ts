import type { Locator, Page } from '@playwright/test';
import type { FurnitureItem } from '@/domain/furniture/types';
import { rotateVector } from '@/domain/geometry/angle';
import { addVectors, subtractVectors } from '@/domain/geometry/vector';
import { addOpeningAt, buildRectangleFloor, buildTwoRoomFloor } from '../builders/floors';
import { addItems, buildAlcoveFloor } from '../builders/furniture';
import { getButton, getField, openFloor, readFloor, typeInField } from './support/app';
import { dragFingers, dragPlan, getPageTransform, tapPlan, tapScreen, toPagePoint } from './support/canvas';
import type { DragOptions } from './support/canvas';
import { getElementCenter } from './support/elements';
import { expect, test } from './support/fixtures';

const CENTER = { x: 2.5, y: 2 };
const SOFA_NAME = 'Three-seat sofa';
const LONG_PRESS_DURATION = 900;

function buildSofaFloor() {
  return addItems(buildRectangleFloor(5, 4), CENTER);
}

async function readItems(page: Page): Promise<FurnitureItem[]> {
  return (await readFloor(page)).furniture;
}

async function expectSofa(page: Page, values: Partial<Record<keyof FurnitureItem, number>>): Promise<void> {
  const matchers = Object.entries(values).map(([name, value]) => [name, expect.closeTo(value, 5)]);
  await expect.poll(async () => (await readItems(page))[0]).toMatchObject(Object.fromEntries(matchers));
}

async function openSelectedSofa(page: Page, floor = buildSofaFloor()): Promise<void> {
  await openFloor(page, floor);
  await tapPlan(page, floor.furniture[0]);
  await expect(getField(page, 'Width')).toBeVisible();
}

function getPill(page: Page, text: string): Locator {
  return page.getByTestId('measurement-pill').filter({ hasText: text });
}

async function turnRotationHandle(page: Page, angleDeg: number, options?: DragOptions): Promise<void> {
  const handle = await getElementCenter(page, page.getByTestId('furniture-rotation-handle'));
  const pivot = await getElementCenter(page, page.getByTestId('furniture-selection'));
  const end = addVectors(pivot, rotateVector(subtractVectors(handle, pivot), angleDeg));
  await dragFingers(page, [handle], [end], options);
}

for (const [speed, stepCount] of [
  ['a slow drag', 40],
  ['a flick', 1],
] as const) {
  test(`acceptance check 6: a sofa stops at the wall face in ${speed}`, async ({ page }) => {
    await openFloor(page, addItems(buildTwoRoomFloor(), { x: 1.5, y: 1.5, rotationDeg: 90 }));
    await dragPlan(page, { x: 1.5, y: 1.5 }, { x: 5, y: 1.5 }, { stepCount });
    await expectSofa(page, { x: 2.55, rotationDeg: 90 });
  });
}

test('a sofa dragged into an alcove of its own width shows no spare', async ({ page }) => {
  await openFloor(page, addItems(buildAlcoveFloor(2.2), { x: 2.5, y: 2 }));
  await dragPlan(page, { x: 2.5, y: 2 }, { x: 3.3, y: -0.9 }, { stepCount: 20 });
  await expect(getPill(page, '0.00 m')).toHaveCount(3);
});

test('a sofa pushed against a wall turns its back to it', async ({ page }) => {
  await openFloor(page, buildSofaFloor());
  await dragPlan(page, CENTER, { x: 0.2, y: 2 });
  await expectSofa(page, { x: 0.45, rotationDeg: 270 });
});

test('clearances follow the finger before the release', async ({ page }) => {
  await openFloor(page, buildSofaFloor());
  await dragPlan(
    page,
    CENTER,
    { x: 2.5, y: 0 },
    { beforeRelease: () => expect(getPill(page, '3.10 m')).toBeVisible() },
  );
});

test('a drag is one undo step', async ({ page }) => {
  await openFloor(page, buildSofaFloor());
  await dragPlan(page, CENTER, { x: 2.5, y: 0 });
  await expectSofa(page, { y: 0.45 });
  await getPageTransform(page);
  await getButton(page, 'Undo').tap();
  await expectSofa(page, CENTER);
});

test('a tapped clearance is typed, and the item moves there', async ({ page }) => {
  await openSelectedSofa(page, addItems(buildRectangleFloor(5, 4), { x: 2.3, y: 2 }));
  await tapScreen(page, await getElementCenter(page, getPill(page, '1.20 m')));
  await expect(getField(page, 'Distance left')).toBeFocused();
  await page.keyboard.type('0,25');
  await page.keyboard.press('Enter');
  await expectSofa(page, { x: 1.35, y: 2 });
});

test('a corner handle resizes up to the wall', async ({ page }) => {
  await openSelectedSofa(page);
  await dragPlan(page, { x: 3.6, y: 1.55 }, { x: 5.3, y: 1.55 });
  await expectSofa(page, { width: 3.6, depth: 0.9, x: 3.2 });
});

test('the rotation handle snaps to 15°', async ({ page }) => {
  await openSelectedSofa(page);
  await turnRotationHandle(page, 34);
  await expect(getField(page, 'Angle')).toHaveValue('30');
});

test('the rotation handle turns freely after a long press', async ({ page }) => {
  await openSelectedSofa(page);
  await turnRotationHandle(page, 37, { holdDuration: LONG_PRESS_DURATION });
  await expect(getField(page, 'Angle')).toHaveValue(/^3[678]$/);
});

test('a typed angle that does not fit is refused beside the field', async ({ page }) => {
  await openSelectedSofa(page, addItems(buildRectangleFloor(2.3, 4), { x: 1.15, y: 2 }));
  await typeInField(page, 'Angle', '15');
  await expect(
    page.getByText('It would be 0.06 m too big: it needs 2.36 m and the room has 2.30 m.'),
  ).toBeVisible();
});

test('repeated taps select the next item of a stack', async ({ page }) => {
  const floor = addItems(
    buildRectangleFloor(5, 4),
    { ...CENTER, id: 'rug', catalogId: 'bath-mat', width: 3, depth: 2, height: 0.1, overlapGroup: 'rug' },
    { ...CENTER, id: 'table', catalogId: 'dining-table', width: 1.5, overlapGroup: 'table' },
    { ...CENTER, id: 'lamp', catalogId: 'coffee-machine', width: 0.3, depth: 0.3, mount: 'surface' },
  );
  await openFloor(page, floor);
  for (const width of ['0.30', '1.50', '3.00', '0.30']) {
    await tapScreen(page, await toPagePoint(page, CENTER));
    await expect(getField(page, 'Width')).toHaveValue(width);
  }
});

test('"Move to room" takes the item through the wall', async ({ page }) => {
  await openSelectedSofa(page, addItems(buildTwoRoomFloor(), { x: 1.5, y: 1.5 }));
  await getButton(page, 'Move to room').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Room 2/ })
    .tap();
  await expectSofa(page, { x: 4.65, y: 1.5 });
});

test('a blocked door is named on the plan', async ({ page }) => {
  await openFloor(
    page,
    addItems(addOpeningAt(buildRectangleFloor(5, 4), { x: 2.5, y: 0 }), { x: 2.5, y: 1 }),
  );
  await expect(page.getByTestId('fit-warning-badge')).toContainText('Door blocked');
});

test('a warning in the room panel goes to its item', async ({ page }) => {
  await openFloor(page, addItems(buildRectangleFloor(2, 4), { x: 1, y: 1 }));
  await tapPlan(page, { x: 1, y: 3 });
  await page.getByRole('button', { name: new RegExp(`^${SOFA_NAME}.*it needs 0.20 m more`) }).tap();
  await expect(getField(page, 'Width')).toHaveValue('2.20');
});
