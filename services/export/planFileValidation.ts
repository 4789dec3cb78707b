import {
  FURNITURE_SIZE_RANGE,
  MAX_DISTANCE_FROM_ORIGIN,
  MAX_FLOOR_COUNT,
  MAX_FURNITURE_COUNT,
  MAX_NAME_LENGTH,
  MAX_WALL_COUNT,
  WALL_HEIGHT_RANGE,
  WALL_THICKNESS_RANGE,
} from '@/constants/limits';
import type { NumberRange } from '@/constants/limits';
import { findCatalogEntry } from '@/content/catalog';
import { joineryStyles } from '@/content/joinery';
import { floorMaterials, wallMaterials } from '@/content/materials';
import type { FurnitureItem } from '@/domain/furniture/types';
import { EPSILON } from '@/domain/geometry/vector';
import type { Point } from '@/domain/geometry/vector';
import { findFloorDefect } from '@/domain/plan';
import type { Floor, Opening, Plan, Room, Wall } from '@/domain/plan/types';
import { sumValues } from '@/utils/numbers';

/** Each function returns the path of the first invalid value, or null. */
type Defect = string | null;

/** Returns the name of the first failed check. */
function findFailedCheck(checks: Record<string, boolean>): Defect {
  return Object.keys(checks).find((name) => !checks[name]) ?? null;
}

function findRecordDefect<Item extends { id: string }>(
  arrayName: string,
  records: Item[],
  findDefect: (record: Item, index: number) => Defect,
): Defect {
  const ids = new Set<string>();
  for (const [index, record] of records.entries()) {
    const defect = ids.has(record.id) ? 'id' : findDefect(record, index);
    if (defect) return `${arrayName}.${index}.${defect}`;
    ids.add(record.id);
  }
  return null;
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min - EPSILON && value <= max + EPSILON;
}

function isWithinPlanArea({ x, y }: Point): boolean {
  return Math.max(Math.abs(x), Math.abs(y)) <= MAX_DISTANCE_FROM_ORIGIN + EPSILON;
}

function hasId(records: { id: string }[], id: string): boolean {
  return records.some((record) => record.id === id);
}

function findWallDefect(wall: Wall, floor: Floor): Defect {
  return findFailedCheck({
    floorId: wall.floorId === floor.id,
    thickness: isInRange(wall.thickness, WALL_THICKNESS_RANGE),
    materialInside: hasId(wallMaterials, wall.materialInside),
    materialOutside: hasId(wallMaterials, wall.materialOutside),
  });
}

function findRoomDefect(room: Room, floor: Floor): Defect {
  return findFailedCheck({
    floorId: room.floorId === floor.id,
    name: room.name.length <= MAX_NAME_LENGTH,
    floorMaterial: hasId(floorMaterials, room.floorMaterial),
  });
}

function findOpeningDefect(opening: Opening, floor: Floor): Defect {
  return findFailedCheck({
    styleId: joineryStyles.some(({ id, kind }) => id === opening.styleId && kind === opening.kind),
    width: opening.width > 0,
    sillHeight: opening.sillHeight >= 0,
    height: opening.height > 0 && opening.sillHeight + opening.height <= floor.wallHeight + EPSILON,
  });
}

function findItemDefect(item: FurnitureItem, floor: Floor): Defect {
  return findFailedCheck({
    floorId: item.floorId === floor.id,
    catalogId: findCatalogEntry(item.catalogId) !== undefined,
    position: isWithinPlanArea(item),
    width: isInRange(item.width, FURNITURE_SIZE_RANGE),
    depth: isInRange(item.depth, FURNITURE_SIZE_RANGE),
    height: isInRange(item.height, FURNITURE_SIZE_RANGE),
    elevation: isInRange(item.elevation, { min: 0, max: WALL_HEIGHT_RANGE.max }),
  });
}

/** The counts and ranges come first: they bound the work of the geometric checks. */
function findFloorRecordDefect(floor: Floor, floorIndex: number, plan: Plan): Defect {
  const elevation = sumValues(plan.floors.slice(0, floorIndex).map(({ wallHeight }) => wallHeight));
  return (
    findFailedCheck({
      planId: floor.planId === plan.id,
      name: floor.name.length <= MAX_NAME_LENGTH,
      wallHeight: isInRange(floor.wallHeight, WALL_HEIGHT_RANGE),
      elevation: Math.abs(floor.elevation - elevation) < EPSILON,
      walls: floor.walls.length <= MAX_WALL_COUNT,
      furniture: floor.furniture.length <= MAX_FURNITURE_COUNT,
    }) ??
    findRecordDefect('vertices', floor.vertices, (vertex) =>
      findFailedCheck({ floorId: vertex.floorId === floor.id, position: isWithinPlanArea(vertex) }),
    ) ??
    findRecordDefect('walls', floor.walls, (wall) => findWallDefect(wall, floor)) ??
    findRecordDefect('rooms', floor.rooms, (room) => findRoomDefect(room, floor)) ??
    findRecordDefect('openings', floor.openings, (opening) => findOpeningDefect(opening, floor)) ??
    findRecordDefect('furniture', floor.furniture, (item) => findItemDefect(item, floor)) ??
    findRecordDefect('lengthConstraints', floor.lengthConstraints, (constraint) =>
      findFailedCheck({ floorId: constraint.floorId === floor.id }),
    ) ??
    findFloorDefect(floor)
  );
}

/** Checks what the schema cannot: limits, references, bundled ids and geometry. */
export function findPlanDefect(plan: Plan): Defect {
  return (
    findFailedCheck({
      name: plan.name.trim() !== '' && plan.name.length <= MAX_NAME_LENGTH,
      floors: plan.floors.length <= MAX_FLOOR_COUNT,
      floorOrder:
        plan.floorOrder.length === plan.floors.length &&
        plan.floors.every(({ id }, index) => id === plan.floorOrder[index]),
    }) ?? findRecordDefect('floors', plan.floors, (floor, index) => findFloorRecordDefect(floor, index, plan))
  );
}
