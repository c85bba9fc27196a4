import type { KeyValueStorage } from '@/core/ports';

/** A storage in which a failed write asks for room, and is tried once more if it gets some. */
export function withRoom(
  storage: KeyValueStorage,
  makeRoom: (chars: number) => Promise<boolean>,
): KeyValueStorage {
  // The second try must not undo whatever was done to the key while room was being made.
  const newest = new Map<string, string>();
  return {
    ...storage,
    async setItem(key, value) {
      newest.set(key, value);
      try {
        await storage.setItem(key, value);
      } catch (error) {
        if (!(await makeRoom(value.length))) throw error;
        const wanted = newest.get(key);
        if (wanted !== undefined) await storage.setItem(key, wanted);
      }
    },
    removeItem(key) {
      newest.delete(key);
      return storage.removeItem(key);
    },
  };
}
