import { Platform } from 'react-native';
import { fakeSpeechModule as speechModule, resetFakeSpeechModule } from '@/test/fakes/fakeSpeechModule';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';
import type { SpeechEvent } from './types';

const mockDevice = { languageTag: 'en-US', hasPrivacyModule: true };

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: jest.requireActual('@/test/fakes/fakeSpeechModule').fakeSpeechModule,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: mockDevice.languageTag, languageCode: mockDevice.languageTag.slice(0, 2) },
  ],
}));
jest.mock('expo', () => ({
  requireOptionalNativeModule: () =>
    mockDevice.hasPrivacyModule
      ? jest.requireActual('@/test/fakes/fakeSpeechModule').fakeDevicePrivacyModule
      : null,
}));

function setPlatform(os: 'ios' | 'android', version: number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

async function startFrenchSession() {
  const recognizer = createNativeSpeechRecognizer();
  const events: SpeechEvent[] = [];
  recognizer.addListener((event) => events.push(event));
  recognizer.start('fr');
  await jest.advanceTimersByTimeAsync(0);
  return { recognizer, events };
}

function emitWords(transcript: string, isFinal = false): void {
  speechModule.emit('result', { isFinal, results: [{ transcript }] });
}

function expectUnavailable(events: SpeechEvent[]): void {
  expect(speechModule.startOptions).toBeNull();
  expect(events).toEqual([{ type: 'error', code: 'unavailable' }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFakeSpeechModule();
  Object.assign(mockDevice, { languageTag: 'en-US', hasPrivacyModule: true });
});
afterEach(() => jest.restoreAllMocks());

describe('iOS guards', () => {
  beforeEach(() => setPlatform('ios', 18));

  test('recognition never starts without the privacy module', async () => {
    mockDevice.hasPrivacyModule = false;
    expectUnavailable((await startFrenchSession()).events);
  });
});

describe('Android guards', () => {
  beforeEach(() => setPlatform('android', 33));

  test('recognition never starts below Android 13', async () => {
    setPlatform('android', 32);
    expectUnavailable((await startFrenchSession()).events);
  });

  test('recognition never starts without an on-device service', async () => {
    jest.spyOn(speechModule, 'supportsOnDeviceRecognition').mockReturnValue(false);
    expectUnavailable((await startFrenchSession()).events);
  });

  test('recognition never starts when the locale query is rejected', async () => {
    jest.spyOn(speechModule, 'getSupportedLocales').mockRejectedValue(new Error('error_14'));
    expectUnavailable((await startFrenchSession()).events);
  });

  test('recognition never starts when the locale query times out', async () => {
    jest.spyOn(speechModule, 'getSupportedLocales').mockReturnValue(new Promise(() => undefined));
    const { events } = await startFrenchSession();
    await jest.advanceTimersByTimeAsync(3000);
    expectUnavailable(events);
  });

  test('any installed variant of the language is used', async () => {
    speechModule.onDeviceLocales = ['fr-CH'];
    await startFrenchSession();
    expect(speechModule.startOptions?.lang).toBe('fr-CH');
  });
});

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  beforeEach(() => setPlatform(os, 34));

  test('recognition never starts for a locale without on-device support', async () => {
    speechModule.onDeviceLocales = ['en-US'];
    expectUnavailable((await startFrenchSession()).events);
  });

  test('an unavailable language does not prompt for the microphone', async () => {
    speechModule.onDeviceLocales = [];
    await startFrenchSession();
    expect(speechModule.permissionStatus).toBe('undetermined');
  });

  test('recognition starts on the device, with a full locale tag and interim results', async () => {
    await startFrenchSession();
    expect(speechModule.startOptions).toMatchObject({
      lang: 'fr-FR',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: expect.arrayContaining(['Baignoire', 'Lit double']),
    });
  });

  test("the device's regional variant is preferred", async () => {
    mockDevice.languageTag = 'fr-CA';
    speechModule.onDeviceLocales = ['fr-FR', 'fr-CA'];
    await startFrenchSession();
    expect(speechModule.startOptions?.lang).toBe('fr-CA');
  });

  test('a refused prompt reports denied and never starts recognition', async () => {
    speechModule.promptAnswer = 'denied';
    const { events, recognizer } = await startFrenchSession();
    expect(events).toEqual([{ type: 'error', code: 'denied' }]);
    expect(speechModule.startOptions).toBeNull();
    expect(await recognizer.isPermissionDenied()).toBe(true);
  });

  test('a permission that was never asked for is not denied', async () => {
    expect(await createNativeSpeechRecognizer().isPermissionDenied()).toBe(false);
  });

  test('partial words are followed by one final result', async () => {
    const { events } = await startFrenchSession();
    emitWords('un');
    emitWords(' un lit', true);
    expect(events).toEqual([
      { type: 'listening' },
      { type: 'partial', transcript: 'un' },
      { type: 'final', transcript: 'un lit' },
    ]);
  });

  test('a final result closes the microphone', async () => {
    await startFrenchSession();
    emitWords('lit', true);
    expect(speechModule.isMicrophoneOpen).toBe(false);
  });

  test('listening stops after 5 s of silence', async () => {
    const { events } = await startFrenchSession();
    await jest.advanceTimersByTimeAsync(4999);
    expect(speechModule.isMicrophoneOpen).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(speechModule.isMicrophoneOpen).toBe(false);
    expect(events.at(-1)).toEqual({ type: 'error', code: 'silence' });
  });

  test('partial words become final after 5 s of silence', async () => {
    const { events } = await startFrenchSession();
    await jest.advanceTimersByTimeAsync(4000);
    emitWords('lit');
    await jest.advanceTimersByTimeAsync(4999);
    expect(events.at(-1)).toEqual({ type: 'partial', transcript: 'lit' });
    await jest.advanceTimersByTimeAsync(1);
    expect(events.at(-1)).toEqual({ type: 'final', transcript: 'lit' });
  });

  test('stop closes the microphone without an event', async () => {
    const { events, recognizer } = await startFrenchSession();
    recognizer.stop();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(speechModule.isMicrophoneOpen).toBe(false);
    expect(events).toEqual([{ type: 'listening' }]);
  });

  test('stop during the guards keeps the microphone closed', async () => {
    const recognizer = createNativeSpeechRecognizer();
    recognizer.start('fr');
    recognizer.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(speechModule.startOptions).toBeNull();
  });

  test('a microphone that opens after stop is closed again', async () => {
    const { recognizer } = await startFrenchSession();
    recognizer.stop();
    speechModule.isMicrophoneOpen = true;
    speechModule.emit('start');
    expect(speechModule.isMicrophoneOpen).toBe(false);
  });

  test("a restart ignores the previous session's abort and end events", async () => {
    const { events, recognizer } = await startFrenchSession();
    recognizer.start('fr');
    await jest.advanceTimersByTimeAsync(0);
    expect(events).toEqual([{ type: 'listening' }, { type: 'listening' }]);
    expect(speechModule.isMicrophoneOpen).toBe(true);
  });

  test.each([
    ['language-not-supported', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
    ['not-allowed', 'unavailable'],
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['audio-capture', 'failed'],
  ])('the %s error reports %s while the permission is granted', async (error, code) => {
    const { events } = await startFrenchSession();
    speechModule.emit('error', { error });
    await jest.advanceTimersByTimeAsync(0);
    expect(events.at(-1)).toEqual({ type: 'error', code });
  });

  test('the not-allowed error reports denied once the permission is revoked', async () => {
    const { events } = await startFrenchSession();
    speechModule.permissionStatus = 'denied';
    speechModule.emit('error', { error: 'not-allowed' });
    await jest.advanceTimersByTimeAsync(0);
    expect(events.at(-1)).toEqual({ type: 'error', code: 'denied' });
  });

  test('no match reports silence', async () => {
    const { events } = await startFrenchSession();
    speechModule.emit('nomatch');
    expect(events.at(-1)).toEqual({ type: 'error', code: 'silence' });
  });

  test('a native start that throws reports a failure', async () => {
    jest.spyOn(speechModule, 'start').mockImplementation(() => {
      throw new Error('Invalid options');
    });
    expect((await startFrenchSession()).events).toEqual([{ type: 'error', code: 'failed' }]);
  });
});
