import type { Language } from '@/constants/languages';
import { RULES_BY_LANGUAGE } from './languageRules';
import type { Replacement } from './languageRules';

const MIN_STEM_LENGTH = 3;
const FIRST_SPELLED_NUMBER = 2;

const CHARACTER_REPLACEMENTS: Replacement[] = [
  [/[\u0300-\u036f]/g, ''],
  [/’/g, "'"],
  [/ß/g, 'ss'],
];

/** In a language whose head noun is last, what follows these is a qualifier: "desk with drawers". */
const QUALIFIER_PATTERN = /([,/]| (with|of|for|and|mit|für) ).*/;

export type TextAnalyzer = {
  /** Splits text into words in lower case, without accents. */
  splitWords(text: string): string[];
  isStopWord(word: string): boolean;
  /** The stem of a number word is its digit. */
  getStem(word: string): string;
  /** Returns each way to read `stem` as a compound, longest head first. */
  splitCompound(stem: string): { modifier: string; head: string }[];
  findHeadNoun(name: string): string;
};

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function createTextAnalyzer(language: Language): TextAnalyzer {
  const rules = RULES_BY_LANGUAGE[language];
  const textReplacements = [...CHARACTER_REPLACEMENTS, ...rules.phraseReplacements];
  const stopWords = new Set(rules.stopWords);
  const digitsByWord = new Map(
    rules.numberWords.map((word, index) => [word, String(index + FIRST_SPELLED_NUMBER)]),
  );
  const headStems = rules.compoundHeads.map(getStem).sort((a, b) => b.length - a.length);

  function splitWords(text: string): string[] {
    const plainText = applyReplacements(text.toLowerCase().normalize('NFD'), textReplacements);
    return plainText.match(/[a-z]+|\d+/g) ?? [];
  }

  function getStem(word: string): string {
    const stem = applyReplacements(word, rules.suffixReplacements);
    return digitsByWord.get(word) ?? (stem.length >= MIN_STEM_LENGTH ? stem : word);
  }

  return {
    splitWords,
    getStem,
    isStopWord: (word) => stopWords.has(word),
    splitCompound: (stem) =>
      headStems
        .filter((head) => stem.length - head.length >= MIN_STEM_LENGTH && stem.endsWith(head))
        .map((head) => ({ modifier: getStem(stem.slice(0, -head.length)), head })),
    findHeadNoun(name) {
      if (rules.headNounPosition === 'first') return splitWords(name)[0];
      const words = splitWords(name.replace(QUALIFIER_PATTERN, ''));
      return words[words.length - 1];
    },
  };
}
