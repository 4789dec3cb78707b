import type { Locator } from '@playwright/test';
import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { addFurniture } from '@/domain/furniture';
import type { FurnitureItem } from '@/domain/furniture/types';
import type { Floor } from '@/domain/plan';
import {
  addOpeningAt,
  addRectangle,
  buildRectangleFloor,
  unwrapFloor,
  WINDOW_STYLE,
} from '../builders/floors';
import { getButton, getTexts, openFloor, typeInField } from '../e2e/support/app';
import { dragPlan, pinchPlan, sendTouch, tapPlan, tapScreen } from '../e2e/support/canvas';
import { getElementCenter } from '../e2e/support/elements';
import { captureOnDevices } from './support';

const PANEL_ANIMATION_DURATION = 800;
const ZOOM_FACTOR = 1.5;
const SOFA = { x: 3, y: 0.95 };
const SHELF = { x: 0.175, y: 2.6 };
const BED = { x: 6.6, y: 1 };

function buildFurnishedFloor(): Floor {
  const roomsFloor = addRectangle(buildRectangleFloor(5.2, 4.2), 5.35, 0, 2.5, 1.9);
  const doorFloor = addOpeningAt(roomsFloor, { x: 1.9, y: 0 });
  const items: [string, Partial<FurnitureItem> & { x: number; y: number }][] = [
    ['sofa-three-seat', SOFA],
    ['coffee-table', { x: 3.5, y: 2.2 }],
    ['armchair', { x: 2.2, y: 2.6, rotationDeg: 250 }],
    ['kitchen-wall-unit', { ...SHELF, rotationDeg: 270 }],
    ['bookcase', { x: 4.4, y: 4.1, rotationDeg: 180 }],
    ['bedside-table', { x: 4.85, y: 3.8 }],
    ['bed-double', BED],
  ];
  return items.reduce(
    (floor, [catalogId, values]) => {
      const item = createFurnitureItem(getCatalogEntry(catalogId), { floorId: floor.id, x: 0, y: 0 });
      return unwrapFloor(addFurniture(floor, { ...item, ...values }));
    },
    addOpeningAt(doorFloor, { x: 2.6, y: 4.2 }, WINDOW_STYLE),
  );
}

captureOnDevices('furniture', async ({ page, device, capture }) => {
  const { furniture: texts, canvas, common } = getTexts(device.language);
  const closePanel = () => getButton(page, common.done).tap();
  const fitPlan = async () => {
    // The button moves with the closing panel, and a tap on a moving target scrolls its container.
    await page.waitForTimeout(PANEL_ANIMATION_DURATION);
    await getButton(page, canvas.fit).tap();
  };
  /** Captures the middle of a horizontal drag, and then cancels it. */
  const dragHandle = async (handle: Locator, distance: number, stateName: string) => {
    const { x, y } = await getElementCenter(page, handle);
    await sendTouch(page, 'touchStart', [{ x, y }]);
    await sendTouch(page, 'touchMove', [{ x: x + distance, y }]);
    await capture(stateName);
    await sendTouch(page, 'touchCancel', []);
  };
  await openFloor(page, buildFurnishedFloor(), device);
  await capture('furniture-warnings');

  await pinchPlan(page, { x: 2, y: 2 }, ZOOM_FACTOR);
  await tapPlan(page, SOFA);
  await capture('furniture-selected');
  await typeInField(page, common.width, '6');
  await capture('furniture-size-refused');
  await typeInField(page, common.width, '2.2');

  await getButton(page, texts.clearances.title).tap();
  await capture('furniture-clearances');
  await closePanel();

  await tapScreen(page, await getElementCenter(page, page.getByTestId('measurement-pill').first()));
  await capture('furniture-typing-clearance');
  await closePanel();

  await dragHandle(page.getByTestId('furniture-resize-handle').nth(2), 20, 'furniture-resizing');
  await dragHandle(page.getByTestId('furniture-rotation-handle'), -30, 'furniture-rotating');
  await dragPlan(page, SOFA, { x: 3.9, y: 0.3 }, { beforeRelease: () => capture('furniture-dragging') });

  await getButton(page, texts.moveToRoom).tap();
  await capture('furniture-move-to-room');
  await getButton(page, common.close).tap();
  await closePanel();

  await fitPlan();
  await tapPlan(page, BED);
  await capture('furniture-does-not-fit');
  await closePanel();
  await fitPlan();
  await tapPlan(page, SHELF);
  await capture('furniture-wall-mounted');
});
