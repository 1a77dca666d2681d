const SLICE_MS = 8;
const ITEMS_PER_CHECK = 16;

// Every runtime that this package serves has it, but ES itself does not.
declare function setTimeout(callback: () => void, delay: number): unknown;

export const nextTurn = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** A long loop that keeps handing the thread back, so that taps and requests are not kept waiting. */
export async function inSlices(count: number, work: (index: number) => void): Promise<void> {
  let index = 0;
  while (index < count) {
    const deadline = Date.now() + SLICE_MS;
    do work(index++);
    while (index < count && (index % ITEMS_PER_CHECK !== 0 || Date.now() < deadline));
    await nextTurn();
  }
}
