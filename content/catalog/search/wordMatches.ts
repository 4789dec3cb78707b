import type { SearchResult } from 'minisearch';
import { SEARCH_FIELDS } from './searchIndex';
import type { SearchField, SearchIndex } from './searchIndex';

/** A match on what an entry is ranks above a match on a word that only describes it. */
const FIELD_WEIGHTS: Record<SearchField, number> = { headNoun: 10, category: 8, synonyms: 7, name: 6 };
/** Ranks a double bed above a sofa bed for "bed". */
const CATEGORY_BONUS = 0.5;
const PREFIX_WEIGHT = 0.55;

const MIN_MISSPELLED_WORD_LENGTH = 4;
const MIN_STEM_LENGTH_FOR_TWO_EDITS = 8;

export type WordMatches = {
  /** Scores by index into `catalogEntries`. */
  scores: Map<number, number>;
  /** A guess, such as a similar spelling. It ranks results, but excludes none. */
  isApproximate: boolean;
};

type TermWeight = (term: string) => number;

/**
 * Replaces MiniSearch's BM25 score, which favours rare words and short fields. Here equal matches should
 * score equally, and so keep the catalogue's order.
 */
function scoreResult({ match, terms }: SearchResult, getTermWeight: TermWeight): number {
  let bestScore = 0;
  let bonus = 0;
  terms.forEach((term) => {
    const termWeight = getTermWeight(term);
    match[term].forEach((field) => {
      bestScore = Math.max(bestScore, termWeight * FIELD_WEIGHTS[field as SearchField]);
      if (field === 'category') bonus = Math.max(bonus, termWeight * CATEGORY_BONUS);
    });
  });
  return bestScore + bonus;
}

function scoreResults(results: SearchResult[], getTermWeight: TermWeight = () => 1): Map<number, number> {
  return new Map(results.map((result) => [result.id, scoreResult(result, getTermWeight)]));
}

/** Matches other forms of `word`, and longer words that start with it. */
function findLiteralScores(word: string, { miniSearch, analyzer }: SearchIndex): Map<number, number> {
  const stem = analyzer.getStem(word);
  // One letter starts some word of most entries, so it completes only words of their names.
  const prefixFields = word.length === 1 ? ['headNoun', 'name'] : [...SEARCH_FIELDS];
  const prefixQuery = { queries: [word], prefix: true, fields: prefixFields };
  const results = miniSearch.search({ queries: [stem, prefixQuery] });
  return scoreResults(results, (term) => (term === stem ? 1 : PREFIX_WEIGHT));
}

/** Swapped neighbours are a common typo, but count as two edits in the Levenshtein distance. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_value, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function findOneEditScores(word: string, { miniSearch, analyzer }: SearchIndex): Map<number, number> {
  if (word.length < MIN_MISSPELLED_WORD_LENGTH) return new Map();
  const results = miniSearch.search(listTranspositions(word).map(analyzer.getStem).join(' '));
  return scoreResults(results.length > 0 ? results : miniSearch.search(analyzer.getStem(word), { fuzzy: 1 }));
}

/** Returns one item for a simple word, and one per part for a compound that is not in the index. */
export function findWordMatches(word: string, index: SearchIndex): WordMatches[] {
  const literalScores = findLiteralScores(word, index);
  if (literalScores.size > 0) return [{ scores: literalScores, isApproximate: false }];

  const oneEditScores = findOneEditScores(word, index);
  if (oneEditScores.size > 0) return [{ scores: oneEditScores, isApproximate: true }];

  const stem = index.analyzer.getStem(word);
  const [compound] = index.analyzer.splitCompound(stem);
  if (compound) {
    return [
      { scores: findLiteralScores(compound.head, index), isApproximate: false },
      { scores: findLiteralScores(compound.modifier, index), isApproximate: true },
    ];
  }

  if (stem.length < MIN_STEM_LENGTH_FOR_TWO_EDITS) return [];
  return [{ scores: scoreResults(index.miniSearch.search(stem, { fuzzy: 2 })), isApproximate: true }];
}
