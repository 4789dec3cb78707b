import { MAX_DISTANCE_FROM_ORIGIN } from '@/constants/limits';
import { finishWallEdit, releaseBrokenConstraints } from '../editing/finishEdit';
import { acceptEdit, refuseEdit } from '../editResult';
import type { EditResult } from '../editResult';
import type { Floor } from '../types';
import { applyModel, getViolationError } from './applyModel';
import type { LineModel } from './lineModel';
import { createPropagation, propagate } from './propagation';
import type { Propagation } from './propagation';

/** A preview leaves furniture where it is and has no notices, which makes it cheap enough for every frame. */
export type DragOptions = { isPreview?: boolean };

export type DragLimit = { distance: number; result: EditResult };

const MAX_DRAG_DISTANCE = 2 * MAX_DISTANCE_FROM_ORIGIN;

/** Drags release the locked lengths that they break, and stop where a face would become too short. */
export function createDragPropagation(model: LineModel): Propagation {
  return createPropagation(model, {
    constraints: [],
    pivoting: 'preferred',
    carriesWalls: false,
    maxDisplacement: Infinity,
    heldLength: 'minimum',
    allowsStepRemoval: true,
  });
}

export function applyDrag(propagation: Propagation): EditResult {
  propagation.enforced = [];
  propagation.variables = [];
  const violated = propagate(propagation);
  return violated ? refuseEdit(getViolationError(violated)) : applyModel(propagation.model);
}

/** Bisects for the largest multiple of `resolution` that `tryDistance` accepts. It refuses `blockedDistance`. */
export function findDragLimit(
  floor: Floor,
  tryDistance: (distance: number) => EditResult,
  blockedDistance: number,
  resolution: number,
): DragLimit {
  let limit: DragLimit = { distance: 0, result: acceptEdit(floor) };
  let acceptedStepCount = 0;
  let refusedStepCount = Math.ceil(Math.min(blockedDistance, MAX_DRAG_DISTANCE) / resolution);
  while (refusedStepCount - acceptedStepCount > 1) {
    const stepCount = Math.floor((acceptedStepCount + refusedStepCount) / 2);
    const result = tryDistance(stepCount * resolution);
    if (result.ok) {
      acceptedStepCount = stepCount;
      limit = { distance: stepCount * resolution, result };
    } else {
      refusedStepCount = stepCount;
    }
  }
  return limit;
}

export function finishDrag(floor: Floor, result: EditResult, { isPreview }: DragOptions): EditResult {
  if (!result.ok) return result;
  return isPreview
    ? acceptEdit(releaseBrokenConstraints(result.floor))
    : finishWallEdit(floor, result.floor, result.notices);
}
