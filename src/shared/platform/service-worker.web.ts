import type * as Phone from './service-worker';

/** Long enough for the first screen to have the connection to itself. */
const HEAD_START_MS = 1000;

/** Saves the app's files for offline use. Browsers allow it on HTTPS and on loopback only. */
export const registerServiceWorker: typeof Phone.registerServiceWorker = () => {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let servingBuild = serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    // A new build has replaced this page's files, some of which it may not have loaded yet.
    if (servingBuild) location.reload();
    servingBuild = serviceWorker.controller;
  });
  setTimeout(() => serviceWorker.register('/sw.js').catch(console.warn), HEAD_START_MS);
};
