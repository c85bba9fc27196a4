import type * as Phone from './crash-hooks';

export const watchForCrashes: typeof Phone.watchForCrashes = (report) => {
  window.addEventListener('error', ({ error }) => {
    // The browser's own notices, such as ResizeObserver's, come with nothing thrown.
    if (error !== null) void report(error, 'uncaught');
  });
  window.addEventListener('unhandledrejection', ({ reason }) => void report(reason, 'rejection'));
};
