import { HILLS } from '@/core/hills/catalogue';
import { createFakeClock } from '@/core/testing/fake-clock';
import { modelHours } from '../../../../tools/stand-in/model';
import { createStandIn } from '../../../../tools/stand-in/stand-in';
import { seededWeather } from '../../../../tools/stand-in/weather';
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
