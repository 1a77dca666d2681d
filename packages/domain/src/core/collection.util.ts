/**
 * Binary search. `isAtOrAfter` must be false for a prefix of `items` and true for the rest.
 * Returns the first index at which it is true, or `items.length`.
 */
export function findLowerBound<Item>(
  items: ArrayLike<Item>,
  isAtOrAfter: (item: Item) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAtOrAfter(items[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Result,
): Record<Key, Result> {
  const results = {} as Record<Key, Result>;
  for (const key in record) results[key] = mapValue(record[key], key);
  return results;
}

/** The cache is unbounded, so `key` must come from a bounded set and never from user input. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue(key);
      values.set(key, value);
    }
    return value;
  };
}

/** Returns a cache that is emptied when it reaches `maxSize`, so its keys can come from user input. */
export function createBoundedCache<Value>(maxSize: number) {
  const values = new Map<string, Value>();
  return (key: string, computeValue: () => Value): Value => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= maxSize) values.clear();
      value = computeValue();
      values.set(key, value);
    }
    return value;
  };
}

/** Returns the index of the first of `sortedTexts` that is not below `text`. */
export function findTextIndex(sortedTexts: string[], text: string): number {
  return findLowerBound(sortedTexts, candidate => candidate >= text);
}

/** Returns the range of `sortedTexts` that start with `prefix`, which must be ASCII. */
export function findPrefixRange(sortedTexts: string[], prefix: string) {
  const start = findTextIndex(sortedTexts, prefix);
  const isEmpty = !sortedTexts[start]?.startsWith(prefix);
  return { start, end: isEmpty ? start : findTextIndex(sortedTexts, `${prefix}~`) };
}
