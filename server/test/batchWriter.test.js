import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {createBatchWriter} from '../src/batchWriter.js';

/** A batch fails if it contains the item 'invalid'. */
function createRecordingWriter() {
  const writtenBatches = [];
  const writeItem = createBatchWriter(async (items) => {
    await setImmediate();
    if (items.includes('invalid')) {
      throw new Error('Batch contains an invalid item');
    }
    writtenBatches.push(items);
  });
  return {writeItem, writtenBatches};
}

describe('createBatchWriter', () => {
  it('should resolve only after the batch is written', async () => {
    const {writeItem, writtenBatches} = createRecordingWriter();

    await writeItem('a');

    assert.deepEqual(writtenBatches, [['a']]);
  });

  it('should combine the items that arrive during a write', async () => {
    const {writeItem, writtenBatches} = createRecordingWriter();

    await Promise.all([writeItem('a'), writeItem('b'), writeItem('c')]);

    assert.deepEqual(writtenBatches, [['a'], ['b', 'c']]);
  });

  it('should reject every item of a failed batch', async () => {
    const {writeItem} = createRecordingWriter();

    const results = await Promise.allSettled([writeItem('a'), writeItem('invalid'), writeItem('c')]);

    assert.deepEqual(
      results.map(({status}) => status),
      ['fulfilled', 'rejected', 'rejected'],
    );
  });

  it('should write the next batch after a failure', async () => {
    const {writeItem, writtenBatches} = createRecordingWriter();

    await Promise.allSettled([writeItem('invalid'), writeItem('b')]);

    assert.deepEqual(writtenBatches, [['b']]);
  });
});
