import { expect, test } from 'vitest';
import { currentChoice, datedChoice, datesOf } from './day-choice';

const WEDNESDAY = '2027-01-06';

test.each([
  ['Monday', '2027-01-04'],
  ['Friday', '2027-01-08'],
  ['Saturday', '2027-01-09'],
  ['Sunday', '2027-01-10'],
])('on %s the weekend is 9 and 10 January', (_, today) => {
  expect(datesOf({ day: 'weekend' }, today)).toEqual(['2027-01-09', '2027-01-10']);
});

test.each([
  ['2027-01-05', { day: 'today' }],
  ['2027-01-06', { day: 'today' }],
  ['2027-01-07', { day: 'tomorrow' }],
  ['2027-01-12', { day: 'date', date: '2027-01-12' }],
  ['2027-01-13', { day: 'today' }],
])('on 6 January a saved %s stands as %j', (date, choice) => {
  expect(currentChoice({ day: 'date', date }, WEDNESDAY)).toEqual(choice);
});

test.each([
  ['Friday', '2027-01-08', 'tomorrow', '2027-01-09'],
  ['Saturday', '2027-01-09', 'today', '2027-01-09'],
  ['Sunday', '2027-01-10', 'today', '2027-01-10'],
])('Tomorrow, chosen on Friday, is read on %s (%s) as %s', (_, today, day, date) => {
  const choice = datedChoice({ day: 'tomorrow' }, '2027-01-08');
  expect(currentChoice(choice, today)).toEqual({ day });
  expect(datesOf(choice, today)).toEqual([date]);
});
