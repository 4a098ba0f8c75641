import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PAGE = '#1a1a1a';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'kr.volleyrank.app';
const PHOTOS_EN = 'Choose a photo to use as your team logo.';

const apiUrl = process.env.API_URL;
if (apiUrl && !/^https?:\/\/.+\/api$/.test(apiUrl)) {
  throw new Error('API_URL must look like https://volleyrank.example/api');
}

const config: ExpoConfig = {
  name: 'VolleyRank',
  slug: 'volleyrank',
  scheme: 'volleyrank',
  version,
  orientation: 'portrait',
  icon: './assets/images/icon.png',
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
  ios: { bundleIdentifier: IDENTIFIER, userInterfaceStyle: 'dark' },
  android: {
    package: IDENTIFIER,
    backgroundColor: PAGE,
    // The store holds the session token, which should not travel in a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/icon.png', backgroundColor: PAGE },
  },
  web: { output: 'single', favicon: './assets/images/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_EN, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: '#892cdc' }],
  ],
  extra: { apiUrl },
};

export default config;
