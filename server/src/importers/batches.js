const BATCH_SIZE = 500;

/** Groups the items of an async iterable into arrays, so that memory use stays constant. */
export async function* readBatches(items) {
  let batch = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
