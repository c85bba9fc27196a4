import { expect, test } from 'vitest';
import { createMemoryStorage } from '@/core/testing/memory-storage';
import { withRoom } from './with-room';

test.each([
  ['write', (storage) => storage.setItem('key', 'new'), { key: 'new' }],
  ['removal', (storage) => storage.removeItem('key'), {}],
])('a write that waited for room does not undo a later %s', async (_name, later, expected) => {
  const device = createMemoryStorage();
  device.capacity = 0;
  const storage = withRoom(device, async () => {
    device.capacity = Infinity;
    await later(storage);
    return true;
  });
  await storage.setItem('key', 'old');
  expect(Object.fromEntries(device.items)).toEqual(expected);
});
