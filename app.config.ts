import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.voicemusic.player';
const NIGHT = '#12100D';
const MICROPHONE_REASON = 'The microphone hears your voice commands. Nothing is recorded.';

// The speech library logs transcripts and name hints at debug level.
const STRIP_DEBUG_LOGS = `
-assumenosideeffects class android.util.Log {
  public static int d(...);
  public static int v(...);
  public static int i(...);
}`;

const config: ExpoConfig = {
  name: 'Voice Music Player',
  slug: 'voice-music-player',
  version,
  scheme: 'voicemusic',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['spotify'] },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    allowBackup: false,
    blockedPermissions: [
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NIGHT }],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: true }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_REASON,
        speechRecognitionPermission:
          'Speech recognition turns what you say into a command. The words are not kept.',
        // The Google app, and the on-device recogniser.
        androidSpeechServicePackages: [
          'com.google.android.googlequicksearchbox',
          'com.google.android.as',
        ],
      },
    ],
    [
      'expo-media-library',
      { granularPermissions: ['audio'], photosPermission: false, savePhotosPermission: false },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-build-properties',
      { android: { enableMinifyInReleaseBuilds: true, extraProguardRules: STRIP_DEBUG_LOGS } },
    ],
  ],
};

export default config;
