import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createDocumentStorage } from './documentStorage';
import { loadState, persistState } from './persistedState';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';
import { DEFAULT_CLICK_SETTINGS } from '../music/clickSettings';
import { clickSettingsSchema } from '../records/clickSchemas';

const CLICK = { key: 'click', schema: clickSettingsSchema, defaults: DEFAULT_CLICK_SETTINGS };
const WALTZ = { ...CLICK.defaults, bpm: 90, beatsPerBar: 3, accents: ['accent', 'ghost', 'ghost'] };

function openStorage(value) {
  const text = JSON.stringify({ version: 1, value });
  const backend = createMemoryBackend(new Map([['barline:click', text]]));
  const onFailure = vi.fn();
  return { storage: createDocumentStorage(backend, onFailure), backend, onFailure, text };
}

const flushWrites = () => new Promise(setImmediate);

describe('loadState', () => {
  it('fills in a missing field and keeps an unknown one, without a failure', async () => {
    const { storage, onFailure } = openStorage({ bpm: 90, pitch: 440 });
    expect(await loadState(storage, CLICK)).toEqual({ ...CLICK.defaults, bpm: 90, pitch: 440 });
    expect(onFailure).not.toHaveBeenCalled();
  });

  it.each([
    ['one invalid field', { ...WALTZ, swing: 'lots' }, WALTZ],
    ['two invalid fields', { bpm: 90, swing: 0, kitId: 3 }, { ...CLICK.defaults, bpm: 90 }],
    ['a value that is not an object', 'text', CLICK.defaults],
  ])('repairs %s', async (_name, value, expected) => {
    expect(await loadState(openStorage(value).storage, CLICK)).toEqual(expected);
  });

  it('keeps a copy of what it repaired', async () => {
    const { storage, backend, text } = openStorage({ ...WALTZ, swing: 'lots' });
    await loadState(storage, CLICK);
    await flushWrites();
    expect([...backend.entries]).toContainEqual([expect.stringContaining('quarantine'), text]);
  });

  it('reports a repair at one launch only', async () => {
    const { storage, onFailure } = openStorage({ ...WALTZ, swing: 'lots' });
    await loadState(storage, CLICK);
    await flushWrites();
    expect(await loadState(storage, CLICK)).toEqual(WALTZ);
    expect(onFailure.mock.calls).toEqual([['readFailed']]);
  });
});

describe('persistState', () => {
  it('writes the first and the last of a burst of changes', async () => {
    const { storage } = openStorage(WALTZ);
    const writeDocuments = vi.spyOn(storage, 'writeDocuments');
    const store = createStore(() => WALTZ);
    persistState(storage, CLICK, store, (state) => state);
    for (const bpm of [91, 92, 93, 94]) store.setState({ bpm });
    await flushWrites();
    expect(writeDocuments).toHaveBeenCalledTimes(2);
    expect(await loadState(storage, CLICK)).toEqual({ ...WALTZ, bpm: 94 });
  });

  it('writes nothing while the selected value is unchanged', () => {
    const { storage } = openStorage(WALTZ);
    const writeDocuments = vi.spyOn(storage, 'writeDocuments');
    const store = createStore(() => ({ click: WALTZ, isPlaying: false }));
    persistState(storage, CLICK, store, (state) => state.click);
    store.setState({ isPlaying: true });
    expect(writeDocuments).not.toHaveBeenCalled();
  });
});
