import { buildFurnishedFlat } from '../builders/furnishedFlat';
import { buildRectangleFloor } from '../builders/floors';
import { getButton, getTexts, openFloor, typeInField, waitForDoubleTapTimeout } from '../e2e/support/app';
import { tapPlan } from '../e2e/support/canvas';
import { captureOnDevices } from './support';

captureOnDevices('editor panels', async ({ page, device, capture }) => {
  const { common, editor } = getTexts(device.language);
  await openFloor(page, buildFurnishedFlat(), device);
  await capture('editor');

  const summary = page.getByRole('button', { name: /65[.,]28/ });
  if (await summary.isVisible()) {
    await summary.tap();
    await capture('editor-room-list');
  }
  await page.getByRole('button', { name: /13[.,]44/ }).tap();
  await capture('editor-room');
  await getButton(page, common.rename).tap();
  await capture('editor-room-rename');
  await getButton(page, common.close).tap();

  await getButton(page, editor.rooms.contents).tap();
  await capture('editor-room-contents');
  await page
    .getByRole('button', { name: /0[.,]\d\d × 2[.,]\d\d m/ })
    .first()
    .tap();
  await capture('editor-opening');
  await getButton(page, editor.opening.style).tap();
  await capture('editor-joinery');
  await getButton(page, common.close).tap();
  await getButton(page, common.done).tap();

  await getButton(page, editor.floors.add).tap();
  // The new tab can appear where the button was.
  await waitForDoubleTapTimeout(page);
  await page.getByRole('tab', { name: common.floorTypes.first }).tap();
  await capture('editor-floor-menu');
  await page.getByRole('dialog').getByRole('button', { name: common.delete }).tap();
  await capture('editor-floor-delete');
});

captureOnDevices('wall panel', async ({ page, device, capture }) => {
  const { common, editor } = getTexts(device.language);
  await openFloor(page, buildRectangleFloor(4, 3), device);
  await tapPlan(page, { x: 1, y: 0 });
  await capture('editor-wall');
  await typeInField(page, editor.wall.length, '0.05');
  await capture('editor-wall-error');
  await typeInField(page, editor.wall.length, '4');
  await getButton(page, common.next).tap();
  await typeInField(page, editor.wall.length, '3');
  await getButton(page, common.next).tap();
  await typeInField(page, editor.wall.length, '4.1');
  await capture('editor-wall-conflict');
});
