import type { Schema } from 'yup';

import type { DocumentStorage } from './documentStorage';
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
  const [stored = defaults] = await storage.readDocuments([key], (value): Value =>
    Object.assign({}, defaults, value),
  );
  if (isValid(stored)) return stored;

  let recovered = defaults;
  for (const [field, value] of Object.entries(stored)) {
    const candidate = { ...recovered, [field]: value };
    if (isValid(candidate)) recovered = candidate;
  }
  return recovered;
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
