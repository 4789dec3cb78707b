import { expect } from '@playwright/test';
import type { CDPSession, Page } from '@playwright/test';
import { REFERENCE_SCALE } from '@/components/pages/editor/canvas/camera/cameraMath';
import { getJoineryStyle } from '@/content/joinery';
import { interpolatePoints } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { toScreenPoint } from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import { toPoint } from '../../builders/floors';
import type { Coordinates } from '../../builders/floors';
import { getTexts } from './app';

/** Touch input for the plan canvas. A `Point` is in plan metres; a `ScreenPoint` is in page pixels. */

export type DragOptions = {
  /** Number of move events. 1 is a flick. */
  stepCount?: number;
  /** Milliseconds that the finger rests before it moves. */
  holdDuration?: number;
  /** Runs with the finger still down at the end of the drag. */
  beforeRelease?: () => Promise<void>;
};

const DEFAULT_STEP_COUNT = 8;

/** The camera rests once its transform has been the same for this many frames and milliseconds. */
const REST_FRAME_COUNT = 4;
const REST_DURATION = 120;

const sessions = new WeakMap<Page, Promise<CDPSession>>();

/** `fingers` lists every finger that is down after the event. */
export async function sendTouch(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  fingers: ScreenPoint[],
): Promise<void> {
  const session = sessions.get(page) ?? page.context().newCDPSession(page);
  sessions.set(page, session);
  await (
    await session
  ).send('Input.dispatchTouchEvent', {
    type,
    touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
  });
}

/** Waits until the camera rests, and returns the transform from the plan to the page. */
export async function getPageTransform(page: Page): Promise<ViewTransform> {
  const { magnification, offsetX, offsetY } = await page.getByTestId('plan-camera').evaluate(
    async (camera, { frameCount, duration }) => {
      const readPlacement = () => {
        const { x, y } = camera.getBoundingClientRect();
        return { magnification: new DOMMatrix(getComputedStyle(camera).transform).a, offsetX: x, offsetY: y };
      };
      let rest = { key: '', startTime: 0, frameCount: 0 };
      while (rest.frameCount < frameCount || performance.now() - rest.startTime < duration) {
        await new Promise(requestAnimationFrame);
        const key = JSON.stringify(readPlacement());
        if (key === rest.key) rest.frameCount += 1;
        else rest = { key, startTime: performance.now(), frameCount: 0 };
      }
      return readPlacement();
    },
    { frameCount: REST_FRAME_COUNT, duration: REST_DURATION },
  );
  return { scale: magnification * REFERENCE_SCALE, offsetX, offsetY };
}

/** Fails when a panel, a toast or a button covers `point`, or when it is off the canvas. */
export async function toPagePoint(page: Page, point: Point): Promise<ScreenPoint> {
  let pagePoint = point;
  await expect(async () => {
    pagePoint = toScreenPoint(point, await getPageTransform(page));
    const isOnCanvas = await page.evaluate(
      ({ x, y }) =>
        document.elementFromPoint(x, y)?.querySelector(':scope > [data-testid=plan-camera]') != null,
      pagePoint,
    );
    expect(isOnCanvas, `plan point ${point.x}, ${point.y} is on the unobscured canvas`).toBe(true);
  }).toPass({ timeout: 10_000 });
  return pagePoint;
}

export async function tapScreen(page: Page, point: ScreenPoint): Promise<void> {
  await page.touchscreen.tap(point.x, point.y);
}

/** Moves each finger in a straight line from `starts` to `ends`. */
export async function dragFingers(
  page: Page,
  starts: ScreenPoint[],
  ends: ScreenPoint[],
  { stepCount = DEFAULT_STEP_COUNT, holdDuration = 0, beforeRelease }: DragOptions = {},
): Promise<void> {
  await sendTouch(page, 'touchStart', starts);
  if (holdDuration > 0) await page.waitForTimeout(holdDuration);
  for (let step = 1; step <= stepCount; step++) {
    const fingers = starts.map((start, index) => interpolatePoints(start, ends[index], step / stepCount));
    await sendTouch(page, 'touchMove', fingers);
  }
  await beforeRelease?.();
  await sendTouch(page, 'touchEnd', []);
}

/** Moves two fingers, side by side around (`x`, `y`), from `startRadius` to `endRadius`. */
export async function pinchScreen(
  page: Page,
  { x, y }: ScreenPoint,
  [startRadius, endRadius]: [number, number],
  options?: DragOptions,
): Promise<void> {
  const getFingers = (radius: number) => [
    { x: x - radius, y },
    { x: x + radius, y },
  ];
  await dragFingers(page, getFingers(startRadius), getFingers(endRadius), options);
}

export async function tapPlan(page: Page, point: Point): Promise<void> {
  await tapScreen(page, await toPagePoint(page, point));
}

export async function tapPoints(page: Page, ...points: Coordinates[]): Promise<void> {
  for (const point of points) await tapPlan(page, toPoint(point));
}

/** `end` may be off the canvas. */
export async function dragPlan(page: Page, start: Point, end: Point, options?: DragOptions): Promise<void> {
  const pageStart = await toPagePoint(page, start);
  await dragFingers(page, [pageStart], [toScreenPoint(end, await getPageTransform(page))], options);
}

/** Zooms by `factor` about `center` with two fingers. */
export async function pinchPlan(
  page: Page,
  center: Point,
  factor: number,
  options?: DragOptions,
): Promise<void> {
  const pageCenter = await toPagePoint(page, center);
  const startRadius = factor > 1 ? 30 : 90;
  await pinchScreen(page, pageCenter, [startRadius, startRadius * factor], options);
}

/** Draws a room between two inside corners with the Room tool. The new room is then selected. */
export async function drawRectangleRoom(page: Page, start: Point, end: Point): Promise<void> {
  await chooseTool(page, 'Room');
  await dragPlan(page, start, end);
}

export async function chooseTool(page: Page, label: string): Promise<void> {
  await page.getByRole('toolbar').getByLabel(label, { exact: true }).tap();
}

/** Returns a function that reads how many DOM changes `selector` has had since this call. */
export async function watchMutations(page: Page, selector: string): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle((rootSelector) => {
    const state = { count: 0 };
    const options = { subtree: true, childList: true, attributes: true, characterData: true };
    new MutationObserver((records) => (state.count += records.length)).observe(
      document.querySelector(rootSelector)!,
      options,
    );
    return state;
  }, selector);
  return () => counter.evaluate(({ count }) => count);
}

/** Chooses a joinery style and taps a wall. The new opening is then selected. */
export async function addOpening(page: Page, styleId: string, position: Coordinates): Promise<void> {
  const { kind, names } = getJoineryStyle(styleId);
  await chooseTool(page, 'Opening');
  const tile = page.getByRole('button', { name: new RegExp(`^${names.en},`) });
  const tab = page.getByRole('tab', { name: getTexts().editor.opening.kinds[kind] });
  if ((await tab.getAttribute('aria-selected')) !== 'true') await tab.tap();
  await tile.tap();
  await expect(tile).toBeHidden();
  await tapPoints(page, position);
}
