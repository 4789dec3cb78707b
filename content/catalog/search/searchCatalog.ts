import type { Language } from '@/constants/languages';
import { catalogEntries } from '../catalogEntries';
import type { CatalogEntry } from '../types';
import { getPhraseKey, getSearchIndex } from './searchIndex';
import type { SearchIndex } from './searchIndex';
import { findWordMatches } from './wordMatches';
import type { WordMatches } from './wordMatches';

const FULL_NAME_BONUS = 100;
/** Bounds the work for pasted text. */
const MAX_WORD_COUNT = 8;
const MIN_COMPOUND_PART_LENGTH = 3;

type Candidate = { entryIndex: number; matchedWordCount: number; score: number };

/** Joins neighbours that the catalogue writes as one word: "night stand", "Wasch Maschine". */
function joinSplitCompounds(words: string[], index: SearchIndex): string[] {
  if (words.length < 2) return words;
  const [first, second, ...rest] = words;
  const isCompound =
    second.length >= MIN_COMPOUND_PART_LENGTH &&
    index.miniSearch.search(index.analyzer.getStem(first + second)).length > 0;
  return isCompound
    ? [first + second, ...joinSplitCompounds(rest, index)]
    : [first, ...joinSplitCompounds([second, ...rest], index)];
}

function collectCandidates(matches: WordMatches[]): Candidate[] {
  const candidates = new Map<number, Candidate>();
  matches.forEach(({ scores, isApproximate }) =>
    scores.forEach((score, entryIndex) => {
      const candidate = candidates.get(entryIndex) ?? { entryIndex, matchedWordCount: 0, score: 0 };
      candidate.score += score;
      if (!isApproximate) candidate.matchedWordCount += 1;
      candidates.set(entryIndex, candidate);
    }),
  );
  return Array.from(candidates.values());
}

/** Keeps the entries that match the most words, so that one unknown word does not empty the list. */
function rankEntries(words: string[], index: SearchIndex): CatalogEntry[] {
  const candidates = collectCandidates(words.flatMap((word) => findWordMatches(word, index)));
  const maxWordCount = Math.max(...candidates.map(({ matchedWordCount }) => matchedWordCount));
  const bestCandidates = candidates.filter(({ matchedWordCount }) => matchedWordCount === maxWordCount);
  const queryKey = getPhraseKey(words.join(' '), index.analyzer);
  bestCandidates.forEach((candidate) => {
    if (index.nameKeys[candidate.entryIndex] === queryKey) candidate.score += FULL_NAME_BONUS;
  });
  return bestCandidates
    .sort((a, b) => b.score - a.score || a.entryIndex - b.entryIndex)
    .map(({ entryIndex }) => catalogEntries[entryIndex]);
}

/** Returns the entries that match a typed or spoken `query`, best first; all of them for a blank one. */
export function searchCatalog(query: string, language: Language): CatalogEntry[] {
  if (query.trim() === '') return catalogEntries;
  const index = getSearchIndex(language);
  const words = index.analyzer.splitWords(query);
  const keywords = words.filter((word) => !index.analyzer.isStopWord(word)).slice(0, MAX_WORD_COUNT);
  if (keywords.length > 0) return rankEntries(joinSplitCompounds(keywords, index), index);
  if (words.length === 0) return [];

  // A lone stop word is either the start of a word ("la" of "lampe") or the start of a phrase ("une").
  const entries = words.length === 1 ? rankEntries(words, index) : [];
  return entries.length > 0 ? entries : catalogEntries;
}
