import type { Page } from '@playwright/test';
import { buildFurnishedFlat } from '../builders/furnishedFlat';
import { buildTypicalFloor } from '../builders/workloads';
import { getButton, openFloor } from './support/app';
import { toPagePoint } from './support/canvas';
import { expect, test } from './support/fixtures';

const LANDSCAPE = { width: 844, height: 390 };
const FLAT_CORNERS = [
  { x: 0, y: 0 },
  { x: 7, y: 0 },
  { x: 0, y: 9.6 },
  { x: 7, y: 9.6 },
];

/** Returns the labels of the visible controls that `isMatch` accepts, given each one's box. */
async function findControls(page: Page, isMatch: (box: DOMRect) => boolean) {
  const controls = await page
    .locator('[role=button], [role=tab], [role=radio], div[role=switch]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        box: element.getBoundingClientRect().toJSON(),
      })),
    );
  return controls.filter(({ box }) => isMatch(box)).map(({ label }) => label);
}

test('the whole plan stays in view after a rotation', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat());
  await page.setViewportSize(LANDSCAPE);
  for (const corner of FLAT_CORNERS)
    expect((await toPagePoint(page, corner)).y).toBeLessThan(LANDSCAPE.height);
});

test('the panel keeps the selected room in view after a rotation', async ({ page }) => {
  await openFloor(page, buildTypicalFloor());
  await getButton(page, /^12 rooms/).tap();
  await getButton(page, /^Room 11,/).tap();
  await page.setViewportSize(LANDSCAPE);
  await expect(getButton(page, /^Room 11,/)).toBeInViewport({ ratio: 0.95 });
});

test('every control of the editor is at least 44 points square on a 320 point phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFloor(page, buildFurnishedFlat());
  expect(await findControls(page, ({ width, height }) => Math.min(width, height) < 44)).toEqual([]);
});

test.describe('on a spanned dual screen', () => {
  const postures = [
    { name: 'side by side', size: { width: 1106, height: 720 }, axis: 'x', extent: 'width' },
    { name: 'stacked', size: { width: 720, height: 1106 }, axis: 'y', extent: 'height' },
  ] as const;
  const hinge = { start: 540, end: 566 };

  for (const { name, size, axis, extent } of postures) {
    test.describe(name, () => {
      test.use({ viewport: size });
      test.beforeEach(({ page }) => openFloor(page, buildFurnishedFlat(), { query: 'hinge' }));

      test('the plan is on the first pane and the panel on the second', async ({ page }) => {
        expect((await toPagePoint(page, FLAT_CORNERS[3]))[axis]).toBeLessThan(hinge.start);
        expect((await getButton(page, /^Bedroom,/).boundingBox())![axis]).toBeGreaterThan(hinge.end);
      });

      test('no control is under the hinge', async ({ page }) => {
        expect(
          await findControls(page, (box) => box[axis] < hinge.end && box[axis] + box[extent] > hinge.start),
        ).toEqual([]);
      });
    });
  }
});
