import { fileURLToPath } from 'node:url';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import type { AppConfig } from '@/core/config';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createStandIn } from '@/core/stand-in/stand-in';
import { createWebApp } from './web-app';

const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));
const DEMO_FORECAST_PATH = '/v1/forecast';
const DEMO_SEED = 1;

/** The web app and the sync API on one origin. */
export const createSite = (api: Hono, config: AppConfig): Hono =>
  new Hono()
    // Whether a whole domain is HTTPS-only is for its proxy to say.
    .use(secureHeaders({ strictTransportSecurity: false }))
    .route('/', api)
    .route('/', createWebApp(WEB_FOLDER, config));

/** The same site on invented weather, with no quota and none of the real one's keys. */
export function createDemoSite(api: Hono, { grantFreeForever }: AppConfig): Hono {
  const weather = seededWeather(DEMO_SEED);
  const apiWithWeather = new Hono()
    .route('/', api)
    // A stand-in records every request, so each is made for one answer only.
    .get(DEMO_FORECAST_PATH, compress(), (c) =>
      createStandIn({ weather, nowMs: Date.now, limits: null }).fetch(c.req.url),
    );
  return createSite(apiWithWeather, {
    demo: true,
    forecastUrl: DEMO_FORECAST_PATH,
    forecastLimits: null,
    grantFreeForever,
  });
}
