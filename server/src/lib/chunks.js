import { setImmediate } from 'node:timers/promises';

const CHUNK_SIZE = 2000;

/** Yields the iterable `items` in arrays, and lets other requests run between two of them. */
export async function* iterateChunks(items, chunkSize = CHUNK_SIZE) {
  let chunk = [];
  for (const item of items) {
    chunk.push(item);
    if (chunk.length === chunkSize) {
      yield chunk;
      chunk = [];
      await setImmediate();
    }
  }
  if (chunk.length > 0) {
    yield chunk;
  }
}
