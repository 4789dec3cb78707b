import fc from 'fast-check';
import { templates } from '@/content/templates';
import { getBounds } from '@/domain/geometry/bounds';
import { addRoom, createFloor, getWallFaces, renameRoom, setRoomType } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { SHEET_TEXT } from '@/test/builders/drawingText';
import { buildFurnishedFlat } from '@/test/builders/furnishedFlat';
import {
  addOpeningAt,
  addWallPath,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  DOOR_STYLE,
  getRectangleCorners,
  unwrapFloor,
  WINDOW_STYLE,
} from '@/test/builders/floors';
import { findLabelOverlaps, getLabel, getLabelTexts, getPathPoints } from '@/test/drawingChecks';
import { buildPlanSheet } from '.';
import type { PlanSheet } from '.';

type Options = Parameters<typeof buildPlanSheet>[1];

function buildSheet(floor: Floor, options: Partial<Options> = {}): PlanSheet {
  return buildPlanSheet(floor, { text: SHEET_TEXT, showsFurniture: true, showsMark: true, ...options })!;
}

/** Returns the cells of the table row that has `cellText`, from left to right. */
function getTableRow({ drawing }: PlanSheet, cellText: string): string[] {
  const { y } = getLabel(drawing, cellText);
  const cells = drawing.labels.filter((label) => label.y === y).sort((a, b) => a.x - b.x);
  const firstIndex = cells.findIndex(({ text }) => text === cellText);
  const nextRowIndex = cells.findIndex(({ anchor }, index) => index > firstIndex && anchor !== 'end');
  return cells.slice(firstIndex, nextRowIndex === -1 ? undefined : nextRowIndex).map(({ text }) => text);
}

function expectCompleteSheet(floor: Floor): void {
  const { drawing, viewBox } = buildSheet(floor);
  const texts = getLabelTexts(drawing);
  const missingLengths = getWallFaces(floor)
    .map(({ length }) => SHEET_TEXT.formatDecimal(length))
    .filter((text) => !texts.includes(text));
  const croppedLabels = drawing.labels.filter(
    ({ hitBox }) =>
      hitBox.minX < viewBox.minX ||
      hitBox.minY < viewBox.minY ||
      hitBox.maxX > viewBox.maxX ||
      hitBox.maxY > viewBox.maxY,
  );
  expect({ overlaps: findLabelOverlaps(drawing), missingLengths, croppedLabels }).toEqual({
    overlaps: [],
    missingLengths: [],
    croppedLabels: [],
  });
}

describe('the page', () => {
  test('an empty floor has no sheet', () => {
    expect(buildSheet(createFloor())).toBeNull();
  });

  test('a deep plan is 2048 px high', () => {
    expect(buildSheet(buildRectangleFloor(3, 12)).pixelSize.height).toBe(2048);
  });

  test('a wide plan is 2048 px wide', () => {
    expect(buildSheet(buildRectangleFloor(12, 3)).pixelSize.width).toBe(2048);
  });

  test('a door that swings outwards is not cropped', () => {
    const { drawing, viewBox } = buildSheet(
      addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 }, DOOR_STYLE, 'outside'),
    );
    expect(getBounds(getPathPoints(drawing, 'joinery-leaf')).minY).toBeGreaterThan(viewBox.minY);
  });

  test('the furniture can be switched off', () => {
    const floor = buildFurnishedFlat();
    expect(buildSheet(floor, { showsFurniture: false })).toEqual(buildSheet({ ...floor, furniture: [] }));
  });

  test('a premium sheet has no mark', () => {
    const { paths } = buildSheet(buildFurnishedFlat(), { showsMark: false }).drawing;
    expect(paths.filter(({ key }) => key.startsWith('mark-'))).toEqual([]);
  });

  test('the scale bar is as long as its label says', () => {
    const { drawing } = buildSheet(buildRectangleFloor(10, 6));
    const room = getBounds(getPathPoints(drawing, 'floor-parquet-oak'));
    expect(getLabel(drawing, '2 m').x - getLabel(drawing, '0').x).toBeCloseTo((room.maxX - room.minX) / 5, 1);
  });

  test('a title of 60 wide letters appears whole', () => {
    const title = 'W'.repeat(60);
    const { drawing, viewBox } = buildSheet(buildRectangleFloor(3, 3), { text: { ...SHEET_TEXT, title } });
    expect(getLabel(drawing, title).hitBox.maxX).toBeLessThan(viewBox.maxX);
  });
});

