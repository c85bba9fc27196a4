// Expo compiles this file alone. This lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { appConfigFromEnv } from './src/core/config';
import { DARK, LIGHT } from './src/shared/ui/theme';
import { withAsyncStorageSize, withoutDeviceTransfer } from './tools/app-config/android-plugins';
import { applePrivacyManifest } from './tools/app-config/apple-privacy';
import { identityFromEnv } from './tools/app-config/identity';

const { appId, easProjectId } = identityFromEnv(process.env);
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
    bundleIdentifier: appId,
    // HTTPS is all that the app uses. Left unsaid, `eas build` asks each time.
    infoPlist: { ITSAppUsesNonExemptEncryption: false },
    privacyManifests: applePrivacyManifest({ usesMapbox: settings.mapboxToken !== undefined }),
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: LIGHT.paper },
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
        // App Store Connect refuses a build without this (expo/expo#49319).
        motionUsagePermission:
          'Hill Weather never reads your motion. Its location library includes code that could.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT.paper,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK.paper },
      },
    ],
  ],
  extra: {
    ...settings,
    forecastLimits: settings.forecastLimits ?? NO_LIMITS,
    // EAS cannot write this into a TypeScript config itself.
    eas: { projectId: easProjectId },
  },
};

// The forecast cache takes up to 4 MB of the default 6, and a full database cannot save a favourite.
export default withAsyncStorageSize(withoutDeviceTransfer(config), { megabytes: 24 });
