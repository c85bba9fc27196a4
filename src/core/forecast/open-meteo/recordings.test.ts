import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { clamp } from '@/core/score/arithmetic';
import { readErrorResponse } from './errors';
import { readForecastResponse } from './response';
import { readSavedResponse } from './saved-response';
import { VARIABLES } from './variables';

/** A folder of real Open-Meteo responses, saved as .json, for any place and any variables. */
const FOLDER = process.env.OPEN_METEO_RECORDINGS;

const recordings = () =>
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.json'))
    .map((file) => readFileSync(join(FOLDER, file), 'utf8'))
    .map((text) => ({ text, locations: [JSON.parse(text)].flat() }));

const isError = ({ locations }) => locations[0].error === true;
const outcome = (result) => result.problem ?? `${result.hours.tempC.length} hours`;

describe.skipIf(!FOLDER)('real responses', () => {
  test('every location gives hours or a named problem, and is known for its own', () => {
    const outcomes = recordings()
      .filter((recording) => !isError(recording))
      .flatMap(({ text, locations }) => {
        const summits = locations.map(({ latitude, longitude, elevation }) => ({
          lat: latitude,
          lon: longitude,
          heightM: elevation,
        }));
        return [...readForecastResponse(text, summits).locations, readSavedResponse(text)];
      })
      .map(outcome);
    expect(outcomes).not.toHaveLength(0);
    expect(outcomes).not.toContain('the answer is for another place');
  });

  test('an error body gives its reason', ({ skip }) => {
    const errors = recordings().filter(isError);
    skip(errors.length === 0, 'no error was recorded');
    for (const { text, locations } of errors) {
      expect(readErrorResponse(400, text)).toEqual({
        kind: 'rejected',
        reason: locations[0].reason,
      });
    }
  });

  test('metric units are spelt as we expect, and no real value is thought impossible', () => {
    const metric = recordings()
      .flatMap(({ locations }) => locations)
      .filter(({ hourly_units }) => hourly_units?.temperature_2m === '°C');
    expect(metric).not.toHaveLength(0);

    for (const { hourly, hourly_units } of metric) {
      // Most were recorded with local times, which the adapter refuses before it reads a value.
      const time = hourly.time.map((_, hour) => hour * 3600);
      const result = readSavedResponse(
        JSON.stringify({ hourly_units, hourly: { ...hourly, time } }),
      );
      const values = Object.entries(VARIABLES).map(([series, { name, min, max }]) => [
        series,
        (hourly[name] ?? []).map((value) => value && clamp(value, min, max)),
      ]);
      expect(result).toEqual({ hours: { startMs: 0, ...Object.fromEntries(values) } });
    }
  });
});
