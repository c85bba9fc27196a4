import { appConfigSchema } from '@/core/config';
import type * as Phone from './config';

// One export serves every deployment, so the server writes the settings into the page.
const settings = document.getElementById('app-config')?.textContent || '{}';

export const config: typeof Phone.config = appConfigSchema.parse({
  syncUrl: location.origin,
  ...JSON.parse(settings),
});
