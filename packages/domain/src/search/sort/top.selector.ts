import FlatQueue from 'flatqueue';

/** More than any row index. A rank times this, plus the row, stays an exact integer. */
const ROW_LIMIT = 2 ** 21;

/** Combines an integer `rank` below 2^32 with `row`, so that ties are broken by row. */
export const toSortKey = (rank: number, row: number) => rank * ROW_LIMIT + row;

/** Returns the `count` items with the lowest keys, in order, without sorting the rest. */
export function selectTop<Item>(
  items: ArrayLike<Item>,
  count: number,
  getSortKey: (item: Item) => number,
): Item[] {
  if (count <= 0) return [];
  // Priorities are negated, so the top of the heap is the worst item that is kept.
  const heap = new FlatQueue<Item>();
  let worstKey = Infinity;
  for (let index = 0, length = items.length; index < length; index++) {
    const key = getSortKey(items[index]!);
    if (key > worstKey) continue;
    if (heap.length === count) heap.pop();
    heap.push(items[index]!, -key);
    if (heap.length === count) worstKey = -heap.peekValue()!;
  }
  const selected: Item[] = [];
  while (heap.length > 0) selected.push(heap.pop()!);
  return selected.reverse();
}
