import type { FurnitureErrorCode, FurnitureNoticeCode } from '../furniture/messageCodes';
import type { Point } from '../geometry/vector';
import type { PlanErrorCode, PlanNoticeCode } from './messageCodes';
import type { Floor } from './types';

type MessageValues = {
  /** Lengths in metres, interpolated into the message by name. */
  lengths?: Record<string, number>;
  count?: number;
};

/** The locked measurement that blocks a typed length. */
export type LengthConflict = {
  constraintId: string;
  roomId: string | null;
  lockedLength: number;
  /** The blocking face's length after "Change both"; null when that resolution is impossible. */
  changedLength: number | null;
  canMoveCornerOnly: boolean;
};

export type EditError = MessageValues & {
  code: PlanErrorCode | FurnitureErrorCode;
  /** Where the cause is on the plan, such as the crossing of a self-intersecting outline. */
  position?: Point;
  conflict?: LengthConflict;
};

export type EditNotice = MessageValues & { code: PlanNoticeCode | FurnitureNoticeCode };

export type EditResult = { ok: true; floor: Floor; notices: EditNotice[] } | { ok: false; error: EditError };

export function acceptEdit(floor: Floor, notices: EditNotice[] = []): EditResult {
  return { ok: true, floor, notices };
}

export function refuseEdit(error: EditError): EditResult {
  return { ok: false, error };
}
