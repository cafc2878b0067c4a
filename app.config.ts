import type { ExpoConfig } from 'expo/config';

import en from './assets/locales/en.json';
import zhHant from './assets/locales/zh-Hant.json';

const APPLICATION_ID = 'app.fitfolio';
const HERO_COLORS = { light: '#C2410C', dark: '#7C2D12' };
const ACCENT_COLORS = { light: '#B93C0B', dark: '#FFA574' };
const LOCALES = { en, 'zh-Hant': zhHant };

const config: ExpoConfig = {
  name: 'Fitfolio',
  slug: 'fitfolio',
  scheme: 'fitfolio',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: LOCALES,
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The English usage descriptions replace the generic ones that library plugins add.
    infoPlist: { ...en.ios },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: HERO_COLORS.light,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
    },
    // Two permissions must stay: expo-screen-capture crashes on Android 14 without
    // DETECT_SCREEN_CAPTURE, and the camera needs WRITE_EXTERNAL_STORAGE on Android 7 to 9.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this plugin must be first to undo what the others add.
    './plugins/with-local-only.ts',
    './plugins/with-debug-internet.ts',
    './plugins/with-android-widget.ts',
    ['./plugins/with-accent-color.ts', ACCENT_COLORS],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: HERO_COLORS.light,
        dark: { backgroundColor: HERO_COLORS.dark },
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: 'SizesWidget',
            displayName: 'My sizes',
            description: 'See up to four of your sizes at a glance.',
            ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
          },
        ],
      },
    ],
  ],
};

export default config;
