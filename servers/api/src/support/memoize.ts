/** Caches `computeValue(key)` until `key` is garbage collected. */
export function memoizeWeakly<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return key => {
    let value = values.get(key);
    if (!value) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}
