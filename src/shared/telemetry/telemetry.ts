import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createLocalTelemetry } from '@/core/telemetry/local-telemetry';
import { systemClock } from '@/shared/platform/clock';

/** Outside the store and React's tree, so that it is still there when they fail. */
export const telemetry = createLocalTelemetry({
  storage: AsyncStorage,
  clock: systemClock,
  appVersion: Constants.expoConfig?.version ?? 'unknown',
});
