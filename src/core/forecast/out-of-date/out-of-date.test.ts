import { expect, test } from 'vitest';
import { HOUR_MS } from '@/core/calendar/uk-clock';
import { HILLS } from '@/core/hills/catalogue';
import { distanceKm } from '@/core/hills/distance';
import { fixedWeather } from '@/core/stand-in/weather';
import { trueForecast } from '../testing/phone';
import { outOfDateOn } from './out-of-date';

const NOW_MS = Date.parse('2027-01-09T08:00Z');
const [SATURDAY, SUNDAY] = ['2027-01-09', '2027-01-10'];
const named = (name) => HILLS.find((hill) => hill.name === name);
const [SCAFELL_PIKE, GREAT_GABLE, LATRIGG, BEN_NEVIS] = [
  'Scafell Pike',
  'Great Gable',
  'Latrigg',
  'Ben Nevis',
].map(named);

const GALE = { gust10mKmh: 90 };
const THUNDER = { weatherCode: 95 };

function isMarked(hill, neighbour, theirs, { own = {}, hoursOlder = 9, dates = [SATURDAY] } = {}) {
  const forecasts = {
    [hill.id]: trueForecast(hill, fixedWeather(own), NOW_MS - hoursOlder * HOUR_MS),
    [neighbour.id]: trueForecast(neighbour, fixedWeather(theirs), NOW_MS),
  };
  const isOutOfDate = outOfDateOn(HILLS, forecasts, dates);
  expect(isOutOfDate(neighbour.id)).toBe(false);
  return isOutOfDate(hill.id);
}

test.each([
  ['a gale', GALE, true],
  ['thunder, though it scores 100', THUNDER, true],
  ['20 km/h more wind', { wind10mKmh: 35, gust10mKmh: 50 }, true],
  ['a little more wind', { wind10mKmh: 18 }, false],
  ['the same weather', {}, false],
])('an old 100 beside a newer forecast of %s', (_, theirs, expected) => {
  expect(isMarked(SCAFELL_PIKE, GREAT_GABLE, theirs)).toBe(expected);
});

test('better weather nearby, or a hazard that it already has, contradicts nothing', () => {
  expect(isMarked(SCAFELL_PIKE, GREAT_GABLE, {}, { own: GALE })).toBe(false);
  expect(isMarked(SCAFELL_PIKE, GREAT_GABLE, THUNDER, { own: THUNDER })).toBe(false);
});

test('a neighbour of the same hour, or one far away, is no witness', () => {
  expect(isMarked(SCAFELL_PIKE, GREAT_GABLE, GALE, { hoursOlder: 0.9 })).toBe(false);
  expect(isMarked(SCAFELL_PIKE, BEN_NEVIS, GALE)).toBe(false);
});

test('wind on a higher top does not mark a low hill, but wind on the low hill marks the top', () => {
  const windy = { wind10mKmh: 35, gust10mKmh: 50 };
  expect(isMarked(LATRIGG, named('Skiddaw'), windy)).toBe(false);
  expect(isMarked(named('Skiddaw'), LATRIGG, windy)).toBe(true);
});

test('each day is judged by itself, and a weekend by either', () => {
  const sundayGale = (_, timeMs) => (timeMs >= Date.parse(SUNDAY) ? GALE : {});
  const marked = [[SATURDAY], [SUNDAY], [SATURDAY, SUNDAY]].map((dates) =>
    isMarked(SCAFELL_PIKE, GREAT_GABLE, sundayGale, { dates }),
  );
  expect(marked).toEqual([false, true, true]);
});

test('old forecasts that are themselves contradicted do not shield an older one', () => {
  const lakes = HILLS.filter((hill) => distanceKm(hill, SCAFELL_PIKE) < 20);
  const fine = (hill, hoursOld) => trueForecast(hill, fixedWeather(), NOW_MS - hoursOld * HOUR_MS);
  const forecasts = {
    ...Object.fromEntries(lakes.map((hill) => [hill.id, fine(hill, 3)])),
    [SCAFELL_PIKE.id]: fine(SCAFELL_PIKE, 13),
    [GREAT_GABLE.id]: trueForecast(GREAT_GABLE, fixedWeather(GALE), NOW_MS),
  };
  const isOutOfDate = outOfDateOn(HILLS, forecasts, [SATURDAY]);

  expect(lakes.filter(({ id }) => !isOutOfDate(id)).map(({ name }) => name)).toEqual([
    'Great Gable',
  ]);
});
