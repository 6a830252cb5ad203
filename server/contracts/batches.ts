import { setImmediate as letOthersRun } from 'node:timers/promises';

/** The embedded database never yields by itself, so each batch ends a turn. */
export async function* inBatches<T>(items: Iterable<T>, size: number) {
  let batch: T[] = [];
  for (const item of items) {
    if (batch.push(item) === size) {
      yield batch;
      batch = [];
      await letOthersRun();
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
