import { within } from './pacing';
import type { Clock } from './ports';

interface Options {
  clock: Clock;
  /** For the whole exchange, body included. */
  timeoutMs: number;
  cancel?: AbortSignal;
}

/** One request and its answer, or undefined if it fails, times out or is cancelled. */
export async function exchange<Answer>(
  { clock, timeoutMs, cancel }: Options,
  run: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer | undefined> {
  const connection = new AbortController();
  // An abort is not left to end the wait: on Android, Expo's text() never settles after one.
  const ended = new Promise<Answer | undefined>((resolve) => {
    cancel?.addEventListener('abort', () => resolve(undefined));
    run(connection.signal).then(resolve, () => resolve(undefined));
  });
  const answer = await within(clock, timeoutMs, ended);
  if (answer === undefined) connection.abort();
  return answer;
}
