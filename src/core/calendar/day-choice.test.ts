import { expect, test } from 'vitest';
import { currentChoice, datesOf } from './day-choice';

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
