import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { MINIMAP } from '@/components/pages/viewer/viewerStyle';
import type { Language } from '@/constants/languages';
import { getAngleDeg, normalizeDegrees } from '@/domain/geometry/angle';
import { addVectors, scaleVector, subtractVectors } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import type { Floor } from '@/domain/plan';
import type { JoystickInput } from '@/domain/walk/types';
import { getDrawnBounds } from '@/rendering/drawing';
import {
  createUniformInsets,
  fitBounds,
  toPlanPoint,
  toScreenPoint,
} from '@/rendering/drawing/viewTransform';
import type { ScreenPoint, ViewTransform } from '@/rendering/drawing/viewTransform';
import { LOOK_DEG_PER_POINT } from '@/rendering/scene/camera/walkCamera';
import { getTexts } from './app';
import { dragFingers, sendTouch, tapScreen } from './canvas';
import { waitForSceneRest, watchGlActivity } from './glActivity';

export const FORWARD: JoystickInput = { x: 0, y: -1 };

/** Pixels. Beyond the joystick's full deflection. */
const JOYSTICK_PUSH_DISTANCE = 50;
const MAX_LOOK_DRAG_DISTANCE = 150;
/** A drag must pass the gesture's threshold before it turns the view. */
const LOOK_ACTIVATION_DISTANCE = 12;
const HEADING_TOLERANCE_DEG = 2;

export function getStage(page: Page): Locator {
  return page.getByTestId('viewer-stage');
}

function getMinimap(page: Page): Locator {
  return page.getByRole('img', { name: /^Map\. Your position/ });
}

/** Returns the page point at the given ratios of the locator's width and height. */
export async function getPointIn(locator: Locator, ratioX = 0.5, ratioY = 0.5): Promise<ScreenPoint> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * ratioX, y: y + height * ratioY };
}

/** Switches from the editor to the 3D view, and waits for the scene. */
export async function openViewer(page: Page): Promise<void> {
  await watchGlActivity(page);
  await page.getByRole('tab', { name: '3D' }).tap();
  await expect(getStage(page)).toBeVisible({ timeout: 120_000 });
  await waitForSceneRest(page);
}

export async function closeViewer(page: Page): Promise<void> {
  await page.getByRole('tab', { name: '2D' }).tap();
  await expect(getStage(page)).toHaveCount(0);
}

export async function chooseMode(page: Page, mode: 'dollhouse' | 'walk', language?: Language): Promise<void> {
  await page.getByRole('tab', { name: getTexts(language).viewer.modes[mode] }).tap();
  await waitForSceneRest(page);
}

export async function tapStage(page: Page, ratioX: number, ratioY: number): Promise<void> {
  await tapScreen(page, await getPointIn(getStage(page), ratioX, ratioY));
  await waitForSceneRest(page);
}

/** Drags one finger from the stage's centre, which orbits or looks around. */
export async function dragStage(page: Page, displacement: ScreenPoint): Promise<void> {
  const start = await getPointIn(getStage(page));
  await dragFingers(page, [start], [addVectors(start, displacement)]);
  await waitForSceneRest(page);
}

/** Holds the joystick at `input` until `whileHeld` resolves. `whileHeld` receives the thumb's position. */
export async function holdJoystick(
  page: Page,
  input: JoystickInput,
  whileHeld: (thumb: ScreenPoint) => Promise<void>,
): Promise<void> {
  const center = await getPointIn(page.getByRole('group', { name: getTexts().viewer.joystick }));
  const thumb = addVectors(center, scaleVector(input, JOYSTICK_PUSH_DISTANCE));
  await dragFingers(page, [center], [thumb], { stepCount: 2, beforeRelease: () => whileHeld(thumb) });
  await waitForSceneRest(page);
}

export async function expectCurrentRoom(page: Page, roomName: string): Promise<void> {
  await expect(getMinimap(page)).toHaveAccessibleName(`Map. Your position: ${roomName}`);
}

/** Walks straight ahead until the minimap names `roomName`. */
export function walkIntoRoom(page: Page, roomName: string): Promise<void> {
  return holdJoystick(page, FORWARD, () => expectCurrentRoom(page, roomName));
}

function readMarker(page: Page): Promise<ScreenPoint & { direction: Point }> {
  return page.getByTestId('walker-marker').evaluate((marker) => {
    const { a, b, e, f } = new DOMMatrix(getComputedStyle(marker).transform);
    return { x: e, y: f, direction: { x: a, y: b } };
  });
}

async function getMinimapTransform(page: Page, floor: Floor): Promise<ViewTransform> {
  const size = (await getMinimap(page).boundingBox())!;
  return fitBounds(getDrawnBounds(floor, true)!, size, createUniformInsets(MINIMAP.padding));
}

/** Reads the walker's heading from the minimap: 0 is right and 90 is down. */
export async function readHeadingDeg(page: Page): Promise<number> {
  return getAngleDeg((await readMarker(page)).direction);
}

/** Reads the walker's plan position from the minimap of `floor`. */
export async function readPosition(page: Page, floor: Floor): Promise<Point> {
  return toPlanPoint(await readMarker(page), await getMinimapTransform(page, floor));
}

export async function tapMinimap(page: Page, floor: Floor, point: Point): Promise<void> {
  const origin = await getPointIn(getMinimap(page), 0, 0);
  await tapScreen(page, addVectors(origin, toScreenPoint(point, await getMinimapTransform(page, floor))));
  await waitForSceneRest(page);
}

/** Drags the view until the walker faces the plan point `target`. */
export async function lookAtPoint(page: Page, floor: Floor, target: Point): Promise<void> {
  const targetHeadingDeg = getAngleDeg(subtractVectors(target, await readPosition(page, floor)));
  const center = await getPointIn(getStage(page));
  const readTurnDeg = async () =>
    normalizeDegrees(targetHeadingDeg - (await readHeadingDeg(page)) + 180) - 180;

  while (Math.abs(await readTurnDeg()) > HEADING_TOLERANCE_DEG) {
    await sendTouch(page, 'touchStart', [{ x: center.x - 2 * LOOK_ACTIVATION_DISTANCE, y: center.y }]);
    await sendTouch(page, 'touchMove', [{ x: center.x - LOOK_ACTIVATION_DISTANCE, y: center.y }]);
    await sendTouch(page, 'touchMove', [center]);
    await waitForSceneRest(page);
    const distance = (await readTurnDeg()) / LOOK_DEG_PER_POINT;
    const x = center.x + Math.sign(distance) * Math.min(Math.abs(distance), MAX_LOOK_DRAG_DISTANCE);
    await sendTouch(page, 'touchMove', [{ x, y: center.y }]);
    await sendTouch(page, 'touchEnd', []);
    await waitForSceneRest(page);
  }
}
