import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type DatabaseStatus = 'loading' | 'ready' | 'unreadable' | 'tooNew' | 'storageFull';
export type SaveFailure = 'storageFull' | 'unknown';

type StorageState = {
  databaseStatus: DatabaseStatus;
  saveFailure: SaveFailure | null;
  /** True while a plan is being added, replaced or deleted. */
  isChangingPlanList: boolean;
  isPremium: boolean;
};

const initialState: StorageState = {
  databaseStatus: 'loading',
  saveFailure: null,
  isChangingPlanList: false,
  isPremium: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    databaseStatusChanged(state, action: PayloadAction<DatabaseStatus>) {
      state.databaseStatus = action.payload;
    },
    entitlementLoaded(state, action: PayloadAction<{ isPremium: boolean }>) {
      state.isPremium = action.payload.isPremium;
    },
    planListChangeStarted(state) {
      state.isChangingPlanList = true;
    },
    planListChangeEnded(state) {
      state.isChangingPlanList = false;
    },
    saveSucceeded(state) {
      state.saveFailure = null;
    },
    saveFailed(state, action: PayloadAction<SaveFailure>) {
      state.saveFailure = action.payload;
    },
  },
});

export const {
  databaseStatusChanged,
  entitlementLoaded,
  planListChangeStarted,
  planListChangeEnded,
  saveSucceeded,
  saveFailed,
} = storageSlice.actions;
