import {ServiceError} from '../../js/domain/errors';

/** The `keyStore` service in memory. */
export function createFakeKeyStore() {
  const items = new Map();
  let isAvailable = true;

  function assertAvailable() {
    if (!isAvailable) {
      throw new ServiceError('key_store_unavailable', 'The key store is unavailable');
    }
  }

  return {
    async getItem(name) {
      assertAvailable();
      return items.get(name) ?? null;
    },

    async setItem(name, value) {
      assertAvailable();
      items.set(name, value);
    },

    async removeItem(name) {
      assertAvailable();
      items.delete(name);
    },

    async clearItems() {
      assertAvailable();
      items.clear();
    },

    items,

    setAvailable(value) {
      isAvailable = value;
    },
  };
}
