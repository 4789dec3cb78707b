import { addOpeningAt, addRectangle, buildRectangleFloor, WINDOW_STYLE } from '../builders/floors';
import { buildGridFloor } from '../builders/workloads';
import { getButton, getTexts, openBlankPlan, openFloor, typeInField } from '../e2e/support/app';
import { chooseTool, dragPlan, tapPlan, tapPoints } from '../e2e/support/canvas';
import { captureOnDevices } from './support';

captureOnDevices('drawing rectangles', async ({ page, device, capture }) => {
  const { editor } = getTexts(device.language);
  await openBlankPlan(page, device);
  await chooseTool(page, editor.tools.select);
  await capture('canvas-empty');
  await chooseTool(page, editor.tools.rectangleRoom);
  await capture('canvas-room-tool');
  await dragPlan(
    page,
    { x: 0, y: 0 },
    { x: 4, y: 3 },
    { beforeRelease: () => capture('canvas-first-rectangle') },
  );
  await capture('canvas-room-selected');
  await tapPlan(page, { x: 6.5, y: 1 });
  await chooseTool(page, editor.tools.rectangleRoom);
  await dragPlan(
    page,
    { x: 4, y: 0.1 },
    { x: 6.9, y: 3.1 },
    { beforeRelease: () => capture('canvas-adjacent-rectangle') },
  );
});

captureOnDevices('drawing a free-shape room', async ({ page, device, capture }) => {
  const { editor, canvas } = getTexts(device.language);
  await openBlankPlan(page, device);
  await chooseTool(page, editor.tools.freeRoom);
  await tapPlan(page, { x: 0, y: 0 });
  await capture('canvas-draft-first-point');
  await tapPlan(page, { x: 5, y: 0 });
  await typeInField(page, canvas.draft.length, '5.25');
  await tapPoints(page, [5.25, 2], [2.5, 2]);
  await dragPlan(
    page,
    { x: 2.5, y: 2 },
    { x: 0.1, y: 4.5 },
    { beforeRelease: () => capture('canvas-draft-aiming') },
  );
  await capture('canvas-draft');
  await tapPlan(page, { x: 1.5, y: -0.7 });
  await capture('canvas-draft-crossing');
});

captureOnDevices('drawing a wall', async ({ page, device, capture }) => {
  await openFloor(page, buildRectangleFloor(5, 4), device);
  await chooseTool(page, getTexts(device.language).editor.tools.wall);
  await dragPlan(
    page,
    { x: 2, y: 0 },
    { x: 2, y: 2.5 },
    { beforeRelease: () => capture('canvas-wall-aiming') },
  );
  await capture('canvas-wall-draft');
});

captureOnDevices('editing walls and openings', async ({ page, device, capture }) => {
  const { editor, common } = getTexts(device.language);
  await openFloor(page, addOpeningAt(buildGridFloor(2, 3), { x: 1.5, y: 0 }, WINDOW_STYLE), device);
  await capture('canvas-fitted');
  await tapPlan(page, { x: 3, y: 0.05 });
  await capture('canvas-face-selected');
  await typeInField(page, editor.wall.length, '4.2');
  await capture('canvas-face-locked');
  await getButton(page, common.done).tap();
  await dragPlan(
    page,
    { x: 6, y: 2.97 },
    { x: 6, y: 3.6 },
    { beforeRelease: () => capture('canvas-wall-drag') },
  );
  await getButton(page, common.done).tap();
  await dragPlan(
    page,
    { x: 1.5, y: 0 },
    { x: 2, y: 0 },
    { beforeRelease: () => capture('canvas-opening-drag') },
  );
  await capture('canvas-opening-selected');
});

captureOnDevices('dragging a corner and a room', async ({ page, device, capture }) => {
  await openFloor(page, addRectangle(buildRectangleFloor(4, 3), 1, 4.5, 2.5, 2), device);
  await tapPlan(page, { x: 2.2, y: 5.5 });
  await dragPlan(
    page,
    { x: 2.2, y: 5.5 },
    { x: 1.3, y: 4.2 },
    { beforeRelease: () => capture('canvas-room-drag') },
  );
  await tapPlan(page, { x: 2, y: 1.5 });
  await dragPlan(
    page,
    { x: 4, y: 0 },
    { x: 3.2, y: 0.1 },
    { beforeRelease: () => capture('canvas-corner-drag') },
  );
  await tapPlan(page, { x: 0, y: 1.5 });
  await capture('canvas-vertical-face-selected');
});
