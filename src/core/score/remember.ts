/**
 * For a function whose few arguments recur all through a batch. With no JIT, a general memoiser
 * costs about as much as the work that it would save.
 */
export function remember<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = work(key)));
    return value;
  };
}
