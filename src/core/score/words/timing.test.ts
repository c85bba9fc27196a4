import { expect, test } from 'vitest';
import { timing } from './timing';

test.each<[number[], string]>([
  [[9], ' until 10:00'],
  [[9, 10, 11], ' in the morning'],
  [[9, 10, 11, 12, 13, 14], ' until 15:00'],
  [[9, 10, 11, 12, 13, 14, 15], ' most of the day'],
  [[9, 10, 11, 12, 13, 14, 15, 16, 17], ' all day'],
  [[12, 13, 14, 15, 16, 17], ' from midday'],
  [[13, 14, 15, 16, 17], ' after midday'],
  [[16, 17], ' from 16:00'],
  [[17], ' by 17:00'],
  [[12], ' around 12:00'],
  [[12, 13], ' from 12:00 to 14:00'],
  [[9, 12], ' at times until 13:00'],
  [[10, 13], ' at times'],
  [[11, 17], ' at times from 11:00'],
  [[9, 10, 11, 13, 14, 15, 17], ' most of the day'],
  [[7], ' at 07:00'],
  [[6, 7, 19, 20], ' until 08:00 and again by 19:00'],
])('cloud or wind stamped %j is%s', (hours, words) => {
  expect(timing({ hours })).toBe(words);
});

test.each<[number[], string]>([
  [[14, 15], ' from 13:00 to 15:00'],
  [[15], ' from 14:00 to 15:00'],
  [[9, 10], ' until 10:00'],
  [[10, 11, 12, 13, 14, 15, 16, 17], ' all day'],
  [[14, 15, 16, 17], ' from 13:00'],
  [[6, 7], ' until 07:00'],
  [[19, 20], ' from 18:00'],
])('rain stamped %j falls%s', (hours, words) => {
  expect(timing({ hours, isFall: true })).toBe(words);
});

test('across unknown hours, nothing is said to stop or to come again', () => {
  expect(timing({ hours: [11, 12], hasGaps: true })).toBe(' by 11:00');
  expect(timing({ hours: [6, 7, 8, 18, 19], hasGaps: true })).toBe(' from 06:00');
});
