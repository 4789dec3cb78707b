import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { MeasurementFieldHandle } from '@/components/common/MeasurementField';
import { requestedFieldFocused } from '@/services/redux/editorSlice';
import type { EditorState } from '@/services/redux/editorSlice';
import { useAppDispatch, useAppSelector } from '@/services/redux/hooks';

/** Returns the ref of a field that takes the focus when the canvas or "Next" requests `field`. */
export function useRequestedFieldRef(
  field: NonNullable<EditorState['requestedField']>,
): RefObject<MeasurementFieldHandle | null> {
  const dispatch = useAppDispatch();
  const fieldRef = useRef<MeasurementFieldHandle>(null);
  const isRequested = useAppSelector((state) => state.editor.requestedField === field);
  useEffect(() => {
    if (!isRequested) return;
    fieldRef.current?.focus();
    dispatch(requestedFieldFocused());
  }, [dispatch, isRequested]);
  return fieldRef;
}
