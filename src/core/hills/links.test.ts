import { expect, test } from 'vitest';
import { HILLS } from './catalogue';
import { directionsUrl, mapRouteUrl, mountainForecastUrl, routeGuideUrl } from './links';

const hill = (changes) => ({
  id: '1963',
  lat: 53.06849,
  lon: -4.07623,
  area: 'Snowdonia (Eryri) North',
  ...changes,
});

test('the route guide is the hill’s own, or else its Hill Bagging page', () => {
  expect(routeGuideUrl(hill({ routeGuideUrl: 'https://example.org/a' }))).toBe(
    'https://example.org/a',
  );
  expect(routeGuideUrl(hill())).toBe('https://www.hill-bagging.co.uk/hill-view/?qu=S&rf=1963');
});

test.each(['http://example.org/', 'javascript:alert(1)'])('%s is never offered', (url) => {
  expect(routeGuideUrl(hill({ routeGuideUrl: url }))).toBeUndefined();
});

test('the map is Ordnance Survey’s in Great Britain and OpenTopoMap in Northern Ireland', () => {
  expect(mapRouteUrl(hill())).toBe(
    'https://explore.osmaps.com/pin?lat=53.06849&lon=-4.07623&zoom=15',
  );
  expect(mapRouteUrl(hill({ area: 'Mournes and Armagh', lat: 54.18, lon: -5.92 }))).toBe(
    'https://opentopomap.org/#marker=15/54.18/-5.92',
  );
});

test('the mountain forecast is for the hill’s area, where that has one', () => {
  expect(mountainForecastUrl(hill())).toBe(
    'https://www.mwis.org.uk/forecasts/english-and-welsh/snowdonia-national-park',
  );
  expect(mountainForecastUrl(hill({ area: 'Orkney and Shetland' }))).toBeUndefined();
  expect(new Set(HILLS.flatMap((each) => mountainForecastUrl(each) ?? [])).size).toBe(10);
});

test('directions lead to the car park, and there are none without one', () => {
  const parked = hill({ parking: { lat: 53.08, lon: -4.02 } });
  expect(directionsUrl(parked, 'apple')).toBe('https://maps.apple.com/?daddr=53.08,-4.02&dirflg=d');
  expect(directionsUrl(parked, 'google')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=53.08,-4.02',
  );
  expect(directionsUrl(hill(), 'apple')).toBeUndefined();
});
