/**
 * Group commit. Returns `writeItem(item)`, whose promise settles with the `writeBatch(items)` call that contains `item`.
 * One batch is written at a time, and the items that arrive meanwhile form the next, so no item waits for a timer.
 */
export function createBatchWriter(writeBatch) {
  let pendingWrites = [];
  let isWriting = false;

  async function flushPendingWrites() {
    isWriting = true;
    while (pendingWrites.length > 0) {
      const batch = pendingWrites;
      pendingWrites = [];
      try {
        await writeBatch(batch.map(({item}) => item));
        batch.forEach(({resolve}) => resolve());
      } catch (error) {
        batch.forEach(({reject}) => reject(error));
      }
    }
    isWriting = false;
  }

  return function writeItem(item) {
    return new Promise((resolve, reject) => {
      pendingWrites.push({item, resolve, reject});
      if (!isWriting) {
        flushPendingWrites();
      }
    });
  };
}
