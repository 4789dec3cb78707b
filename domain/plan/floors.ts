import { DEFAULT_WALL_HEIGHT, MAX_FLOOR_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import { createId } from '@/utils/createId';
import { clamp } from '@/utils/numbers';
import { reuseArray, updateRecord, updateRecordById } from './editing/records';
import { FLOOR_TYPES } from './types';
import type { Floor, FloorType, Plan } from './types';

/** `now` is an ISO 8601 timestamp. */
type NewPlan = { name: string; now: string };

const STOREY_TYPES: FloorType[] = ['ground', 'first', 'second'];

export function createFloor(): Floor {
  return {
    id: createId(),
    planId: '',
    name: '',
    floorType: 'ground',
    elevation: 0,
    wallHeight: DEFAULT_WALL_HEIGHT,
    vertices: [],
    walls: [],
    rooms: [],
    openings: [],
    furniture: [],
    lengthConstraints: [],
  };
}

/** Without `floors`, the plan has one empty floor. */
export function createPlan({ name, now, floors = [createFloor()] }: NewPlan & { floors?: Floor[] }): Plan {
  const plan: Plan = {
    id: createId(),
    name: truncateName(name),
    createdAt: now,
    updatedAt: now,
    floorOrder: [],
    sourceTemplateId: null,
    thumbnailPath: null,
    floors: [],
  };
  return setFloors(plan, floors);
}

/** Every id in the copy is new. */
export function copyPlan(
  plan: Plan,
  { name, now, sourceTemplateId }: NewPlan & Pick<Plan, 'sourceTemplateId'>,
): Plan {
  return { ...createPlan({ name, now, floors: plan.floors.map(copyFloor) }), sourceTemplateId };
}

export function replaceFloor(plan: Plan, floor: Floor): Plan {
  return setFloors(
    plan,
    plan.floors.map((other) => (other.id === floor.id ? floor : other)),
  );
}

/** Adds an empty top floor. A plan at the floor limit is returned unchanged. */
export function addFloor(plan: Plan): Plan {
  return insertFloor(plan, createFloor(), plan.floors.length);
}

/** Inserts the copy above the original. A plan at the floor limit is returned unchanged. */
export function duplicateFloor(plan: Plan, floorId: string): Plan {
  const index = plan.floorOrder.indexOf(floorId);
  return index < 0 ? plan : insertFloor(plan, { ...copyFloor(plan.floors[index]), name: '' }, index + 1);
}

/** The only floor of a plan is not deleted. */
export function deleteFloor(plan: Plan, floorId: string): Plan {
  return plan.floors.length > 1
    ? setFloors(
        plan,
        plan.floors.filter(({ id }) => id !== floorId),
      )
    : plan;
}

export function renameFloor(plan: Plan, floorId: string, name: string): Plan {
  return setFloors(plan, updateRecordById(plan.floors, floorId, { name: truncateName(name) }));
}

/** Floors keep their names. `targetIndex` counts from the lowest floor. */
export function reorderFloor(plan: Plan, floorId: string, targetIndex: number): Plan {
  const floor = plan.floors.find(({ id }) => id === floorId);
  if (!floor) return plan;
  const floors = plan.floors.filter((other) => other !== floor);
  floors.splice(clamp(targetIndex, 0, floors.length), 0, floor);
  return setFloors(plan, floors);
}

function truncateName(name: string): string {
  return name.trim().slice(0, MAX_NAME_LENGTH);
}

function insertFloor(plan: Plan, floor: Floor, index: number): Plan {
  if (plan.floors.length >= MAX_FLOOR_COUNT) return plan;
  const floors = [...plan.floors];
  const freeType = getFreeFloorType(plan.floors, floors[index - 1]);
  const floorAbove = floors[index];
  // A first floor that moves up becomes the second, or the tabs would read "Ground, Second, First".
  const isAboveRenumbered = floorAbove?.floorType === 'first' && freeType === 'second';
  if (isAboveRenumbered) floors[index] = { ...floorAbove, floorType: 'second' };
  floors.splice(index, 0, { ...floor, floorType: isAboveRenumbered ? 'first' : freeType });
  return setFloors(plan, floors);
}

/** Returns the first unused type above that of `floorBelow`, or else the lowest unused storey. */
function getFreeFloorType(floors: Floor[], floorBelow: Floor): FloorType {
  const typesAbove = FLOOR_TYPES.slice(FLOOR_TYPES.indexOf(floorBelow.floorType) + 1);
  const isFree = (floorType: FloorType) => floors.every((floor) => floor.floorType !== floorType);
  return [...typesAbove, ...STOREY_TYPES].find(isFree) ?? floorBelow.floorType;
}

/** Each floor's elevation is the sum of the wall heights below it. */
function setFloors(plan: Plan, floors: Floor[]): Plan {
  let elevation = 0;
  const stackedFloors = floors.map((floor) => {
    const stackedFloor = updateRecord(floor, { planId: plan.id, elevation });
    elevation += floor.wallHeight;
    return stackedFloor;
  });
  return updateRecord(plan, {
    floors: reuseArray(plan.floors, stackedFloors),
    floorOrder: reuseArray(
      plan.floorOrder,
      floors.map(({ id }) => id),
    ),
  });
}

function copyFloor(floor: Floor): Floor {
  const floorId = createId();
  const newIds = new Map([...floor.vertices, ...floor.walls].map(({ id }) => [id, createId()]));
  const getNewId = (id: string) => newIds.get(id) ?? createId();
  const copyRecord = <Item extends { id: string }>(record: Item) => ({
    ...record,
    id: getNewId(record.id),
    floorId,
  });
  const copyLink = <Link extends { id: string; startVertexId: string; endVertexId: string }>(link: Link) => ({
    ...copyRecord(link),
    startVertexId: getNewId(link.startVertexId),
    endVertexId: getNewId(link.endVertexId),
  });
  return {
    ...floor,
    id: floorId,
    vertices: floor.vertices.map(copyRecord),
    walls: floor.walls.map(copyLink),
    rooms: floor.rooms.map((room) => ({ ...copyRecord(room), vertexIds: room.vertexIds.map(getNewId) })),
    openings: floor.openings.map((opening) => ({
      ...opening,
      id: createId(),
      wallId: getNewId(opening.wallId),
    })),
    furniture: floor.furniture.map(copyRecord),
    lengthConstraints: floor.lengthConstraints.map(copyLink),
  };
}
