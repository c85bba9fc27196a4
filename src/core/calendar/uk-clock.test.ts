import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, ukDateAt, ukHourMs, ukTimeAt } from './uk-clock';

const london = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('agrees with the time zone database', () => {
  const anyTimeMs = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2037, 0) });
  fc.assert(
    fc.property(anyTimeMs, (ms) => {
      expect(`${ukDateAt(ms)} ${ukTimeAt(ms)}`).toBe(london.format(ms));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2027-03-28T00:59Z', '00:59'],
  ['2027-03-28T01:00Z', '02:00'],
  ['2027-10-31T00:59Z', '01:59'],
  ['2027-10-31T01:00Z', '01:00'],
])('at %s the clock shows %s', (utc, shown) => {
  expect(ukTimeAt(Date.parse(utc))).toBe(shown);
});

test.each([
  ['2027-03-28', 0, '2027-03-28T00:00Z'],
  ['2027-03-28', 9, '2027-03-28T08:00Z'],
  ['2027-10-31', 0, '2027-10-30T23:00Z'],
  ['2027-10-31', 9, '2027-10-31T09:00Z'],
])('on %s, hour %i is %s', (date, hour, utc) => {
  expect(ukHourMs(date, hour)).toBe(Date.parse(utc));
});

test('counts whole days across a clock change and a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
