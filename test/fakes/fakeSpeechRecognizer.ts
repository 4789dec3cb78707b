import type { Language } from '@/constants/languages';
import { createSpeechEmitter } from '@/services/speech/speechEmitter';
import type { SpeechErrorCode, SpeechEvent, SpeechRecognizer } from '@/services/speech/types';

/** What a session does: hears `words`, ends with `error`, or with neither stays open until stopped. */
export type SpeechScript = {
  words?: string;
  /** Keeps the session open after the last word, without a final result. */
  staysOpen?: boolean;
  error?: SpeechErrorCode;
};

export type FakeSpeechRecognizer = SpeechRecognizer & {
  /** The script of the following sessions; null for the default script. */
  script: SpeechScript | null;
  isDenied: boolean;
  /** The language of the session in progress; null while the microphone is closed. */
  activeLanguage: Language | null;
};

type FakeOptions = {
  eventIntervalMs?: number;
  getDefaultScript?: (language: Language) => SpeechScript;
};

function listEvents({ words, staysOpen, error }: SpeechScript): SpeechEvent[] {
  if (error === 'denied' || error === 'unavailable') return [{ type: 'error', code: error }];
  if (error) return [{ type: 'listening' }, { type: 'error', code: error }];
  if (!words) return [{ type: 'listening' }];
  const partialEvents = words.split(' ').map((_word, index, allWords): SpeechEvent => ({
    type: 'partial',
    transcript: allWords.slice(0, index + 1).join(' '),
  }));
  const events: SpeechEvent[] = [{ type: 'listening' }, ...partialEvents];
  return staysOpen ? events : [...events, { type: 'final', transcript: words }];
}

export function createFakeSpeechRecognizer({
  eventIntervalMs = 0,
  getDefaultScript = () => ({}),
}: FakeOptions = {}): FakeSpeechRecognizer {
  const { emit, addListener } = createSpeechEmitter();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function playEvents([event, ...laterEvents]: SpeechEvent[]): void {
    if (event.type === 'error' && event.code === 'denied') fake.isDenied = true;
    if (event.type === 'error' || event.type === 'final') fake.activeLanguage = null;
    if (laterEvents.length > 0) timer = setTimeout(() => playEvents(laterEvents), eventIntervalMs);
    emit(event);
  }

  const fake: FakeSpeechRecognizer = {
    script: null,
    isDenied: false,
    activeLanguage: null,
    addListener,
    isPermissionDenied: async () => fake.isDenied,
    start(language) {
      fake.stop();
      fake.activeLanguage = language;
      const script = fake.script ?? getDefaultScript(language);
      timer = setTimeout(() => playEvents(listEvents(fake.isDenied ? { error: 'denied' } : script)), 0);
    },
    stop() {
      clearTimeout(timer);
      fake.activeLanguage = null;
    },
  };
  return fake;
}
