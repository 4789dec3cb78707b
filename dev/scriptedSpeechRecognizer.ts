import type { LocalizedText } from '@/constants/languages';
import { createFakeSpeechRecognizer } from '@/test/fakes/fakeSpeechRecognizer';
import type { FakeSpeechRecognizer } from '@/test/fakes/fakeSpeechRecognizer';

const WORD_INTERVAL_MS = 600;

const SAMPLE_PHRASES: LocalizedText = {
  en: 'a double bed',
  fr: 'un lit double',
  de: 'ein Doppelbett',
  es: 'una cama doble',
  it: 'un letto matrimoniale',
  pt: 'uma cama de casal',
};

/** A browser's own recognition may use a server, so the preview plays a phrase instead of listening. */
export function createScriptedSpeechRecognizer(): FakeSpeechRecognizer {
  return createFakeSpeechRecognizer({
    eventIntervalMs: WORD_INTERVAL_MS,
    getDefaultScript: (language) => ({ words: SAMPLE_PHRASES[language] }),
  });
}
