import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readForecastResponse } from './response';
import { readSavedResponse } from './saved-response';

const START_S = Date.parse('2027-01-03T00:00Z') / 1000;
const SUMMIT = { lat: 56.7969, lon: -5.0037, heightM: 1344.5 };

/** Three hours in the service's own shape, written without the stand-in. */
const location = ({ hourly = {}, units = {}, ...rest } = {}) => ({
  latitude: 56.80321,
  longitude: -5.01432,
  generationtime_ms: 0.7,
  utc_offset_seconds: 0,
  timezone: 'Europe/London',
  timezone_abbreviation: 'GMT',
  elevation: 1344.5,
  hourly_units: {
    time: 'unixtime',
    temperature_2m: '°C',
    wind_speed_10m: 'km/h',
    wind_gusts_10m: 'km/h',
    ...units,
  },
  hourly: {
    time: [START_S, START_S + 3600, START_S + 7200],
    temperature_2m: [-3.5, -3, -2.5],
    wind_speed_10m: [20, 21, 22],
    wind_gusts_10m: [40, null, 85],
    ...hourly,
  },
  ...rest,
});

const read = (body, summits = [SUMMIT]) => readForecastResponse(JSON.stringify(body), summits);
const readOne = (changes) => read(location(changes)).locations[0];

describe('values', () => {
  test('keep their hours, and a gap or a missing variable stays unknown', () => {
    expect(readOne().hours).toMatchObject({
      startMs: Date.parse('2027-01-03T00:00Z'),
      tempC: [-3.5, -3, -2.5],
      wind10mKmh: [20, 21, 22],
      gust10mKmh: [40, null, 85],
      precipMm: [],
    });
  });

  test.each([
    ['freezing_level_height', 'm', 'freezingLevelM', -100_000, 0],
    ['wind_speed_925hPa', 'km/h', 'wind925hPaKmh', -1, 278],
    ['cloud_cover', '%', 'cloudCoverPct', 106, 100],
    ['precipitation', 'mm', 'precipMm', -1.1, 92],
    ['temperature_2m', '°C', 'tempC', 273.15, -27.2],
    ['visibility', 'm', 'visibilityM', '20000', 0],
    ['snow_depth', 'm', 'snowDepthM', [0], 2.11],
    ['weather_code', 'wmo code', 'weatherCode', true, 99],
  ])(
    '%s in %s as %s: %j is unknown, and an extreme %d is kept',
    (name, unit, series, bad, extreme) => {
      const { hours } = readOne({
        hourly: { [name]: [bad, extreme, bad] },
        units: { [name]: unit },
      });
      expect(hours[series]).toEqual([null, extreme, null]);
    },
  );

  test.each([
    ['relative_humidity_2m', '%', 'humidityPct', [102, 120, 121], [100, 100, null]],
    ['relative_humidity_2m', '%', 'humidityPct', [-1, 0, 100], [null, 0, 100]],
    ['cloud_cover', '%', 'cloudCoverPct', [-5, 105, -6], [0, 100, null]],
    ['cloud_cover_low', '%', 'lowCloudCoverPct', [-5, 105, 106], [0, 100, null]],
    ['visibility', 'm', 'visibilityM', [-20, -1000, -1001], [0, 0, null]],
    ['precipitation', 'mm', 'precipMm', [-0.1, -1, -1.1], [0, 0, null]],
    ['snow_depth', 'm', 'snowDepthM', [-0.01, -0.1, -0.11], [0, 0, null]],
    ['cape', 'J/kg', 'capeJPerKg', [-10, 350, -101], [0, 350, null]],
    ['wind_direction_925hPa', '°', 'wind925hPaFromDeg', [0, 360, 361], [0, 360, null]],
  ])('a near miss in %s is read as its bound, case %#', (name, unit, series, given, expected) => {
    const { hours } = readOne({ hourly: { [name]: given }, units: { [name]: unit } });
    expect(hours[series]).toEqual(expected);
  });

  test('rubbish after the last number is unknown', () => {
    const { hours } = readOne({ hourly: { temperature_2m: [1, 'x', false] } });
    expect(hours.tempC).toEqual([1, null, null]);
  });

  test('a number too large to hold is unknown', () => {
    const text = JSON.stringify(location()).replace('null,85', 'null,1e999');
    expect(readSavedResponse(text).hours.gust10mKmh).toEqual([40, null, null]);
  });

  test('a variable that no model has here is no fault', () => {
    const { hours } = readOne({
      hourly: { cloud_base: [null, null, null] },
      units: { cloud_base: 'undefined' },
    });
    expect(hours.cloudBaseM).toEqual([null, null, null]);
  });
});

