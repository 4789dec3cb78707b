import { combineSlices } from '@reduxjs/toolkit';
import { editorSlice } from './editorSlice';
import { planSlice } from './planSlice';
import { settingsSlice } from './settingsSlice';
import { sheetSlice } from './sheetSlice';
import { storageSlice } from './storageSlice';

export const rootReducer = combineSlices(planSlice, editorSlice, settingsSlice, sheetSlice, storageSlice);

export type RootState = ReturnType<typeof rootReducer>;
