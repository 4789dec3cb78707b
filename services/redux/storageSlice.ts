import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type DatabaseStatus = 'loading' | 'ready' | 'unreadable' | 'tooNew' | 'storageFull';
export type SaveFailure = 'storageFull' | 'unknown';

type StorageState = { databaseStatus: DatabaseStatus; saveFailure: SaveFailure | null; isPremium: boolean };

const initialState: StorageState = { databaseStatus: 'loading', saveFailure: null, isPremium: false };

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
    saveSucceeded(state) {
      state.saveFailure = null;
    },
    saveFailed(state, action: PayloadAction<SaveFailure>) {
      state.saveFailure = action.payload;
    },
  },
});

export const { databaseStatusChanged, entitlementLoaded, saveSucceeded, saveFailed } = storageSlice.actions;
