import { selectHasDraft } from '@/services/redux/draftSlice';
import { selectSelection } from '@/services/redux/selectors';
import type { RootState } from '@/services/redux/types';

/** A draft's or a selected object's panel takes the toolbar's space. A room's panel leaves it. */
export function selectIsEditingObject(state: RootState): boolean {
  const selection = selectSelection(state);
  return selectHasDraft(state) || (selection !== null && selection.kind !== 'room');
}

/** Identifies what the panel shows. */
export function selectPanelKey(state: RootState): string {
  return selectHasDraft(state) ? 'draft' : (selectSelection(state)?.kind ?? 'rooms');
}
