import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import type { Language } from '@/constants/languages';
import { getCatalogEntry } from '@/content/catalog';
import type { CatalogId } from '@/content/catalog';
import type { SpeechScript } from '@/test/fakes/fakeSpeechRecognizer';
import { formatSize } from '@/utils/formatNumber';
import { getButton, getField, getTexts } from './app';

export function getSearchField(page: Page, language?: Language): Locator {
  return getField(page, getTexts(language).catalog.search);
}

export function getEntryTile(page: Page, id: CatalogId, language: Language = 'en'): Locator {
  const { names, defaultW, defaultD } = getCatalogEntry(id);
  return getButton(page, `${names[language]}, ${formatSize(defaultW, defaultD, language)}`);
}

export async function openCatalog(page: Page, language?: Language): Promise<void> {
  await page.getByRole('toolbar').getByLabel(getTexts(language).editor.tools.furniture).tap();
  await expect(getSearchField(page, language)).toBeVisible();
}

/** Adds an entry to the room in view, which selects it. */
export async function addCatalogEntry(page: Page, id: CatalogId, language: Language = 'en'): Promise<void> {
  await openCatalog(page, language);
  await getSearchField(page, language).fill(getCatalogEntry(id).names[language]);
  await getEntryTile(page, id, language).tap();
  await expect(getSearchField(page, language)).toBeHidden();
}

export async function startVoiceSearch(page: Page, script: SpeechScript, language?: Language): Promise<void> {
  await page.evaluate((value) => void (window.tapewalk.services.speechRecognizer.script = value), script);
  await getButton(page, getTexts(language).catalog.searchByVoice).tap();
}
