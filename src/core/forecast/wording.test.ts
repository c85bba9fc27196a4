import { expect, test } from 'vitest';
import { missingScoreMessage, problemMessage } from './wording';

const at = Date.parse;

test('each problem has its own words, and says when the next try is', () => {
  const nowMs = at('2027-07-06T12:00Z');
  const retryAtMs = at('2027-07-07T00:00:05Z');
  const problems = [
    ...['unreachable', 'intercepted', 'service'].map((kind) => ({ kind, retryAtMs })),
    ...['minute', 'hour', 'day', 'concurrent'].map((window) => ({
      kind: 'limit',
      window,
      retryAtMs,
    })),
  ];
  const messages = problems.map((problem) => problemMessage(problem, nowMs));

  expect(new Set(messages).size).toBe(problems.length);
  for (const message of messages) {
    expect(message).toMatch(/Trying again at 01:00\.$/);
    expect(message).not.toMatch(/offline/);
  }
  expect(problemMessage({ kind: 'service', retryAtMs: nowMs + 4000 }, nowMs)).toMatch(/shortly\.$/);
  expect(problemMessage({ kind: 'offline' }, nowMs)).toMatch(/offline/);
});

test.each([
  [null, false, 'Waiting for forecast'],
  [{ kind: 'offline' }, false, 'Connect to load forecast'],
  [{ kind: 'service', retryAtMs: 0 }, false, 'Forecast service unavailable'],
  [{ kind: 'limit', window: 'day', retryAtMs: 0 }, false, 'Forecast limit reached'],
  [{ kind: 'unreachable', retryAtMs: 0 }, false, 'Connect to load forecast'],
  [{ kind: 'wrong-date', today: '2027-01-06', retryAtMs: 0 }, false, 'Check your phone’s date'],
  [null, true, 'No forecast for this hill'],
  [{ kind: 'service', retryAtMs: 0 }, true, 'Forecast service unavailable'],
])(
  'a missing score, with problem %j and unavailable %s, reads "%s"',
  (problem, unavailable, words) => {
    expect(missingScoreMessage(problem, unavailable)).toBe(words);
  },
);
