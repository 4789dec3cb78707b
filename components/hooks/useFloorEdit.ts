import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/common/toast';
import type { EditError, EditResult } from '@/domain/plan/editResult';
import { getErrorMessage, getNoticeMessage } from '@/services/localization/editMessages';
import { editFloor, undoEdit } from '@/services/redux/editThunks';
import type { FloorEdit } from '@/services/redux/editThunks';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';
import type { EditKind } from '@/services/redux/planSlice';
import { selectActiveFloor } from '@/services/redux/selectors';
import { useLanguage } from './useFormatters';
import { useUndoToast } from './useUndoToast';

type EditOptions = {
  /** Shown with an Undo button when the edit succeeds, before the edit's own notices. */
  message?: string;
  /** Defaults to the active floor. */
  floorId?: string;
};

/** A field commits as it unmounts, also when its record has just been deleted. That needs no message. */
const DELETED_RECORD_CODES: EditError['code'][] = ['selectionNotFound', 'furnitureNotFound'];

/** Commits edits of a floor as undo steps. Notices appear in a toast with an Undo button. */
export function useFloorEdit() {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const activeFloorId = useAppSelector((state) => selectActiveFloor(state).id);

  return useMemo(() => {
    const describeError = (error: EditError) => getErrorMessage(error, t, language);

    /** Leaves an error to the caller. Returns null when the floor or the edited record no longer exists. */
    function tryEdit(editKind: EditKind, edit: FloorEdit, options: EditOptions = {}): EditResult | null {
      const result = dispatch(editFloor(options.floorId ?? activeFloorId, editKind, edit));
      if (!result) return null;
      if (!result.ok) return DELETED_RECORD_CODES.includes(result.error.code) ? null : result;
      const noticeMessages = result.notices.map((notice) => getNoticeMessage(notice, t, language));
      const message = [...new Set([options.message, ...noticeMessages])].filter(Boolean).join(' ');
      if (message) showUndoToast(message, () => dispatch(undoEdit()));
      return result;
    }

    /** Shows an error in a toast. */
    function applyEdit(editKind: EditKind, edit: FloorEdit, options?: EditOptions): EditResult | null {
      const result = tryEdit(editKind, edit, options);
      if (result && !result.ok) showToast({ message: describeError(result.error), tone: 'error' });
      return result;
    }

    /** Returns the error message or null, as `MeasurementField.onCommit` does. */
    function applyFieldEdit(editKind: EditKind, edit: FloorEdit, options?: EditOptions): string | null {
      const result = tryEdit(editKind, edit, options);
      return result && !result.ok ? describeError(result.error) : null;
    }

    return { tryEdit, applyEdit, applyFieldEdit, describeError };
  }, [activeFloorId, dispatch, language, showUndoToast, t]);
}
