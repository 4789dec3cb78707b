import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { getWallShapes, setWallMaterial } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { addOpeningAt, buildTwoRoomFloor, unwrapFloor } from '../builders/floors';
import { buildGridFloor, buildPlan } from '../builders/workloads';
import { getButton, openFloor, openPlan, readFloor, waitForEditor } from './support/app';
import { pinchScreen, sendTouch } from './support/canvas';
import { expect, test } from './support/fixtures';
import { readGlActivity, waitForSceneRest } from './support/glActivity';
import {
  chooseMode,
  closeViewer,
  dragStage,
  expectCurrentRoom,
  FORWARD,
  getPointIn,
  getStage,
  holdJoystick,
  lookAtPoint,
  openViewer,
  readHeadingDeg,
  readPosition,
  tapMinimap,
  tapStage,
  walkIntoRoom,
} from './support/viewer';
import { captureStage, countPixels, isHighlight, measureDifference } from './support/viewerImages';
import type { Rgb } from './support/viewerImages';

/** Two 3 x 3 rooms, with a door in the middle of the wall whose left face is at x = 3. */
const TWO_ROOM_FLOOR = addOpeningAt(buildTwoRoomFloor(), { x: 3.075, y: 1.5 });
const FURNISHED_FLOOR = buildGridFloor(2, 2);

const isForestPaint = ([red, green, blue]: Rgb) => green > red + 12 && green > blue + 4;
const isBlueFabric = ([red, , blue]: Rgb) => blue > red + 45 && red > 50 && red < 140;
const isOak = ([red, , blue]: Rgb) => red > blue + 50;

function paintAllWalls(floor: Floor, materialId: string): Floor {
  const sides = getWallShapes(floor).flatMap(({ wall }) =>
    (['inside', 'outside'] as const).map((side) => ({ wallId: wall.id, side })),
  );
  return unwrapFloor(setWallMaterial(floor, { sides, materialId }));
}

async function openFloorIn3d(page: Page, floor: Floor, query?: string): Promise<void> {
  await openFloor(page, floor, { query });
  await openViewer(page);
}

async function startWalkInLeftRoom(page: Page): Promise<void> {
  await openFloorIn3d(page, TWO_ROOM_FLOOR);
  await chooseMode(page, 'walk');
  await tapMinimap(page, TWO_ROOM_FLOOR, { x: 1.5, y: 1.5 });
}

test.describe('walk mode', () => {
  test('acceptance check 9: a wall blocks the walker and a door lets it through', async ({ page }) => {
    await startWalkInLeftRoom(page);
    const readX = async () => (await readPosition(page, TWO_ROOM_FLOOR)).x;

    await lookAtPoint(page, TWO_ROOM_FLOOR, { x: 3, y: 0.25 });
    await holdJoystick(page, FORWARD, async () => {
      await expect.poll(readX).toBeCloseTo(2.78, 1);
      await page.waitForTimeout(1000);
    });
    expect(await readX()).toBeCloseTo(2.78, 1);
    await expectCurrentRoom(page, 'Room 1');

    await tapMinimap(page, TWO_ROOM_FLOOR, { x: 1.5, y: 1.5 });
    await lookAtPoint(page, TWO_ROOM_FLOOR, { x: 3, y: 1.5 });
    await walkIntoRoom(page, 'Room 2');
  });

  test('a second finger looks around while the joystick walks', async ({ page }) => {
    await startWalkInLeftRoom(page);
    const finger = await getPointIn(getStage(page), 0.6, 0.5);
    const startHeadingDeg = await readHeadingDeg(page);

    await holdJoystick(page, { x: 0, y: -0.4 }, async (thumb) => {
      await sendTouch(page, 'touchStart', [thumb, finger]);
      for (const deltaX of [20, 40, 60, 80])
        await sendTouch(page, 'touchMove', [thumb, { ...finger, x: finger.x + deltaX }]);
      await expect.poll(async () => (await readHeadingDeg(page)) - startHeadingDeg).toBeGreaterThan(10);

      const positionAfterLook = await readPosition(page, TWO_ROOM_FLOOR);
      await expect.poll(() => readPosition(page, TWO_ROOM_FLOOR)).not.toEqual(positionAfterLook);
    });
  });

  test('React renders nothing while the walker turns', async ({ page }) => {
    // React reports each commit to the hook of its developer tools, in production builds too.
    await page.addInitScript(() => {
      Reflect.set(window, '__REACT_DEVTOOLS_GLOBAL_HOOK__', {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => performance.mark('commit'),
      });
    });
    const countCommits = () => page.evaluate(() => performance.getEntriesByName('commit').length);
    await startWalkInLeftRoom(page);
    const commitCount = await countCommits();
    const { frameCount } = await readGlActivity(page);

    await holdJoystick(page, { x: 1, y: 0 }, () =>
      expect.poll(async () => (await readGlActivity(page)).frameCount).toBeGreaterThan(frameCount + 10),
    );

    expect(commitCount).toBeGreaterThan(0);
    expect(await countCommits()).toBe(commitCount);
  });

  test('a tap on the minimap goes to that room', async ({ page }) => {
    await startWalkInLeftRoom(page);

    await tapMinimap(page, TWO_ROOM_FLOOR, { x: 5, y: 1.5 });

    await expectCurrentRoom(page, 'Room 2');
  });

  test('the floor button moves the walk to another floor', async ({ page }) => {
    const upperFloor = buildGridFloor(1, 1);
    const attic: Floor = {
      ...upperFloor,
      floorType: 'attic',
      rooms: [{ ...upperFloor.rooms[0], name: 'Loft' }],
    };
    await openPlan(page, buildPlan([TWO_ROOM_FLOOR, attic]));
    await openViewer(page);
    await chooseMode(page, 'walk');

    await getButton(page, 'Change floor').tap();
    await page.getByRole('radio', { name: 'Attic' }).tap();

    await expectCurrentRoom(page, 'Loft');
  });
});

