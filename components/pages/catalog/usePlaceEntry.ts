import { useCallback } from 'react';
import { useFloorEdit } from '@/components/hooks/useFloorEdit';
import { createFurnitureItem } from '@/content/catalog';
import type { CatalogEntry } from '@/content/catalog';
import { placeFurniture } from '@/domain/furniture';
import { getBoundsCenter } from '@/domain/geometry/bounds';
import { selectionChanged } from '@/services/redux/editorSlice';
import { useAppStore } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';
import { catalogEntryUsed } from '@/services/redux/settingsSlice';
import { sheetClosed } from '@/services/redux/sheetSlice';

/** Returns a function that adds an entry to the room in view, selects it and closes the sheet. */
export function usePlaceEntry(): (entry: CatalogEntry) => void {
  const store = useAppStore();
  const { applyEdit } = useFloorEdit();

  return useCallback(
    (entry) => {
      const state = store.getState();
      const { visibleBounds } = state.editor;
      const floorId = selectActiveFloor(state).id;
      const item = createFurnitureItem(entry, { floorId, ...getBoundsCenter(visibleBounds) });
      const result = applyEdit('addFurniture', (floor) => placeFurniture(floor, item, visibleBounds));
      if (!result?.ok) return;
      store.dispatch(catalogEntryUsed(entry.id));
      store.dispatch(selectionChanged({ kind: 'furniture', itemId: item.id }));
      store.dispatch(sheetClosed());
    },
    [applyEdit, store],
  );
}
