import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Language } from '@/constants/languages';
import { catalogEntries } from '@/content/catalog';
import { findOnDeviceLocale } from './onDeviceLocale';
import { startRecognitionSession } from './recognitionSession';
import { createSpeechEmitter } from './speechEmitter';
import type { SpeechEvent, SpeechListener, SpeechRecognizer } from './types';

/** Apple advises at most 100 phrases, of one or two words each. */
const MAX_CONTEXTUAL_STRING_COUNT = 100;

function listContextualStrings(language: Language): string[] {
  return catalogEntries
    .map(({ names }) => names[language])
    .sort((a, b) => a.length - b.length)
    .slice(0, MAX_CONTEXTUAL_STRING_COUNT);
}

/** A failed query counts as not denied: `start` asks again before it opens the microphone. */
function isPermissionDenied(): Promise<boolean> {
  return ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync().then(
    ({ status }) => status === 'denied',
    () => false,
  );
}

/** iOS reports `not-allowed` for a recognizer that cannot be created, too. */
async function confirmDenial(): Promise<SpeechEvent> {
  return { type: 'error', code: (await isPermissionDenied()) ? 'denied' : 'unavailable' };
}

type Session = { hasEnded: boolean; close?: () => void };

async function runSession(session: Session, language: Language, emit: SpeechListener): Promise<void> {
  const locale = await findOnDeviceLocale(language);
  if (!locale) return emit({ type: 'error', code: 'unavailable' });
  if (session.hasEnded) return;

  // On-device recognition needs no speech permission, whose iOS prompt says that audio goes to Apple.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  if (!granted) return emit({ type: 'error', code: 'denied' });
  if (session.hasEnded) return;

  session.close = startRecognitionSession({
    locale,
    contextualStrings: listContextualStrings(language),
    onEvent(event) {
      if (event.type === 'error' && event.code === 'denied') void confirmDenial().then(emit);
      else emit(event);
    },
  });
}

export function createNativeSpeechRecognizer(): SpeechRecognizer {
  const { emit, addListener } = createSpeechEmitter();
  let currentSession: Session | undefined;

  // iOS runs `start` and `abort` as unordered tasks, so an early abort can precede the start it cancels.
  ExpoSpeechRecognitionModule.addListener('start', () => {
    if (currentSession?.hasEnded) ExpoSpeechRecognitionModule.abort();
  });

  function stop(): void {
    if (!currentSession) return;
    currentSession.hasEnded = true;
    currentSession.close?.();
  }

  function start(language: Language): void {
    stop();
    const session: Session = { hasEnded: false };
    currentSession = session;
    const emitUntilEnd: SpeechListener = (event) => {
      if (session.hasEnded) return;
      session.hasEnded = event.type === 'final' || event.type === 'error';
      emit(event);
    };
    runSession(session, language, emitUntilEnd).catch(() => emitUntilEnd({ type: 'error', code: 'failed' }));
  }

  return { start, stop, addListener, isPermissionDenied };
}
