import { LANGUAGES } from '@/constants/languages';
import type { Language, LocalizedText } from '@/constants/languages';
import { DEFINITIONS_BY_CATEGORY } from './entries';
import type { CatalogId } from './entries';
import { FURNITURE_PALETTE } from './palette';
import { TERMS_BY_LANGUAGE } from './terms';
import type { Terms } from './terms/types';
import { CATALOG_CATEGORIES } from './types';
import type { CatalogCategory, CatalogEntry, EntryDefinition } from './types';

function collectTranslations(id: CatalogId, selectText: (terms: Terms) => string): LocalizedText {
  const translations = LANGUAGES.map((language) => [
    language,
    selectText(TERMS_BY_LANGUAGE[language].entries[id]),
  ]);
  return Object.fromEntries(translations) as LocalizedText;
}

function createEntry(id: CatalogId, category: CatalogCategory, definition: EntryDefinition): CatalogEntry {
  const [defaultW, defaultD, defaultH] = definition.size;
  return {
    id,
    category,
    names: collectTranslations(id, ([name]) => name),
    synonyms: collectTranslations(id, ([, synonyms]) => synonyms ?? ''),
    defaultW,
    defaultD,
    defaultH,
    modelAsset: definition.model,
    icon: id,
    mount: definition.mount ?? 'floor',
    defaultElevation: definition.elevation ?? 0,
    overlapGroup: definition.group ?? 'none',
    defaultColor: FURNITURE_PALETTE[definition.color],
  };
}

export const catalogEntries: CatalogEntry[] = CATALOG_CATEGORIES.flatMap((category) =>
  Object.entries<EntryDefinition>(DEFINITIONS_BY_CATEGORY[category]).map(([id, definition]) =>
    createEntry(id as CatalogId, category, definition),
  ),
);

const entriesById = new Map(catalogEntries.map((entry) => [entry.id, entry]));

/** Returns undefined for an id that this version lacks, which an imported plan may hold. */
export function findCatalogEntry(id: string): CatalogEntry | undefined {
  return entriesById.get(id);
}

export function getCatalogEntry(id: string): CatalogEntry {
  const entry = findCatalogEntry(id);
  if (!entry) throw new Error(`Unknown catalog entry id "${id}".`);
  return entry;
}

export function getCategoryName(category: CatalogCategory, language: Language): string {
  return TERMS_BY_LANGUAGE[language].categories[category][0];
}
