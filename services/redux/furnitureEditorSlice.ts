import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { FurnitureSide } from '@/domain/furniture/types';
import { floorActivated, selectionChanged, selectionFramed, toolChosen } from './editorSlice';
import { planOpened } from './planSlice';

/** What the furniture panel shows. `clearance` and `angle` show one field, with the keyboard open. */
export type FurniturePanelView =
  | { kind: 'properties' }
  | { kind: 'clearances' }
  | { kind: 'clearance'; side: FurnitureSide }
  | { kind: 'angle' };

type FurnitureEditorState = { panelView: FurniturePanelView };

const initialState: FurnitureEditorState = { panelView: { kind: 'properties' } };

export const furnitureEditorSlice = createSlice({
  name: 'furnitureEditor',
  initialState,
  reducers: {
    furniturePanelViewChanged(state, action: PayloadAction<FurniturePanelView>) {
      state.panelView = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(selectionChanged, selectionFramed, toolChosen, floorActivated, planOpened),
      () => initialState,
    ),
});

export const { furniturePanelViewChanged } = furnitureEditorSlice.actions;
