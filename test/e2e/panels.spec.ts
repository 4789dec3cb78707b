import { buildFurnishedFlat } from '../builders/furnishedFlat';
import { addOpeningAt, buildRectangleFloor } from '../builders/floors';
import { getButton, getField, openFloor, readFloor, typeInField } from './support/app';
import { tapPlan } from './support/canvas';
import { expect, test } from './support/fixtures';

test.describe('the wall panel', () => {
  test.beforeEach(async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3));
    await tapPlan(page, { x: 1, y: 0 });
  });

  test('"Next" commits the length and keeps the field focused on the next wall', async ({ page }) => {
    await getField(page, 'Length').fill('5');
    await getButton(page, 'Next').tap();
    await expect(getField(page, 'Length')).toHaveValue('3.00');
    await expect(getField(page, 'Length')).toBeFocused();
    await page.keyboard.type('2,5');
    await getButton(page, 'Done').tap();
    await expect(getButton(page, /^1 room, Ground floor, 12.50 m²/)).toBeVisible();
  });

  test('a typed length is kept when another wall is tapped', async ({ page }) => {
    await getField(page, 'Length').fill('5');
    await tapPlan(page, { x: 0, y: 1 });
    await expect(getField(page, 'Length')).toHaveValue('3.00');
    expect((await readFloor(page)).rooms[0].area).toBeCloseTo(15);
  });

  test('a field that was not typed in commits nothing', async ({ page }) => {
    await getField(page, 'Length').press('Enter');
    expect((await readFloor(page)).lengthConstraints).toEqual([]);
  });

  test('a thicker wall leaves the room its size', async ({ page }) => {
    await getButton(page, 'Thicker').tap();
    await expect(getField(page, 'Thickness')).toHaveValue('0.20');
    expect((await readFloor(page)).rooms[0].area).toBeCloseTo(12);
  });

  test('a conflict offers to change both lengths', async ({ page }) => {
    await typeInField(page, 'Length', '4');
    await getButton(page, 'Next').tap();
    await getButton(page, 'Next').tap();
    await typeInField(page, 'Length', '4.1');
    await getButton(page, 'Change both, That wall becomes 4.10 m').tap();
    expect((await readFloor(page)).rooms[0].area).toBeCloseTo(12.3);
  });

  test('a deleted wall comes back with the notice’s Undo', async ({ page }) => {
    await getButton(page, 'Delete').tap();
    await getButton(page, 'Undo').last().tap();
    await expect(getButton(page, /^1 room/)).toBeVisible();
  });
});

test.describe('the opening panel', () => {
  test.beforeEach(async ({ page }) => {
    await openFloor(page, addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: -0.075 }));
    await tapPlan(page, { x: 2, y: -0.075 });
  });

  test('a typed corner distance moves the door', async ({ page }) => {
    await typeInField(page, 'From left corner', '0.35');
    await expect(getField(page, 'From right corner')).toHaveValue('2.75');
  });

  test('a width that does not fit is refused with the largest that does', async ({ page }) => {
    await typeInField(page, 'Width', '9');
    await expect(page.getByRole('alert')).toContainText('4.00 m');
  });

  test('the style can be changed', async ({ page }) => {
    await getButton(page, 'Style').tap();
    await getButton(page, /^Double door,/).tap();
    expect((await readFloor(page)).openings[0].swingLeafCount).toBe(2);
  });
});

test.describe('the room panel', () => {
  test.beforeEach(async ({ page }) => {
    await openFloor(page, buildFurnishedFlat());
    await getButton(page, /^5 rooms/).tap();
    await getButton(page, /^Office,/).tap();
  });

  test('a suggestion renames the room', async ({ page }) => {
    await getButton(page, 'Rename').tap();
    await page.getByRole('radio', { name: 'Bedroom' }).tap();
    await getButton(page, 'Done').tap();
    await getButton(page, /^5 rooms/).tap();
    await expect(getButton(page, 'Bedroom 2, 2.70 × 3.20 m, 8.64 m²')).toBeVisible();
  });

  test('its contents lead to a wall without the canvas', async ({ page }) => {
    await getButton(page, 'Contents').tap();
    await getButton(page, /^Wall \d, 2.70 m/)
      .first()
      .tap();
    await expect(getField(page, 'Length')).toHaveValue('2.70');
  });

  test('deleting a room removes its furniture', async ({ page }) => {
    await getButton(page, 'Delete').tap();
    expect((await readFloor(page)).furniture.map(({ catalogId }) => catalogId)).not.toContain('desk');
  });
});
