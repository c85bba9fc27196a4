import { expect, test } from 'vitest';
import { at, dayOf, IN_CLOUD, type Pattern } from '../testing/days';
import { spokenHours } from './spoken-hours';

const blocks = (...patterns: Pattern[]) => spokenHours(dayOf(...patterns).hours, 'mph').split('. ');

test('each block gives its worst hour, wherever in the block that falls', () => {
  const spoken = blocks(
    at(13, { gust: 90, tempC: -3 }),
    at(14, { ...IN_CLOUD, precipMm: 2.5, capeJPerKg: 600 }),
  );
  expect(spoken).toHaveLength(5);
  expect(spoken.slice(1, 3)).toEqual([
    '09:00 to 11:00: wind south-westerly up to 6 mph, gusts to 9 mph, temperature down to 12 °C, dry, summit clear',
    '12:00 to 14:00: thunder possible, wind south-westerly up to 6 mph, gusts to 56 mph, temperature down to −3 °C, rain or snow up to 2.5 mm an hour, summit in cloud',
  ]);
});

test('unknown hours are not spoken of as calm, dry or clear', () => {
  const gaps = { precipMm: null, cloudCoverPct: null, lowCloudCoverPct: null };
  expect(blocks({ gust: null }, at(21, gaps)).at(-1)).toMatch(
    /gusts unknown, .*dry where known, cloud unknown$/,
  );
});
