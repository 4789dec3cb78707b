import { createQueuedDiagnostics } from './diagnostics/queuedDiagnostics';
import { storedEntitlements } from './entitlements/entitlements';
import { createNativeFileSharing } from './export/nativeFileSharing';
import { createNativeGlCapture } from './export/nativeGlCapture';
import { createNativeImageCapture } from './export/nativeImageCapture';
import { nativeHaptics } from './haptics/nativeHaptics';
import { createNativeSpeechRecognizer } from './speech/nativeSpeechRecognizer';
import { nativeDatabase } from './storage/nativeDatabase';
import type { Services } from './types';
import { createNativeWindowLayout } from './windowLayout/nativeWindowLayout';

export function createNativeServices(): Services {
  return {
    database: nativeDatabase,
    diagnostics: createQueuedDiagnostics(process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
    entitlements: storedEntitlements,
    fileSharing: createNativeFileSharing(),
    glCapture: createNativeGlCapture(),
    haptics: nativeHaptics,
    imageCapture: createNativeImageCapture(),
    speechRecognizer: createNativeSpeechRecognizer(),
    windowLayout: createNativeWindowLayout(),
  };
}
