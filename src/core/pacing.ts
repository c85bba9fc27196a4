import type { Clock } from '@/core/ports';

/** The work's result, or undefined if it takes longer than `limitMs`. The work itself carries on. */
export function within<T>(clock: Clock, limitMs: number, work: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.after(limitMs, () => resolve(undefined));
    work.then(resolve, reject).finally(cancelTimer);
  });
}

export const wait = (clock: Clock, delayMs: number): Promise<void> =>
  new Promise((resolve) => void clock.after(delayMs, resolve));

/** Lets the screen draw, and answer a touch, before the next piece of work. */
export const nextTurn = (clock: Clock): Promise<void> => wait(clock, 0);

/** Maps `items`, giving up the thread after every `itemsATurn` of them. */
export async function mapInTurns<T, U>(
  clock: Clock,
  items: readonly T[],
  itemsATurn: number,
  transform: (item: T) => U,
): Promise<U[]> {
  const results: U[] = [];
  for (let start = 0; start < items.length; start += itemsATurn) {
    if (start > 0) await nextTurn(clock);
    results.push(...items.slice(start, start + itemsATurn).map((item) => transform(item)));
  }
  return results;
}
