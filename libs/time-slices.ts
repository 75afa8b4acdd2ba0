const SLICE_DURATION_MS = 30;

export interface TimeSliceOptions {
  onProgress?: (completedCount: number) => void;
  signal?: AbortSignal;
}

/** Maps `items` in order, and yields to the event loop between slices so that the UI stays responsive. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  { onProgress, signal }: TimeSliceOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceDeadline = 0;
  for (const item of items) {
    if (Date.now() >= sliceDeadline) {
      onProgress?.(results.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted)
        throw new Error(`signal aborted after ${results.length} of ${items.length} items`);
      sliceDeadline = Date.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  onProgress?.(results.length);
  return results;
}
