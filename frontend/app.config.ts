import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'app.quipstash';

export default {
  name: 'Quipstash',
  slug: 'quipstash',
  scheme: 'quipstash',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#DB2777',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    'expo-sqlite',
    'expo-video',
    'expo-iap',
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#FFF7FB',
        dark: { backgroundColor: '#1A0E1B' },
      },
    ],
  ],
  extra: {
    firebase: { apiKey: process.env.FIREBASE_API_KEY, projectId: process.env.FIREBASE_PROJECT_ID },
  },
} satisfies ExpoConfig;
