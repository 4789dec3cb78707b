import { createFurnitureItem, getCatalogEntry } from '@/content/catalog';
import { addFurniture } from '@/domain/furniture';
import { addFloor, createPlan } from '@/domain/plan';
import type { Floor, Plan } from '@/domain/plan';
import { WINDOW_STYLE, addOpeningAt, buildTwoRoomFloor, unwrapFloor } from './floors';

const PLAN_TIMESTAMP = '2026-03-04T09:32:00.000Z';

export function createNamedPlan(floors: Floor[], name = 'Maple Street'): Plan {
  return createPlan({ name, now: PLAN_TIMESTAMP, floors });
}

/** Two 3 x 3 rooms with a door between them, a window and a sofa, under an empty floor. */
export function buildFurnishedPlan(name?: string): Plan {
  const withDoor = addOpeningAt(buildTwoRoomFloor(), { x: 3.075, y: 2.2 });
  const floor = addOpeningAt(withDoor, { x: 4.6, y: -0.075 }, WINDOW_STYLE);
  const sofa = createFurnitureItem(getCatalogEntry('sofa-three-seat'), { floorId: floor.id, x: 1.5, y: 0.6 });
  return addFloor(createNamedPlan([unwrapFloor(addFurniture(floor, sofa))], name));
}

/** Returns `plan` with its first furniture item at `x`. */
export function moveFirstItem(plan: Plan, x: number): Plan {
  const [floor, ...upperFloors] = plan.floors;
  const [item, ...otherItems] = floor.furniture;
  return { ...plan, floors: [{ ...floor, furniture: [{ ...item, x }, ...otherItems] }, ...upperFloors] };
}
