import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { within } from '@/core/pacing';
import type { NearMeOutcome } from '@/shared/store/near-me-slice';
import { systemClock } from './clock';

/** With no signal to help it, a receiver starting cold needs about this long to find satellites. */
const FIX_TIMEOUT_MS = 30 * SECOND_MS;
/** A walker covers a few hundred metres in this time, which changes no ranking by distance. */
const RECENT_FIX_MS = 5 * MINUTE_MS;

async function findPosition(): Promise<NearMeOutcome> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
    // Android's lesser accuracies leave GPS off, and the hills have no Wi-Fi or masts to go by.
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Declining Android's offer of network location would fail the call without trying GPS.
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'found', position: { lat: coords.latitude, lon: coords.longitude } };
}

async function isAllowed(permission: () => Promise<{ granted: boolean }>): Promise<boolean> {
  try {
    return (await permission()).granted && (await Location.hasServicesEnabledAsync());
  } catch {
    return false;
  }
}

/** Shows the phone's prompt, if it has not been answered. */
export const askToLocate = (): Promise<boolean> =>
  isAllowed(Location.requestForegroundPermissionsAsync);

export const mayLocate = (): Promise<boolean> => isAllowed(Location.getForegroundPermissionsAsync);

/** One position. It always settles, and never rejects. */
export async function locate(): Promise<NearMeOutcome> {
  const outcome = await within(systemClock, FIX_TIMEOUT_MS, findPosition()).catch(() => undefined);
  return outcome ?? { status: 'unavailable' };
}

/** A web page cannot open its browser's settings. */
export function openLocationSettings(): void {
  if (Platform.OS !== 'web') void Linking.openSettings();
}
