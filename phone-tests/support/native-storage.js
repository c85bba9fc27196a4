/** The native side of AsyncStorage 2.2.0, answering in the shapes that each platform's source does. */

const { Platform } = require('react-native');
const { createMemoryStorage } = require('@/core/testing/memory-storage');

const disk = createMemoryStorage();
/** Native calls that fail, whatever they are given. */
const failing = new Set();

const method =
  (name, work) =>
  async (...args) => {
    const callback = args.pop();
    try {
      if (failing.has(name)) throw new Error('disk I/O error');
      callback(null, await work(...args));
    } catch ({ message }) {
      // Android gives one error, and iOS a list of them.
      callback(Platform.OS === 'android' ? { message } : [{ message }], null);
    }
  };

module.exports = {
  disk,
  failing,
  multiGet: method('multiGet', disk.multiGet),
  multiSet: method('multiSet', disk.multiSet),
  multiRemove: method('multiRemove', (keys) => Promise.all(keys.map(disk.removeItem))),
  getAllKeys: method('getAllKeys', disk.getAllKeys),
};
