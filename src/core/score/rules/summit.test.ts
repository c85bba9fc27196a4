import { describe, expect, test } from 'vitest';
import { at, type Changes, DATE, during, modelHours, summitOf } from '../testing/days';
import { scoreDay } from './day-score';
import { feelsLikeC } from './feels-like';
import { isInWindow, summitDay } from './summit';

const noonOn = (heightM: number, changes: Changes) =>
  summitDay({ heightM, technical: false }, modelHours([changes]), DATE).hours[6];

test('the window is 09:00 to 17:00', () => {
  expect([8, 9, 17, 18].map(isInWindow)).toEqual([false, true, true, false]);
});

describe('summit wind', () => {
  const levels = { wind10mKmh: 20, wind925hPaKmh: 50, wind850hPaKmh: 71 };

  test.each([
    [0, 20],
    [380, 35],
    [760, 50],
    [1110, 60.5],
    [1460, 71],
  ])('at %i m is %i km/h', (heightM, windKmh) => {
    expect(noonOn(heightM, levels)).toMatchObject({ hour: 12, windKmh, windEstimated: false });
  });

  test('is never below the 10 m wind', () => {
    expect(noonOn(1000, { wind: 5, wind10mKmh: 30 }).windKmh).toBe(30);
  });

  test('is never below the line from 10 m to 850 hPa, since 925 hPa can be underground', () => {
    const deepLow = { wind10mKmh: 40, gust: 70, wind925hPaKmh: 40, wind850hPaKmh: 85 };
    expect(noonOn(730, deepLow).windKmh).toBe(62.5);
    const day = summitDay({ heightM: 974, technical: false }, modelHours([deepLow]), DATE);
    expect(scoreDay(day)).toMatchObject({ score: 30, hazards: [{ kind: 'gale' }] });
  });

  test.each([
    ['925 hPa', 760, { wind925hPaKmh: null, wind850hPaKmh: 30 }, 28],
    ['850 hPa', 1460, { wind925hPaKmh: 25, wind850hPaKmh: null }, 36],
    ['850 hPa, under a stronger 925,', 1460, { wind850hPaKmh: null }, 50],
    ['pair of levels', 1110, { wind925hPaKmh: null, wind850hPaKmh: null }, 32],
  ])('a missing %s is estimated', (_, heightM, missing, windKmh) => {
    expect(noonOn(heightM, { ...levels, ...missing })).toMatchObject({
      windKmh,
      windEstimated: true,
    });
  });

  test('is unknown without the 10 m wind, and so is the gust', () => {
    expect(noonOn(1000, { wind10mKmh: null })).toMatchObject({ windKmh: null, gustKmh: null });
  });

  test.each([
    [{ wind925hPaKmh: 40 }, 760, 40],
    [{ wind925hPaKmh: 39.9 }, 760, null],
    [{ wind925hPaKmh: 70 }, 380, 60],
    [{ wind850hPaKmh: 90 }, 0, 50],
  ])('from %j alone, at %i m, is %s', (level, heightM, windKmh) => {
    expect(noonOn(heightM, { wind: null, ...level })).toMatchObject({ windKmh, windMissing: true });
  });

  test.each([
    [63.9, null],
    [64, 64],
  ])('a gust of %d with no wind is %s', (gust, gustKmh) => {
    expect(noonOn(1000, { wind: null, gust })).toMatchObject({ gustKmh, gustMissing: true });
  });

  test.each([
    [40, 65],
    [70, 70],
    [null, 65],
  ])('a model gust of %s in a summit wind of 50 is %s', (gust, gustKmh) => {
    expect(noonOn(1000, { wind: 50, gust }).gustKmh).toBe(gustKmh);
  });
});

