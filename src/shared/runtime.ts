/** The running app: one store, and the services that work on it. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { startForecasts } from './forecast/start-forecasts';
import { startMapbox } from './platform/mapbox';
import { registerServiceWorker } from './platform/service-worker';
import { type AppStore, createAppStore } from './store/store';
import { startSync } from './sync/start-sync';
import { startTelemetry } from './telemetry/start-telemetry';

export function startApp(): AppStore {
  const store = createAppStore(AsyncStorage);
  // First, so that it hears of a crash in any of the others.
  startTelemetry(store);
  startSync(store);
  startForecasts(store);
  startMapbox();
  registerServiceWorker();
  return store;
}
