import { watchForCrashes } from './crash-hooks';

const ERROR = new TypeError('Broken');
const earlierHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.__DEV__ = false;
  global.HermesInternal = { enablePromiseRejectionTracker };
  ErrorUtils.setGlobalHandler(earlierHandler);
});

test('an error that is not fatal is reported and passed on at once', () => {
  const report = jest.fn(async () => {});
  watchForCrashes(report);
  ErrorUtils.reportError(ERROR);
  expect(report).toHaveBeenCalledWith(ERROR, 'uncaught');
  expect(earlierHandler).toHaveBeenCalledWith(ERROR, false);
});

test.each([
  ['has been written', 300, 300],
  ['has had two seconds', 60_000, 2000],
])('a fatal error is passed on once, when it %s', async (_when, writeMs, passedOnMs) => {
  watchForCrashes(() => new Promise((resolve) => setTimeout(resolve, writeMs)));
  ErrorUtils.reportFatalError(ERROR);
  await jest.advanceTimersByTimeAsync(passedOnMs - 1);
  expect(earlierHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(earlierHandler).toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(earlierHandler.mock.calls).toEqual([[ERROR, true]]);
});

test('a crash inside the crash handler still leaves the first error to the earlier one', async () => {
  watchForCrashes(() => {
    throw new Error('The reporter broke');
  });
  ErrorUtils.reportError(ERROR);
  ErrorUtils.reportFatalError(ERROR);
  await jest.runAllTimersAsync();
  expect(earlierHandler.mock.calls).toEqual([
    [ERROR, false],
    [ERROR, true],
  ]);
});

test("a release reports every unhandled rejection through Hermes' tracker", () => {
  const report = jest.fn(async () => {});
  watchForCrashes(report);
  const [{ allRejections, onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];
  onUnhandled(0, 'not an error');
  expect(allRejections).toBe(true);
  expect(report).toHaveBeenCalledWith('not an error', 'rejection');
});

test("development keeps React Native's own tracker", () => {
  global.__DEV__ = true;
  watchForCrashes(async () => {});
  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});
