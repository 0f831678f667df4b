import {createNativeError} from './createNativeError';

/** The default instance of @react-native-async-storage/async-storage. */
export function createAsyncStorage({disk}) {
  const storage = {items: new Map(), isReadable: true};

  function validateWritable() {
    if (disk.isFull) {
      throw createNativeError('AsyncStorageError', 'database or disk is full');
    }
  }

  storage.nativeModule = {
    async legacy_multiGet(names) {
      if (!storage.isReadable) {
        throw createNativeError('AsyncStorageError', 'Failed to read storage file');
      }
      return names.map((name) => [name, storage.items.get(name) ?? null]);
    },
    async legacy_multiSet(entries) {
      validateWritable();
      entries.forEach(([name, value]) => storage.items.set(name, value));
    },
    async legacy_multiRemove(names) {
      validateWritable();
      names.forEach((name) => storage.items.delete(name));
    },
  };
  return storage;
}
