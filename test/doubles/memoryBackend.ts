import type { KeyValueBackend } from '@/shared/storage/documentStorage';

export interface MemoryBackend extends KeyValueBackend {
  entries: Map<string, string>;
}

/** AsyncStorage in memory. Pass the `entries` of another backend to simulate a restart. */
export function createMemoryBackend(entries = new Map<string, string>()): MemoryBackend {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error('AsyncStorage refuses an empty multiSet');
      for (const [key, text] of pairs) entries.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
