import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

// docs/phone-builds.md describes each setting.
const settingsSchema = z.object({
  APPLICATION_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Expected a reverse-DNS name such as com.example.quipstash')
    .default('app.quipstash'),
  BUILD_NUMBER: z.coerce.number().int().min(1).default(1),
  APPLE_TEAM_ID: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
  FIREBASE_API_KEY: z.string().optional(),
  FIREBASE_PROJECT_ID: z.string().optional(),
  TERMS_URL: z.httpUrl().optional(),
  PRIVACY_POLICY_URL: z.httpUrl().optional(),
});

function readSettings(): z.infer<typeof settingsSchema> {
  const nonEmptyVariables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

const settings = readSettings();
const photosPermission = 'Quipstash saves the memes, GIFs and videos that you pick to your private library.';

export default {
  name: 'Quipstash',
  slug: 'quipstash',
  scheme: 'quipstash',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings.APPLICATION_ID,
    buildNumber: String(settings.BUILD_NUMBER),
    appleTeamId: settings.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Native code derives this name from its bundle identifier.
    entitlements: { 'com.apple.security.application-groups': [`group.${settings.APPLICATION_ID}`] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        // Reason 3EC4.1: a custom keyboard app checks whether its keyboard is active.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryActiveKeyboards',
          NSPrivacyAccessedAPITypeReasons: ['3EC4.1'],
        },
      ],
    },
  },
  android: {
    package: settings.APPLICATION_ID,
    versionCode: settings.BUILD_NUMBER,
    allowBackup: false,
    // Expo's template and modules declare these. The system photo picker needs none of them.
    blockedPermissions: [
      'android.permission.ACCESS_MEDIA_LOCATION',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#DB2777',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
    [
      'expo-media-library',
      {
        photosPermission,
        // iOS terminates an app without this text when "Save Image" is chosen in its share sheet.
        savePhotosPermission: 'Quipstash adds a meme to your photos when you choose to save it there.',
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: [],
      },
    ],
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
    '@bacons/apple-targets',
    './plugins/withMainProcessGuard.ts',
  ],
  extra: {
    firebase: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
    legal: { termsUrl: settings.TERMS_URL, privacyPolicyUrl: settings.PRIVACY_POLICY_URL },
    eas: { projectId: settings.EAS_PROJECT_ID },
  },
} satisfies ExpoConfig;
