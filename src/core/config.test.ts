import { expect, test } from 'vitest';
import { appConfigFromEnv } from './config';

test('with nothing set, the app uses the free tier and real weather', () => {
  expect(appConfigFromEnv({ PATH: '/bin', MAPBOX_TOKEN: '' })).toEqual({
    forecastUrl: 'https://api.open-meteo.com/v1/forecast',
    forecastLimits: { minute: 600, hour: 5000, day: 10_000 },
    demo: false,
    grantFreeForever: true,
  });
});

test.each([
  ['1200, 9000,20000', { minute: 1200, hour: 9000, day: 20_000 }],
  ['None', null],
])('reads the limits %j', (text, limits) => {
  expect(appConfigFromEnv({ FORECAST_LIMITS: text }).forecastLimits).toEqual(limits);
});

test('the grant can be turned off', () => {
  expect(appConfigFromEnv({ GRANT_FREE_FOREVER: 'false' }).grantFreeForever).toBe(false);
});

test.each([
  ['FORECAST_URL', 'api.example.org'],
  ['FORECAST_LIMITS', '600'],
  ['FORECAST_LIMITS', '10,5000,10000'],
  ['MAPBOX_TOKEN', 'sk.secret'],
  ['GRANT_FREE_FOREVER', 'perhaps'],
])('names %s when it is %j', (name, value) => {
  expect(() => appConfigFromEnv({ [name]: value })).toThrow(name);
});
