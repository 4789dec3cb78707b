import type { Locator, Page } from '@playwright/test';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { getPageTransform } from './canvas';

/** Returns the centre of a handle or pill once the camera rests. They take no touches, so `tap()` fails. */
export async function getElementCenter(page: Page, locator: Locator): Promise<ScreenPoint> {
  await getPageTransform(page);
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses a control at its centre without waiting for it to be uncovered or to stop moving. */
export async function pressElement(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.dispatchEvent(
      new MouseEvent('click', { bubbles: true, clientX: x + width / 2, clientY: y + height / 2 }),
    );
  });
}
