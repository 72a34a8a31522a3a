// In a browser each file costs several round trips, so small files are worked on side by side.
const BATCH = { files: 64, bytes: 2 ** 20 };

/** Groups neighbours of up to a megabyte in all. A larger file is a batch by itself. */
export function splitIntoBatches<Item extends { size: number }>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  let bytes = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    bytes += item.size;
    if (batch && batch.length < BATCH.files && bytes <= BATCH.bytes) batch.push(item);
    else {
      batches.push([item]);
      bytes = item.size;
    }
  }
  return batches;
}

/** After a failure it still waits for the rest of the batch, so that no write outlives the cleanup. */
export async function mapInBatches<Item extends { size: number }, Result>(
  items: readonly Item[],
  task: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    const running = batch.map(task);
    await Promise.allSettled(running);
    results.push(...(await Promise.all(running)));
  }
  return results;
}
