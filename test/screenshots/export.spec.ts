import { buildFurnishedFlat } from '../builders/furnishedFlat';
import { getButton, getTexts, openBlankPlan, openFloor } from '../e2e/support/app';
import { openExport, waitForPreview } from '../e2e/support/export';
import { captureOnDevices } from './support';

captureOnDevices('export', async ({ page, device, capture }) => {
  const texts = getTexts(device.language).export;
  await openFloor(page, buildFurnishedFlat(), device);
  await openExport(page, device.language);
  await capture('export-2d');
  await getButton(page, texts.zoomIn).tap();
  await capture('export-zoomed');

  await page.getByRole('switch', { name: texts.showFurniture }).tap();
  await waitForPreview(page, device.language);
  await getButton(page, texts.saveToPhotosShort).tap();
  await capture('export-saved');

  await page.getByRole('tab', { name: texts.scene }).tap();
  await waitForPreview(page, device.language);
  await capture('export-3d');
});

captureOnDevices('export failures', async ({ page, device, capture }) => {
  const texts = getTexts(device.language);
  await openFloor(page, buildFurnishedFlat(), {
    ...device,
    query: [device.query, 'photosDenied'].filter(Boolean).join('&'),
  });
  await openExport(page, device.language);
  await getButton(page, texts.export.saveToPhotosShort).tap();
  await capture('export-permission-denied');

  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => Promise.reject(new Error('ENOSPC'));
  });
  await page.getByRole('switch', { name: texts.export.showFurniture }).tap();
  await getButton(page, texts.common.retry).waitFor();
  await capture('export-storage-full');

  await page.evaluate(() => {
    OffscreenCanvas.prototype.convertToBlob = () => new Promise(() => undefined);
  });
  await getButton(page, texts.common.retry).tap();
  await capture('export-rendering');
});

captureOnDevices('export of an empty floor', async ({ page, device, capture }) => {
  await openBlankPlan(page, device);
  await getButton(page, getTexts(device.language).common.export).tap();
  await capture('export-empty');
});
