import AsyncStorage from '@react-native-async-storage/async-storage';
import { createOpenMeteoSource } from '@/core/forecast/open-meteo/source';
import { HILLS } from '@/core/hills/catalogue';
import { isInForeground, onForegroundChange } from '@/shared/platform/app-state';
import { systemClock as clock } from '@/shared/platform/clock';
import { config } from '@/shared/platform/config';
import { isOnline, onConnectivityChange } from '@/shared/platform/network';
import type { AppStore } from '@/shared/store/store';
import { connectLoader } from './connect-loader';

export function startForecasts(store: AppStore): void {
  const endpoint = { url: config.forecastUrl, apiKey: config.forecastApiKey };
  const loader = connectLoader(store, {
    hills: HILLS,
    source: createOpenMeteoSource({
      fetch: (url, init) => globalThis.fetch(url, init),
      clock,
      ...endpoint,
    }),
    limits: config.forecastLimits,
    storage: AsyncStorage,
    clock,
    random: Math.random,
    isOnline,
    isInForeground,
  });
  onForegroundChange(loader.foregroundChanged);
  onConnectivityChange(loader.connectivityChanged);
}
