import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Language } from '@/constants/languages';
import { getButton, getTexts } from './app';

const RENDER_TIMEOUT_MS = 60_000;

export function getPreview(page: Page, language?: Language) {
  return page.getByRole('img', { name: getTexts(language).export.preview }).first();
}

export async function waitForPreview(page: Page, language?: Language): Promise<void> {
  await expect(getPreview(page, language)).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
}

export async function openExport(page: Page, language?: Language): Promise<void> {
  await getButton(page, getTexts(language).common.export).tap();
  await waitForPreview(page, language);
}

/** The preview's stand-in for the share sheet is a download. */
export async function shareImage(
  page: Page,
  language?: Language,
): Promise<{ fileName: string; path: string }> {
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, getTexts(language).export.share).tap();
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), path: await download.path() };
}
