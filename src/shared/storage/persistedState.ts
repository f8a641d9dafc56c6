import type { Schema } from 'yup';

import type { DocumentStorage } from './documentStorage';
import { isPlainObject } from '../records/isPlainObject';
import type { ReadonlyStore } from '../store/createStoreContext';

/** Describes one stored object, such as the settings. */
export interface PersistedState<Value extends object> {
  key: string;
  schema: Schema<Value>;
  defaults: Value;
}

/** Reads a stored object. An invalid field takes its default and leaves the others as stored. */
export async function loadState<Value extends object>(
  storage: DocumentStorage,
  { key, schema, defaults }: PersistedState<Value>,
): Promise<Value> {
  const isValid = (value: Value): boolean => schema.isValidSync(value, { strict: true });

  function parseState(value: unknown): Value {
    if (!isPlainObject(value)) throw new Error(`${key} must be an object`);
    return schema.validateSync({ ...defaults, ...value }, { strict: true });
  }

  function repairState(value: unknown): Value {
    if (!isPlainObject(value)) return defaults;
    // Resetting a single field comes first, because some fields are valid only together.
    for (const [field, defaultValue] of Object.entries(defaults)) {
      const candidate = { ...defaults, ...value, [field]: defaultValue };
      if (isValid(candidate)) return candidate;
    }
    return Object.entries(value).reduce((repaired, [field, storedValue]) => {
      const candidate = { ...repaired, [field]: storedValue };
      return isValid(candidate) ? candidate : repaired;
    }, defaults);
  }

  const [state = defaults] = await storage.readDocuments([key], parseState, repairState);
  return state;
}

/** Stores the selected value whenever it changes. Changes during a write share the next write. */
export function persistState<State, Value extends object>(
  storage: DocumentStorage,
  { key }: PersistedState<Value>,
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): void {
  let writtenValue = selectValue(store.getState());
  let isWriting = false;

  async function writeLatestValue(): Promise<void> {
    isWriting = true;
    while (writtenValue !== selectValue(store.getState())) {
      writtenValue = selectValue(store.getState());
      await storage.writeDocuments([[key, writtenValue]]);
    }
    isWriting = false;
  }

  store.subscribe(() => {
    if (!isWriting) void writeLatestValue();
  });
}
