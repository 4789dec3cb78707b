export { catalogEntries, findCatalogEntry, getCatalogEntry, getCategoryName } from './catalogEntries';
export { createFurnitureItem } from './createFurnitureItem';
export type { CatalogId } from './entries';
export { CATALOG_CATEGORIES, type CatalogEntry } from './types';
