import type { KeyValueStorage } from '@/src/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (newEntries) => newEntries.forEach(([key, text]) => entries.set(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
