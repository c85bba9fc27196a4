import { areaOf } from './areas';
import type { Hill } from './hill';

/** The hill's own guide where we have one, or else its Hill Bagging page. */
export function routeGuideUrl(hill: Hill): string | undefined {
  const url = hill.routeGuideUrl ?? `https://www.hill-bagging.co.uk/hill-view/?qu=S&rf=${hill.id}`;
  return url.startsWith('https://') ? url : undefined;
}

/** Ordnance Survey maps Great Britain only, so Northern Ireland has OpenTopoMap. */
export function mapRouteUrl(hill: Hill): string {
  const { lat, lon } = hill;
  return areaOf(hill)?.country === 'Northern Ireland'
    ? `https://opentopomap.org/#marker=15/${lat}/${lon}`
    : `https://explore.osmaps.com/pin?lat=${lat}&lon=${lon}&zoom=15`;
}

export function mountainForecastUrl(hill: Hill): string | undefined {
  const path = areaOf(hill)?.mwisForecast;
  return path && `https://www.mwis.org.uk/forecasts/${path}`;
}

/** Driving directions to the car park, never to the summit. */
export function directionsUrl({ parking }: Hill, mapsApp: 'apple' | 'google'): string | undefined {
  if (!parking) return undefined;
  const destination = `${parking.lat},${parking.lon}`;
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
