import { useIsFocused } from '@react-navigation/native';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { draftCancelled, selectHasDraft } from '@/services/redux/draftSlice';
import { toolChosen } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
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

/** Android's Back ends a draft, then a selection or a tool, before it leaves the editor. */
export function useEditorBackHandler(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasDraft = useAppSelector(selectHasDraft);
  const hasMode = useAppSelector(
    (state) => state.sheet === null && (state.editor.tool !== 'select' || selectSelection(state) !== null),
  );
  useBackHandler(isFocused && hasMode, () => dispatch(hasDraft ? draftCancelled() : toolChosen('select')));
}
