import { getTemplate } from '@/content/templates';
import { createFloor } from '@/domain/plan';
import { buildGridFloor } from '../builders/workloads';
import { getButton, getTexts, openFloor, openPlan } from '../e2e/support/app';
import { expect } from '../e2e/support/fixtures';
import { waitForSceneRest } from '../e2e/support/glActivity';
import { chooseMode, openViewer, tapStage } from '../e2e/support/viewer';
import { captureOnDevices } from './support';

captureOnDevices('3D view', async ({ page, device, capture }) => {
  const { common, viewer } = getTexts(device.language);
  const hideWalls = page.getByRole('switch', { name: viewer.hideWalls });
  await openPlan(page, getTemplate('cottage').planJson, device);
  await openViewer(page);
  await capture('viewer-dollhouse');

  await hideWalls.tap();
  await waitForSceneRest(page);
  await capture('viewer-walls-hidden');
  await hideWalls.tap();

  await tapStage(page, 0.45, 0.6);
  await capture('viewer-materials');
  await getButton(page, common.done).tap();

  await getButton(page, common.floorTypes.ground).tap();
  await capture('viewer-floors');
  await page.getByRole('radio', { name: viewer.floors.all }).tap();
  await waitForSceneRest(page);
  await capture('viewer-whole-house');

  await chooseMode(page, 'walk', device.language);
  await capture('viewer-walk');

  await tapStage(page, 0.5, 0.35);
  await capture('viewer-walk-materials');
});

captureOnDevices('3D view of an empty floor', async ({ page, device, capture }) => {
  await openFloor(page, createFloor(), device);
  await page.getByRole('tab', { name: '3D' }).tap();
  await capture('viewer-empty');
});

captureOnDevices('3D view without WebGL 2', async ({ page, device, capture }) => {
  await openFloor(page, buildGridFloor(1, 1), device);
  await page.evaluate(() => Reflect.deleteProperty(WebGL2RenderingContext.prototype, 'texStorage2D'));
  await page.getByRole('tab', { name: '3D' }).tap();
  await expect(page.getByText(getTexts(device.language).viewer.unsupported.title)).toBeVisible();
  await capture('viewer-unsupported');
});
