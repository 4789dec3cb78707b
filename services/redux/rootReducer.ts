import { combineSlices } from '@reduxjs/toolkit';
import { draftSlice } from './draftSlice';
import { editorSlice } from './editorSlice';
import { furnitureEditorSlice } from './furnitureEditorSlice';
import { planSlice } from './planSlice';
import { settingsSlice } from './settingsSlice';
import { sheetSlice } from './sheetSlice';
import { storageSlice } from './storageSlice';

export const rootReducer = combineSlices(
  planSlice,
  editorSlice,
  furnitureEditorSlice,
  draftSlice,
  settingsSlice,
  sheetSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
