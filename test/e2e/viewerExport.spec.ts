import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getBounds } from '@/domain/geometry/bounds';
import { buildGridFloor } from '../builders/workloads';
import { getButton, openFloor } from './support/app';
import { shareImage, waitForPreview } from './support/export';
import { expect, test } from './support/fixtures';
import { waitForSceneRest } from './support/glActivity';
import { chooseMode, closeViewer, dragStage, openViewer, tapStage } from './support/viewer';
import { captureStage, countPixels, isHighlight, measureDifference } from './support/viewerImages';
import type { Rgb } from './support/viewerImages';

const FLOOR = buildGridFloor(2, 2);
/** The 3D view of a 390 x 844 page. */
const STAGE_SIZE = { width: 390, height: 792 };

const isLogoNavy = ([red, green, blue]: Rgb) => Math.hypot(red - 0x13, green - 0x46, blue - 0x86) < 12;

async function exportScene(page: Page): Promise<Buffer> {
  await getButton(page, 'Export').tap();
  await page.getByRole('tab', { name: '3D view' }).tap();
  await waitForPreview(page);
  return sharp((await shareImage(page)).path).toBuffer();
}

function scaleToStage(png: Buffer): Promise<Buffer> {
  return sharp(png)
    .resize({ ...STAGE_SIZE, fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

test('the 3D PNG has the aspect of the screen and a long edge of 2048 px', async ({ page }) => {
  await openFloor(page, FLOOR);
  await openViewer(page);

  expect(await sharp(await exportScene(page)).metadata()).toMatchObject({
    format: 'png',
    width: 1008,
    height: 2048,
  });
});

for (const mode of ['dollhouse', 'walk'] as const) {
  test(`the 3D PNG matches the screen in ${mode} mode`, async ({ page }) => {
    await openFloor(page, FLOOR, { query: 'premium' });
    await openViewer(page);
    await chooseMode(page, mode);
    await dragStage(page, { x: 70, y: 20 });
    const screen = await captureStage(page);

    expect(measureDifference(await scaleToStage(await exportScene(page)), screen)).toBeLessThan(1.5);
  });
}

test('the 3D PNG leaves out the selection', async ({ page }) => {
  await openFloor(page, FLOOR, { query: 'premium' });
  await openViewer(page);
  await tapStage(page, 0.3, 0.56);
  expect(countPixels(await captureStage(page), isHighlight)).toBeGreaterThan(100);

  expect(countPixels(await scaleToStage(await exportScene(page)), isHighlight)).toBe(0);
});

test('chosen from the editor, the 3D PNG uses the last camera', async ({ page }) => {
  await openFloor(page, FLOOR, { query: 'premium' });
  await openViewer(page);
  await dragStage(page, { x: -90, y: 40 });
  const screen = await captureStage(page);
  await closeViewer(page);

  expect(measureDifference(await scaleToStage(await exportScene(page)), screen)).toBeLessThan(1.5);
});

test('the 3D view is unchanged after an export', async ({ page }) => {
  await openFloor(page, FLOOR);
  await openViewer(page);
  const screen = await captureStage(page);

  await exportScene(page);
  await getButton(page, 'Back').tap();
  await waitForSceneRest(page);

  expect(measureDifference(await captureStage(page), screen)).toBeLessThan(0.5);
});

test.describe('without a visit to the 3D view', () => {
  /** The bottom-right corner of the 2048 x 1536 default view. */
  const CORNER = { left: 1848, top: 1336, width: 200, height: 200 };

  async function exportCorner(page: Page, query?: string): Promise<Buffer> {
    await openFloor(page, FLOOR, { query });
    return sharp(await exportScene(page))
      .extract(CORNER)
      .removeAlpha()
      .raw()
      .toBuffer();
  }

  test('a free export has a mark of 4% of its width in the bottom-right corner', async ({ page }) => {
    const pixels = await exportCorner(page);

    const points = Array.from({ length: CORNER.width * CORNER.height }, (_, index) => index)
      .filter((index) => Math.abs(pixels[index * 3] - pixels[0]) > 10)
      .map((index) => ({ x: index % CORNER.width, y: Math.floor(index / CORNER.width) }));
    const { minX, maxX } = getBounds(points);
    expect((maxX - minX + 1) / 2048).toBeCloseTo(0.04, 3);
    expect(countPixels(pixels, isLogoNavy)).toBeGreaterThan(2000);
  });

  test('a premium export has no mark', async ({ page }) => {
    expect(countPixels(await exportCorner(page, 'premium'), isLogoNavy)).toBe(0);
  });
});
