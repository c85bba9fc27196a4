import { MINUTE_MS, SECOND_MS } from '@/core/calendar/uk-clock';
import type { Clock, KeyValueStorage } from '@/core/ports';

const FIRST_READ_RETRY_MS = 250;
const LONGEST_READ_RETRY_MS = MINUTE_MS;
const WRITE_RETRY_MS = 15 * SECOND_MS;

/** One key of a storage that may fail. Null stands for no value, and nothing here rejects. */
export interface StoredKey {
  /** Tries until it succeeds. Undefined if the key holds what was last read or written here. */
  read(): Promise<string | null | undefined>;
  /** False if it failed. It is then tried again until it succeeds or a later write replaces it. */
  write(text: string | null): Promise<boolean>;
  /** Whether the newest write has landed. One that failed is tried again now. */
  flush(): Promise<boolean>;
  /** No write will replace the key until `text` has been saved under a key of its own. */
  keepCopy(text: string): void;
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
  let lastWrite = Promise.resolve(true);
  let cancelRetry: (() => void) | undefined;

  async function readPatiently(retryMs = FIRST_READ_RETRY_MS): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch {
      await new Promise<void>((resolve) => clock.after(retryMs, resolve));
      return readPatiently(Math.min(retryMs * 2, LONGEST_READ_RETRY_MS));
    }
  }

  async function writeWanted(): Promise<void> {
    if (copy) await storage.setItem(copy.key, copy.text);
    copy = undefined;
    // AsyncStorage runs calls in the order they are made, so the newest text lands last.
    const text = wanted ?? null;
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    held = text;
  }

  function attemptWrite(): void {
    lastWrite = writeWanted().then(
      () => settle(true),
      () => settle(false),
    );
  }

  function settle(saved: boolean): boolean {
    cancelRetry?.();
    cancelRetry = saved ? undefined : clock.after(WRITE_RETRY_MS, attemptWrite);
    onWrite?.(saved);
    return saved;
  }

  return {
    async read() {
      const text = await readPatiently();
      if (text === held) return undefined;
      held = wanted = text;
      return text;
    },
    write(text) {
      if (text !== wanted || cancelRetry) {
        wanted = text;
        attemptWrite();
      }
      return lastWrite;
    },
    flush() {
      if (cancelRetry) attemptWrite();
      return lastWrite;
    },
    keepCopy(text) {
      copy = { key: `${key}:damaged:${clock.nowMs()}`, text };
    },
  };
}
