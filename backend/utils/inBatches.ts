import { setImmediate } from "node:timers/promises";

/** Hands out items a batch at a time, and lets waiting requests run between batches. */
export async function* inBatches<T>(items: Iterable<T>, size = 1000): AsyncGenerator<T[]> {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) < size) continue;
    yield batch;
    batch = [];
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}
