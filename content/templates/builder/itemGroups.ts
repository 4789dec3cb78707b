import type { FurnitureItem } from '@/domain/furniture/types';
import { rotateVector } from '@/domain/geometry/angle';
import { addVectors } from '@/domain/geometry/vector';
import { createFurnitureItem, getCatalogEntry } from '../../catalog';
import type { ItemDefinition, ItemReference, SeatsDefinition } from './definitions';
import { TINTS } from './tints';

export type Pose = Pick<FurnitureItem, 'x' | 'y' | 'rotationDeg'>;
/** The pose is relative to the centre of the host item, whose front faces +y. */
type Companion = Pose & { reference: ItemReference };

/** Metres. */
const ADJACENT_GAP = 0.03;
const LEGROOM = 0.35;
/** From the back of a sofa or a bed to the edge of its rug. */
const RUG_SETBACK = 0.8;
/** How far a seat is pushed under its table. */
const SEAT_OVERLAP = 0.1;
/** Keeps the outer chairs clear of the table's legs. */
const SEAT_ROW_RATIO = 0.88;

export function resolveReference(reference: ItemReference): ItemDefinition {
  return typeof reference === 'string' ? { id: reference } : reference;
}

export function getItemSize(reference: ItemReference): Pick<FurnitureItem, 'width' | 'depth' | 'height'> {
  const { id, width, depth, height } = resolveReference(reference);
  const { defaultW, defaultD, defaultH } = getCatalogEntry(id);
  return { width: width ?? defaultW, depth: depth ?? defaultD, height: height ?? defaultH };
}

/** Returns the centres of `count` equal parts of `length`, measured from its middle. */
function distributeEvenly(length: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
}

function getSeatPoses({ width, depth }: FurnitureItem, seats: SeatsDefinition): Pose[] {
  const { count = 1, layout = 'front' } = seats;
  const distance = (depth + getItemSize(seats).depth) / 2 - SEAT_OVERLAP;
  const getRow = (seatCount: number, y: number) =>
    distributeEvenly(width * SEAT_ROW_RATIO, seatCount).map((x) => ({ x, y, rotationDeg: y > 0 ? 180 : 0 }));
  switch (layout) {
    case 'front':
      return getRow(count, distance);
    case 'back':
      return getRow(count, -distance);
    case 'sides':
      return [...getRow(count / 2, distance), ...getRow(count / 2, -distance)];
    case 'around':
      return distributeEvenly(360, count).map((rotationDeg) => ({
        ...rotateVector({ x: 0, y: -distance }, rotationDeg),
        rotationDeg,
      }));
  }
}

function getCompanions(host: FurnitureItem, definition: ItemDefinition): Companion[] {
  const { top = [], above, beside, front, rug, seats } = definition;
  const companions: Companion[] = [];
  const addCompanion = (reference: ItemReference, x: number, y: number) =>
    companions.push({ reference, x, y, rotationDeg: 0 });
  const getBackAlignedY = (reference: ItemReference) => (getItemSize(reference).depth - host.depth) / 2;
  const getEntry = (reference: ItemReference) => getCatalogEntry(resolveReference(reference).id);

  distributeEvenly(host.width, top.length).forEach((x, index) => addCompanion(top[index], x, 0));
  if (above) addCompanion(above, 0, getEntry(above).mount === 'ceiling' ? 0 : getBackAlignedY(above));
  if (beside) {
    const distance = (host.width + getItemSize(beside).width) / 2 + ADJACENT_GAP;
    [-distance, distance].forEach((x) => addCompanion(beside, x, getBackAlignedY(beside)));
  }
  if (front) {
    const gap = getEntry(front).overlapGroup === 'table' ? LEGROOM : ADJACENT_GAP;
    addCompanion(front, 0, (host.depth + getItemSize(front).depth) / 2 + gap);
  }
  if (rug) addCompanion(rug, 0, host.overlapGroup === 'table' ? 0 : getBackAlignedY(rug) + RUG_SETBACK);
  if (seats) getSeatPoses(host, seats).forEach((pose) => companions.push({ reference: seats, ...pose }));
  return companions;
}

function toFloorPose(host: Pose, { x, y, rotationDeg }: Pose): Pose {
  const center = addVectors(host, rotateVector({ x, y }, host.rotationDeg));
  return { ...center, rotationDeg: host.rotationDeg + rotationDeg };
}

/** Returns the item at `pose`, followed by its companions. */
export function createItemGroup(reference: ItemReference, pose: Pose, floorId: string): FurnitureItem[] {
  const definition = resolveReference(reference);
  const entry = getCatalogEntry(definition.id);
  const host: FurnitureItem = {
    ...createFurnitureItem(entry, { floorId, x: pose.x, y: pose.y }),
    ...getItemSize(definition),
    rotationDeg: pose.rotationDeg,
    tint: definition.tint ? TINTS[definition.tint] : null,
    elevation: definition.elevation ?? entry.defaultElevation,
  };
  const companions = getCompanions(host, definition).flatMap((companion) =>
    createItemGroup(companion.reference, toFloorPose(host, companion), floorId),
  );
  return [host, ...companions];
}
