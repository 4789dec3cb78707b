import { findFurnitureItem, getFootprint, getFootprintBox, getSwingPoint } from '@/domain/furniture';
import type { FitWarning, FurnitureItem } from '@/domain/furniture/types';
import { getUnitVector } from '@/domain/geometry/angle';
import { getBounds } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/bounds';
import { intersectBoxes } from '@/domain/geometry/orientedBox';
import type { Point } from '@/domain/geometry/vector';
import { getOpeningShapes } from '@/domain/plan';
import type { DoorSwing } from '@/domain/plan/measurementTypes';
import type { Floor } from '@/domain/plan/types';
import { memoizeByIdentity } from '@/utils/memoize';

/** The area of the plan that a warning is about. */
export type WarningMark = { key: string; warning: FitWarning; rings: Point[][]; bounds: Bounds };

const ARC_STEP_DEG = 7.5;
const ARC_POINT_COUNT = 90 / ARC_STEP_DEG + 1;

export function getWarningKey({ kind, itemId, openingId, otherItemId }: FitWarning): string {
  return `${kind} ${itemId} ${openingId ?? otherItemId ?? ''}`;
}

export function isErrorWarning({ kind }: Pick<FitWarning, 'kind'>): boolean {
  return kind === 'doesNotFit' || kind === 'tooTall';
}

/** `item` is the subject of `warning`, and may be a preview. */
export function createWarningMark(floor: Floor, warning: FitWarning, item: FurnitureItem): WarningMark {
  const rings = getWarningRings(floor, warning, item);
  return { key: getWarningKey(warning), warning, rings, bounds: getBounds(rings.flat()) };
}

function getWarningRings(
  floor: Floor,
  { openingId, otherItemId }: FitWarning,
  item: FurnitureItem,
): Point[][] {
  const door = openingId && getOpeningShapes(floor).find(({ opening }) => opening.id === openingId);
  if (door) return getSwingRings(door.swings);
  const otherItem = otherItemId && findFurnitureItem(floor, otherItemId);
  if (otherItem) return [intersectBoxes(getFootprintBox(item), getFootprintBox(otherItem))];
  return [getFootprint(item)];
}

const getSwingRings = memoizeByIdentity((swings: DoorSwing[]) => swings.map(getSwingRing));

function getSwingRing(swing: DoorSwing): Point[] {
  const arc = Array.from({ length: ARC_POINT_COUNT }, (_, index) => {
    const { x, y } = getUnitVector(index * ARC_STEP_DEG);
    return getSwingPoint(swing, x, y);
  });
  return [swing.hinge, ...arc];
}
