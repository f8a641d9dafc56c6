import { describe, expect, it, vi } from 'vitest';

import { createLibraryStore } from './createLibraryStore';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
  openTestLibrary,
} from '../../../test/doubles/testLibrary';

/** The presets have adjacent orders, so that a move has to renumber them. */
async function openGig() {
  const opened = await openTestLibrary({ getNowMs: () => Date.UTC(2027, 0, 1) });
  const presets = ['a', 'b', 'c'].map((id, order) => createPresetDraft(id, 'gig', { order }));
  await opened.library.saveRecords([createKitDraft('kit'), createSetlistDraft('gig'), ...presets]);
  return opened;
}

function listVisiblePresetIds(library) {
  const { setlists, presetsBySetlistId } = library.getState();
  return setlists.flatMap(({ id }) => presetsBySetlistId.get(id) ?? []).map(({ id }) => id);
}

const MUTATIONS = Object.entries({
  edit: (library) => library.saveRecords([createPresetDraft('a', 'gig', { bpm: 60 })]),
  import: (library) =>
    library.saveRecords([createPresetDraft('d', 'new'), createSetlistDraft('new')]),
  delete: (library) => library.deleteRecord({ kind: 'setlist', id: 'gig' }),
  move: (library) => library.moveRecord({ kind: 'preset', id: 'c' }, 1),
});

describe.each(MUTATIONS)('%s', (_name, mutate) => {
  it('leaves each record old or new, and reachable, when the app is killed at any write', async () => {
    const completed = await openGig();
    const before = new Map(completed.library.getStoredRecords());
    await mutate(completed.library);
    const after = completed.library.getStoredRecords();

    for (let writeCount = 0; writeCount <= after.size; writeCount += 1) {
      const { library, backend } = await openGig();
      backend.failWritesAfter(writeCount);
      await mutate(library);

      const restarted = await openTestLibrary({ backend: createMemoryBackend(backend.entries) });
      for (const [key, stored] of after) {
        expect([before.get(key), stored]).toContainEqual(
          restarted.library.getStoredRecords().get(key),
        );
      }
      const { liveCounts } = restarted.library.getState();
      expect(listVisiblePresetIds(restarted.library)).toHaveLength(liveCounts.preset);
    }
  });

  it('changes nothing and reports the failure when the disk is full', async () => {
    const { library, backend, failures } = await openGig();
    const stateBefore = library.getState();
    backend.failWritesAfter(0);
    expect(await mutate(library)).toEqual({ status: 'failed' });
    expect(library.getState()).toEqual(stateBefore);
    expect(failures).toEqual(['writeFailed']);
  });
});

describe('a corrupt record', () => {
  it.each([
    ['is truncated', (text) => text.slice(0, 40)],
    ['has an invalid field', (text) => text.replace('"bpm":120', '"bpm":"fast"')],
    ['has an invalid dirty mark', (text) => text.replace('"new"', 'null')],
  ])('that %s is reported, and the others open', async (_name, corrupt) => {
    const { backend } = await openGig();
    backend.entries.set('barline:preset:b', corrupt(backend.entries.get('barline:preset:b')));
    const { library, failures } = await openTestLibrary({ backend });
    expect(listVisiblePresetIds(library)).toEqual(['a', 'c']);
    expect(failures).toEqual(['readFailed']);
  });

  it('that is a setlist leaves its presets reachable', async () => {
    const { backend } = await openGig();
    backend.entries.set('barline:setlist:gig', '');
    const { library } = await openTestLibrary({ backend });
    expect(listVisiblePresetIds(library)).toEqual(['a', 'b', 'c']);
  });
});

describe('loading', () => {
  const startLoading = (storage) =>
    createLibraryStore({ storage, isPremium: () => false, createId: vi.fn(), getNowMs: Date.now });

  it('publishes custom kits before the presets', async () => {
    const library = startLoading((await openGig()).storage);
    const firstState = await new Promise((resolve) => library.subscribe(resolve));
    expect(firstState).toMatchObject({ isLoaded: false, customKits: [{ id: 'kit' }] });
  });

  it('holds a save until the stored records count towards the limit', async () => {
    const library = startLoading((await openGig()).storage);
    const result = await library.saveRecords([createPresetDraft('d', 'gig')]);
    expect(result).toEqual({ status: 'locked', kind: 'preset' });
  });
});
