import { useIsFocused } from '@react-navigation/native';
import { useBackHandler } from '@/components/hooks/useBackHandler';
import { draftCancelled, selectHasDraft } from '@/services/redux/draftSlice';
import { toolChosen } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import { selectSelection } from '@/services/redux/selectors';

/**
 * Android's Back ends a draft, then a selection or a tool, before it leaves the editor. As a component, it
 * keeps changes of focus and mode from rendering the whole page.
 */
export function EditorBackHandler() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasDraft = useAppSelector(selectHasDraft);
  const hasMode = useAppSelector(
    (state) => state.sheet === null && (state.editor.tool !== 'select' || selectSelection(state) !== null),
  );
  useBackHandler(isFocused && hasMode, () => dispatch(hasDraft ? draftCancelled() : toolChosen('select')));
  return null;
}
