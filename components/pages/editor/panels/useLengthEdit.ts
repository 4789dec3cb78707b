import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { setWallLength } from '@/domain/plan';
import type { Floor, LengthConflict } from '@/domain/plan';
import { useAppSelector, useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import type { RootState } from '@/services/redux/types';

type LengthRequest = Parameters<typeof setWallLength>[1];
export type ConflictResolution = NonNullable<LengthRequest['resolution']>;

/** A conflict lapses when the floor or the selection changes. */
type PendingConflict = {
  request: LengthRequest;
  conflict: LengthConflict;
  floor: Floor;
  selection: RootState['editor']['selection'];
};

/** Commits typed wall lengths, and holds a refused one while the user chooses how to resolve it. */
export function useLengthEdit() {
  const { getState } = useAppStore();
  const { tryEdit, applyEdit, describeError } = useFloorEdit();
  const floor = useAppSelector(selectActiveFloor);
  const selection = useAppSelector((state) => state.editor.selection);
  const [lastConflict, setLastConflict] = useState<PendingConflict | null>(null);
  const pendingConflict =
    lastConflict?.floor === floor && lastConflict.selection === selection ? lastConflict : null;

  /** Returns what `MeasurementField.onCommit` does. */
  function commitLength(request: LengthRequest): string | null {
    const result = tryEdit('typeWallLength', (currentFloor) => setWallLength(currentFloor, request));
    setLastConflict(null);
    if (!result || result.ok) return null;

    const { conflict } = result.error;
    // Text that is committed as the selection changes has no panel left to offer the choices in.
    if (!conflict || getState().editor.selection !== selection) return describeError(result.error);
    Keyboard.dismiss();
    setLastConflict({ request, conflict, selection, floor: selectActiveFloor(getState()) });
    return '';
  }

  /** A null `resolution` keeps the plan as it is. */
  function resolveConflict(resolution: ConflictResolution | null): void {
    setLastConflict(null);
    if (!pendingConflict || !resolution) return;
    applyEdit('typeWallLength', (currentFloor) =>
      setWallLength(currentFloor, { ...pendingConflict.request, resolution }),
    );
  }

  return { commitLength, pendingConflict, resolveConflict };
}
