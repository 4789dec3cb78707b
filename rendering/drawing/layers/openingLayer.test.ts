import { joineryStyles } from '@/content/joinery';
import { getBounds } from '@/domain/geometry/bounds';
import { offsetPoint } from '@/domain/geometry/vector';
import { getOpeningShapes } from '@/domain/plan';
import type { Opening } from '@/domain/plan';
import { addOpeningAt, buildRectangleFloor } from '@/test/builders/floors';
import { getPathPoints } from '@/test/drawingChecks';
import { buildOpeningDrawing } from '../floorDrawing';
import { getJoinerySymbol } from '../joinerySymbols';
import { toScreenPoint } from '../viewTransform';

const TRANSFORM = { scale: 100, offsetX: 0, offsetY: 0 };

function getShapeWith(changes: Partial<Opening>) {
  const floor = addOpeningAt(buildRectangleFloor(4, 3), { x: 2, y: 0 });
  return getOpeningShapes({ ...floor, openings: [{ ...floor.openings[0], ...changes }] })[0];
}

test('every joinery style has its own symbol, even at the same size', () => {
  const symbols = joineryStyles.map(({ id }) => JSON.stringify(getJoinerySymbol(id, 1.2, 0.15)));
  expect(new Set(symbols).size).toBe(joineryStyles.length);
});

test.each([
  ['start', 'inside'],
  ['start', 'outside'],
  ['end', 'inside'],
  ['end', 'outside'],
] as const)(
  'the arc of a door hinged at the %s and opening %s ends at its open leaf',
  (hingeSide, swingSide) => {
    const shape = getShapeWith({ hingeSide, swingSide });
    const [{ hinge, openDirection, radius }] = shape.swings;
    const expectedTip = toScreenPoint(offsetPoint(hinge, openDirection, radius), TRANSFORM);
    const tip = getPathPoints(buildOpeningDrawing(shape, TRANSFORM), 'joinery-guide').at(-1);
    expect(tip).toEqual({ x: expect.closeTo(expectedTip.x, 1), y: expect.closeTo(expectedTip.y, 1) });
  },
);

test.each(['inside', 'outside'] as const)(
  'shutters hang outside the building when the swing side is %s',
  (swingSide) => {
    const shape = getShapeWith({ styleId: 'window-shutters', kind: 'window', swingLeafCount: 0, swingSide });
    const shutters = getBounds(getPathPoints(buildOpeningDrawing(shape, TRANSFORM), 'joinery-leaf'));
    expect(shutters.maxY).toBeCloseTo(-15);
  },
);
