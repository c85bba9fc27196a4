// Expo compiles this file alone. This lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { appConfigFromEnv } from './src/core/config';
import { withAsyncStorageSize, withoutDeviceTransfer } from './tools/app-config/android-plugins';
import { applePrivacyManifest } from './tools/app-config/apple-privacy';

const APP_ID = 'app.hillweather.forecast';
const settings = appConfigFromEnv(process.env);
// Expo turns a null into {} on its way to the phone, so "no limits" goes as limits out of reach.
const NO_LIMITS = { minute: 1e9, hour: 1e9, day: 1e9 };

const config: ExpoConfig = {
  name: 'Hill Weather',
  slug: 'hill-weather-forecast',
  scheme: 'hillweather',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    privacyManifests: applePrivacyManifest({ usesMapbox: settings.mapboxToken !== undefined }),
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F8F7F1' },
    // A backup would take the identifier and the log off the phone. Sync codes are the way to move.
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    '@rnmapbox/maps',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is used to list the hills nearest to you. It is not saved or sent.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { ...settings, forecastLimits: settings.forecastLimits ?? NO_LIMITS },
};

// The forecast cache takes up to 4 MB of the default 6, and a full database cannot save a favourite.
export default withAsyncStorageSize(withoutDeviceTransfer(config), { megabytes: 24 });
