import type { UnknownAction } from '@reduxjs/toolkit';
import type { EditResult } from '@/domain/plan/editResult';
import type { Floor, Plan } from '@/domain/plan/types';
import { floorActivated } from './editorSlice';
import { editRedone, editUndone, floorEdited, planEdited } from './planSlice';
import type { EditKind } from './planSlice';
import { selectActiveFloor, selectOpenPlan, selectPlan } from './selectors';
import type { AppThunk } from './types';

export type FloorEdit = (floor: Floor) => EditResult;

/** Commits `edit` as one undo step. Returns null when the floor no longer exists. */
export function editFloor(floorId: string, editKind: EditKind, edit: FloorEdit): AppThunk<EditResult | null> {
  return (dispatch, getState) => {
    const floor = selectOpenPlan(getState())?.floors.find(({ id }) => id === floorId);
    if (!floor) return null;
    const result = edit(floor);
    if (result.ok && result.floor !== floor) dispatch(floorEdited({ floor: result.floor, editKind }));
    return result;
  };
}

/** Commits a change to the list of floors as one undo step, and activates a floor that it adds. */
export function editPlan(edit: (plan: Plan) => Plan): AppThunk {
  return (dispatch, getState) => {
    const plan = selectPlan(getState());
    const editedPlan = edit(plan);
    if (editedPlan === plan) return;
    dispatch(planEdited({ plan: editedPlan }));
    const addedFloorId = editedPlan.floorOrder.find((id) => !plan.floorOrder.includes(id));
    if (addedFloorId) dispatch(floorActivated(addedFloorId));
  };
}

function hasSameContents(a: Floor, b: Floor): boolean {
  return (
    a.vertices === b.vertices &&
    a.walls === b.walls &&
    a.rooms === b.rooms &&
    a.openings === b.openings &&
    a.furniture === b.furniture &&
    a.lengthConstraints === b.lengthConstraints
  );
}

/** Activates the floor that the step changed, so that no undo happens out of sight. */
function stepHistory(action: UnknownAction): AppThunk {
  return (dispatch, getState) => {
    const previousFloors = selectPlan(getState()).floors;
    dispatch(action);
    const changedFloor = selectPlan(getState()).floors.find(
      (floor) =>
        !previousFloors.some((previous) => previous.id === floor.id && hasSameContents(previous, floor)),
    );
    if (changedFloor && changedFloor !== selectActiveFloor(getState()))
      dispatch(floorActivated(changedFloor.id));
  };
}

export function undoEdit(): AppThunk {
  return stepHistory(editUndone());
}

export function redoEdit(): AppThunk {
  return stepHistory(editRedone());
}
