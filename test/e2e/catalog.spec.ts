import type { Page } from '@playwright/test';
import { buildRectangleFloor } from '@/test/builders/floors';
import { getButton, getField, openFloor, readFloor } from './support/app';
import {
  addCatalogEntry,
  getEntryTile,
  getSearchField,
  openCatalog,
  startVoiceSearch,
} from './support/catalog';
import { expect, test } from './support/fixtures';

function getListeningLanguage(page: Page) {
  return page.evaluate(() => window.tapewalk.services.speechRecognizer.activeLanguage);
}

test('a tapped item lands at the centre of the room, selected', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await openCatalog(page);
  await getEntryTile(page, 'sofa-three-seat').tap();

  await expect(getField(page, 'Width')).toHaveValue('2.20');
  const [item] = (await readFloor(page)).furniture;
  expect(item).toMatchObject({ catalogId: 'sofa-three-seat', x: expect.closeTo(2), y: expect.closeTo(1.5) });
});

test('a placed item is offered again among the recent ones', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await addCatalogEntry(page, 'bar-stool');
  await getButton(page, 'Done').tap();
  await openCatalog(page);
  await getButton(page, 'Add again: Bar stool').tap();

  await expect(getSearchField(page)).toBeHidden();
  expect((await readFloor(page)).furniture).toHaveLength(2);
});

test('the grid renders only the items near the viewport, and scrolls to the last one', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await openCatalog(page);
  const lastTile = getEntryTile(page, 'stairs-spiral');
  await expect(lastTile).toBeHidden();

  await getEntryTile(page, 'bed-single').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastTile).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('the microphone closes when the app leaves the foreground', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await openCatalog(page);
  await startVoiceSearch(page, { words: 'desk', staysOpen: true });
  await expect(getSearchField(page)).toHaveValue('desk');

  await page.evaluate(() => window.tapewalk.simulateAppSwitch());
  expect(await getListeningLanguage(page)).toBeNull();
});

test('acceptance check 8: a denied permission hides the microphone and shows the hint', async ({ page }) => {
  await openFloor(page, buildRectangleFloor(4, 3));
  await page.evaluate(() => void (window.tapewalk.services.speechRecognizer.isDenied = true));
  await openCatalog(page);

  await expect(page.getByText('The microphone is off for this app. Type a name to search.')).toBeVisible();
  await expect(getButton(page, 'Search by voice')).toBeHidden();
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  // The preview loads images from its server, where a phone reads them from the app's bundle.
  test('acceptance check 7: saying "lit" offline lists beds without a request', async ({ page, context }) => {
    await openFloor(page, buildRectangleFloor(4, 3), { language: 'fr' });
    await openCatalog(page, 'fr');
    await context.setOffline(true);
    const requestUrls: string[] = [];
    page.on('request', (request) => request.resourceType() !== 'image' && requestUrls.push(request.url()));

    await startVoiceSearch(page, { words: 'lit' }, 'fr');

    await expect(getSearchField(page, 'fr')).toHaveValue('lit');
    await expect(page.getByRole('button', { name: /×/ }).first()).toHaveAccessibleName(/^Lit double/);
    await expect(getEntryTile(page, 'bed-king', 'fr')).toBeVisible();
    expect(requestUrls).toEqual([]);
  });
});
