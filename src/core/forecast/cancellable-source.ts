import type { Hill } from '@/core/hills/hill';
import type { Fetch } from '@/core/ports';
import type { BatchResult, ForecastSource } from './forecast-source';

export interface CancellableSource extends Omit<ForecastSource, 'load'> {
  /** `cancel` hangs up, and settles `result` as undefined at once. */
  send(hills: readonly Hill[]): { result: Promise<BatchResult | undefined>; cancel(): void };
}

export function cancellableSource(
  fetch: Fetch,
  sourceOver: (fetch: Fetch) => ForecastSource,
): CancellableSource {
  const { batchSize, callsPerHill } = sourceOver(fetch);
  return {
    batchSize,
    callsPerHill,
    send(hills) {
      const connection = new AbortController();
      const source = sourceOver((url, init) => {
        init?.signal?.addEventListener('abort', () => connection.abort());
        return fetch(url, { ...init, signal: connection.signal });
      });
      let giveUp: ((nothing: undefined) => void) | undefined;
      const givenUp = new Promise<undefined>((resolve) => (giveUp = resolve));
      return {
        result: Promise.race([source.load(hills), givenUp]),
        cancel() {
          giveUp?.(undefined);
          connection.abort();
        },
      };
    },
  };
}
