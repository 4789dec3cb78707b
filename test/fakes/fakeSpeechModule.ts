import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';
type Subscription = { eventName: string; listener: (payload: unknown) => void };

const SUPPORTED_LOCALES = ['en-US', 'fr-FR', 'fr-CA', 'de-DE'];

const subscriptions = new Set<Subscription>();

function createInitialState() {
  return {
    onDeviceLocales: ['en-US', 'fr-FR'],
    permissionStatus: 'undetermined' as PermissionStatus,
    /** What the user answers to the permission prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    /** The options of the last `start` call. */
    startOptions: null as ExpoSpeechRecognitionOptions | null,
    isMicrophoneOpen: false,
  };
}

/** Stands in for the native module of expo-speech-recognition, including its misleading answers on iOS. */
export const fakeSpeechModule = {
  ...createInitialState(),

  emit(eventName: string, payload: unknown = null): void {
    subscriptions.forEach((subscription) => {
      if (subscription.eventName === eventName) subscription.listener(payload);
    });
  },

  addListener(eventName: string, listener: Subscription['listener']) {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  },

  /** Describes the default locale on iOS, and the service on Android: never the requested locale. */
  supportsOnDeviceRecognition: () => true,

  /** iOS lists every supported locale as installed. */
  async getSupportedLocales(): Promise<{ locales: string[]; installedLocales: string[] }> {
    const installedLocales = Platform.OS === 'ios' ? SUPPORTED_LOCALES : this.onDeviceLocales;
    return { locales: SUPPORTED_LOCALES, installedLocales };
  },

  async getMicrophonePermissionsAsync(): Promise<{ status: PermissionStatus; granted: boolean }> {
    return { status: this.permissionStatus, granted: this.permissionStatus === 'granted' };
  },

  requestMicrophonePermissionsAsync() {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.promptAnswer;
    return this.getMicrophonePermissionsAsync();
  },

  /** Starts for any locale, as iOS does by sending the audio to a server. */
  start(options: ExpoSpeechRecognitionOptions): void {
    this.startOptions = options;
    this.isMicrophoneOpen = true;
    setTimeout(() => this.emit('start'), 0);
  },

  abort(): void {
    this.isMicrophoneOpen = false;
    setTimeout(() => {
      this.emit('error', { error: 'aborted' });
      this.emit('end');
    }, 0);
  },
};

/** Stands in for the native side of `modules/device-privacy`. */
export const fakeDevicePrivacyModule = {
  supportsOnDeviceRecognition: (localeTag: string) => fakeSpeechModule.onDeviceLocales.includes(localeTag),
};

export function resetFakeSpeechModule(): void {
  subscriptions.clear();
  Object.assign(fakeSpeechModule, createInitialState());
}
