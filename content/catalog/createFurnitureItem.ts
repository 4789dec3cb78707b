import type { FurnitureItem } from '@/domain/furniture/types';
import { createId } from '@/utils/createId';
import type { CatalogEntry } from './types';

export function createFurnitureItem(
  entry: CatalogEntry,
  { floorId, x, y }: Pick<FurnitureItem, 'floorId' | 'x' | 'y'>,
): FurnitureItem {
  return {
    id: createId(),
    floorId,
    catalogId: entry.id,
    x,
    y,
    rotationDeg: 0,
    width: entry.defaultW,
    depth: entry.defaultD,
    height: entry.defaultH,
    tint: null,
    mount: entry.mount,
    elevation: entry.defaultElevation,
    overlapGroup: entry.overlapGroup,
  };
}
