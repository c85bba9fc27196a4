import type * as Phone from './service-worker';

/** Long enough for the first screen to have the connection to itself. */
const HEAD_START_MS = 1000;

/**
 * Saves the app's files for offline use. Browsers allow it on HTTPS and on loopback only. A new
 * build is saved in the background and opens at the next launch: a reload would wipe the screen.
 */
export const registerServiceWorker: typeof Phone.registerServiceWorker = () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => navigator.serviceWorker.register('/sw.js').catch(console.warn), HEAD_START_MS);
};
