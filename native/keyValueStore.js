import AsyncStorage from '@react-native-async-storage/async-storage';

import {wrapErrors} from './wrapErrors';

/** Unencrypted settings and flags. Only the library's default instance is excluded from the iOS backup. */
export const keyValueStore = {
  getItem: wrapErrors('read_failed', (name) => AsyncStorage.getItem(name)),
  setItem: wrapErrors('write_failed', (name, value) => AsyncStorage.setItem(name, value)),
  removeItem: wrapErrors('write_failed', (name) => AsyncStorage.removeItem(name)),
};
