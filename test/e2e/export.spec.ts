import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import { createPlan } from '@/domain/plan';
import { buildRectangleFloor } from '../builders/floors';
import { buildFurnishedFlat } from '../builders/furnishedFlat';
import { getButton, openBlankPlan, openFloor, openPlan } from './support/app';
import { dragFingers } from './support/canvas';
import { getPreview, openExport, shareImage, waitForPreview } from './support/export';
import { expect, test } from './support/fixtures';

const MARK_NAVY = [0x13, 0x46, 0x86];
const CHANNEL_COUNT = 3;

async function readPixels(path: string) {
  const { data, info } = await sharp(path).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Returns the bounds of the pixels in the mark's navy; null when there are none. */
async function findMark(path: string): Promise<Bounds | null> {
  const { data, width } = await readPixels(path);
  const points: Point[] = [];
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    if (
      data[offset] === MARK_NAVY[0] &&
      data[offset + 1] === MARK_NAVY[1] &&
      data[offset + 2] === MARK_NAVY[2]
    ) {
      const pixelIndex = offset / CHANNEL_COUNT;
      points.push({ x: pixelIndex % width, y: Math.floor(pixelIndex / width) });
    }
  }
  return points.length > 0 ? getBounds(points) : null;
}

/** Returns the labels of the view that is captured. */
function getSheetTexts(page: Page): Promise<string[]> {
  return page.getByTestId('sheet-capture').locator('text').allTextContents();
}

/** Returns the darkest grey level, from 0 to 255, where the captured view has the label `text`. */
async function measureLabelInk(page: Page, path: string, text: string): Promise<number> {
  const sheet = page.getByTestId('sheet-capture');
  const sheetBox = (await sheet.boundingBox())!;
  const box = (await sheet.getByText(text, { exact: true }).first().boundingBox())!;
  const scale = (await readPixels(path)).width / sheetBox.width;
  const [left, top, width, height] = [box.x - sheetBox.x, box.y - sheetBox.y, box.width, box.height].map(
    (value) => Math.round(value * scale),
  );
  const pixels = await sharp(path)
    .extract({ left, top, width, height })
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.reduce((darkest, level) => Math.min(darkest, level));
}

async function getPreviewWidth(page: Page): Promise<number> {
  return (await getPreview(page).boundingBox())!.width;
}

test('acceptance check 11: the 2D PNG shows dimensions, room areas and the corner mark', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await openExport(page);
  const { path } = await shareImage(page);

  for (const text of ['4.00', '3.00', '4.30 overall', '12.00 m²']) {
    expect(await measureLabelInk(page, path, text), text).toBeLessThan(120);
  }
  expect(await findMark(path)).not.toBeNull();
});

test('the PNG is 2048 px on its long edge, as the screen says', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat());
  await openExport(page);
  const { format, width, height } = await sharp((await shareImage(page)).path).metadata();

  expect({ format, height }).toEqual({ format: 'png', height: 2048 });
  await expect(page.getByText(`PNG · ${width} × 2048 px`)).toBeVisible();
});

test('the mark is 4% of the width, in the bottom-right corner', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat());
  await openExport(page);
  const { path } = await shareImage(page);
  const { width, height } = await readPixels(path);
  const { minX, maxX, maxY } = (await findMark(path))!;

  expect((maxX - minX) / width).toBeCloseTo(0.04, 2);
  expect((width - maxX) / width).toBeCloseTo(0.03, 2);
  expect((height - maxY) / width).toBeCloseTo(0.03, 2);
});

test('a premium PNG has no mark', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat(), { query: 'premium' });
  await openExport(page);

  expect(await findMark((await shareImage(page)).path)).toBeNull();
});

test('a name with markup appears as typed and gives a safe file name', async ({ page }) => {
  const name = '<b>A&B</b> "x"/..';
  await openPlan(
    page,
    createPlan({ name, now: new Date().toISOString(), floors: [buildRectangleFloor(4, 3)] }),
  );
  await openExport(page);
  const { fileName, path } = await shareImage(page);

  expect(await measureLabelInk(page, path, name)).toBeLessThan(120);
  expect(fileName).toBe('b A&B b x - Ground floor.png');
});

test('switching the furniture off changes the file', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat());
  await openExport(page);
  const furnished = await readPixels((await shareImage(page)).path);
  await page.getByRole('switch', { name: 'Show furniture' }).tap();
  await waitForPreview(page);
  const unfurnished = await readPixels((await shareImage(page)).path);

  expect(unfurnished.data.equals(furnished.data)).toBe(false);
});

test('the 2D plan is ready again after a visit to the 3D view', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(3, 6));
  await openExport(page);
  const first = await readPixels((await shareImage(page)).path);
  await page.getByRole('tab', { name: '3D view' }).tap();
  await page.getByRole('tab', { name: '2D plan' }).tap();
  await waitForPreview(page);
  const second = await readPixels((await shareImage(page)).path);

  expect(second.data.equals(first.data)).toBe(true);
});

test('a pinch enlarges the preview, and the button fits it again', async ({ page }) => {
  await openFloor(page, buildFurnishedFlat());
  await openExport(page);
  const fittedWidth = await getPreviewWidth(page);

  await dragFingers(
    page,
    [
      { x: 170, y: 350 },
      { x: 220, y: 350 },
    ],
    [
      { x: 70, y: 350 },
      { x: 320, y: 350 },
    ],
  );
  await expect.poll(() => getPreviewWidth(page)).toBeGreaterThan(fittedWidth * 2);
  await getButton(page, 'Show the whole image').tap();
  await expect.poll(() => getPreviewWidth(page)).toBeCloseTo(fittedWidth);
});

test('an empty floor leads back to the editor', async ({ page }) => {
  await openBlankPlan(page);
  await getButton(page, 'Export').tap();
  await getButton(page, 'Back to the plan').tap();

  await expect(page.getByRole('toolbar')).toBeVisible();
});

test.describe('in French', () => {
  test.use({ locale: 'fr' });

  test('the sheet is translated and has decimal commas', async ({ page }) => {
    await openFloor(page, buildRectangleFloor(4, 3), { language: 'fr' });
    await openExport(page, 'fr');

    expect(await getSheetTexts(page)).toEqual(
      expect.arrayContaining(['4,00', '12,00 m²', 'Cotes intérieures en mètres · Hauteur 2,50']),
    );
  });
});
