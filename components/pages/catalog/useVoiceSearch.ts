import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import type { AppStateStatus } from 'react-native';
import { useLanguage } from '@/components/hooks/useFormatters';
import { useServices } from '@/components/hooks/useServices';
import type { SpeechErrorCode, SpeechEvent } from '@/services/speech/types';

type SessionStatus = 'idle' | 'starting' | 'listening' | SpeechErrorCode;

export type VoiceSearch = {
  /** An error code lasts until the next `start` or `stop`; `denied` lasts as long as the denial. */
  status: SessionStatus;
  /** False while the permission is denied or not yet known. */
  isOffered: boolean;
  start: () => void;
  stop: () => void;
};

/** Listens for one phrase at a time. The microphone closes on unmount and when the app leaves the foreground. */
export function useVoiceSearch(onTranscript: (transcript: string) => void): VoiceSearch {
  const { speechRecognizer } = useServices();
  const language = useLanguage();
  const [status, setStatus] = useState<SessionStatus>('idle');
  const [isDenied, setIsDenied] = useState<boolean | null>(null);

  function start(): void {
    Keyboard.dismiss();
    setStatus('starting');
    speechRecognizer.start(language);
  }

  function stop(): void {
    speechRecognizer.stop();
    setStatus('idle');
  }

  const handleSpeechEvent = useEffectEvent((event: SpeechEvent) => {
    switch (event.type) {
      case 'listening':
        if (AppState.currentState === 'background') return stop();
        setStatus('listening');
        return onTranscript('');
      case 'partial':
        return onTranscript(event.transcript);
      case 'final':
        setStatus('idle');
        return onTranscript(event.transcript);
      case 'error':
        setIsDenied(event.code === 'denied');
        return setStatus(event.code === 'denied' ? 'idle' : event.code);
    }
  });

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    // The user may have changed the permission in the system settings.
    if (appState === 'active') void speechRecognizer.isPermissionDenied().then(setIsDenied);
    // The permission prompt also leaves the foreground, so a session that is still starting goes on.
    else if (status === 'listening') stop();
  });

  useEffect(() => {
    void speechRecognizer.isPermissionDenied().then(setIsDenied);
    const removeSpeechListener = speechRecognizer.addListener((event) => handleSpeechEvent(event));
    const appStateSubscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => {
      removeSpeechListener();
      appStateSubscription.remove();
      speechRecognizer.stop();
    };
  }, [speechRecognizer]);

  return { status: isDenied ? 'denied' : status, isOffered: isDenied === false, start, stop };
}
