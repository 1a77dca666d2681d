// A match is one number: similar or not, then cost, then a tie-breaker, then the row.
// Sorting numbers is far quicker than comparing objects, and the row makes the order total,
// so that paging shows each match once.
const ROWS = 2 ** 21;
const TIES = 2 ** 20;
const COSTS = 2 ** 10;
const SIMILAR = ROWS * TIES * COSTS;

export const LAST_IN_TIE = TIES - 1;

/** Up to this many, picking the best one by one beats sorting them all. */
const SHORT_LIST = 128;

/** Collects the matches of one search and hands back a page of them in order. */
export class Ranking {
  count = 0;
  private readonly keys: Float64Array;
  private readonly addedIn: Float64Array;
  private search = 0;

  constructor(size: number) {
    this.keys = new Float64Array(size);
    this.addedIn = new Float64Array(size);
  }

  clear(): void {
    this.count = 0;
    this.search++;
  }

  has(row: number): boolean {
    return this.addedIn[row] === this.search;
  }

  add(row: number, similar: boolean, cost: number, tie: number): void {
    this.addedIn[row] = this.search;
    const rank = Math.min(cost, COSTS - 1) * TIES + Math.min(tie, LAST_IN_TIE);
    this.keys[this.count++] = (similar ? SIMILAR : 0) + rank * ROWS + row;
  }

  page(offset: number, limit: number): { row: number; similar: boolean }[] {
    const end = Math.min(offset + limit, this.count);
    if (end <= SHORT_LIST) this.moveBestToFront(end);
    else this.keys.subarray(0, this.count).sort();
    const page = [];
    for (let at = offset; at < end; at++) {
      const key = this.keys[at]!;
      page.push({ row: key % ROWS, similar: key >= SIMILAR });
    }
    return page;
  }

  private moveBestToFront(wanted: number): void {
    const { keys, count } = this;
    for (let next = 1; next < count; next++) {
      const key = keys[next]!;
      let at = Math.min(next, wanted - 1);
      if (next >= wanted && key > keys[at]!) continue;
      for (; at > 0 && keys[at - 1]! > key; at--) keys[at] = keys[at - 1]!;
      keys[at] = key;
    }
  }
}