test.each([
  [{ units: { temperature_2m: '°F' } }, 'temperature_2m is in °F, not °C'],
  [{ hourly: { visibility: [1, 2, 3] } }, 'visibility is in no unit, not m'],
  [{ hourly: { wind_speed_10m: [1, 2, 3, 4] } }, 'wind_speed_10m has 4 values for 3 hours'],
  [{ hourly: { wind_speed_10m: 20 } }, 'wind_speed_10m is not an array'],
  [{ hourly_units: undefined }, 'hourly_units is missing or of the wrong type'],
  [{ elevation: 1221 }, 'the answer is for another place'],
  [{ latitude: 54.45 }, 'the answer is for another place'],
  [{ longitude: -3.67 }, 'the answer is for another place'],
  [{ location_id: 1 }, 'the answer is for another place'],
])('%j is a named problem', (changes, problem) => {
  expect(readOne(changes)).toEqual({ problem });
});

test.each([
  ['local text', ['2027-01-03T00:00', '2027-01-03T01:00', '2027-01-03T02:00']],
  ['three-hourly', [START_S, START_S + 10_800, START_S + 21_600]],
  ['off the hour', [START_S + 1800, START_S + 5400, START_S + 9000]],
  ['backwards', [START_S + 7200, START_S + 3600, START_S]],
  ['absent', undefined],
])('times that are %s are a named problem', (_, time) => {
  expect(readOne({ hourly: { time } })).toEqual({
    problem: 'the times are not consecutive unix hours',
  });
});

test('a great many hours are refused, and do not overflow the stack', () => {
  const time = Array.from({ length: 200_000 }, (_, hour) => START_S + hour * 3600);
  const hourly = { time, temperature_2m: time.map(() => 1) };
  expect(readOne({ hourly })).toEqual({ problem: 'there are too many hours' });
});

describe('in a batch', () => {
  // Nothing but their order tells these apart: they share a grid cell and a height.
  const twins = Array(5).fill(SUMMIT);
  const answers = twins.map((_, index) =>
    location({ location_id: index || undefined, hourly: { temperature_2m: [index, 0, 0] } }),
  );

  test("no shuffle or repeat puts one hill's weather on another", () => {
    const orders = fc.array(fc.nat(4), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(orders, (order) => {
        const { locations } = read(
          order.map((index) => answers[index]),
          twins,
        );
        expect(locations.map(({ hours }) => hours?.tempC[0])).toEqual(
          order.map((from, to) => (from === to ? to : undefined)),
        );
      }),
      { seed: 1 },
    );
  });

  test('any rubbish in place of one location costs only that one', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (rubbish) => {
        const { locations } = read(answers.with(2, rubbish), twins);
        expect(locations.map((each) => 'hours' in each)).toEqual([true, true, false, true, true]);
      }),
      { seed: 1 },
    );
  });

  test('a cut at any point gives nothing', () => {
    const text = JSON.stringify(answers);
    for (let length = 0; length < text.length; length++) {
      expect(readForecastResponse(text.slice(0, length), twins).failure.kind).toBe('malformed');
    }
  });
});

describe('a saved response', () => {
  test('is read whatever its place, and even with no gusts', () => {
    const saved = location({ elevation: undefined, hourly: { wind_gusts_10m: undefined } });
    expect(readSavedResponse(JSON.stringify(saved)).hours).toMatchObject({
      wind10mKmh: [20, 21, 22],
      gust10mKmh: [],
    });
  });

  test('must hold one location', () => {
    expect(readSavedResponse(JSON.stringify([location(), location()]))).toEqual({
      problem: expect.stringContaining('it holds 2 locations, not one'),
    });
  });

  test('or have one at the height given', () => {
    const text = JSON.stringify([location(), location({ elevation: 978, location_id: 1 })]);
    expect(readSavedResponse(text, 978).elevationM).toBe(978);
    expect(readSavedResponse(text, 1345).elevationM).toBe(1344.5);
    expect(readSavedResponse(text, 500).problem).toContain('(1344.5, 978)');
  });

  test('reads the same with its numbers as text, and a blank as unknown', () => {
    const asText = (_, value) => (typeof value === 'number' ? ` ${value}` : (value ?? ''));
    expect(readSavedResponse(JSON.stringify(location(), asText))).toEqual(
      readSavedResponse(JSON.stringify(location())),
    );
  });

  test('names a value that is not a number', () => {
    const saved = location({ hourly: { wind_gusts_10m: [40, '85,5', 1] } });
    expect(readSavedResponse(JSON.stringify(saved)).problem).toContain(
      'wind_gusts_10m holds "85,5"',
    );
  });
});
