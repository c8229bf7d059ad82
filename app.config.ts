import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';

const BUNDLE_ID = 'com.accalmie.app';
const BACKGROUND_COLOR = '#0D0F1A';
const ACCENT_COLOR = '#D4A843';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_EXERCISE',
  'READ_HEALTH_DATA_HISTORY',
  'READ_HEALTH_DATA_IN_BACKGROUND',
  'READ_HEART_RATE_VARIABILITY',
  'READ_MENSTRUATION',
  'READ_RESTING_HEART_RATE',
  'READ_SKIN_TEMPERATURE',
  'READ_SLEEP',
].map((name) => `android.permission.health.${name}`);

function readBaseUrl(variableName: string, value: string | undefined): string | undefined {
  if (value && !(value.startsWith('https://') && URL.canParse(value))) {
    throw new Error(`${variableName} must be an https:// URL, got "${value}"`);
  }
  return value || undefined;
}

function readWeatherSettings(): Record<string, string | undefined> {
  const weatherBaseUrl = readBaseUrl('WEATHER_BASE_URL', process.env.WEATHER_BASE_URL);
  if (weatherBaseUrl === undefined && process.env.EAS_BUILD_PROFILE === 'production') {
    throw new Error('WEATHER_BASE_URL must be set for a production build; see docs/building.md');
  }
  return {
    weatherBaseUrl,
    airQualityBaseUrl:
      readBaseUrl('AIR_QUALITY_BASE_URL', process.env.AIR_QUALITY_BASE_URL) ?? weatherBaseUrl,
    weatherAttribution: process.env.WEATHER_ATTRIBUTION || undefined,
  };
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'Accalmie',
    slug: 'accalmie',
    scheme: 'accalmie',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: './assets/icons/icon.png',
    locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
    ios: {
      bundleIdentifier: BUNDLE_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      // The widget and watch targets copy this value, and it must equal the app's.
      buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
      entitlements: { 'com.apple.security.application-groups': [`group.${BUNDLE_ID}`] },
      // App Store Connect requires a purpose string for each API that a library links, even an
      // unused one. The app never requests motion data or write access to Health.
      infoPlist: { ...english.ios, NSLocationDefaultAccuracyReduced: true },
    },
    android: {
      package: BUNDLE_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-icon.png',
        monochromeImage: './assets/icons/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      permissions: HEALTH_CONNECT_PERMISSIONS,
    },
    extra: { ...readWeatherSettings(), eas: { projectId: process.env.EAS_PROJECT_ID } },
    plugins: [
      // Mods run in reverse order, so these see the output of the libraries' plugins.
      './plugins/add-launcher-shortcut',
      './plugins/block-unused-permissions',
      './plugins/exclude-android-backup',
      './plugins/link-shared-sources',
      './plugins/remove-push-entitlement',
      '@bacons/apple-targets',
      ['@kingstinct/react-native-healthkit', { background: false }],
      '@react-native-community/datetimepicker',
      'expo-background-task',
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      'expo-local-authentication',
      ['expo-localization', { supportedLocales: ['en', 'fr'] }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/icons/notification-icon.png', color: ACCENT_COLOR }],
      ['expo-secure-store', { configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        { image: './assets/icons/logo.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
      ],
    ],
  };
}
