import type * as Phone from './mapbox';

/** The web's map is MapLibre, which has no token and no telemetry. */
export const startMapbox: typeof Phone.startMapbox = () => undefined;