describe('cloud base on a 1,000 m summit', () => {
  test.each([
    ['a given base, whatever the cover', { cloudBaseM: 400, lowCloudCoverPct: 0 }, 1100, false],
    ['a base level with the summit', { cloudBaseM: 300 }, 1000, true],
    ['a base just above it', { cloudBaseM: 301 }, 1001, false],
    ['31 % low cloud', { lowCloudCoverPct: 31, cloudCoverPct: 100 }, Infinity, false],
    ['32 % low cloud on the ground', { lowCloudCoverPct: 32 }, 700, true],
    ['total cover in place of low', { lowCloudCoverPct: null, cloudCoverPct: 90 }, 700, true],
    ['no cover at all', { lowCloudCoverPct: null, cloudCoverPct: null }, null, null],
    ['84 % humidity', { cloudBaseM: null, lowCloudCoverPct: 80, humidityPct: 84 }, 1000, true],
    ['83 % humidity', { cloudBaseM: null, lowCloudCoverPct: 80, humidityPct: 83 }, 1025, false],
    ['no humidity', { cloudBaseM: null, lowCloudCoverPct: 80, humidityPct: null }, null, null],
  ])('%s', (_, changes, cloudBaseM, inCloud) => {
    expect(noonOn(1000, changes)).toMatchObject({ cloudBaseM, inCloud });
  });

  test('a base that is level with the summit on paper is level with it here', () => {
    for (let heightM = 100; heightM <= 1340; heightM++) {
      expect(noonOn(heightM + 0.1, { cloudBaseM: (3 * heightM + 0.3) / 10 }).inCloud).toBe(true);
    }
  });

  test.each([
    [20_000, 200],
    [80, 80],
    [null, null],
  ])('in cloud, a visibility of %s becomes %s', (given, visibilityM) => {
    expect(noonOn(1000, { cloudBaseM: 100, visibilityM: given }).visibilityM).toBe(visibilityM);
  });
});

describe('48-hour totals', () => {
  test('each holds the 48 values that end at its hour', () => {
    const day = summitOf(
      at(-39, { precipMm: 100 }),
      at(-38, { precipMm: 2 }),
      at(17, { precipMm: 1 }),
    );
    expect(day.precip48hMm).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  test('are unknown for as long as they hold an unknown value', () => {
    const day = summitOf(at(-37, { precipMm: null }), at(16, { precipMm: null }));
    expect(day.precip48hMm).toEqual([null, null, 0, 0, 0, 0, 0, null, null]);
  });

  test('are unknown when the hours start too late', () => {
    const hours = modelHours([], '2027-01-11');
    expect(summitDay({ heightM: 1000, technical: false }, hours, DATE).precip48hMm).toEqual(
      Array(9).fill(null),
    );
  });

  test('split into rain and snow at 0.5 °C, up to 17:00', () => {
    const day = summitOf(
      during(-31, -30, { precipMm: 3, tempC: 0.5 }),
      at(0, { precipMm: 2, tempC: 0.6 }),
      at(1, { precipMm: 5, tempC: null }),
      at(18, { precipMm: 9 }),
    );
    expect(day).toMatchObject({ snow48hMm: 3, rain48hMm: 7 });
  });
});

describe('feels-like', () => {
  test.each([
    [40, 40, 27],
    [30, 30, 15],
    [20, 15, 6],
    [0, 15, -19],
  ])(
    "matches the US National Weather Service's chart: %i °F in %i mph is %i °F",
    (tempF, mph, chillF) => {
      const feelC = feelsLikeC((tempF - 32) / 1.8, mph * 1.609344);
      expect(Math.abs(feelC * 1.8 + 32 - chillF)).toBeLessThanOrEqual(0.6);
    },
  );

  test('is the air temperature above 10 °C, or up to 4.8 km/h', () => {
    expect(feelsLikeC(10.1, 50)).toBe(10.1);
    expect(feelsLikeC(10, 50)).toBeLessThan(6);
    expect(feelsLikeC(-10, 4.8)).toBe(-10);
    expect(feelsLikeC(-10, 4.9)).toBeLessThan(-12);
  });
});
