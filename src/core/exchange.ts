import type { Clock } from './ports';

interface Limits {
  clock: Clock;
  /** For the whole exchange, body included. */
  timeoutMs: number;
  cancel?: AbortSignal;
}

/** One request and its answer, or undefined if it fails, times out or is cancelled. */
export function exchange<Answer>(
  { clock, timeoutMs, cancel }: Limits,
  run: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer | undefined> {
  const connection = new AbortController();
  return new Promise((resolve) => {
    // This settles the promise itself: on Android, Expo's text() never does after an abort.
    const hangUp = (): void => {
      stopTimer();
      resolve(undefined);
      connection.abort();
    };
    const stopTimer = clock.after(timeoutMs, hangUp);
    cancel?.addEventListener('abort', hangUp);
    run(connection.signal).then(resolve, hangUp).finally(stopTimer);
  });
}
