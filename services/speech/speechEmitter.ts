import type { SpeechListener, SpeechRecognizer } from './types';

type SpeechEmitter = Pick<SpeechRecognizer, 'addListener'> & { emit: SpeechListener };

export function createSpeechEmitter(): SpeechEmitter {
  const listeners = new Set<SpeechListener>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
