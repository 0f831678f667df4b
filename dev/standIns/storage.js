import {clear, createStore, del, get, keys, set} from 'idb-keyval';
import {ServiceError} from '../../js/domain/errors';
import {assertDiskSpace, rethrowWithCode} from './serviceErrors';

const fileTable = createStore('milli-files', 'files');
const keyTable = createStore('milli-key-store', 'items');
const keyValueTable = createStore('milli-key-value-store', 'items');

export const files = {
  listFiles: () => keys(fileTable).catch(rethrowWithCode('read_failed')),
  async readFile(fileName) {
    const base64 = await get(fileName, fileTable).catch(rethrowWithCode('read_failed'));
    if (base64 === undefined) {
      throw new ServiceError('read_failed', `fileName ${fileName} does not exist`);
    }
    return base64;
  },
  async writeFile(fileName, base64) {
    assertDiskSpace('disk_full');
    await set(fileName, base64, fileTable).catch(rethrowWithCode('write_failed'));
  },
  deleteFile: (fileName) => del(fileName, fileTable).catch(rethrowWithCode('delete_failed')),
  deleteAllFiles: () => clear(fileTable).catch(rethrowWithCode('delete_failed')),
};

const rethrowKeyStoreError = rethrowWithCode('key_store_unavailable');

export const keyStore = {
  getItem: async (name) => (await get(name, keyTable).catch(rethrowKeyStoreError)) ?? null,
  setItem: (name, value) => set(name, value, keyTable).catch(rethrowKeyStoreError),
  removeItem: (name) => del(name, keyTable).catch(rethrowKeyStoreError),
  clearItems: () => clear(keyTable).catch(rethrowKeyStoreError),
};

export const keyValueStore = {
  getItem: async (name) => (await get(name, keyValueTable).catch(rethrowWithCode('read_failed'))) ?? null,
  async setItem(name, value) {
    assertDiskSpace('write_failed');
    await set(name, value, keyValueTable).catch(rethrowWithCode('write_failed'));
  },
  removeItem: (name) => del(name, keyValueTable).catch(rethrowWithCode('write_failed')),
};

export async function eraseStorage() {
  await Promise.all([clear(fileTable), clear(keyTable), clear(keyValueTable)]);
}
