import type { KeyValueStore } from '@/services/app-services';

export type FakeKeyValueStore = KeyValueStore & { items: Map<string, string> };

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    async getItem(key) {
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    async clear() {
      items.clear();
    },
  };
}
