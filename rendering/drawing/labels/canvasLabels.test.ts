import fc from 'fast-check';
import { getFootprintBounds } from '@/domain/furniture/footprint';
import { doBoundsOverlap } from '@/domain/geometry/bounds';
import { createFloor, renameRoom } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { DRAWING_TEXT } from '@/test/builders/drawingText';
import { buildFurnishedFlat } from '@/test/builders/furnishedFlat';
import {
  addWallPath,
  buildPolygonFloor,
  buildRectangleFloor,
  buildTwoRoomFloor,
  getFaceAt,
  typeLength,
  unwrapFloor,
} from '@/test/builders/floors';
import { findLabelOverlaps, getLabel, getLabelTexts } from '@/test/drawingChecks';
import { buildFloorDrawing } from '..';
import type { FloorDrawingOptions } from '..';
import { toScreenBounds } from '../viewTransform';

function createTransform(scale: number) {
  return { scale, offsetX: 100, offsetY: 100 };
}

function drawFloor(floor: Floor, scale = 45, options: Partial<FloorDrawingOptions> = {}) {
  return buildFloorDrawing(floor, {
    transform: createTransform(scale),
    size: { width: 4000, height: 4000 },
    text: DRAWING_TEXT,
    showsGrid: false,
    showsFurniture: true,
    showsLabels: true,
    ...options,
  });
}

function nameRoom(floor: Floor, name: string): Floor {
  return unwrapFloor(renameRoom(floor, { roomId: floor.rooms[0].id, name }));
}

describe('dimensions', () => {
  test('a room shows its inside lengths, its overall size, its name and its area', () => {
    expect(getLabelTexts(drawFloor(buildRectangleFloor(4, 3)))).toEqual([
      '4.00 m',
      '3.00 m',
      '4.30 m overall',
      '3.30 m overall',
      'Room 1',
      '12.00 m²',
    ]);
  });

  test('a dimension refers to the face that it measures', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(getLabel(drawFloor(floor), '4.00 m').faceId).toBe(getFaceAt(floor, 2, 0.1).id);
  });

  test('a vertical dimension reads from the bottom up', () => {
    expect(getLabel(drawFloor(buildRectangleFloor(4, 3)), '3.00 m').angleDeg).toBeCloseTo(-90);
  });

  test('a depth that two rooms share is shown once', () => {
    const { labels } = drawFloor(buildTwoRoomFloor());
    expect(labels.filter(({ text, angleDeg }) => text === '3.00 m' && angleDeg < -45)).toHaveLength(1);
  });

  test('a length that no outside chain gives is shown inside its room', () => {
    const floor = buildFurnishedFlat();
    const { y } = getLabel(drawFloor(floor), '4.30 m');
    expect(y).toBeCloseTo(100 + 3.3 * 45 + 9);
  });

  test('a typed length shows a lock', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 0.1, 5.2);
    expect(getLabel(drawFloor(floor), '5.20 m')).toMatchObject({
      constraintId: floor.lengthConstraints[0].id,
      lockBox: expect.any(Object),
    });
  });

  test('the label of a wall whose opposite is locked edits the locked one', () => {
    const floor = typeLength(buildRectangleFloor(4, 3), 2, 2.9, 5.2);
    expect(getLabel(drawFloor(floor), '5.20 m').faceId).toBe(getFaceAt(floor, 2, 2.9).id);
  });

  test('a lock stays visible after a partition splits its face', () => {
    const floor = addWallPath(typeLength(buildRectangleFloor(4, 3), 2, 0.1, 6), [
      [2, -0.075],
      [2, 3.075],
    ]);
    expect(getLabel(drawFloor(floor), '6.00 m').constraintId).toBe(floor.lengthConstraints[0].id);
  });

  test('the hidden face has no dimension', () => {
    const floor = buildRectangleFloor(4, 3);
    expect(getLabelTexts(drawFloor(floor, 45, { hiddenFaceId: getFaceAt(floor, 2, 0.1).id }))).not.toContain(
      '4.00 m',
    );
  });

  test('the overall dimensions leave their row to the hidden face', () => {
    const floor = buildRectangleFloor(4, 3);
    const texts = getLabelTexts(drawFloor(floor, 45, { hiddenFaceId: getFaceAt(floor, 2, 2.9).id }));
    expect(texts.filter((text) => text.includes('overall'))).toEqual([]);
  });

  test('a wall that bounds no room shows its own length', () => {
    expect(
      getLabelTexts(
        drawFloor(
          addWallPath(createFloor(), [
            [0, 0],
            [2.5, 0],
          ]),
        ),
      ),
    ).toEqual(['2.50 m']);
  });
});

