import { storedEntitlements } from '@/services/entitlements/entitlements';
import type { Services } from '@/services/types';
import { createFakeHaptics } from '@/test/fakes/fakeHaptics';
import { createBrowserDatabase } from './browserDatabase';
import { createBrowserFileSharing } from './browserFileSharing';
import { createBrowserGlCapture } from './browserGlCapture';
import { createBrowserImageCapture } from './browserImageCapture';
import { premiumEntitlements } from './premiumEntitlements';
import { createRecordingDiagnostics } from './recordingDiagnostics';
import { createScriptedSpeechRecognizer } from './scriptedSpeechRecognizer';
import { createSimulatedWindowLayout } from './simulatedWindowLayout';

/**
 * The URL's `?premium` lifts the plan limit, `?hinge` simulates a spanned dual screen, and `?photosDenied`
 * refuses the permission to save to Photos.
 */
export function createDevServices(urlParameters: URLSearchParams) {
  return {
    database: createBrowserDatabase(),
    diagnostics: createRecordingDiagnostics(),
    entitlements: urlParameters.has('premium') ? premiumEntitlements : storedEntitlements,
    fileSharing: createBrowserFileSharing({ deniesPhotos: urlParameters.has('photosDenied') }),
    glCapture: createBrowserGlCapture(),
    haptics: createFakeHaptics(),
    imageCapture: createBrowserImageCapture(),
    speechRecognizer: createScriptedSpeechRecognizer(),
    windowLayout: createSimulatedWindowLayout(urlParameters.has('hinge')),
  } satisfies Services;
}

export type DevServices = ReturnType<typeof createDevServices>;
