import type * as Phone from './service-worker';

/** Saves the app's files for offline use. Browsers allow it on HTTPS and on localhost only. */
export const registerServiceWorker: typeof Phone.registerServiceWorker = () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
};
