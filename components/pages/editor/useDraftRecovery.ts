import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '@/components/hooks/useUndoToast';
import { draftChanged, selectDraftOutline, selectHasDraft } from '@/services/redux/draftSlice';
import { floorActivated, toolChosen } from '@/services/redux/editorSlice';
import { useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor, selectOpenPlan } from '@/services/redux/selectors';
import type { RootState } from '@/services/redux/types';

/** True when a draft with at least one edge ended without changing its floor. */
function isDraftDiscarded(previousState: RootState, state: RootState): boolean {
  if (selectHasDraft(state) || selectDraftOutline(previousState).points.length < 2) return false;
  return selectOpenPlan(state)?.floors.includes(selectActiveFloor(previousState)) ?? false;
}

/** A draft is outside the undo history. Offers to restore one that Cancel, Back or a floor change ended. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();

  useEffect(() => {
    let latestState = store.getState();
    return store.subscribe(() => {
      const previousState = latestState;
      latestState = store.getState();
      if (!isDraftDiscarded(previousState, latestState)) return;
      showUndoToast(t('canvas.draft.discarded'), () => {
        store.dispatch(floorActivated(selectActiveFloor(previousState).id));
        store.dispatch(toolChosen(previousState.editor.tool));
        store.dispatch(draftChanged(selectDraftOutline(previousState)));
      });
    });
  }, [showUndoToast, store, t]);
}
