import type { KeyValueBackend } from '@/shared/storage/documentStorage';

export interface MemoryBackend extends KeyValueBackend {
  entries: Map<string, string>;
  /** Simulates a full disk or a killed app: `entryCount` more entries change, then writes fail. */
  failWritesAfter: (entryCount: number) => void;
}

/** AsyncStorage in memory. Pass the `entries` of another backend to simulate a restart. */
export function createMemoryBackend(entries = new Map<string, string>()): MemoryBackend {
  let remainingWriteCount = Infinity;

  function consumeWrite(): void {
    if (remainingWriteCount === 0) throw new Error('database or disk is full');
    remainingWriteCount -= 1;
  }

  return {
    entries,
    failWritesAfter(entryCount) {
      remainingWriteCount = entryCount;
    },
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error('AsyncStorage refuses an empty multiSet');
      for (const [key, text] of pairs) {
        consumeWrite();
        entries.set(key, text);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        consumeWrite();
        entries.delete(key);
      }
    },
  };
}
