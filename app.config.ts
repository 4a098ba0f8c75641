import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE = '#1a1a1a';
const ACCENT = '#c88bf4';
const ACCENT_FILL = '#892cdc';
const IDENTIFIER = process.env.APP_IDENTIFIER || 'kr.volleyrank.app';
const PHOTOS_EN = 'Choose a photo to use as your team logo.';

/** Gradle and Xcode bundle a release through `expo export:embed`. A plain `expo export` makes no app to install. */
const isNativeRelease =
  process.env.NODE_ENV === 'production' && process.argv.some((word) => /^(export:embed|run:\w+)$/.test(word));

const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined;
if (apiUrl && !/^https?:\/\/.+\/api$/.test(apiUrl)) {
  throw new Error('API_URL must look like https://volleyrank.example/api');
}
if (isNativeRelease && !apiUrl?.startsWith('https://')) {
  throw new Error('A release needs an https:// API_URL. Copy .env.example to .env, and set it there.');
}

/** The stores want a higher number with each upload: 1.2.3 is 10203. */
const buildNumber = version.split('.').reduce((sum, part) => sum * 100 + parseInt(part, 10), 0);

const config: ExpoConfig = {
  name: 'VolleyRank',
  slug: 'volleyrank',
  scheme: 'volleyrank',
  version,
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  primaryColor: ACCENT_FILL,
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTOS_EN } },
    ko: {
      ios: {
        CFBundleDisplayName: '발리랭크',
        NSPhotoLibraryUsageDescription: '팀 로고로 쓸 사진을 선택합니다.',
      },
      android: { app_name: '발리랭크' },
    },
  },
  ios: { bundleIdentifier: IDENTIFIER, buildNumber: String(buildNumber), userInterfaceStyle: 'dark' },
  android: {
    package: IDENTIFIER,
    versionCode: buildNumber,
    backgroundColor: PAGE,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    // The app's storage holds the session token, which should not travel in a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/icon.png', backgroundColor: PAGE },
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    // First, because the edits of later plugins run before those of earlier ones.
    './plugins/noPush.ts',
    './plugins/releaseSigning.ts',
    ['./plugins/darkAndroid.ts', { accent: ACCENT }],
    // Without the scene manifest, an app built for iOS 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_EN, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: ACCENT_FILL }],
  ],
  extra: { apiUrl },
};

export default config;
