import { expandBounds, getBounds } from '@/domain/geometry/bounds';
import { EPSILON } from '@/domain/geometry/vector';
import { cropFloor, findFloorDefect } from '@/domain/plan';
import type { Floor } from '@/domain/plan';
import { toPlanPoint } from '@/rendering/drawing/viewTransform';
import type { PlanToolContext } from './planToolContext';

/** A floor with fewer walls is fast enough to preview whole. */
const MIN_CROPPED_WALL_COUNT = 80;
/** Metres beyond the canvas, so that the cropped floor's own outer walls stay out of sight. */
const CROP_MARGIN = 0.5;
/** Metres beyond the finger that one check of the whole floor covers. */
const LOOKAHEAD_DISTANCE = 1;

function cropToCanvas({ floor, transform, canvasSize }: PlanToolContext): Floor {
  if (floor.walls.length < MIN_CROPPED_WALL_COUNT) return floor;
  const corners = [
    { x: 0, y: 0 },
    { x: canvasSize.width, y: canvasSize.height },
  ];
  const bounds = getBounds(corners.map((corner) => toPlanPoint(corner, transform)));
  const croppedFloor = cropFloor(floor, expandBounds(bounds, CROP_MARGIN));
  // The kept walls can enclose a room that was left out.
  return findFloorDefect(croppedFloor) ? floor : croppedFloor;
}

/**
 * Returns a function that selects the floor on which to preview a wall moved by `distance`. A large floor is
 * cropped to the canvas, within the distances that the whole floor is known to allow, so that a room out of
 * sight still stops the wall. `measureReach` returns how far the wall really moves on the whole floor.
 */
export function createPreviewFloorSelector(
  context: PlanToolContext,
  measureReach: (distance: number) => number,
): (distance: number) => Floor {
  const { floor } = context;
  const croppedFloor = cropToCanvas(context);
  const reachBySign = new Map<number, { distance: number; isLimit: boolean }>();

  return (distance) => {
    if (croppedFloor === floor) return floor;
    const sign = distance < 0 ? -1 : 1;
    let reach = reachBySign.get(sign);
    if (!reach || (Math.abs(distance) > reach.distance && !reach.isLimit)) {
      const probeDistance = Math.abs(distance) + LOOKAHEAD_DISTANCE;
      const reachedDistance = Math.abs(measureReach(sign * probeDistance));
      reach = { distance: reachedDistance, isLimit: reachedDistance < probeDistance - EPSILON };
      reachBySign.set(sign, reach);
    }
    return Math.abs(distance) <= reach.distance ? croppedFloor : floor;
  };
}
