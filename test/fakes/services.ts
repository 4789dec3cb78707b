import { createRecordingDiagnostics } from '@/dev/recordingDiagnostics';
import { storedEntitlements } from '@/services/entitlements/entitlements';
import type { Services } from '@/services/types';
import { createFoldStore } from '@/services/windowLayout/foldStore';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeFileSharing } from './fakeFileSharing';
import { createFakeGlCapture } from './fakeGlCapture';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImageCapture } from './fakeImageCapture';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';

export function createFakeServices() {
  return {
    database: createFakeDatabase(),
    diagnostics: createRecordingDiagnostics(),
    entitlements: storedEntitlements,
    fileSharing: createFakeFileSharing(),
    glCapture: createFakeGlCapture(),
    haptics: createFakeHaptics(),
    imageCapture: createFakeImageCapture(),
    speechRecognizer: createFakeSpeechRecognizer(),
    windowLayout: createFoldStore(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
