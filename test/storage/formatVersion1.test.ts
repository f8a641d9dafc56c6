import { expect, it } from 'vitest';

import { PERSISTED_CLICK, PERSISTED_PRACTICE } from '@/features/playback/persistedPlayback';
import { PERSISTED_ENTITLEMENT } from '@/features/premium/entitlementCache';
import { createCheckpointStore } from '@/features/sync/checkpointStore';
import { createTrainerConfigStore } from '@/features/trainer/trainerConfigStore';
import { PERSISTED_SETTINGS } from '@/shared/settings/settings';
import { loadState } from '@/shared/storage/persistedState';

// Users have this data on their phones, so the file never changes. A new format gets a new file.
import documents from './formatVersion1.json';
import { createMemoryBackend } from '../doubles/memoryBackend';
import { openTestLibrary } from '../doubles/testLibrary';

function openFixture() {
  const entries = Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)]);
  return openTestLibrary({ backend: createMemoryBackend(new Map(entries)) });
}

it('reads every record whole, with its dirty mark', async () => {
  const { library, failures } = await openFixture();
  const expectedRecords = Object.entries(documents)
    .filter(([, { value }]) => 'record' in value)
    .map(([key, { value }]) => [key.replace('barline:', ''), value]);
  expect(Object.fromEntries(library.getStoredRecords())).toMatchObject(
    Object.fromEntries(expectedRecords),
  );
  expect(failures).toEqual([]);
});

it('shows the live presets in their order', async () => {
  const { library } = await openFixture();
  const presets = library.getState().presetsBySetlistId.get('friday');
  expect(presets.map(({ name }) => name)).toEqual(['<b>Opener</b>', '夜のワルツ']);
});

it.each([
  ['settings', (storage) => loadState(storage, PERSISTED_SETTINGS)],
  ['click', (storage) => loadState(storage, PERSISTED_CLICK)],
  ['practice', (storage) => loadState(storage, PERSISTED_PRACTICE)],
  ['entitlement', (storage) => loadState(storage, PERSISTED_ENTITLEMENT)],
  ['trainerConfig', async (storage) => (await createTrainerConfigStore(storage)).getState()],
  ['sync', async (storage) => (await createCheckpointStore(storage)).getState()],
])('reads the %s document whole', async (key, loadDocument) => {
  const { storage } = await openFixture();
  expect(await loadDocument(storage)).toMatchObject(documents[`barline:${key}`].value);
});
