import { setImmediate } from 'node:timers/promises';

const CHUNK_SIZE = 2000;

/** Yields `items` in slices, and lets other requests run between two slices. */
export async function* iterateChunks(items, chunkSize = CHUNK_SIZE) {
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    if (offset > 0) {
      await setImmediate();
    }
    yield items.slice(offset, offset + chunkSize);
  }
}