describe('room names', () => {
  test('names keep clear of the furniture', () => {
    const floor = buildFurnishedFlat();
    const footprints = floor.furniture.map((item) =>
      toScreenBounds(getFootprintBounds(item), createTransform(45)),
    );
    const names = drawFloor(floor).labels.filter(({ roomId }) => roomId);
    expect(names).toHaveLength(10);
    expect(
      names.filter(({ hitBox }) => footprints.some((bounds) => doBoundsOverlap(bounds, hitBox))),
    ).toEqual([]);
  });

  test('the name of an L-shaped room lies in one of its arms', () => {
    const floor = buildPolygonFloor([
      [0, 0],
      [6, 0],
      [6, 1.5],
      [1, 1.5],
      [1, 6],
      [0, 6],
    ]);
    expect(getLabel(drawFloor(floor), 'Room 1').hitBox.maxY).toBeLessThan(100 + 1.5 * 45);
  });

  test('a long name wraps', () => {
    const texts = getLabelTexts(drawFloor(nameRoom(buildRectangleFloor(2, 2), 'Grandmother’s sewing room')));
    expect(texts).toEqual(expect.arrayContaining(['Grandmother’s', 'sewing room']));
  });

  test('a name that cannot wrap is cut short', () => {
    const texts = getLabelTexts(drawFloor(nameRoom(buildRectangleFloor(1.5, 1.5), 'Hauswirtschaftsraum')));
    expect(texts).toContainEqual(expect.stringMatching(/^Hauswirt.*…$/));
  });

  test('the name of a narrow corridor runs along it', () => {
    expect(
      getLabel(drawFloor(nameRoom(buildRectangleFloor(0.9, 5), 'Corridor to garden')), 'Corridor to garden')
        .angleDeg,
    ).toBe(-90);
  });

  test('a preview shows names without dimensions', () => {
    expect(getLabelTexts(drawFloor(buildRectangleFloor(4, 3), 45, { showsDimensions: false }))).toEqual([
      'Room 1',
      '12.00 m²',
    ]);
  });
});

describe('zooming', () => {
  test('fewer labels show when zoomed out', () => {
    expect(getLabelTexts(drawFloor(buildFurnishedFlat(), 4))).toEqual(['7.50', '10.10']);
  });

  test('dimensions keep their size', () => {
    const sizes = [20, 200].map(
      (scale) => getLabel(drawFloor(buildFurnishedFlat(), scale), '7.00 m').style.fontSize,
    );
    expect(sizes).toEqual([10.5, 10.5]);
  });

  test('no labels overlap at any zoom', () => {
    const floors = [
      buildFurnishedFlat(),
      buildPolygonFloor([
        [0, 0],
        [5, 1],
        [4.5, 2],
        [2, 1.6],
        [1.7, 4],
        [0.4, 4.2],
      ]),
    ];
    const property = fc.property(
      fc.constantFrom(...floors),
      fc.integer({ min: 2, max: 160 }),
      (floor, scale) => {
        expect(findLabelOverlaps(drawFloor(floor, scale, { selectedRoomId: floor.rooms[0].id }))).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
