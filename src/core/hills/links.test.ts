import { expect, test } from 'vitest';
import { HILLS } from './catalogue';
import { directionsUrl, guideLink, mapRouteUrl, mountainForecastUrl } from './links';

const hill = (changes) => ({
  id: '1963',
  lat: 53.06849,
  lon: -4.07623,
  area: 'Snowdonia (Eryri) North',
  ...changes,
});

test.each([
  ['https://example.org/a', 'route_guide'],
  ['https://www.walklakes.co.uk/hill_2320.html', 'walklakes_page'],
])('%s is offered as a %s', (url, kind) => {
  expect(guideLink(hill({ routeGuideUrl: url }))).toEqual({ kind, url });
});

test.each([undefined, 'http://example.org/', 'javascript:alert(1)'])(
  'with %s for a guide, the Hill Bagging page is offered as what it is',
  (url) => {
    expect(guideLink(hill({ routeGuideUrl: url }))).toEqual({
      kind: 'hill_bagging_page',
      url: 'https://www.hill-bagging.co.uk/hill-view/?qu=S&rf=1963',
    });
  },
);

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
