import { expect, test } from 'vitest';
import { weekFrom } from '@/core/calendar/day-choice';
import { HOUR_MS } from '@/core/calendar/uk-clock';
import { trueForecast } from '@/core/forecast/testing/phone';
import { hillById } from '@/core/hills/catalogue';
import { fixedWeather } from '@/core/stand-in/weather';
import { staleDays, weekLook } from './week-look';

const NOW_MS = Date.parse('2027-01-06T08:00Z');
const WEEK = weekFrom('2027-01-06');
const [WEDNESDAY, THURSDAY, , SATURDAY] = WEEK;

const forecastWith = (byDate) =>
  trueForecast(
    hillById('2359'),
    fixedWeather((_, timeMs) => byDate[new Date(timeMs).toISOString().slice(0, 10)] ?? {}),
    NOW_MS,
  );

test('only a safe, whole and recent day has the colour of its band', () => {
  const forecast = forecastWith({
    [THURSDAY]: { gust10mKmh: 120 },
    [SATURDAY]: { precipMm: null },
  });
  const [old, gale, fine, partial] = weekLook(forecast, WEEK, {
    stale: [],
    outOfDate: [WEDNESDAY, THURSDAY],
  });
  expect(old).toMatchObject({ style: 'outOfDate', spoken: expect.stringMatching(/out of date/) });
  expect(gale).toMatchObject({ style: 'danger', flag: 'serious' });
  expect(partial).toMatchObject({ style: 'none', text: expect.stringMatching(/^\d+\?$/) });
  expect(fine).toMatchObject({ style: 'great', flag: null });
  expect(fine.spoken).toMatch(/^Friday \d+, Great$/);
});

test('a stale day that nothing contradicts is hollow, not struck out, and a gale stays solid', () => {
  const forecast = forecastWith({ [THURSDAY]: { gust10mKmh: 120 } });
  const [fine, gale] = weekLook(forecast, WEEK, { stale: WEEK, outOfDate: [] });
  expect(fine).toMatchObject({
    style: 'great',
    isHollow: true,
    spoken: 'Wednesday 100, Great, stale',
  });
  expect(gale).toMatchObject({ style: 'danger', isHollow: false });
});

test('a day that the forecast does not reach has no score', () => {
  const nextDay = weekLook(forecastWith({}), weekFrom(THURSDAY), { stale: [], outOfDate: [] });
  expect(nextDay.at(-1)).toMatchObject({ text: '—', style: 'none', spoken: 'Wednesday No score' });
});

test('days are stale after 12 hours, and when they come from the future', () => {
  const after = (hours) => staleDays(forecastWith({}), WEEK, NOW_MS + hours * HOUR_MS);
  expect([12, 13, -1].map(after)).toEqual([[], WEEK, WEEK]);
});
