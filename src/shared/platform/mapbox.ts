import type * as Sdk from '@rnmapbox/maps';
import { config } from './config';

export type Mapbox = typeof Sdk;

let starting: Promise<Mapbox> | undefined;

async function start(token: string): Promise<Mapbox> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a build with a token loads it
  const mapbox: Mapbox = require('@rnmapbox/maps');
  await mapbox.setAccessToken(token);
  // On Android this builds a map view of its own, which crashes unless the token is already set.
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

/** The only way to the SDK, so no map can show without a token or before telemetry is off. */
export function loadMapbox(): Promise<Mapbox> | undefined {
  if (config.mapboxToken) starting ??= start(config.mapboxToken);
  return starting;
}

/** Turns Mapbox's telemetry off at start-up, whether or not the map is ever opened. */
export function startMapbox(): void {
  // The map meets the same failure when it opens, and draws itself without Mapbox.
  loadMapbox()?.catch(() => undefined);
}
