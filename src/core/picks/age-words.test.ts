import { expect, test } from 'vitest';
import { isStale } from '@/core/forecast/freshness';
import { updatedLabel } from './age-words';

const at = Date.parse;

test.each([
  ['2027-01-06T07:10Z', '2027-01-06T23:59Z', 'Updated 07:10'],
  ['2027-01-05T23:00Z', '2027-01-06T07:00Z', 'Updated Tue 23:00'],
  ['2027-07-06T23:30Z', '2027-07-07T06:00Z', 'Updated 00:30'],
  ['2027-07-06T22:30Z', '2027-07-06T23:01Z', 'Updated Tue 23:30'],
  ['2026-12-30T09:00Z', '2027-01-06T08:00Z', 'Updated 30 Dec 09:00'],
  ['2027-01-08T09:00Z', '2027-01-06T08:00Z', 'Updated 8 Jan 09:00'],
])('fetched at %s and seen at %s reads "%s"', (fetchedAt, now, label) => {
  expect(updatedLabel([at(fetchedAt)], at(now))).toBe(label);
});

test.each([
  ['2027-01-06T20:00Z', false],
  ['2027-01-06T20:01Z', true],
  ['2027-01-06T07:59Z', false],
  ['2027-01-06T07:00Z', true],
])('at %s, a forecast from 08:00 is stale: %s', (now, stale) => {
  expect(isStale(at('2027-01-06T08:00Z'), at(now))).toBe(stale);
});

test.each([
  [['2027-01-06T07:10Z', '2027-01-06T07:14Z'], 'Updated 07:10'],
  [
    ['2027-01-05T19:00Z', '2027-01-06T06:00Z', '2027-01-06T07:14Z'],
    'Updated 07:14, some Tue 19:00',
  ],
  [[], undefined],
])('the newest of %j never speaks for the oldest', (times, label) => {
  expect(updatedLabel(times.map(at), at('2027-01-06T07:15Z'))).toBe(label);
});
