import { expect, test } from 'vitest';
import { daylight } from './daylight';
import { MINUTE_MS, ukDateAt } from './uk-clock';

const CAIRN_GORM = { lat: 57.1167, lon: -3.6444 };
const SAXA_VORD = { lat: 60.8281, lon: -0.8406 };

const minutesFrom = (timeMs: number, iso: string) => Math.abs(timeMs - Date.parse(iso)) / MINUTE_MS;

test('Cairn Gorm at midwinter loses the sun at about 15:32 and the light at about 16:22', () => {
  const { sunsetMs, duskMs } = daylight(CAIRN_GORM, '2026-12-21');
  expect(minutesFrom(sunsetMs, '2026-12-21T15:32Z')).toBeLessThan(2);
  expect(minutesFrom(duskMs, '2026-12-21T16:22Z')).toBeLessThan(2);
});

test('the north of Shetland has no end of civil twilight at midsummer', () => {
  expect(daylight(SAXA_VORD, '2027-06-21').duskMs).toBeNull();
});

test.each(['2027-01-01', '2027-03-28', '2027-06-21', '2027-10-31'])(
  'the sun rises and sets on %s itself',
  (date) => {
    const { sunriseMs, sunsetMs } = daylight(SAXA_VORD, date);
    expect([ukDateAt(sunriseMs), ukDateAt(sunsetMs)]).toEqual([date, date]);
    expect(sunriseMs).toBeLessThan(sunsetMs);
  },
);
