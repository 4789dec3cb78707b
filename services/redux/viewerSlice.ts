import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Floor } from '@/domain/plan/types';
import type { CameraSetup, SavedCamera } from '@/rendering/scene/camera/types';
import type { SceneMode } from '@/rendering/scene/lighting';
import { selectionChanged, selectionFramed } from './editorSlice';
import { planOpened } from './planSlice';
import type { RootState } from './rootReducer';
import { selectActiveFloor, selectPlan, selectSelection } from './selectors';

type ViewerState = {
  mode: SceneMode;
  /** The two options apply to the dollhouse only. */
  areWallsHidden: boolean;
  showsAllFloors: boolean;
  /** Saved when the 3D view loses focus; null before its first visit. */
  camera: SavedCamera | null;
};

/** What the 3D view and its export show. */
export type ViewerContent = Omit<CameraSetup, 'viewport'> & {
  floors: Floor[];
  areWallsHidden: boolean;
  showsAllFloors: boolean;
};

const initialState: ViewerState = {
  mode: 'dollhouse',
  areWallsHidden: false,
  showsAllFloors: false,
  camera: null,
};

export const viewerSlice = createSlice({
  name: 'viewer',
  initialState,
  reducers: {
    viewerModeChosen(state, action: PayloadAction<SceneMode>) {
      state.mode = action.payload;
    },
    wallsHiddenChanged(state, action: PayloadAction<boolean>) {
      state.areWallsHidden = action.payload;
    },
    allFloorsShownChanged(state, action: PayloadAction<boolean>) {
      state.showsAllFloors = action.payload;
    },
    cameraSaved(state, action: PayloadAction<SavedCamera>) {
      state.camera = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(planOpened, () => initialState)
      // Selecting a room on the plan makes the next walk start there.
      .addMatcher(isAnyOf(selectionChanged, selectionFramed), (state, { payload }) => {
        if (state.camera && payload?.kind === 'room') state.camera.walk = null;
      }),
});

export const { viewerModeChosen, wallsHiddenChanged, allFloorsShownChanged, cameraSaved } =
  viewerSlice.actions;

function selectSelectedRoomId(state: RootState): string | null {
  const selection = selectSelection(state);
  return selection?.kind === 'room' ? selection.roomId : null;
}

export const selectViewerContent = createSelector(
  [
    (state: RootState) => selectPlan(state).floors,
    selectActiveFloor,
    selectSelectedRoomId,
    (state: RootState) => state.viewer.mode,
    (state: RootState) => state.viewer.mode === 'dollhouse' && state.viewer.areWallsHidden,
    (state: RootState) => state.viewer.mode === 'dollhouse' && state.viewer.showsAllFloors,
  ],
  (floors, activeFloor, startRoomId, mode, areWallsHidden, showsAllFloors): ViewerContent => ({
    floors,
    activeFloor,
    framedFloors: showsAllFloors ? floors : [activeFloor],
    startRoomId,
    mode,
    areWallsHidden,
    showsAllFloors,
  }),
);

export function isViewerContentEmpty({ framedFloors }: ViewerContent): boolean {
  return framedFloors.every(({ walls, furniture }) => walls.length === 0 && furniture.length === 0);
}
