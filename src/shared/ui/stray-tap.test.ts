import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { isStrayTap } from './stray-tap';

vi.useFakeTimers();
afterAll(() => vi.useRealTimers());

function tap(control, afterMs, press = {}) {
  vi.advanceTimersByTime(afterMs);
  const nativeEvent = { pageX: 200, pageY: 800, ...press };
  return isStrayTap(control, { nativeEvent, timeStamp: Date.now() });
}

beforeEach(() => void tap('Remove', 10_000));

test.each([
  ['a quick second tap on another control', true, 'Search', 150, {}],
  ['a double click', true, 'Search', 150, { pointerType: 'mouse', detail: 2 }],
  ['a single click', false, 'Search', 150, { pointerType: 'mouse', detail: 1 }],
  ['a second tap on the same control', false, 'Remove', 150, {}],
  ['a later tap', false, 'Search', 500, {}],
  ['a tap elsewhere', false, 'Search', 150, { pageX: 260 }],
  ['a key press', false, 'Search', 150, { pageX: 0, pageY: 0 }],
])('%s is stray: %s', (_, isStray, control, afterMs, press) => {
  expect(tap(control, afterMs, press)).toBe(isStray);
});
