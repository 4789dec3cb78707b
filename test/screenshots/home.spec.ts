import { getButton, getTexts, launchApp, waitForEditor } from '../e2e/support/app';
import { captureOnDevices } from './support';

captureOnDevices('first launch', async ({ page, device, capture }) => {
  await launchApp(page, device);
  await capture('home-first-launch');
  await getButton(page, getTexts(device.language).home.newBlankPlan).tap();
  await waitForEditor(page);
  await capture('editor-empty');
});