describe('the figures', () => {
  test('a 6.00 room with 0.15 walls is 6.30 overall', () => {
    expect(getLabelTexts(buildSheet(buildRectangleFloor(6, 3)).drawing)).toContain('6.30 overall');
  });

  test('a terrace does not count towards the overall size', () => {
    const rooms = buildTwoRoomFloor();
    const floor = unwrapFloor(setRoomType(rooms, { roomId: rooms.rooms[1].id, roomType: 'terrace' }));
    expect(getLabelTexts(buildSheet(floor).drawing).filter((text) => text.endsWith('overall'))).toEqual([
      '3.30 overall',
      '3.30 overall',
    ]);
  });

  test('a window is dimensioned from corner to corner', () => {
    const { labels } = buildSheet(
      addOpeningAt(buildRectangleFloor(4, 3), { x: 1.5, y: 0 }, WINDOW_STYLE),
    ).drawing;
    const chain = labels.filter(({ key }) => key.startsWith('chain-')).sort((a, b) => a.x - b.x);
    expect(chain.map(({ text }) => text)).toEqual(['0.90', '1.20', '1.90']);
  });

  test('the table gives the width, height, sill and corner distance of a window', () => {
    const sheet = buildSheet(addOpeningAt(buildRectangleFloor(4, 3), { x: 3, y: 0 }, WINDOW_STYLE));
    expect(getTableRow(sheet, 'window-double')).toEqual(['window-double', '1.20', '1.25', '0.90', '0.40']);
  });

  test('the table gives the thickness of the outside and the inside walls', () => {
    const sheet = buildSheet(buildFurnishedFlat());
    expect([getTableRow(sheet, 'outsideWalls')[1], getTableRow(sheet, 'insideWalls')[1]]).toEqual([
      '0.25',
      '0.10',
    ]);
  });

  test('a wall of another thickness gets a number', () => {
    const sheet = buildSheet(
      addWallPath(
        buildFurnishedFlat(),
        [
          [3, 8],
          [3, 9],
        ],
        0.3,
      ),
    );
    expect(getTableRow(sheet, 'markedWalls')).toEqual(['markedWalls', '0.30']);
  });

  test('a wall too short for its figure gets a number and a row', () => {
    const sheet = buildSheet(
      buildPolygonFloor([
        [0, 0],
        [10, 0],
        [10, 0.12],
        [20, 0.12],
        [20, 5],
        [0, 5],
      ]),
    );
    expect(getTableRow(sheet, 'wallLength')).toEqual(['wallLength', 'length']);
    expect(getLabel(sheet.drawing, '0.12').anchor).toBe('end');
  });

  test('a name too long for its room appears whole in the table', () => {
    const room = buildRectangleFloor(0.8, 0.8);
    const name = 'Cupboard-under-the-stairs-for-the-vacuum-cleaner';
    const sheet = buildSheet(unwrapFloor(renameRoom(room, { roomId: room.rooms[0].id, name })));
    expect(getTableRow(sheet, name)).toEqual([name, '0.64 m²']);
  });
});

describe('every length appears, uncropped, and no labels overlap', () => {
  test('in a furnished flat', () => expectCompleteSheet(buildFurnishedFlat()));

  for (const template of templates) {
    test(`in the template ${template.id}`, () => template.planJson.floors.forEach(expectCompleteSheet));
  }

  test('among rooms drawn across each other', () => {
    const coordinate = fc.integer({ min: 0, max: 60 }).map((decimetres) => decimetres / 10);
    const length = fc.integer({ min: 6, max: 50 }).map((decimetres) => decimetres / 10);
    const rectangles = fc.array(fc.tuple(coordinate, coordinate, length, length), {
      minLength: 1,
      maxLength: 8,
    });
    const property = fc.property(rectangles, (values) => {
      const floor = values.reduce((current, rectangle) => {
        const result = addRoom(current, getRectangleCorners(...rectangle));
        return result.ok ? result.floor : current;
      }, createFloor());
      expectCompleteSheet(floor);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
