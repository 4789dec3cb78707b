import type { Language, LocalizedText } from '@/constants/languages';
import type { FurnitureMount, OverlapGroup } from '@/domain/furniture/types';
import type { FURNITURE_PALETTE } from './palette';

export const CATALOG_CATEGORIES = [
  'sofas',
  'beds',
  'tables',
  'chairs',
  'storage',
  'kitchen',
  'bathroom',
  'laundry',
  'office',
  'children',
  'garden',
  'radiators',
  'lighting',
  'decor',
  'stairs',
] as const;
export type CatalogCategory = (typeof CATALOG_CATEGORIES)[number];

export type CatalogEntry = {
  id: string;
  category: CatalogCategory;
  names: LocalizedText;
  /** Other words that people search for, separated by commas. */
  synonyms: Partial<Record<Language, string>>;
  /** Width, depth and height in metres. */
  defaultW: number;
  defaultD: number;
  defaultH: number;
  /** Key of the parametric model builder. Sizes of one product share a builder. */
  modelAsset: string;
  /** Key of the thumbnail image. */
  icon: string;
  mount: FurnitureMount;
  defaultElevation: number;
  overlapGroup: OverlapGroup;
  /** `#RRGGBB` colour of the main surface, which a tint replaces. */
  defaultColor: string;
};

/** The compact form in which the files of `entries/` declare an entry. */
export type EntryDefinition = {
  model: string;
  size: [width: number, depth: number, height: number];
  color: keyof typeof FURNITURE_PALETTE;
  /** Defaults to `floor`. */
  mount?: FurnitureMount;
  /** Height of a wall-mounted entry's underside above the floor. */
  elevation?: number;
  /** Defaults to `none`. */
  group?: OverlapGroup;
};

/** Definitions by entry id, in display order. */
export type EntryDefinitions = Record<string, EntryDefinition>;
