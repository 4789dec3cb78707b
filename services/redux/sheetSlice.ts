import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Plan } from '@/domain/plan/types';

export type Sheet =
  | { key: 'catalog' }
  /** With an `openingId` the chosen style replaces that opening's; without, it activates the opening tool. */
  | { key: 'joinery'; openingId?: string }
  | { key: 'moveToRoom'; itemId: string }
  | { key: 'renameRoom'; roomId: string }
  | { key: 'mergeRoom'; roomId: string }
  | { key: 'floorMenu'; floorId: string }
  | { key: 'viewerFloor' }
  | { key: 'deleteFloor'; floorId: string }
  | { key: 'planMenu'; planId: string }
  | { key: 'renamePlan'; planId: string }
  | { key: 'deletePlan'; planId: string }
  | { key: 'replacePlan'; newPlan: Plan };

export const sheetSlice = createSlice({
  name: 'sheet',
  initialState: null as Sheet | null,
  reducers: {
    sheetOpened: (_state, action: PayloadAction<Sheet>) => action.payload,
    sheetClosed: () => null,
  },
});

export const { sheetOpened, sheetClosed } = sheetSlice.actions;
