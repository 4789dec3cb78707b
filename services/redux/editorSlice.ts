import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Bounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/vector';
import type { SegmentEnd } from '@/domain/plan/types';
import { planOpened } from './planSlice';

export type EditorTool = 'select' | 'rectangleRoom' | 'freeRoom' | 'wall' | 'opening';

export type Selection =
  | { kind: 'room'; roomId: string }
  /** `position` is the tapped point, where "Split" divides the face. */
  | { kind: 'face'; faceId: string; position?: Point }
  | { kind: 'opening'; openingId: string }
  /** `position` is the tapped point, where another tap selects the item beneath. */
  | { kind: 'furniture'; itemId: string; position?: Point };

export type EditorState = {
  /** Null, or the id of a deleted floor, selects the ground floor. Read it through `selectActiveFloor`. */
  activeFloorId: string | null;
  tool: EditorTool;
  /** May refer to a deleted record. Read it through `selectSelection`. */
  selection: Selection | null;
  /** The style that the opening tool adds. */
  joineryStyleId: string;
  /** The end of the selected face that a typed length moves; null for the default end. */
  movingEnd: SegmentEnd | null;
  /** The panel field to focus: a face's length, or an opening's distance from one end. Null once it has focus. */
  requestedField: 'length' | SegmentEnd | null;
  /** Incremented to make the canvas frame the selection. */
  frameRequestCount: number;
  /** The part of the plan, in metres, in the unobscured canvas after the last pan, pinch or framing. */
  visibleBounds: Bounds;
};

const initialState: EditorState = {
  activeFloorId: null,
  tool: 'select',
  selection: null,
  joineryStyleId: 'door-single',
  movingEnd: null,
  requestedField: null,
  frameRequestCount: 0,
  visibleBounds: { minX: 0, minY: 0, maxX: 0, maxY: 0 },
};

function setSelection(state: EditorState, selection: Selection | null): void {
  state.selection = selection;
  state.movingEnd = null;
  state.requestedField = null;
  if (selection) state.tool = 'select';
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    floorActivated(state, action: PayloadAction<string>) {
      if (state.activeFloorId !== action.payload) setSelection(state, null);
      state.activeFloorId = action.payload;
    },
    toolChosen(state, action: PayloadAction<EditorTool>) {
      setSelection(state, null);
      state.tool = action.payload;
    },
    joineryStyleChosen(state, action: PayloadAction<string>) {
      setSelection(state, null);
      state.joineryStyleId = action.payload;
      state.tool = 'opening';
    },
    /** A non-null selection also switches to the select tool. */
    selectionChanged(state, action: PayloadAction<Selection | null>) {
      setSelection(state, action.payload);
    },
    selectionFramed(state, action: PayloadAction<Selection>) {
      setSelection(state, action.payload);
      state.frameRequestCount += 1;
    },
    /** Selects a face and opens the keyboard on its length. */
    lengthEditRequested(state, action: PayloadAction<{ faceId: string }>) {
      setSelection(state, { kind: 'face', faceId: action.payload.faceId });
      state.requestedField = 'length';
    },
    /** Opens the keyboard on the selected opening's distance from one corner. */
    distanceEditRequested(state, action: PayloadAction<SegmentEnd>) {
      state.requestedField = action.payload;
    },
    requestedFieldFocused(state) {
      state.requestedField = null;
    },
    movingEndChosen(state, action: PayloadAction<SegmentEnd>) {
      state.movingEnd = action.payload;
    },
    visibleBoundsChanged(state, action: PayloadAction<Bounds>) {
      state.visibleBounds = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(planOpened, () => initialState),
});

export const {
  floorActivated,
  toolChosen,
  joineryStyleChosen,
  selectionChanged,
  selectionFramed,
  lengthEditRequested,
  distanceEditRequested,
  requestedFieldFocused,
  movingEndChosen,
  visibleBoundsChanged,
} = editorSlice.actions;