test.describe('dollhouse', () => {
  test('acceptance check 10: "Hide walls" leaves the floors and the furniture', async ({ page }) => {
    await openFloorIn3d(page, paintAllWalls(FURNISHED_FLOOR, 'paint-forest'));
    const before = await captureStage(page);

    await page.getByRole('switch', { name: 'Hide walls' }).tap();
    await waitForSceneRest(page);

    const after = await captureStage(page);
    expect(countPixels(before, isForestPaint)).toBeGreaterThan(10_000);
    // The books on the tables are green too.
    expect(countPixels(after, isForestPaint)).toBeLessThan(100);
    expect(countPixels(after, isOak)).toBeGreaterThan(countPixels(before, isOak));
    expect(countPixels(after, isBlueFabric)).toBeGreaterThan(countPixels(before, isBlueFabric) * 0.95);
    expect(countPixels(after, isBlueFabric)).toBeGreaterThan(2000);
  });

  test('a pinch zooms in and "Fit view" frames the home again', async ({ page }) => {
    await openFloorIn3d(page, FURNISHED_FLOOR);
    const framed = await captureStage(page);

    await pinchScreen(page, await getPointIn(getStage(page)), [30, 120]);
    await waitForSceneRest(page);
    expect(countPixels(await captureStage(page), isOak)).toBeGreaterThan(countPixels(framed, isOak) * 2);

    await getButton(page, 'Fit view').tap();
    await waitForSceneRest(page);
    expect(measureDifference(await captureStage(page), framed)).toBeLessThan(0.5);
  });
});

test.describe('materials', () => {
  test('a tapped floor takes the chosen material', async ({ page }) => {
    await openFloorIn3d(page, buildGridFloor(1, 1));
    await tapStage(page, 0.5, 0.58);

    await page.getByRole('radio', { name: 'Walnut parquet' }).tap();

    expect((await readFloor(page)).rooms[0].floorMaterial).toBe('parquet-walnut');
  });

  test('a tapped wall is painted alone, and Undo restores it', async ({ page }) => {
    await openFloorIn3d(page, buildGridFloor(1, 1));
    const countPaintedSides = async () =>
      (await readFloor(page)).walls
        .flatMap((wall) => [wall.materialInside, wall.materialOutside])
        .filter((id) => id === 'paint-sage').length;
    await tapStage(page, 0.6, 0.35);

    await page.getByRole('radio', { name: 'Sage' }).tap();
    expect(await countPaintedSides()).toBe(1);

    await getButton(page, 'Undo').tap();
    expect(await countPaintedSides()).toBe(0);
  });

  test('the picker leaves the highlighted floor in view', async ({ page }) => {
    await openFloorIn3d(page, buildGridFloor(1, 5));

    await tapStage(page, 0.35, 0.72);

    await expect(page.getByRole('tab', { name: 'Floor' })).toBeVisible();
    const abovePicker = await sharp(
      await page.screenshot({ clip: { x: 0, y: 110, width: 390, height: 480 } }),
    )
      .removeAlpha()
      .raw()
      .toBuffer();
    expect(countPixels(abovePicker, isHighlight)).toBeGreaterThan(150);
  });
});

test.describe('continuity', () => {
  test('the camera survives a switch to the plan and back', async ({ page }) => {
    await openFloorIn3d(page, FURNISHED_FLOOR);
    await dragStage(page, { x: 120, y: 30 });
    const orbited = await captureStage(page);

    await closeViewer(page);
    await openViewer(page);

    expect(measureDifference(await captureStage(page), orbited)).toBeLessThan(0.5);
  });

  test('the camera survives rotation and backgrounding', async ({ page }) => {
    await openFloorIn3d(page, FURNISHED_FLOOR);
    await dragStage(page, { x: 120, y: 30 });
    const orbited = await captureStage(page);

    await page.setViewportSize({ width: 844, height: 390 });
    await waitForSceneRest(page);
    await page.setViewportSize({ width: 390, height: 844 });
    await page.evaluate(() => window.tapewalk.simulateAppSwitch());
    await waitForSceneRest(page);

    expect(measureDifference(await captureStage(page), orbited)).toBeLessThan(0.5);
  });

  test('no frame is drawn while idle', async ({ page }) => {
    await startWalkInLeftRoom(page);
    await holdJoystick(page, FORWARD, () => page.waitForTimeout(300));
    const { frameCount } = await readGlActivity(page);

    await page.waitForTimeout(1500);

    expect((await readGlActivity(page)).frameCount).toBe(frameCount);
  });

  test('leaving the 3D view releases its GL context', async ({ page }) => {
    await openFloorIn3d(page, FURNISHED_FLOOR);

    await closeViewer(page);

    await expect.poll(async () => (await readGlActivity(page)).liveContextCount).toBe(0);
  });

  test('a device without WebGL 2 gets a message and a button to the plan', async ({ page }) => {
    await openFloor(page, FURNISHED_FLOOR);
    await page.evaluate(() => Reflect.deleteProperty(WebGL2RenderingContext.prototype, 'texStorage2D'));

    await page.getByRole('tab', { name: '3D' }).tap();

    await expect(page.getByText('3D is not available on this device')).toBeVisible();
    await getButton(page, 'Back to the plan').tap();
    await waitForEditor(page);
  });
});
