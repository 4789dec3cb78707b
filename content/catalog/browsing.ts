import { catalogEntries, getCatalogEntry } from './catalogEntries';
import type { CatalogId } from './entries';
import type { CatalogCategory, CatalogEntry } from './types';

export type CatalogFilter = 'all' | CatalogCategory;

/** What most homes need. These open the full list, which would otherwise start with a screen of sofas. */
const FEATURED_IDS: CatalogId[] = [
  'sofa-three-seat',
  'sofa-chaise-right',
  'armchair',
  'bed-double',
  'bed-single',
  'wardrobe',
  'dining-table',
  'dining-chair',
  'sideboard',
  'washstand',
  'desk',
  'plant-rubber',
  'kitchen-sink-unit',
  'bathtub',
  'floor-lamp',
];

export function listEntriesToBrowse(filter: CatalogFilter): CatalogEntry[] {
  if (filter !== 'all') return catalogEntries.filter(({ category }) => category === filter);
  return Array.from(new Set([...FEATURED_IDS.map(getCatalogEntry), ...catalogEntries]));
}
