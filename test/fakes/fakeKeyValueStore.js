/** The `keyValueStore` service in memory. */
export function createFakeKeyValueStore() {
  const items = new Map();

  return {
    async getItem(name) {
      return items.get(name) ?? null;
    },

    async setItem(name, value) {
      items.set(name, value);
    },

    async removeItem(name) {
      items.delete(name);
    },

    items,
  };
}
