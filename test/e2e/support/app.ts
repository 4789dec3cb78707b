import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import type { Language } from '@/constants/languages';
import { DURATIONS } from '@/constants/theme';
import type {} from '@/dev/devTools';
import { createPlan } from '@/domain/plan';
import type { Floor, Plan } from '@/domain/plan';
import { RESOURCES } from '@/locales';
import { serializePlan } from '@/services/export/planFile';

const LAUNCH_TIMEOUT_MS = 120_000;

/** `query` selects stand-ins: `premium` or `hinge`. `language` must match the test's `locale`. */
export type LaunchOptions = { query?: string; language?: Language };

export function getTexts(language: Language = 'en') {
  return RESOURCES[language].translation;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Call between two taps at one position. The app ignores a sooner second tap as half of a double tap. */
export function waitForDoubleTapTimeout(page: Page): Promise<void> {
  return page.evaluate(
    (duration) => new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve, duration))),
    DURATIONS.doubleTap,
  );
}

export async function typeInField(page: Page, name: string, text: string): Promise<void> {
  const field = getField(page, name);
  await field.tap();
  await field.fill(text);
  await field.press('Enter');
}

/** Loads or reloads the app, and waits for Home. */
export async function launchApp(page: Page, { query }: LaunchOptions = {}): Promise<void> {
  await page.goto(query ? `/?${query}` : '/', { timeout: LAUNCH_TIMEOUT_MS });
  await expect(page.getByRole('heading', { name: 'Tapewalk', exact: true })).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

export async function waitForEditor(page: Page): Promise<void> {
  await expect(page.getByRole('toolbar')).toBeVisible();
}

export async function openBlankPlan(page: Page, options: LaunchOptions = {}): Promise<void> {
  await launchApp(page, options);
  await getButton(page, getTexts(options.language).home.newBlankPlan).tap();
  await waitForEditor(page);
}

export async function choosePlanFile(page: Page, text: string, language?: Language): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: getTexts(language).home.openPlanFile }).tap();
  await (
    await fileChooser
  ).setFiles({ name: 'plan.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Opens `plan` in the editor through "Open a plan file", which gives its records new ids. */
export async function openPlan(page: Page, plan: Plan, options: LaunchOptions = {}): Promise<void> {
  await launchApp(page, options);
  await choosePlanFile(page, serializePlan(plan), options.language);
  await waitForEditor(page);
}

export function openFloor(page: Page, floor: Floor, options?: LaunchOptions): Promise<void> {
  return openPlan(
    page,
    createPlan({ name: 'Maple Street', now: new Date().toISOString(), floors: [floor] }),
    options,
  );
}

export function readSavedPlans(page: Page): Promise<Plan[]> {
  return page.evaluate(() => window.tapewalk.readSavedPlans());
}

/** Saves as the app does when it leaves the foreground, and returns the stored plan. */
export async function savePlan(page: Page): Promise<Plan> {
  await page.evaluate(() => window.tapewalk.simulateAppSwitch());
  const [plan] = await readSavedPlans(page);
  return plan;
}

/** Saves the plan and returns its lowest floor. */
export async function readFloor(page: Page): Promise<Floor> {
  return (await savePlan(page)).floors[0];
}
