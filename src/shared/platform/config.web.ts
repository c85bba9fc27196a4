import { appConfigSchema } from '@/core/config';
import type * as Phone from './config';

// One export serves every deployment, so the server writes the settings into the page.
const served = JSON.parse(document.getElementById('app-config')?.textContent || '{}');

export const config: typeof Phone.config = appConfigSchema.parse({
  ...served,
  // The demo's is a path on the page's own server.
  forecastUrl: served.forecastUrl && new URL(served.forecastUrl, location.origin).href,
  syncUrl: location.origin,
});
