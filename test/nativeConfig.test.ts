import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function runJsonCommand(commandArguments: string[]) {
  const output = execFileSync('npx', [...commandArguments, '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  return JSON.parse(output);
}

function listLinkedModules(platform: 'apple' | 'android') {
  return runJsonCommand(['expo-modules-autolinking', 'resolve', '--platform', platform]).modules;
}

function readLibraryPermissions(androidDirectory: string): string[] {
  const manifestPath = path.join(androidDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  const matches = readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

const { modResults } = runJsonCommand(['expo', 'config', '--type', 'introspect'])._internal;

describe('Android', () => {
  const { manifest } = modResults.android.manifest;
  const [application] = manifest.application;
  const linkedModules = listLinkedModules('android');

  it('declares only the documented permissions, those of the libraries included', () => {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
    const libraryDirectories = [
      ...linkedModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
    ];
    const permissions = new Set(libraryDirectories.flatMap(readLibraryPermissions));
    for (const { $: attributes } of manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
    expect([...permissions].sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps plans out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('does not pan the window under panels that avoid the keyboard themselves', () => {
    expect(application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  it('keeps the activity when folding changes the density', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('density');
  });

  it('does not mirror the plan for a right-to-left system language', () => {
    const strings = modResults.android.strings.resources.string;
    expect(strings.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  it('links the window-layout module', () => {
    expect(linkedModules.map(({ packageName }) => packageName)).toContain('window-layout');
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements } = modResults.ios;

  it('declares only the documented permissions', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys.sort()).toEqual([
      // The development client's key, which its build phase removes from a release.
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('has no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('links the device-privacy module', () => {
    expect(listLinkedModules('apple').map(({ packageName }) => packageName)).toContain('device-privacy');
  });
});
