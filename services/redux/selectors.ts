import { createSelector } from '@reduxjs/toolkit';
import { getDefaultMovingEnd, getWallFaces } from '@/domain/plan';
import type { WallFace } from '@/domain/plan/measurementTypes';
import type { Floor, Plan, SegmentEnd } from '@/domain/plan/types';
import type { Selection } from './editorSlice';
import { findOpenPlan } from './planSlice';
import type { RootState } from './rootReducer';
import { TUTORIAL_KEYS, TUTORIAL_TASKS } from './tutorialTasks';
import type { TutorialTaskId } from './tutorialTasks';

export function selectOpenPlan(state: RootState): Plan | null {
  return findOpenPlan(state.plan);
}

export const selectPlansByRecency = createSelector([(state: RootState) => state.plan.plans], (plans) =>
  [...plans].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
);

export function getEntranceFloor(plan: Plan): Floor {
  return plan.floors.find((floor) => floor.floorType === 'ground') ?? plan.floors[0];
}

/** For the screens of an open plan. Throws when no plan is open. */
export function selectPlan(state: RootState): Plan {
  const plan = selectOpenPlan(state);
  if (!plan) throw new Error(`No plan matches openPlanId ${state.plan.openPlanId}`);
  return plan;
}

export function selectActiveFloor(state: RootState): Floor {
  const plan = selectPlan(state);
  return plan.floors.find((floor) => floor.id === state.editor.activeFloorId) ?? getEntranceFloor(plan);
}

export function selectFloorBelow(state: RootState): Floor | null {
  const { floors } = selectPlan(state);
  return floors[floors.indexOf(selectActiveFloor(state)) - 1] ?? null;
}

function isSelectionOnFloor(selection: Selection, floor: Floor): boolean {
  switch (selection.kind) {
    case 'room':
      return floor.rooms.some((room) => room.id === selection.roomId);
    case 'face':
      return getWallFaces(floor).some((face) => face.id === selection.faceId);
    case 'opening':
      return floor.openings.some((opening) => opening.id === selection.openingId);
    case 'furniture':
      return floor.furniture.some((item) => item.id === selection.itemId);
  }
}

/** Null once an edit or an undo has removed the selected record. */
export const selectSelection = createSelector(
  [(state: RootState) => state.editor.selection, selectActiveFloor],
  (selection, floor) => (selection && isSelectionOnFloor(selection, floor) ? selection : null),
);

export const selectSelectedFace = createSelector(
  [selectSelection, selectActiveFloor],
  (selection, floor): WallFace | null =>
    selection?.kind === 'face'
      ? (getWallFaces(floor).find(({ id }) => id === selection.faceId) ?? null)
      : null,
);

export function selectMovingEnd(state: RootState): SegmentEnd | null {
  const face = selectSelectedFace(state);
  return face && (state.editor.movingEnd ?? getDefaultMovingEnd(face));
}

export function selectCanUndo(state: RootState): boolean {
  return state.plan.past.length > 0;
}

export function selectCanRedo(state: RootState): boolean {
  return state.plan.future.length > 0;
}

/** The result of `Entitlements.isPremium()`, read at start-up. */
export function selectIsPremium(state: RootState): boolean {
  return state.storage.isPremium;
}

export function selectIsNextTutorialTask({ settings }: RootState, taskId: TutorialTaskId): boolean {
  return (
    settings.isTutorialVisible &&
    TUTORIAL_KEYS.some((key) => TUTORIAL_TASKS[key][settings[key].indexOf(false)]?.id === taskId)
  );
}
