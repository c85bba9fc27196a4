import type * as Phone from './browser-back';

export const onBrowserBack: typeof Phone.onBrowserBack = (listener) => {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
};
