import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import { light, dark } from './theme/palette.json';

// The server that a phone build talks to. Unset, a development build uses port 3000 of the computer that serves it.
const serverUrl = process.env.SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
const server = serverUrl ? new URL(serverUrl) : undefined;
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;

const notifeeLibraries = path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs');

const config: ExpoConfig = {
  name: 'Textile Network',
  slug: 'textile-network',
  version: '0.1.0',
  scheme: 'textilenetwork',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'org.textilenetwork.app',
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: 'org.textilenetwork.app',
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: light.accent },
    // Phones are shared: one member's drafts and caches stay out of the owner's cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'CAMERA',
      'RECORD_AUDIO',
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: ['/post/', '/member/'].map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png', themeColor: light.accent },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 112,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your posts and your profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Find people you know. Only scrambled forms of e-mail addresses leave your phone.' },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: [notifeeLibraries], usesCleartextTraffic: server?.protocol === 'http:' } },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { serverUrl },
};

export default config;
