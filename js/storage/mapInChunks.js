import {splitIntoChunks} from '../domain/collections';
import {yieldToEventLoop} from './yieldToEventLoop';

const CHUNK_SIZE = 20;

/** Like `items.map(mapItem)`, but yields to the event loop before each chunk. `mapItem` should take at most 1 ms. */
export async function mapInChunks(items, mapItem) {
  const results = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    await yieldToEventLoop();
    results.push(...chunk.map((item) => mapItem(item)));
  }
  return results;
}
