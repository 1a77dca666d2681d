const SLICE_MS = 8;
const ITEMS_PER_CHECK = 16;

// Every runtime that this package serves has it, but ES itself does not.
declare function setTimeout(callback: () => void, delay: number): unknown;

const yieldToEventLoop = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** Calls `processItem` for each index below `count`, yielding to the event loop every SLICE_MS. */
export async function runInSlices(
  count: number,
  processItem: (index: number) => void,
): Promise<void> {
  let index = 0;
  // A plain function, because Hermes runs a loop inside an async function several times slower.
  function runSlice() {
    const deadline = Date.now() + SLICE_MS;
    do processItem(index++);
    while (index < count && (index % ITEMS_PER_CHECK !== 0 || Date.now() < deadline));
  }
  while (index < count) {
    runSlice();
    if (count > ITEMS_PER_CHECK) await yieldToEventLoop();
  }
}
