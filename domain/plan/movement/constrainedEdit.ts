import { WALL_LENGTH_RANGE } from '@/constants/limits';
import { refuseEdit } from '../editResult';
import type { EditError, EditNotice, EditResult, LengthConflict } from '../editResult';
import { isConstraintSatisfied, isSingleFace, resolveConstraints } from '../queries/constraintSpans';
import type { ResolvedConstraint } from '../queries/constraintSpans';
import type { Floor } from '../types';
import { applyModel, getViolationError } from './applyModel';
import type { Division } from './continuity';
import { isShrinkLimit, propagate } from './propagation';
import type { Propagation } from './propagation';
import type { ShrinkRules } from './requirements';

/** A strategy with `maxChange` applies only when the typed value changes by less than that. */
export type Strategy = ShrinkRules & { divisions: Division[]; maxChange?: number };

/** `blockingId` is the length constraint whose release is most likely to allow the edit. */
export type Attempt =
  | { ok: true; floor: Floor; notices: EditNotice[]; dividesLockedFace?: boolean }
  | { ok: false; error: EditError; blockingId?: string; involvesShrinking?: boolean };

/** Tries an edit that holds `constraints`. */
export type TryEdit = (constraints: ResolvedConstraint[]) => Attempt;

const KEEP_SIZE: ShrinkRules = { heldLength: 'initial', allowsStepRemoval: false };
const SHRINK: ShrinkRules = { heldLength: 'minimum', allowsStepRemoval: false };

/** From the strategy that changes the plan least. Whole walls move before any is divided. */
const STRATEGIES: Strategy[] = [
  { ...KEEP_SIZE, divisions: [] },
  { ...SHRINK, divisions: [] },
  { ...SHRINK, divisions: [], allowsStepRemoval: true },
  { ...KEEP_SIZE, divisions: ['ownLine'] },
  // A step of a few centimetres is better on an outer wall than in the middle of another room's face.
  { ...KEEP_SIZE, divisions: ['ownLine', 'parallelLines'], maxChange: WALL_LENGTH_RANGE.min },
  { ...KEEP_SIZE, divisions: ['ownLine', 'ownFace'] },
  { ...KEEP_SIZE, divisions: ['ownLine', 'parallelLines'] },
  { ...KEEP_SIZE, divisions: ['ownLine', 'ownFace', 'parallelLines'] },
  { ...SHRINK, divisions: ['ownLine', 'ownFace', 'parallelLines'] },
];

const MAX_RELEASED_COUNT = 4;

/**
 * Returns the first success that keeps every locked face straight, or else the first success, or else the
 * last conflict, which names the lock nearest to the edit.
 */
export function tryStrategies(change: number, tryStrategy: (strategy: Strategy) => Attempt): Attempt {
  let attempt = tryStrategy(STRATEGIES[0]);
  let involvesShrinking = !attempt.ok && attempt.involvesShrinking;
  for (const strategy of STRATEGIES.slice(1)) {
    if (isFinal(attempt)) break;
    if (Math.abs(change) >= (strategy.maxChange ?? Infinity)) continue;
    // The shrink rules make no difference unless a face became too short.
    if (strategy.heldLength === 'minimum' && !involvesShrinking) continue;
    const next = tryStrategy(strategy);
    involvesShrinking ||= !next.ok && next.involvesShrinking;
    if (attempt.ok ? isFinal(next) : next.ok || next.blockingId) attempt = next;
  }
  return attempt;
}

function isFinal(attempt: Attempt): boolean {
  return attempt.ok && !attempt.dividesLockedFace;
}

/** Propagates the movement that the model has so far, and checks the constraints on the resulting floor. */
export function completeAttempt(propagation: Propagation): Attempt {
  const violated = propagate(propagation);
  if (violated) {
    const requirements = [...propagation.enforced, violated];
    const constraintIds = requirements.flatMap((requirement) =>
      requirement.kind === 'length' && requirement.constraint ? requirement.constraint.id : [],
    );
    const error: EditError =
      violated.kind === 'length' ? { code: 'lengthConflict' } : getViolationError(violated);
    return {
      ok: false,
      error,
      blockingId: constraintIds.pop(),
      involvesShrinking: requirements.some(isShrinkLimit),
    };
  }
  const result = applyModel(propagation.model);
  if (!result.ok) return { ...result, involvesShrinking: propagation.enforced.some(isShrinkLimit) };
  return checkConstraints(result, propagation.rules.constraints);
}

function checkConstraints(attempt: Attempt & { ok: true }, constraints: ResolvedConstraint[]): Attempt {
  const heldById = new Map(
    resolveConstraints(attempt.floor)
      .filter(isConstraintSatisfied)
      .map((resolved) => [resolved.constraint.id, resolved]),
  );
  let dividesLockedFace = false;
  for (const previous of constraints) {
    const held = heldById.get(previous.constraint.id);
    if (!held) return { ok: false, error: { code: 'lengthConflict' }, blockingId: previous.constraint.id };
    dividesLockedFace ||= isSingleFace(previous) && !isSingleFace(held);
  }
  return { ...attempt, dividesLockedFace };
}

/** Retries without one blocking constraint after another. The floor keeps them, broken, for the caller. */
export function tryReleasingConstraints(
  tryEdit: TryEdit,
  constraints: ResolvedConstraint[],
  firstAttempt: Attempt,
): Attempt {
  let attempt = firstAttempt;
  let heldConstraints = constraints;
  for (
    let releasedCount = 0;
    releasedCount < MAX_RELEASED_COUNT && !attempt.ok && attempt.blockingId;
    releasedCount++
  ) {
    const { blockingId } = attempt;
    heldConstraints = heldConstraints.filter(({ constraint }) => constraint.id !== blockingId);
    attempt = tryEdit(heldConstraints);
  }
  return attempt;
}

/** Returns the error for a failed `attempt`: a conflict when a locked length is what blocks it. */
export function refuseAttempt(
  floor: Floor,
  attempt: Attempt & { ok: false },
  releasingAttempt: Attempt,
  canMoveCornerOnly: boolean,
): EditResult {
  const blocking = resolveConstraints(floor).find(({ constraint }) => constraint.id === attempt.blockingId);
  if (!blocking) return refuseEdit(attempt.error);
  if (!releasingAttempt.ok && !canMoveCornerOnly && releasingAttempt.error.code !== 'lengthConflict') {
    return refuseEdit(releasingAttempt.error);
  }
  const { id, length } = blocking.constraint;
  const conflict: LengthConflict = {
    constraintId: id,
    roomId: blocking.first.face.roomId,
    lockedLength: length,
    changedLength: releasingAttempt.ok ? measureConstraint(releasingAttempt.floor, id) : null,
    canMoveCornerOnly,
  };
  return refuseEdit({ code: 'lengthConflict', lengths: { lockedLength: length }, conflict });
}

function measureConstraint(floor: Floor, constraintId: string): number | null {
  return (
    resolveConstraints(floor).find(({ constraint }) => constraint.id === constraintId)?.measuredLength ?? null
  );
}
