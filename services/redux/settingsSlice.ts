import { createAction, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../storage/settings';
import type { Settings } from '../storage/settings';

const MAX_RECENT_CATALOG_ID_COUNT = 12;

export type TutorialKey = 'tutorial2d' | 'tutorial3d';

/** Something the user did in the 3D view that changes no plan data. */
export type Activity = 'orbit' | 'hideWalls' | 'walk' | 'lookAround' | 'passDoor';

export const activityOccurred = createAction<Activity>('activityOccurred');

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    languageChosen(state, action: PayloadAction<Settings['language']>) {
      state.language = action.payload;
    },
    diagnosticsToggled(state, action: PayloadAction<boolean>) {
      state.diagnosticsOn = action.payload;
    },
    tutorialVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isTutorialVisible = action.payload;
    },
    tutorialTaskCompleted(
      state,
      { payload }: PayloadAction<{ tutorialKey: TutorialKey; taskIndex: number }>,
    ) {
      state[payload.tutorialKey][payload.taskIndex] = true;
    },
    tutorialReset(state) {
      state.tutorial2d = DEFAULT_SETTINGS.tutorial2d;
      state.tutorial3d = DEFAULT_SETTINGS.tutorial3d;
    },
    catalogEntryUsed(state, { payload: catalogId }: PayloadAction<string>) {
      const otherIds = state.recentCatalogIds.filter((id) => id !== catalogId);
      state.recentCatalogIds = [catalogId, ...otherIds].slice(0, MAX_RECENT_CATALOG_ID_COUNT);
    },
  },
});

export const {
  settingsLoaded,
  languageChosen,
  diagnosticsToggled,
  tutorialVisibilityChanged,
  tutorialTaskCompleted,
  tutorialReset,
  catalogEntryUsed,
} = settingsSlice.actions;
