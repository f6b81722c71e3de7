import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const root = path.resolve(__dirname, '../..');
const read = (file) => readFileSync(path.resolve(root, file), 'utf8');

const runJson = (script, ...args) =>
  JSON.parse(
    execFileSync(process.execPath, [path.join(root, 'node_modules', script), ...args, '--json'], {
      cwd: root,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );

const linkedModules = (platform) =>
  runJson('expo/bin/autolinking', 'resolve', '--platform', platform).modules;

const config = runJson('expo/bin/cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const modules = linkedModules('android');

  test('with its libraries merged in, the app asks only for the permissions it uses', () => {
    const fromLibraries = modules
      .flatMap(({ projects }) => projects)
      .flatMap(({ sourceDir }) => globSync(`${sourceDir}/src/main/AndroidManifest.xml`))
      .flatMap((file) => [...read(file).matchAll(/<uses-permission\s+android:name="([^"]+)"/g)])
      .map(([, name]) => name);
    const asked = new Set(fromLibraries);
    for (const { $ } of manifest['uses-permission']) {
      if ($['tools:node'] === 'remove') asked.delete($['android:name']);
      else asked.add($['android:name']);
    }

    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('cloud backup is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('playback has its foreground service', () => {
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  });

  test('the URL scheme opens the app', () => {
    const filters = application.activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'voicemusic' },
    });
  });

  test('release builds are minified, which strips the debug log that holds transcripts', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.enableMinifyInReleaseBuilds', value: 'true' }),
    );
    const [, properties] = config.plugins.find(([name]) => name === 'expo-build-properties');
    expect(properties.android.extraProguardRules).toMatch(/android\.util\.Log[^}]*int d\(/);
  });

  test('autolinking finds our module and its key handler', () => {
    const [project] = modules.find(({ packageName }) => packageName === 'hands-free').projects;
    expect(JSON.stringify(project.modules)).toContain('expo.modules.handsfree.HandsFreeModule');
    expect(project.packages).toEqual(['expo.modules.handsfree.HandsFreePackage']);
  });
});

describe('iOS', () => {
  const { infoPlist } = ios;

  test('the app asks only for the microphone and speech, and says why', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      // The development client's own build phase deletes this one from a release.
      NSLocalNetworkUsageDescription: expect.stringContaining('Dev Launcher'),
      NSMicrophoneUsageDescription: expect.stringContaining('voice commands'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('command'),
    });
  });

  test('it plays in the background, shows in Files, takes links and can open Spotify', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: ['audio'],
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
      LSApplicationQueriesSchemes: ['spotify'],
    });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('voicemusic');
  });

  test('neither the Photos library nor the Kotlin module is linked', () => {
    const names = linkedModules('apple').map(({ packageName }) => packageName);
    expect(names).toContain('expo-audio');
    expect(names).not.toContain('expo-media-library');
    expect(names).not.toContain('hands-free');
  });
});
