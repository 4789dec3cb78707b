import { settleFurniture } from '../../furniture/settleFurniture';
import { acceptEdit } from '../editResult';
import type { EditNotice, EditResult } from '../editResult';
import type { PlanNoticeCode } from '../messageCodes';
import { isConstraintSatisfied, resolveConstraints } from '../queries/constraintSpans';
import type { Floor } from '../types';
import { removeRecords, updateRecord } from './records';

/** Returns no notice for a `count` of zero. */
export function createCountNotices(code: PlanNoticeCode, count: number): EditNotice[] {
  return count > 0 ? [{ code, count }] : [];
}

/** Removes the length constraints that no longer hold. */
export function releaseBrokenConstraints(floor: Floor): Floor {
  const satisfied = new Set(
    resolveConstraints(floor)
      .filter(isConstraintSatisfied)
      .map(({ constraint }) => constraint),
  );
  return updateRecord(floor, {
    lengthConstraints: removeRecords(floor.lengthConstraints, (constraint) => !satisfied.has(constraint)),
  });
}

/** The last step of every wall edit: releases the broken constraints and moves furniture out of walls. */
export function finishWallEdit(previous: Floor, edited: Floor, notices: EditNotice[]): EditResult {
  const floor = releaseBrokenConstraints(edited);
  const releasedCount = edited.lengthConstraints.length - floor.lengthConstraints.length;
  const settled = settleFurniture(previous, floor);
  return acceptEdit(settled.floor, [
    ...notices,
    ...createCountNotices('constraintsReleased', releasedCount),
    ...settled.notices,
  ]);
}
