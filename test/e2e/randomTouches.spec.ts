import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { findFloorDefect } from '@/domain/plan';
import type { ScreenPoint } from '@/rendering/drawing/viewTransform';
import { buildGridFloor } from '../builders/workloads';
import { getButton, openFloor, savePlan, waitForDoubleTapTimeout } from './support/app';
import { sendTouch } from './support/canvas';
import { pressElement } from './support/elements';
import { expect, test } from './support/fixtures';

const SEED = 2027;
const ROUND_COUNT = 100;
const TOUCHES_PER_ROUND = 20;
const TIMEOUT_MS = 900_000;

/** Page pixels between the floor bar and the tallest panel. */
const screenPoint = fc.noBias(
  fc.record({ x: fc.integer({ min: 4, max: 386 }), y: fc.integer({ min: 110, max: 480 }) }),
);

/** One point is a tap, two are a drag, and four are the starts and ends of two fingers. */
const touch = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(screenPoint) },
  { weight: 4, arbitrary: fc.tuple(screenPoint, screenPoint) },
  { weight: 1, arbitrary: fc.tuple(screenPoint, screenPoint, screenPoint, screenPoint) },
);

const round = fc.record({
  toolLabel: fc.noBias(fc.constantFrom('Select', 'Room', 'Free room', 'Wall', 'Opening')),
  touches: fc.array(touch, { minLength: TOUCHES_PER_ROUND, maxLength: TOUCHES_PER_ROUND }),
});

/** The events of a touch are queued at once, as when the app is busy. */
async function performTouch(page: Page, points: ScreenPoint[]): Promise<void> {
  const fingerCount = Math.ceil(points.length / 2);
  await Promise.all([
    sendTouch(page, 'touchStart', points.slice(0, fingerCount)),
    points.length > 1 && sendTouch(page, 'touchMove', points.slice(fingerCount)),
    sendTouch(page, 'touchEnd', []),
  ]);
}

/** Leaves any selection or draft, fits the plan and chooses a tool. A toast may cover these buttons. */
async function startRound(page: Page, toolLabel: string): Promise<void> {
  await waitForDoubleTapTimeout(page);
  const exitButton = getButton(page, /^(Done|Cancel)$/);
  await expect(exitButton.or(page.getByRole('toolbar')).first()).toBeVisible();
  if (await exitButton.isVisible()) await pressElement(exitButton);
  await pressElement(getButton(page, 'Fit plan to screen'));
  await pressElement(page.getByRole('toolbar').getByLabel(toolLabel, { exact: true }));
  if (toolLabel !== 'Opening') return;
  const firstStyle = page.getByRole('button', { name: /^Single door,/ });
  await firstStyle.tap();
  await expect(firstStyle).toBeHidden();
}

test('2,000 random touches leave a valid floor', async ({ page }) => {
  test.setTimeout(TIMEOUT_MS);
  await openFloor(page, buildGridFloor(2, 2));
  // A drag that starts on a button would otherwise trigger the browser's pull-to-refresh.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
  for (const { toolLabel, touches } of fc.sample(round, { seed: SEED, numRuns: ROUND_COUNT })) {
    await startRound(page, toolLabel);
    for (const points of touches) await performTouch(page, points);
    expect((await savePlan(page)).floors.map(findFloorDefect)).toEqual([null]);
  }
});
