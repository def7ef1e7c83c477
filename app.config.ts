// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import type { BuildSettings } from './config/build-settings';
import { APP_GROUP_ID, APP_ID } from './constants/native';
import englishStrings from './locales/en/home-screen.json';
import packageManifest from './package.json';
import { readNativeStrings } from './plugins/read-native-strings';
import { getAndroidResourceStrings } from './plugins/with-android-widgets';

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST || undefined;
if (Boolean(androidFirebaseFile) !== Boolean(iosFirebaseFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}

const buildSettings: BuildSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  termsOfUseUrl: process.env.EXPO_PUBLIC_TERMS_OF_USE_URL,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  microsoftClientId: process.env.EXPO_PUBLIC_MICROSOFT_CLIENT_ID,
  airtableClientId: process.env.EXPO_PUBLIC_AIRTABLE_CLIENT_ID,
  isNotionEnabled: process.env.EXPO_PUBLIC_NOTION_ENABLED === 'true',
  isFirebaseConfigured: Boolean(androidFirebaseFile),
};

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const locales = Object.entries(readNativeStrings()).map(([language, strings]) => [
  language,
  {
    ios: {
      NSCameraUsageDescription: strings.permissions.camera,
      NSPhotoLibraryUsageDescription: strings.permissions.photos,
    },
    android: getAndroidResourceStrings(strings),
  },
]);

const config: ExpoConfig = {
  name: 'Pinrow',
  slug: 'pinrow',
  version: packageManifest.version,
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  // Google's native OAuth clients redirect to the app id.
  scheme: ['pinrow', APP_ID],
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(locales),
  extra: buildSettings,
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: androidFirebaseFile,
    // Snapshots hold rows of the user's sources, and everything else is on the server.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: '#FFD84D',
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: englishStrings.permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishStrings.permissions.photos,
        cameraPermission: englishStrings.permissions.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F7F5EF',
        dark: { backgroundColor: '#131618' },
      },
    ],
    './plugins/with-widgets.ts',
    ...(buildSettings.isFirebaseConfigured ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
