import { areaOf } from './areas';
import type { Hill } from './hill';

interface GuideLink {
  kind: 'route_guide' | 'walklakes_page' | 'hill_bagging_page';
  url: string;
}

/** The hill's route guide where we have one, or else a page about the hill. */
export function guideLink({ id, routeGuideUrl: url }: Hill): GuideLink {
  if (!url?.startsWith('https://')) {
    return {
      kind: 'hill_bagging_page',
      url: `https://www.hill-bagging.co.uk/hill-view/?qu=S&rf=${id}`,
    };
  }
  const isHillPage = url.startsWith('https://www.walklakes.co.uk/hill_');
  return { kind: isHillPage ? 'walklakes_page' : 'route_guide', url };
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
