import type { Page } from '@playwright/test';
import { serializePlan } from '@/services/export/planFile';
import { buildFurnishedPlan } from '../builders/plans';
import {
  choosePlanFile,
  getButton,
  launchApp,
  openBlankPlan,
  openPlan,
  readSavedPlans,
  waitForEditor,
} from './support/app';
import { expect, test } from './support/fixtures';

const TEMPLATE_CARD_NAME = /m²\s·\s\d\sfloor/;

async function returnHomeWithPlan(page: Page, options = {}) {
  await openPlan(page, buildFurnishedPlan(), options);
  await getButton(page, 'Back').tap();
}

async function readSavedNames(page: Page) {
  return (await readSavedPlans(page)).map(({ name }) => name);
}

test('acceptance check 1: a fresh install offers a blank plan, three ready plans and the tutorial', async ({
  page,
}) => {
  await launchApp(page);
  await expect(getButton(page, 'New blank plan')).toBeVisible();
  await expect(getButton(page, TEMPLATE_CARD_NAME)).toHaveCount(3);
  await expect(getButton(page, 'Start tutorial')).toBeVisible();
  await expect(page.getByText(/sign.in|log.in|account/i)).toHaveCount(0);
});

test('acceptance check 5: picking a template asks first, and cancelling keeps the plan', async ({ page }) => {
  await returnHomeWithPlan(page);
  await getButton(page, TEMPLATE_CARD_NAME).first().tap();
  await expect(page.getByRole('dialog', { name: 'Replace your plan?' })).toContainText(
    '“Maple Street” will be deleted',
  );
  await getButton(page, 'Cancel').tap();
  await expect(getButton(page, 'Open Maple Street')).toBeVisible();
  expect(await readSavedNames(page)).toEqual(['Maple Street']);
});

test('confirming replaces the plan with the template', async ({ page }) => {
  await returnHomeWithPlan(page);
  await getButton(page, TEMPLATE_CARD_NAME).first().tap();
  await getButton(page, 'Replace').tap();
  await waitForEditor(page);
  expect((await readSavedPlans(page)).map(({ sourceTemplateId }) => sourceTemplateId)).toEqual(['studio']);
});

test('premium adds a template beside the plan without asking', async ({ page }) => {
  await returnHomeWithPlan(page, { query: 'premium' });
  await getButton(page, TEMPLATE_CARD_NAME).first().tap();
  await waitForEditor(page);
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Plan options')).toHaveCount(2);
});

test('the gallery lists twelve homes', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Browse all templates').tap();
  await expect(getButton(page, TEMPLATE_CARD_NAME)).toHaveCount(12);
});

test('a preview shows every floor and stores nothing', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Browse all templates').tap();
  await getButton(page, /3\sfloors/)
    .first()
    .tap();
  await expect(page.getByText(/^\d+ rooms?$/)).toHaveCount(3);
  expect(await readSavedPlans(page)).toEqual([]);
});

test('a double tap on "New blank plan" creates one plan', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'New blank plan').dblclick();
  await waitForEditor(page);
  expect(await readSavedNames(page)).toEqual(['My home']);
});

test('a saved copy opens again with the same name and contents', async ({ page }) => {
  const name = '<b>A&B</b> "x"/..';
  await openPlan(page, buildFurnishedPlan(name));
  await getButton(page, 'Back').tap();
  await getButton(page, 'Plan options').tap();
  const download = page.waitForEvent('download');
  await getButton(page, /^Save a copy,/).tap();
  const fileText = Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
  await getButton(page, 'Close').tap();

  await choosePlanFile(page, fileText);
  await getButton(page, 'Replace').tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(getButton(page, /^2 rooms, Ground floor, 18.00 m²/)).toBeVisible();
});

test('a truncated file names the cause and changes nothing', async ({ page }) => {
  await returnHomeWithPlan(page);
  await choosePlanFile(page, serializePlan(buildFurnishedPlan('Other')).slice(0, 900));
  await expect(page.getByText('This plan file is cut short or damaged')).toBeVisible();
  expect(await readSavedNames(page)).toEqual(['Maple Street']);
});

test('a chosen language survives a restart', async ({ page }) => {
  await openBlankPlan(page);
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await page.getByRole('radio', { name: 'Français' }).tap();
  await launchApp(page);
  await expect(page.getByText(/^1 niveau · Modifié/)).toBeVisible();
});

test.describe('on a Brazilian device', () => {
  test.use({ locale: 'pt-BR' });

  test('the app starts in Portuguese', async ({ page }) => {
    await launchApp(page);
    await expect(getButton(page, 'Nova planta em branco')).toBeVisible();
  });
});
