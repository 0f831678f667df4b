import {createNativeError} from './createNativeError';

/** react-native-encrypted-storage, as patched. */
export function createEncryptedStorage({platform}) {
  const isIos = platform === 'ios';
  // `isAvailable: false` is a locked Keychain on iOS, and a keyset that cannot be decrypted on Android.
  const storage = {items: new Map(), isAvailable: true};

  function validateAvailable() {
    if (!storage.isAvailable) {
      throw isIos
        ? createNativeError('-25308', 'RNEncryptedStorageError: An error occured')
        : createNativeError('EUNSPECIFIED', 'Could not initialize SharedPreferences');
    }
  }

  storage.nativeModule = {
    async getItem(name) {
      validateAvailable();
      return storage.items.get(name) ?? (isIos ? undefined : null);
    },
    async setItem(name, value) {
      validateAvailable();
      storage.items.set(name, value);
      return value;
    },
    async removeItem(name) {
      validateAvailable();
      const wasPresent = storage.items.delete(name);
      if (isIos && !wasPresent) {
        throw createNativeError('-25300', 'RNEncryptedStorageError: An error occured while removing value');
      }
      return name;
    },
    async clear() {
      // iOS ignores a failed deletion. Android deletes a preferences file that it cannot open.
      if (isIos && !storage.isAvailable) {
        return;
      }
      storage.items.clear();
      storage.isAvailable = true;
    },
  };
  return storage;
}
