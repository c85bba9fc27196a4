import { expect, test } from 'vitest';
import { noPicksWords, progressOf } from './checking-words';

const OFFLINE = { kind: 'offline' };
const ADVICE = expect.stringMatching(/^Keep the app open/);

function checking({ current = 0, old = 0, failed = 0, missing = 0, ...state }) {
  const total = current + old + failed + missing;
  const counts = { total, saved: current + old, current, old, failed, missing };
  return { ...counts, problem: null, isSettled: false, ...state };
}

test.each([
  [
    { current: 500, missing: 1500 },
    { label: 'Checked 500 of 2,000 hills', share: 0.25, advice: ADVICE },
  ],
  [{ old: 100 }, { label: 'Checked 0 of 100 hills', share: 0, advice: ADVICE }],
  [{ current: 20, old: 80, isSettled: true }, undefined],
  [
    { current: 20, missing: 80, isSettled: true },
    { label: 'Checked 20 of 100 hills', share: 0.2, advice: ADVICE },
  ],
  [{ current: 100 }, undefined],
  [{ current: 98, failed: 2 }, { label: 'Couldn’t check 2 of 100 hills' }],
  [
    { current: 20, old: 80, problem: OFFLINE },
    { label: 'Checked 20 of 100 hills', share: 0.2 },
  ],
  [{ old: 30, missing: 70, problem: OFFLINE }, { label: 'Forecasts saved for 30 of 100 hills' }],
  [{ old: 100, problem: OFFLINE }, undefined],
  [{ missing: 1 }, undefined],
])('the progress of %j is %j', (state, progress) => {
  expect(progressOf(checking(state))).toEqual(progress);
});

const SO_FAR = 'No hill checked so far scores 80 or more';

test.each([
  [{}, 'No hills match these filters', /another area/, false],
  [{ current: 9 }, 'No hill here scores 80 or more', /another day/, false],
  [{ current: 2, old: 7 }, SO_FAR, /^Still checking 7 others/, false],
  [{ current: 2, old: 7, isSettled: true }, SO_FAR, /^7 others .* over an hour ago/, true],
  [{ current: 8, failed: 1 }, SO_FAR, /^1 other could not be checked/, true],
  [{ current: 2, old: 7, problem: OFFLINE }, SO_FAR, /^7 others could not be checked/, false],
  [{ failed: 9, saved: 9 }, 'No current score for these hills', /missing or incomplete/, false],
  [{ old: 9 }, 'Waiting for forecast', /are old/, false],
  [{ old: 9, isSettled: true }, 'No current forecast for these hills', /are old/, true],
  [{ old: 9, problem: OFFLINE }, 'Connect to load forecast', /are old/, false],
  [{ missing: 9, problem: OFFLINE }, 'Connect to load forecast', /no forecast/, false],
])('an empty list of %j says "%s"', (state, title, text, offersCheck) => {
  expect({ offersCheck: false, ...noPicksWords(checking(state), 80) }).toEqual({
    title,
    text: expect.stringMatching(text),
    offersCheck,
  });
});
