import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { CatalogFilter } from '@/content/catalog/browsing';
import { sheetOpened } from './sheetSlice';

/** What the open catalogue lists. It is kept here because a rotation mounts the sheet again. */
type CatalogState = { query: string; filter: CatalogFilter };

const initialState: CatalogState = { query: '', filter: 'all' };

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogQueryChanged: (_state, action: PayloadAction<string>) => ({
      ...initialState,
      query: action.payload,
    }),
    catalogFilterChosen: (_state, action: PayloadAction<CatalogFilter>) => ({
      ...initialState,
      filter: action.payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(sheetOpened, () => initialState),
});

export const { catalogQueryChanged, catalogFilterChosen } = catalogSlice.actions;
