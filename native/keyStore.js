import EncryptedStorage from 'react-native-encrypted-storage';

import {wrapErrors} from './wrapErrors';

// errSecItemNotFound
const IOS_ITEM_NOT_FOUND_CODE = '-25300';

async function getItem(name) {
  return (await EncryptedStorage.getItem(name)) ?? null;
}

/** Not atomic on iOS, which deletes the previous value before it adds `value`. */
async function setItem(name, value) {
  await EncryptedStorage.setItem(name, value);
}

async function removeItem(name) {
  try {
    await EncryptedStorage.removeItem(name);
  } catch (error) {
    if (error.code !== IOS_ITEM_NOT_FOUND_CODE) {
      throw error;
    }
  }
}

async function clearItems() {
  await EncryptedStorage.clear();
}

/** Secrets, in the iOS Keychain or in preferences encrypted by the Android Keystore. */
export const keyStore = {
  getItem: wrapErrors('key_store_unavailable', getItem),
  setItem: wrapErrors('key_store_unavailable', setItem),
  removeItem: wrapErrors('key_store_unavailable', removeItem),
  clearItems: wrapErrors('key_store_unavailable', clearItems),
};
