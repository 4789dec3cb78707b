import { addOpeningAt, buildRectangleFloor, typeLength } from '@/test/builders/floors';
import { findFloorDefect } from '.';
import type { Floor } from '.';

const floor = addOpeningAt(typeLength(buildRectangleFloor(4, 3), 2, 0, 4), { x: 1, y: 0 });
const [vertex, ...otherVertices] = floor.vertices;
const [wall, ...otherWalls] = floor.walls;
const [opening] = floor.openings;

test('a floor built by edits has no defect', () => {
  expect(findFloorDefect(floor)).toBeNull();
});

test.each<[string, Partial<Floor>]>([
  ['is used twice', { walls: [...floor.walls, wall] }],
  ['is out of range', { vertices: [{ ...vertex, x: NaN }, ...otherVertices] }],
  ['refers to a missing vertex', { vertices: otherVertices }],
  ['has thickness 0', { walls: [{ ...wall, thickness: 0 }, ...otherWalls] }],
  ['walls cross', { vertices: [{ ...vertex, x: 6, y: 1 }, ...otherVertices] }],
  ['walls cross', { walls: [...floor.walls, { ...wall, id: 'overlapping' }] }],
  ['have no room', { rooms: [] }],
  ['is not a bounded face', { rooms: [{ ...floor.rooms[0], vertexIds: [] }] }],
  ['has area 1', { rooms: [{ ...floor.rooms[0], area: 1 }] }],
  ['refers to a missing wall', { openings: [{ ...opening, wallId: 'missing' }] }],
  ['is outside the clear span', { openings: [{ ...opening, offset: 3.9 }] }],
  ['overlaps another opening', { openings: [opening, { ...opening, id: 'overlapping' }] }],
  ['is outside the wall height', { openings: [{ ...opening, height: 3 }] }],
  ['does not hold', { lengthConstraints: [{ ...floor.lengthConstraints[0], length: 5 }] }],
])('reports "%s"', (description, changes) => {
  expect(findFloorDefect({ ...floor, ...changes })).toContain(description);
});
