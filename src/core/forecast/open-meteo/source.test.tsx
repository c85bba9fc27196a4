import { HILLS } from '@/core/hills/catalogue';
import { modelHours } from '@/core/stand-in/model';
import { seededWeather } from '@/core/stand-in/seeded-weather';
import { createStandIn } from '@/core/stand-in/stand-in';
import { createFakeClock } from '@/core/testing/fake-clock';
import { createOpenMeteoSource } from './source';

test("the adapter and the stand-in work with React Native's globals", async () => {
  const clock = createFakeClock(Date.parse('2027-01-06T07:10Z'));
  const weather = seededWeather(1);
  const { fetch, failNext } = createStandIn({ weather, nowMs: clock.nowMs });
  const source = createOpenMeteoSource({ fetch, clock, url: 'http://localhost/v1/forecast' });
  const hills = HILLS.slice(0, 3);

  expect(await source.load(hills)).toEqual({
    locations: hills.map((hill) => ({ hours: modelHours(weather, hill, clock.nowMs()) })),
  });

  failNext('stalled-body');
  const stalled = source.load(hills);
  await clock.advance(30_000);
  expect(await stalled).toEqual({ failure: { kind: 'unreachable' } });
});
