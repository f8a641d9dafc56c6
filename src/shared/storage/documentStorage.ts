import { createTaskQueue } from './taskQueue';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'barline:';
const QUARANTINE_PREFIX = 'barline-quarantine:';

type BackendEntry = readonly [backendKey: string, text: string | null];

/** The part of AsyncStorage that the app uses. */
export interface KeyValueBackend {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly BackendEntry[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type StorageFailure = 'readFailed' | 'writeFailed';

/** Versioned JSON documents, one for each key. Failures go to `onFailure`; no method rejects. */
export interface DocumentStorage {
  listKeys(prefix: string): Promise<string[]>;
  /**
   * Omits missing and unreadable documents. One for which `parse` throws moves to quarantine, and
   * the result of `repair`, when given, replaces it.
   */
  readDocuments<Value>(
    keys: string[],
    parse: (value: unknown) => Value,
    repair?: (value: unknown) => Value,
  ): Promise<Value[]>;
  /** Writes run in call order. Resolves to false when the write failed. */
  writeDocuments(entries: [key: string, value: unknown][]): Promise<boolean>;
  removeDocuments(keys: string[]): Promise<boolean>;
  /** False when the value of `key` could not be read. A write that includes such a key fails. */
  isWritable(key: string): boolean;
}

function encodeDocument(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Text that is not a document has version 0. */
function decodeDocument(text: string): { version: number; value?: unknown } {
  try {
    const { version, value } = JSON.parse(text);
    return Number.isInteger(version) ? { version, value } : { version: 0 };
  } catch {
    return { version: 0 };
  }
}

export function createDocumentStorage(
  backend: KeyValueBackend,
  onFailure: (failure: StorageFailure) => void,
): DocumentStorage {
  const enqueueTask = createTaskQueue();
  // What could not be read may be readable at the next launch, so it must not be overwritten.
  const readOnlyKeys = new Set<string>();
  const readOnlyPrefixes: string[] = [];

  function isReadOnly(backendKey: string): boolean {
    return (
      readOnlyKeys.has(backendKey) ||
      readOnlyPrefixes.some((prefix) => backendKey.startsWith(prefix))
    );
  }

  function markUnreadable(backendKey: string): void {
    readOnlyKeys.add(backendKey);
    onFailure('readFailed');
  }

  async function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    try {
      await enqueueTask(write);
      return true;
    } catch {
      onFailure('writeFailed');
      return false;
    }
  }

  async function readEntries(backendKeys: string[]): Promise<readonly BackendEntry[]> {
    try {
      return await backend.multiGet(backendKeys);
    } catch {
      // AsyncStorage fails a whole multiGet, and all concurrent ones, for one unreadable entry.
      const entries: BackendEntry[] = [];
      for (const backendKey of backendKeys) {
        await backend.multiGet([backendKey]).then(
          (result) => entries.push(...result),
          () => markUnreadable(backendKey),
        );
      }
      return entries;
    }
  }

  function quarantineEntry(backendKey: string, text: string, replacement: unknown): void {
    void enqueueWrite(async () => {
      await backend.multiSet([[`${QUARANTINE_PREFIX}${Date.now()}:${backendKey}`, text]]);
      if (replacement === undefined) await backend.multiRemove([backendKey]);
      else await backend.multiSet([[backendKey, encodeDocument(replacement)]]);
      readOnlyKeys.delete(backendKey);
    });
  }

  return {
    async listKeys(prefix) {
      try {
        return (await backend.getAllKeys())
          .filter((backendKey) => backendKey.startsWith(KEY_PREFIX + prefix))
          .map((backendKey) => backendKey.slice(KEY_PREFIX.length));
      } catch {
        readOnlyPrefixes.push(KEY_PREFIX + prefix);
        onFailure('readFailed');
        return [];
      }
    },

    async readDocuments(keys, parse, repair) {
      const entries = await readEntries(keys.map((key) => KEY_PREFIX + key));
      return entries.flatMap(([backendKey, text]) => {
        if (typeof text !== 'string') return [];
        const { version, value } = decodeDocument(text);
        try {
          if (version !== FORMAT_VERSION) throw new Error(`version must be ${FORMAT_VERSION}`);
          return [parse(value)];
        } catch {
          markUnreadable(backendKey);
          if (version > FORMAT_VERSION) return [];
          const repaired = repair?.(value);
          quarantineEntry(backendKey, text, repaired);
          return repaired === undefined ? [] : [repaired];
        }
      });
    },

    writeDocuments: (entries) =>
      enqueueWrite(async () => {
        const readOnlyEntry = entries.find(([key]) => isReadOnly(KEY_PREFIX + key));
        if (readOnlyEntry) throw new Error(`key ${readOnlyEntry[0]} is read-only`);
        await backend.multiSet(
          entries.map(([key, value]) => [KEY_PREFIX + key, encodeDocument(value)]),
        );
      }),

    removeDocuments: (keys) =>
      enqueueWrite(() => backend.multiRemove(keys.map((key) => KEY_PREFIX + key))),

    isWritable: (key) => !isReadOnly(KEY_PREFIX + key),
  };
}
