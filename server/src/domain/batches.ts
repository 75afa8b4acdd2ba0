import { MAX_BATCH_SIZE } from "./limits.ts";

/** Splits `items` into consecutive batches of at most `MAX_BATCH_SIZE`. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}
