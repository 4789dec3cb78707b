import type { CatalogId } from '../entries';
import type { CatalogCategory } from '../types';

/** The name that a shop prints, then other words that people search for, separated by commas. */
export type Terms = [name: string, synonyms?: string];

export type CatalogTerms = {
  categories: Record<CatalogCategory, Terms>;
  entries: Record<CatalogId, Terms>;
};
