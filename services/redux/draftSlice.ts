import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { EditError } from '@/domain/plan/editResult';
import type { Outline } from '@/domain/plan/snapping/alignOutline';
import {
  floorActivated,
  joineryStyleChosen,
  selectionChanged,
  selectionFramed,
  toolChosen,
} from './editorSlice';
import { floorEdited, planOpened } from './planSlice';

/** The free-shape room or wall chain being drawn. It joins the floor, as one undo step, when it is finished. */
type DraftState = {
  outline: Outline;
  /** Why the last attempt to finish was refused. Cleared by the next change. */
  error: EditError | null;
  /** Incremented to make the panel commit a typed length without closing the keyboard. */
  commitRequestCount: number;
};

const initialState: DraftState = {
  outline: { points: [], lockedEdgeIndices: [] },
  error: null,
  commitRequestCount: 0,
};

const endsDraft = isAnyOf(
  floorActivated,
  floorEdited,
  joineryStyleChosen,
  planOpened,
  selectionChanged,
  selectionFramed,
  toolChosen,
);

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged(state, action: PayloadAction<Outline>) {
      state.outline = action.payload;
      state.error = null;
    },
    draftPointUndone(state) {
      const { outline } = state;
      outline.points.pop();
      outline.lockedEdgeIndices = outline.lockedEdgeIndices.filter(
        (index) => index < outline.points.length - 1,
      );
      state.error = null;
    },
    draftRefused(state, action: PayloadAction<EditError>) {
      state.error = action.payload;
    },
    draftLengthCommitRequested(state) {
      state.commitRequestCount += 1;
    },
    draftCancelled: () => initialState,
  },
  extraReducers: (builder) => builder.addMatcher(endsDraft, () => initialState),
  selectors: {
    selectDraftOutline: (state) => state.outline,
    selectDraftError: (state) => state.error,
    selectHasDraft: (state) => state.outline.points.length > 0,
  },
});

export const { draftChanged, draftPointUndone, draftRefused, draftLengthCommitRequested, draftCancelled } =
  draftSlice.actions;
export const { selectDraftOutline, selectDraftError, selectHasDraft } = draftSlice.selectors;
