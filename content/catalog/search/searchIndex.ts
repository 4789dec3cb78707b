import MiniSearch from 'minisearch';
import type { Language } from '@/constants/languages';
import { catalogEntries } from '../catalogEntries';
import { TERMS_BY_LANGUAGE } from '../terms';
import { CATALOG_CATEGORIES } from '../types';
import { createTextAnalyzer } from './textAnalyzer';
import type { TextAnalyzer } from './textAnalyzer';

export const SEARCH_FIELDS = ['headNoun', 'category', 'synonyms', 'name'] as const;
export type SearchField = (typeof SEARCH_FIELDS)[number];

/** `id` is an index into `catalogEntries`. Each field holds stems separated by spaces. */
type SearchDocument = { id: number } & Record<SearchField, string>;

export type SearchIndex = {
  analyzer: TextAnalyzer;
  miniSearch: MiniSearch<SearchDocument>;
  /** The `getPhraseKey` of each entry's name. */
  nameKeys: string[];
};

function listKeywords(text: string, analyzer: TextAnalyzer): string[] {
  return analyzer.splitWords(text).filter((word) => !analyzer.isStopWord(word));
}

/** Equal for phrases that differ only in case, accents, articles, plurals or word order. */
export function getPhraseKey(phrase: string, analyzer: TextAnalyzer): string {
  return listKeywords(phrase, analyzer).map(analyzer.getStem).sort().join(' ');
}

function listTerms(word: string, analyzer: TextAnalyzer): string[] {
  const stem = analyzer.getStem(word);
  const compoundParts = analyzer.splitCompound(stem).flatMap(({ modifier, head }) => [modifier, head]);
  // Typing "thr" must find "three", whose stem is "3".
  return word.startsWith(stem) ? [stem, ...compoundParts] : [stem, word];
}

function buildField(text: string, analyzer: TextAnalyzer): string {
  return listKeywords(text, analyzer)
    .flatMap((word) => listTerms(word, analyzer))
    .join(' ');
}

/** The modifier of a compound is left out: a "Tischlampe" is no table. */
function buildHeadNounField(name: string, analyzer: TextAnalyzer): string {
  const stem = analyzer.getStem(analyzer.findHeadNoun(name));
  return [stem, ...analyzer.splitCompound(stem).map(({ head }) => head)].join(' ');
}

function buildSearchIndex(language: Language): SearchIndex {
  const analyzer = createTextAnalyzer(language);
  const { categories } = TERMS_BY_LANGUAGE[language];
  const categoryFields = new Map(
    CATALOG_CATEGORIES.map((category) => [category, buildField(categories[category].join(' '), analyzer)]),
  );
  const miniSearch = new MiniSearch<SearchDocument>({
    fields: [...SEARCH_FIELDS],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  miniSearch.addAll(
    catalogEntries.map(({ names, synonyms, category }, id) => ({
      id,
      headNoun: buildHeadNounField(names[language], analyzer),
      category: categoryFields.get(category) ?? '',
      synonyms: buildField(synonyms[language] ?? '', analyzer),
      name: buildField(names[language], analyzer),
    })),
  );
  const nameKeys = catalogEntries.map(({ names }) => getPhraseKey(names[language], analyzer));
  return { analyzer, miniSearch, nameKeys };
}

const indexesByLanguage: Partial<Record<Language, SearchIndex>> = {};

/** Builds the index of a language on first use. */
export function getSearchIndex(language: Language): SearchIndex {
  return (indexesByLanguage[language] ??= buildSearchIndex(language));
}
