import type { Language } from '@/constants/languages';

/** `failed` covers every other cause, such as a phone call taking the microphone. */
export type SpeechErrorCode = 'denied' | 'unavailable' | 'silence' | 'failed';

export type SpeechEvent =
  /** The microphone is open. */
  | { type: 'listening' }
  | { type: 'partial'; transcript: string }
  | { type: 'final'; transcript: string }
  | { type: 'error'; code: SpeechErrorCode };

export type SpeechListener = (event: SpeechEvent) => void;

/** On-device speech recognition. A session ends with one `final` or `error` event, or with `stop()`. */
export type SpeechRecognizer = {
  /** Asks for the microphone permission on first use. Replaces a session in progress. */
  start(language: Language): void;
  /** Closes the microphone. The session emits no further event. */
  stop(): void;
  /** Returns a function that removes the listener. */
  addListener(listener: SpeechListener): () => void;
  /** Never prompts. False while the user has not been asked. */
  isPermissionDenied(): Promise<boolean>;
};
