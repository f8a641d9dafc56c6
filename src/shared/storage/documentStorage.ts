const FORMAT_VERSION = 1;
const KEY_PREFIX = 'barline:';
const QUARANTINE_PREFIX = 'barline-quarantine:';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueBackend {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export type StorageFailure = 'readFailed' | 'writeFailed';

/** Versioned JSON documents, one for each key. Failures go to `onFailure`; no method rejects. */
export interface DocumentStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Omits missing documents, and quarantines those for which `parse` throws. */
  readDocuments<Value>(keys: string[], parse: (value: unknown) => Value): Promise<Value[]>;
  /** Writes run in call order. Resolves to false when the write failed. */
  writeDocuments(entries: [key: string, value: unknown][]): Promise<boolean>;
  removeDocuments(keys: string[]): Promise<boolean>;
}

export function createDocumentStorage(
  backend: KeyValueBackend,
  onFailure: (failure: StorageFailure) => void,
): DocumentStorage {
  let lastWrite = Promise.resolve(true);

  function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
    lastWrite = lastWrite.then(write).then(
      () => true,
      () => {
        onFailure('writeFailed');
        return false;
      },
    );
    return lastWrite;
  }

  function quarantineEntry(backendKey: string, text: string): void {
    onFailure('readFailed');
    void enqueueWrite(async () => {
      await backend.multiSet([[`${QUARANTINE_PREFIX}${Date.now()}:${backendKey}`, text]]);
      await backend.multiRemove([backendKey]);
    });
  }

  function reportReadFailure(): [] {
    onFailure('readFailed');
    return [];
  }

  return {
    async listKeys(prefix) {
      const backendKeys = await backend.getAllKeys().catch(reportReadFailure);
      return backendKeys
        .filter((key) => key.startsWith(KEY_PREFIX + prefix))
        .map((key) => key.slice(KEY_PREFIX.length));
    },

    async readDocuments(keys, parse) {
      const entries = await backend
        .multiGet(keys.map((key) => KEY_PREFIX + key))
        .catch(reportReadFailure);
      return entries.flatMap(([backendKey, text]) => {
        if (text === null) return [];
        try {
          return [parse(JSON.parse(text).value)];
        } catch {
          quarantineEntry(backendKey, text);
          return [];
        }
      });
    },

    writeDocuments: (entries) =>
      enqueueWrite(() =>
        backend.multiSet(
          entries.map(([key, value]) => [
            KEY_PREFIX + key,
            JSON.stringify({ version: FORMAT_VERSION, value }),
          ]),
        ),
      ),

    removeDocuments: (keys) =>
      enqueueWrite(() => backend.multiRemove(keys.map((key) => KEY_PREFIX + key))),
  };
}
