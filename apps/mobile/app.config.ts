import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.realtor';
const ACCENT_COLOR = '#1F4FD8';

if (
  process.env.EAS_BUILD_PROFILE === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('EXPO_PUBLIC_API_URL must be an https:// origin for a production build');
}

const config: ExpoConfig = {
  name: 'Realtor',
  slug: 'realtor-remote-work',
  scheme: 'realtor',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ru: {
      ios: {
        NSCameraUsageDescription: 'Камера нужна, чтобы фотографировать ваши объекты и документы клиентов.',
        NSPhotoLibraryUsageDescription: 'Выбранные фотографии добавляются к вашим объектам и заявкам.',
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/symbol.png',
      monochromeImage: './assets/symbol.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    'expo-router',
    '@bacons/apple-targets',
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/symbol.png',
        imageWidth: 220,
        backgroundColor: ACCENT_COLOR,
        dark: { backgroundColor: '#0E1013' },
      },
    ],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification-icon.png', color: ACCENT_COLOR },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission: 'The camera takes photos of your listings and of clients’ documents.',
        photosPermission: 'The photos that you choose are added to your listings and requests.',
      },
    ],
  ],
};

export default config;
