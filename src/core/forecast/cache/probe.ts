import type { KeyValueStorage } from '@/core/ports';

const PROBE_KEY = 'forecast-probe';

/** Left free for the user's own data, however small the storage: enough to star every hill. */
export const HEADROOM_CHARS = 256 * 1024;

export const removeProbe = (storage: KeyValueStorage): Promise<void> =>
  storage.removeItem(PROBE_KEY).catch(() => undefined);

/** No storage says how much room it has, so the only test is to fill some. */
export async function hasRoomFor(storage: KeyValueStorage, chars: number): Promise<boolean> {
  try {
    await storage.setItem(PROBE_KEY, ' '.repeat(chars));
    return true;
  } catch {
    return false;
  } finally {
    await removeProbe(storage);
  }
}
