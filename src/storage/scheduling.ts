type Enqueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

/** Runs tasks one at a time, in order. A rejected task does not block the next one. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const outcome = tail.then(task);
    tail = outcome.catch(() => undefined);
    return outcome;
  };
}

/** Receives the completed share of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const TIME_SLICE_MS = 50;

/** Visits `items` in order and yields to the event loop after each time slice, so the UI paints. */
export async function forEachInTimeSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let sliceStartMs = Date.now();
  for (const [index, item] of items.entries()) {
    await visitItem(item, index);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    onProgress?.((index + 1) / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
  onProgress?.(1);
}
