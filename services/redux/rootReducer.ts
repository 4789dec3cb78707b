import { combineSlices } from '@reduxjs/toolkit';
import { catalogSlice } from './catalogSlice';
import { draftSlice } from './draftSlice';
import { editorSlice } from './editorSlice';
import { furnitureEditorSlice } from './furnitureEditorSlice';
import { planSlice } from './planSlice';
import { settingsSlice } from './settingsSlice';
import { sheetSlice } from './sheetSlice';
import { storageSlice } from './storageSlice';
import { viewerSlice } from './viewerSlice';

export const rootReducer = combineSlices(
  planSlice,
  editorSlice,
  furnitureEditorSlice,
  catalogSlice,
  draftSlice,
  settingsSlice,
  sheetSlice,
  storageSlice,
  viewerSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
