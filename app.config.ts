import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hill Weather',
  slug: 'hill-weather-forecast',
  scheme: 'hillweather',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.hillweather.forecast' },
  android: { package: 'app.hillweather.forecast' },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
