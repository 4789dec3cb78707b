import type { FurnitureItem } from '@/domain/furniture/types';
import { findCatalogEntry } from '.';

/** A loft bed is in the `stairs` overlap group too, but leads to no other floor. */
export function isStairs({ overlapGroup, catalogId }: FurnitureItem): boolean {
  return overlapGroup === 'stairs' && findCatalogEntry(catalogId)?.category === 'stairs';
}
