import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import type { SpeechErrorCode, SpeechEvent, SpeechListener } from './types';

const SILENCE_TIMEOUT_MS = 5000;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorCode>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
};

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  // Without it, iOS stops after 3 s of silence.
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  iosTaskHint: 'search',
};

type SessionOptions = {
  /** Must come from `findOnDeviceLocale`. */
  locale: string;
  contextualStrings: string[];
  onEvent: SpeechListener;
};

/** Opens the microphone for one phrase. Returns a function that closes it without an event. */
export function startRecognitionSession({ locale, contextualStrings, onEvent }: SessionOptions): () => void {
  let transcript = '';
  let hasStarted = false;
  let isClosed = false;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSession(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(silenceTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    ExpoSpeechRecognitionModule.abort();
  }

  /** Words that were already heard take precedence over `errorCode`. */
  function finishSession(errorCode: SpeechErrorCode): void {
    const event: SpeechEvent = transcript
      ? { type: 'final', transcript }
      : { type: 'error', code: errorCode };
    closeSession();
    onEvent(event);
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => finishSession(hasStarted ? 'silence' : 'failed'), SILENCE_TIMEOUT_MS);
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('start', () => {
      hasStarted = true;
      restartSilenceTimer();
      onEvent({ type: 'listening' });
    }),
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      const latestTranscript = results[0]?.transcript.trim() || transcript;
      const hasNewWords = latestTranscript !== transcript;
      transcript = latestTranscript;
      if (isFinal) {
        finishSession('silence');
      } else if (hasNewWords) {
        restartSilenceTimer();
        onEvent({ type: 'partial', transcript });
      }
    }),
    ExpoSpeechRecognitionModule.addListener('nomatch', () => finishSession('silence')),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      if (error !== 'aborted') finishSession(ERROR_CODES[error] ?? 'failed');
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      // An `end` before `start` belongs to the previous, aborted session.
      if (hasStarted) finishSession('silence');
    }),
  ];

  try {
    ExpoSpeechRecognitionModule.start({ ...RECOGNITION_OPTIONS, lang: locale, contextualStrings });
    restartSilenceTimer();
  } catch {
    finishSession('failed');
  }
  return closeSession;
}
