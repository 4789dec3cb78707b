import { getJoineryStyle, joineryStyles } from '@/content/joinery';
import type { JoineryStyle } from '@/content/joinery';
import { getDistance, getDotProduct } from '@/domain/geometry/vector';
import { MIN_OPENING_SIZE, SEGMENT_ENDS, WALL_SIDES } from '@/domain/plan';
import type { Opening } from '@/domain/plan';
import { addOpeningAt, buildRectangleFloor } from '@/test/builders/floors';
import type { Placement } from '../building/placements';
import { createWallLayout } from '../building/wallLayout';
import { placeJoinery } from './placeJoinery';

function placeStyle(style: JoineryStyle, overrides: Partial<Opening> = {}) {
  const floor = addOpeningAt(buildRectangleFloor(8, 3), { x: 4, y: 0 }, style);
  const layout = createWallLayout({ ...floor, openings: [{ ...floor.openings[0], ...overrides }] });
  const [wall] = layout.walls.filter(({ openings }) => openings.length > 0);
  const [frame, ...panels] = placeJoinery(wall.openings[0], wall);
  return { frame, panels, swings: wall.openings[0].swings };
}

function hasFiniteVertices({ mesh }: Placement): boolean {
  return [mesh.solid, mesh.glass].every(({ positions, normals }) =>
    [...positions, ...normals].every(Number.isFinite),
  );
}

test.each(SEGMENT_ENDS.flatMap((hingeSide) => WALL_SIDES.map((swingSide) => ({ hingeSide, swingSide }))))(
  'a door hinged at the $hingeSide that swings $swingSide stands open as the plan draws it',
  (sides) => {
    const { panels, swings } = placeStyle(getJoineryStyle('door-single'), sides);
    expect(getDistance(panels[0].position, swings[0].hinge)).toBeLessThan(0.06);
    expect(getDotProduct(panels[0].axis, swings[0].openDirection)).toBeGreaterThan(0.98);
  },
);

test('a double door has a leaf at each jamb', () => {
  const { panels } = placeStyle(getJoineryStyle('door-double'));
  expect(panels.map(({ position }) => position.x).sort()).toEqual([
    expect.closeTo(3.325),
    expect.closeTo(4.675),
  ]);
});

test('every style has as many panels as its design, and shutters add two', () => {
  const mismatches = joineryStyles.filter(
    (style) => placeStyle(style).panels.length !== style.panelCount + (style.trim === 'shutters' ? 2 : 0),
  );
  expect(mismatches).toEqual([]);
});

test('every glazed style has glass', () => {
  const stylesWithoutGlass = joineryStyles
    .filter(({ infill }) => infill === 'glazed' || infill === 'halfGlazed')
    .filter((style) => placeStyle(style).panels[0].mesh.glass.indices.length === 0);
  expect(stylesWithoutGlass).toEqual([]);
});

test.each([
  { width: MIN_OPENING_SIZE, height: MIN_OPENING_SIZE },
  { width: 7, height: MIN_OPENING_SIZE },
])('every style builds at $width x $height', (size) => {
  const brokenStyles = joineryStyles.filter((style) => {
    const { frame, panels } = placeStyle(style, size);
    return ![frame, ...panels].every(hasFiniteVertices);
  });
  expect(brokenStyles).toEqual([]);
});

test('shutters hang outdoors', () => {
  const shutters = placeStyle(getJoineryStyle('window-shutters')).panels.slice(2);
  expect(shutters.map(({ position }) => position.y)).toEqual([expect.closeTo(-0.19), expect.closeTo(-0.19)]);
});
