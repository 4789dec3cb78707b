import { quickStartTemplates, templates } from '@/content/templates';
import { buildFurnishedPlan } from '../builders/plans';
import { choosePlanFile, getButton, getTexts, launchApp, openPlan, waitForEditor } from '../e2e/support/app';
import { captureOnDevices } from './support';

captureOnDevices('first launch and tutorial', async ({ page, device, capture }) => {
  const { common, home, tutorial } = getTexts(device.language);
  await launchApp(page, device);
  await capture('home-first-launch');
  await choosePlanFile(page, 'not a plan', device.language);
  await capture('home-file-error');
  await launchApp(page, device);
  await getButton(page, home.startTutorial).tap();
  await waitForEditor(page);
  await capture('tutorial');
  await page.getByRole('button', { name: tutorial.titles.tutorial2d }).tap();
  await capture('tutorial-checklist');
  await getButton(page, common.back).tap();
  await capture('home-empty-plan');
});

captureOnDevices('templates and the plan card', async ({ page, device, capture }) => {
  const language = device.language ?? 'en';
  const { common, home } = getTexts(language);
  await launchApp(page, device);
  await getButton(page, home.browseTemplates).tap();
  await capture('templates');
  await page.getByRole('button', { name: templates[templates.length - 1].names[language] }).tap();
  await capture('template-preview');
  await getButton(page, home.useTemplate).tap();
  await waitForEditor(page);
  await capture('template-in-editor');
  await getButton(page, common.back).tap();
  await capture('home');
  await getButton(page, home.planOptions).tap();
  await capture('home-plan-menu');
  await getButton(page, common.rename).tap();
  await capture('home-rename');
  await getButton(page, common.close).tap();
  await page.getByRole('button', { name: quickStartTemplates[0].names[language] }).tap();
  await capture('home-replace');
});

captureOnDevices('settings', async ({ page, device, capture }) => {
  const { settings } = getTexts(device.language);
  await launchApp(page, device);
  await getButton(page, settings.title).tap();
  await capture('settings');
  await page.getByRole('switch', { name: settings.diagnostics }).tap();
  await getButton(page, settings.licenses).scrollIntoViewIfNeeded();
  await capture('settings-about');
  await getButton(page, settings.licenses).tap();
  await page.getByRole('button', { name: '@gorhom/bottom-sheet' }).tap();
  await capture('settings-licenses');
});

captureOnDevices('storage failures', async ({ page, device, capture }) => {
  const runSql = (source: string) =>
    page.evaluate((sql) => window.tapewalk.services.database.connection?.execAsync(sql), source);
  await openPlan(page, buildFurnishedPlan(), device);
  await runSql('PRAGMA user_version = 99; PRAGMA query_only = ON');
  await getButton(page, getTexts(device.language).editor.floors.add).tap();
  await page.getByRole('alert').waitFor();
  await capture('editor-not-saved');
  await page.reload();
  await getButton(page, getTexts(device.language).home.startAgain).waitFor();
  await capture('database-too-new');
});
