import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useNowMs, useToday } from './use-clock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-07-06T22:58:30Z') }));
afterEach(() => jest.useRealTimers());

test('the date turns at midnight in the UK, and nothing is redrawn before', () => {
  const useCounted = jest.fn(useToday);
  const { result } = renderHook(() => useCounted());
  act(() => jest.advanceTimersByTime(89_000));
  expect(result.current).toBe('2027-07-06');
  expect(useCounted).toHaveBeenCalledTimes(1);

  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('2027-07-07');
});

test('the time catches up on return, without waiting for a timer', () => {
  const { result } = renderHook(() => useNowMs());
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  act(() => changeTo('background'));
  jest.setSystemTime(Date.parse('2027-07-07T06:00:20Z'));
  act(() => changeTo('active'));

  expect(result.current).toBe(Date.parse('2027-07-07T06:00Z'));
});

test('many readers share one timer, which stops with the last of them', () => {
  const idleTimers = jest.getTimerCount();
  const [first, second] = [renderHook(useNowMs), renderHook(useNowMs)];
  act(() => jest.advanceTimersByTime(1));
  expect(jest.getTimerCount()).toBe(idleTimers + 1);

  first.unmount();
  act(() => jest.advanceTimersByTime(30_000));
  expect(second.result.current).toBe(Date.parse('2027-07-06T22:59Z'));
  second.unmount();
  act(() => jest.advanceTimersByTime(1));
  expect(jest.getTimerCount()).toBe(idleTimers);
});
