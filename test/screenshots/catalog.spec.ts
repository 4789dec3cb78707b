import { expect } from '@playwright/test';
import { getCatalogEntry, getCategoryName } from '@/content/catalog';
import { buildRectangleFloor } from '@/test/builders/floors';
import { getButton, getTexts, openFloor, waitForDoubleTapTimeout } from '../e2e/support/app';
import { addCatalogEntry, getSearchField, openCatalog, startVoiceSearch } from '../e2e/support/catalog';
import { captureOnDevices } from './support';

captureOnDevices('catalogue', async ({ page, device, capture }) => {
  const { language = 'en' } = device;
  const texts = getTexts(language);
  await openFloor(page, buildRectangleFloor(5, 4), device);
  await openCatalog(page, language);
  await capture('catalog-all');

  await page.getByRole('tab', { name: getCategoryName('kitchen', language), exact: true }).tap();
  await capture('catalog-category');

  await getSearchField(page, language).fill('xylophone');
  await capture('catalog-no-results');

  const words = getCatalogEntry('bed-double').names[language];
  await startVoiceSearch(page, { words, staysOpen: true }, language);
  await expect(getSearchField(page, language)).toHaveValue(words);
  await capture('catalog-listening');
  await getButton(page, texts.catalog.stopListening).tap();
  await waitForDoubleTapTimeout(page);

  for (const error of ['silence', 'unavailable', 'denied'] as const) {
    await startVoiceSearch(page, { error }, language);
    await expect(page.getByText(texts.catalog.voice[error])).toBeVisible();
    await capture(`catalog-voice-${error}`);
  }
});

captureOnDevices('recent pieces', async ({ page, device, capture }) => {
  await openFloor(page, buildRectangleFloor(5, 4), device);
  for (const id of ['sofa-two-seat', 'coffee-table', 'floor-lamp'] as const) {
    await addCatalogEntry(page, id, device.language);
    await getButton(page, getTexts(device.language).common.done).tap();
  }
  await openCatalog(page, device.language);
  await capture('catalog-recent');
});
