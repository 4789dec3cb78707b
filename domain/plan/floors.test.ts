import { addItemAt, addOpeningAt, buildTwoRoomFloor, getRoomAreas, typeLength } from '@/test/builders/floors';
import { buildPlan } from '@/test/builders/workloads';
import {
  addFloor,
  copyPlan,
  createFloor,
  deleteFloor,
  duplicateFloor,
  findFloorDefect,
  renameFloor,
  reorderFloor,
  replaceFloor,
} from '.';
import type { Floor, Plan } from '.';

function buildFullFloor(): Floor {
  const positions = [
    { x: 1, y: 0 },
    { x: 5, y: 0 },
    { x: 1, y: 3 },
    { x: 5, y: 3 },
    { x: 3, y: 1 },
  ];
  const floor = addItemAt(typeLength(buildTwoRoomFloor(), 1, 0, 3), 1, 2);
  return positions.reduce((current, position) => addOpeningAt(current, position), floor);
}

function getRecordIds({
  id,
  vertices,
  walls,
  rooms,
  openings,
  furniture,
  lengthConstraints,
}: Floor): string[] {
  return [
    id,
    ...[vertices, walls, rooms, openings, furniture, lengthConstraints].flat().map((record) => record.id),
  ];
}

function buildThreeFloorPlan(): Plan {
  return buildPlan([3, 2.5, 2].map((wallHeight) => ({ ...createFloor(), wallHeight })));
}

test('added floors are named upwards', () => {
  expect(addFloor(addFloor(buildPlan([createFloor()]))).floors.map(({ floorType }) => floorType)).toEqual([
    'ground',
    'first',
    'second',
  ]);
});

test('acceptance check 4: a plan with three floors takes no new or duplicated floor', () => {
  const plan = buildThreeFloorPlan();
  expect(addFloor(plan)).toBe(plan);
  expect(duplicateFloor(plan, plan.floorOrder[0])).toBe(plan);
});

test('reordering recomputes the elevations', () => {
  const plan = buildThreeFloorPlan();
  const { floors, floorOrder } = reorderFloor(plan, plan.floorOrder[2], 0);
  expect(floors.map(({ elevation }) => elevation)).toEqual([0, 2, 5]);
  expect(floorOrder).toEqual(floors.map(({ id }) => id));
});

test('a new wall height raises the floors above', () => {
  const plan = buildThreeFloorPlan();
  expect(
    replaceFloor(plan, { ...plan.floors[0], wallHeight: 4 }).floors.map(({ elevation }) => elevation),
  ).toEqual([0, 4, 6.5]);
});

test('the only floor is not deleted', () => {
  const plan = buildPlan([createFloor()]);
  expect(deleteFloor(plan, plan.floorOrder[0])).toBe(plan);
});

test('renaming a floor leaves the others identical', () => {
  const plan = buildThreeFloorPlan();
  const { floors } = renameFloor(plan, plan.floorOrder[1], ' Loft ');
  expect(floors[1].name).toBe('Loft');
  expect(floors[0]).toBe(plan.floors[0]);
});

test('a duplicated floor has five independent openings on its own walls', () => {
  const plan = buildPlan([buildFullFloor()]);
  const [original, duplicate] = duplicateFloor(plan, plan.floorOrder[0]).floors;
  expect(duplicate.openings).toHaveLength(5);
  expect(getRecordIds(duplicate).filter((id) => getRecordIds(original).includes(id))).toEqual([]);
  expect(findFloorDefect(duplicate)).toBeNull();
});

test('a copy between two storeys keeps their names in order', () => {
  const plan = addFloor(buildPlan([buildFullFloor()]));
  const { floors } = duplicateFloor(plan, plan.floorOrder[0]);
  expect(floors.map(({ floorType }) => floorType)).toEqual(['ground', 'first', 'second']);
});

test('a copied plan has the same rooms under new ids', () => {
  const plan = buildPlan([buildFullFloor()]);
  const copy = copyPlan(plan, { name: 'Copy', now: '2026-02-01T00:00:00.000Z', sourceTemplateId: 'studio' });
  expect(getRoomAreas(copy.floors[0])).toEqual([9, 9]);
  expect(getRecordIds(copy.floors[0]).filter((id) => getRecordIds(plan.floors[0]).includes(id))).toEqual([]);
  expect(copy.floors[0].planId).toBe(copy.id);
});
