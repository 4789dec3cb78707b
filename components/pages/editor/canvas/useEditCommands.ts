import { useMemo } from 'react';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import type { EditResult } from '@/domain/plan/editResult';
import { selectionChanged } from '@/services/redux/editorSlice';
import type { Selection } from '@/services/redux/editorSlice';
import { useAppDispatch } from '@/services/redux/hooks';
import type { EditKind } from '@/services/redux/planSlice';

/** The part of a tool's context that changes the store. */
export function useEditCommands() {
  const dispatch = useAppDispatch();
  const { applyEdit } = useFloorEdit();
  return useMemo(
    () => ({
      dispatch,
      select: (selection: Selection | null) => void dispatch(selectionChanged(selection)),
      commitEdit: (result: EditResult, editKind: EditKind) => applyEdit(editKind, () => result)?.ok ?? false,
    }),
    [applyEdit, dispatch],
  );
}
