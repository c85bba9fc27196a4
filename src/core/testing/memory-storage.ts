import type { KeyValueStorage } from '@/core/ports';

export interface MemoryStorage extends KeyValueStorage {
  /** What is stored, for a test to read or damage. */
  items: Map<string, string>;
  /** Characters of keys and values together. A write that would pass it rejects. */
  capacity: number;
  /** Reading a longer value rejects, as it does on Android at about 2 MB. */
  longestRead: number;
  size(): number;
}

export function createMemoryStorage(initial: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initial));

  function read(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value && value.length > storage.longestRead) throw new Error('Row too big to read');
    return value;
  }

  function write(key: string, value: string): void {
    const growth = value.length - (items.get(key)?.length ?? -key.length);
    const isLimited = growth > 0 && storage.capacity < Infinity;
    if (isLimited && storage.size() + growth > storage.capacity) throw new Error('Storage is full');
    items.set(key, value);
  }

  const storage: MemoryStorage = {
    items,
    capacity: Infinity,
    longestRead: Infinity,
    size: () => [...items].reduce((sum, [key, value]) => sum + key.length + value.length, 0),
    getItem: async (key) => read(key),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),
    multiSet: async (entries) => entries.forEach(([key, value]) => write(key, value)),
  };
  return storage;
}
