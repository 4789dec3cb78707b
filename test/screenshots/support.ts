import type { Page } from '@playwright/test';
import type { LaunchOptions } from '../e2e/support/app';
import { test } from '../e2e/support/fixtures';

const SETTLE_TIME_MS = 700;

type Device = LaunchOptions & { name: string; width: number; height: number };

const DEVICES: Device[] = [
  { name: 'phone-en', width: 390, height: 844, language: 'en' },
  { name: 'large-de', width: 430, height: 932, language: 'de' },
  { name: 'small-de', width: 320, height: 568, language: 'de' },
  { name: 'small-fr', width: 320, height: 568, language: 'fr' },
  { name: 'landscape-en', width: 844, height: 390, language: 'en' },
  { name: 'tablet-de', width: 1024, height: 768, language: 'de' },
  { name: 'dual-en', width: 1106, height: 720, language: 'en', query: 'hinge' },
  { name: 'stacked-de', width: 720, height: 1106, language: 'de', query: 'hinge' },
];

/** Returns the visible texts that end in an ellipsis, or that wrap inside a word. */
function findClippedTexts(page: Page): Promise<string[]> {
  return page
    .locator('[dir=auto]:not(input)')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const isWordBroken = (node: Node) =>
        node instanceof Text &&
        [...node.data.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1;
        });
      const isTruncated = (element: Element) =>
        getComputedStyle(element).overflow !== 'visible' &&
        (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2);
      return elements
        .filter((element) => isTruncated(element) || [...element.childNodes].some(isWordBroken))
        .map((element) => element.textContent);
    });
}

type Scenario = { page: Page; device: Device; capture: (stateName: string) => Promise<void> };

/** Runs `scenario` on every device. `capture` writes screenshots/DEVICE/STATE.png. Select with `-g DEVICE`. */
export function captureOnDevices(title: string, scenario: (scenario: Scenario) => Promise<void>): void {
  for (const device of DEVICES) {
    test.describe(device.name, () => {
      test.use({ viewport: { width: device.width, height: device.height }, locale: device.language });
      test(title, ({ page }) =>
        scenario({
          page,
          device,
          async capture(stateName) {
            await page.waitForTimeout(SETTLE_TIME_MS);
            await page.screenshot({ path: `screenshots/${device.name}/${stateName}.png` });
            for (const text of await findClippedTexts(page))
              console.warn(`Clipped in ${device.name}/${stateName}: ${text}`);
          },
        }),
      );
    });
  }
}
