import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import { wait } from '@/core/pacing';
import type { Clock, KeyValueStorage } from '@/core/ports';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = MINUTE_MS;
const WRITE_RETRY_MS = 15 * SECOND_MS;

/** Tries `task` until it succeeds, less often as it goes on failing. */
async function patiently<T>(clock: Clock, task: () => Promise<T>): Promise<T> {
  for (let retryMs = FIRST_RETRY_MS; ; retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS)) {
    try {
      return await task();
    } catch {
      await wait(clock, retryMs);
    }
  }
}

const copyPrefixOf = (key: string): string => `${key}:damaged:`;

/** Removes every copy that has been kept of `key`, however many tries it takes. */
export const removeCopies = (key: string, storage: KeyValueStorage, clock: Clock): Promise<void> =>
  patiently(clock, async () => {
    const copies = (await storage.getAllKeys()).filter((it) => it.startsWith(copyPrefixOf(key)));
    await Promise.all(copies.map((copy) => storage.removeItem(copy)));
  });

/** One key of a storage that may fail. Null stands for no value, and nothing here rejects. */
export interface StoredKey {
  /** Tries until it succeeds. Undefined if the key holds nothing newer than what is known here. */
  read(): Promise<string | null | undefined>;
  /** False if it failed. It is then tried again until it succeeds or a later write replaces it. */
  write(text: string | null): Promise<boolean>;
  /** Whether the newest write has landed. One that failed is tried again now. */
  flush(): Promise<boolean>;
  /** No write will replace the key until `text` has been saved under a key of its own. */
  keepCopy(text: string): void;
  /** What the key holds now must not stay, so a write that cannot replace it removes it. */
  withdraw(): void;
}

interface Options {
  key: string;
  storage: KeyValueStorage;
  clock: Clock;
  onWrite?: (saved: boolean) => void;
}

export function createStoredKey({ key, storage, clock, onWrite }: Options): StoredKey {
  let held: string | null | undefined;
  let wanted: string | null | undefined;
  let copy: { key: string; text: string } | undefined;
  let isWithdrawn = false;
  let writeCount = 0;
  let lastWrite = Promise.resolve(true);
  let cancelRetry: (() => void) | undefined;

  async function put(text: string | null): Promise<void> {
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    held = text;
    if (text === wanted) isWithdrawn = false;
  }

  async function writeWanted(): Promise<void> {
    if (copy) await storage.setItem(copy.key, copy.text);
    copy = undefined;
    // AsyncStorage runs calls in the order they are made, so the newest text lands last.
    const text = wanted ?? null;
    try {
      await put(text);
    } catch (error) {
      if (isWithdrawn && text !== null && text === wanted) await put(null);
      throw error;
    }
  }

  function attemptWrite(): void {
    const attempt: Promise<boolean> = writeWanted()
      .then(
        () => true,
        () => false,
      )
      .then((saved) => (attempt === lastWrite ? settle(saved) : lastWrite));
    lastWrite = attempt;
  }

  function settle(saved: boolean): boolean {
    cancelRetry?.();
    cancelRetry = saved ? undefined : clock.after(WRITE_RETRY_MS, attemptWrite);
    onWrite?.(saved);
    return saved;
  }

  return {
    async read() {
      const writesBefore = writeCount;
      const text = await patiently(clock, () => storage.getItem(key));
      if (text === held) return undefined;
      held = text;
      if (writeCount !== writesBefore) return undefined;
      wanted = text;
      return text;
    },
    write(text) {
      if (text !== wanted || cancelRetry) {
        wanted = text;
        writeCount += 1;
        attemptWrite();
      }
      return lastWrite;
    },
    flush() {
      if (cancelRetry) attemptWrite();
      return lastWrite;
    },
    keepCopy(text) {
      copy = { key: `${copyPrefixOf(key)}${clock.nowMs()}`, text };
    },
    withdraw() {
      isWithdrawn = true;
    },
  };
}
