import type { Page } from '@playwright/test';
import { buildFurnishedPlan } from '../builders/plans';
import { getButton, launchApp, openPlan, readSavedPlans, waitForEditor } from './support/app';
import { drawRectangleRoom } from './support/canvas';
import { expect, test } from './support/fixtures';

async function startTutorial(page: Page) {
  await getButton(page, 'Start tutorial').tap();
  await waitForEditor(page);
}

async function expectRectangleTaskTicked(page: Page) {
  await getButton(page, /^2D tutorial, 1 of 6 done/).tap();
  await expect(page.getByRole('checkbox', { name: 'Draw a rectangular room' })).toBeChecked();
}

test('acceptance check 12: drawing a rectangle ticks its task, also after a restart', async ({ page }) => {
  await launchApp(page);
  await startTutorial(page);
  await drawRectangleRoom(page, { x: 0, y: 0 }, { x: 4, y: 3 });
  await expectRectangleTaskTicked(page);

  await launchApp(page);
  await getButton(page, 'Open').tap();
  await expectRectangleTaskTicked(page);
});

test('the tutorial points at the control of its next task', async ({ page }) => {
  await launchApp(page);
  await startTutorial(page);
  await expect(getButton(page, 'Room').getByTestId('tutorial-pointer')).toBeVisible();
});

test('the tutorial runs on the existing plan', async ({ page }) => {
  await openPlan(page, buildFurnishedPlan());
  await getButton(page, 'Back').tap();
  await startTutorial(page);
  expect((await readSavedPlans(page)).map(({ name }) => name)).toEqual(['Maple Street']);
});

test('a dismissed tutorial resumes from Settings with its ticks', async ({ page }) => {
  await launchApp(page);
  await startTutorial(page);
  await drawRectangleRoom(page, { x: 0, y: 0 }, { x: 4, y: 3 });
  await getButton(page, 'Hide tutorial').tap();
  await expect(getButton(page, /^2D tutorial/)).toHaveCount(0);

  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Resume tutorial/).tap();
  await expectRectangleTaskTicked(page);
});
