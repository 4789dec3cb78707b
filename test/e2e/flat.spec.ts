import { findFloorDefect, getConstraintSpans } from '@/domain/plan';
import { toPoint } from '../builders/floors';
import type { Coordinates } from '../builders/floors';
import { getButton, getField, getTexts, openBlankPlan, readFloor, typeInField } from './support/app';
import { addOpening, chooseTool, drawRectangleRoom, getPageTransform, tapPoints } from './support/canvas';
import { expect, test } from './support/fixtures';

/** Taps and drags on the app, not counting the keyboard's keys. */
const MAX_TOUCH_COUNT = 49;

test('a five-room flat is entered by touch and typing, and every typed length reads back', async ({
  page,
}) => {
  const draftLength = getTexts().canvas.draft.length;
  const finishEditing = () => getButton(page, 'Done').tap();

  /** The field already has the focus, so typing takes no tap. */
  async function typeNext(text: string): Promise<void> {
    await getPageTransform(page);
    await page.keyboard.type(text);
  }

  async function drawSizedRoom(
    start: Coordinates,
    end: Coordinates,
    width: string,
    depth: string,
  ): Promise<void> {
    await drawRectangleRoom(page, toPoint(start), toPoint(end));
    await typeInField(page, 'Width', width);
    await typeNext(`${depth}\n`);
  }

  await openBlankPlan(page);
  const tapCounter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    document.addEventListener('touchstart', () => state.count++, { capture: true });
    return state;
  });

  await test.step('three rectangular rooms', async () => {
    await drawSizedRoom([0, 0], [4.5, 4], '4.62', '3.85');
    await drawSizedRoom([4.7, 0.1], [7.4, 3.9], '2.74', '3.85');
    await drawSizedRoom([0.1, 3.9], [3, 6.6], '3.18', '3.42');
  });

  await test.step('an L-shaped hall', async () => {
    await chooseTool(page, 'Free room');
    await tapPoints(page, [7.6, 4], [7.6, 5.4]);
    await getField(page, draftLength).tap();
    await typeNext('1.26');
    await tapPoints(page, [5.4, 5.35]);
    await typeNext('2.96');
    await tapPoints(page, [4.5, 7.5], [3.3, 7.5]);
  });

  await test.step('a bathroom with a slanted wall', async () => {
    await chooseTool(page, 'Free room');
    await tapPoints(page, [7.6, 5.4], [7.6, 6.3]);
    await getField(page, draftLength).tap();
    await typeNext('0.95');
    await tapPoints(page, [6.4, 7.45]);
    await typeNext('1.62');
    await tapPoints(page, [4.6, 7.4]);
  });

  await test.step('six openings', async () => {
    const doorPositions: Coordinates[] = [
      [4, 3.8],
      [6, 3.8],
      [3.1, 5],
      [5.6, 5.5],
    ];
    for (const position of doorPositions) {
      await addOpening(page, 'door-single', position);
      await finishEditing();
    }
    await addOpening(page, 'window-double', [6, 0]);
    await finishEditing();
    await addOpening(page, 'window-double', [2, 0]);
    await typeInField(page, 'Width', '1.64');
    await typeInField(page, 'From left corner', '0.73');
    await expect(page.getByTestId('measurement-pill')).toHaveText(['0.73 m', '2.25 m']);
    await finishEditing();
  });
  expect(await tapCounter.evaluate(({ count }) => count), 'touches to enter the flat').toBeLessThanOrEqual(
    MAX_TOUCH_COUNT,
  );

  await test.step('reading back', async () => {
    const expectedLengths: [Coordinates, string][] = [
      [[3.6, 0.05], '4.62'],
      [[0.05, 2], '3.85'],
      [[5, 3.8], '2.74'],
      [[7.45, 2], '3.85'],
      [[1.5, 7.35], '3.18'],
      [[0.05, 5.7], '3.42'],
      [[7.45, 4.6], '1.26'],
      [[6.8, 5.22], '2.96'],
      [[7.45, 5.9], '0.95'],
      [[6.85, 6.85], '1.62'],
    ];
    for (const [position, length] of expectedLengths) {
      await tapPoints(page, position);
      await expect(getField(page, 'Length')).toHaveValue(length);
      await finishEditing();
    }
    const floor = await readFloor(page);
    expect(findFloorDefect(floor)).toBeNull();
    expect([floor.rooms.length, floor.openings.length, getConstraintSpans(floor).length]).toEqual([5, 6, 10]);
  });
});
