import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageBucket, resultsBucket, waitBucket } from './buckets';
import { EVENTS, isLoggedEvent, isUsageEvent } from './events';
import REGISTRY_V1 from './fixtures/registry-v1.json';
import { anyEvent } from './testing/any-event';

test('every combination of listed values is accepted', () => {
  fc.assert(fc.property(anyEvent, isUsageEvent), { seed: 1 });
});

test('no event has room for an extra field, or for a value of its own choosing', () => {
  fc.assert(
    fc.property(anyEvent, fc.string({ minLength: 20 }), (event, text) => {
      for (const field of [...Object.keys(event), 'hillId']) {
        expect(isUsageEvent({ ...event, [field]: text })).toBe(false);
        expect(isLoggedEvent({ ...event, [field]: text })).toBe(false);
      }
    }),
    { seed: 1 },
  );
});

test.each([
  null,
  'app_launched',
  { name: 'constructor' },
  { name: 'view_changed' },
  { name: 'app_launched', constructor: 'x' },
  { name: 'view_changed', lat: 56.8 },
  { name: 'search_made', results: 1 },
])('%j is refused', (candidate) => {
  expect(isUsageEvent(candidate)).toBe(false);
});

test('every value that the first release could log is still read, whatever fields were added', () => {
  const logged = Object.entries(REGISTRY_V1).flatMap(([name, fields]) => [
    { name },
    ...Object.entries(fields).flatMap(([field, values]) =>
      values.map((value) => ({ name, [field]: value })),
    ),
  ]);
  expect(logged.filter((event) => !isLoggedEvent(event))).toEqual([]);
});

test('counts, waits and ages fall into their buckets', () => {
  expect([-1, 3_600_000, Infinity].map(ageBucket)).toEqual(['under 1 h', '1-6 h', 'over 3 days']);
  expect([0, 1, 2, 9, 10].map(resultsBucket)).toEqual(['0', '1', '2-9', '2-9', '10+']);
  expect([999, 1000, 3000, 10_000].map(waitBucket)).toEqual([
    'under 1 s',
    '1-3 s',
    '3-10 s',
    'over 10 s',
  ]);
});

test("the privacy page's table is the registry", () => {
  const documented = readFileSync('docs/privacy.md', 'utf8')
    .split(/^## /m)
    .find((section) => section.startsWith('Events'))
    .split('\n')
    .filter((line) => line.startsWith('| `'))
    .map((line) =>
      line
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim()),
    );
  const registered = Object.entries(EVENTS).map(([name, { fields }]) => [
    `\`${name}\``,
    Object.entries(fields)
      .map(([field, values]) => `\`${field}\`: ${values.join(', ')}`)
      .join('; '),
  ]);
  expect(documented).toEqual(registered);
});
