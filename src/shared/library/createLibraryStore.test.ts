import { describe, expect, it, vi } from 'vitest';

import { LIBRARY_CAPACITY } from './limits';
import { RETAINED_TOMBSTONE_COUNT } from './recordTable';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
  openTestLibrary,
} from '../../../test/doubles/testLibrary';
import { DEFAULT_TRAINER_CONFIG } from '../music/trainerConfig';

const NOW = '2027-03-01T10:00:00.000Z';
const GIG = { kind: 'setlist', id: 'gig' };
const SONG_A = { kind: 'preset', id: 'a' };

async function openGig() {
  const opened = await openTestLibrary({ getNowMs: () => Date.parse(NOW) });
  const presets = ['a', 'b', 'c'].map((id) => createPresetDraft(id, 'gig'));
  await opened.library.saveRecords([createSetlistDraft('gig'), ...presets]);
  return opened;
}

const createPresetDrafts = (length) =>
  Array.from({ length }, (_, index) => createPresetDraft(`song-${index}`, 'gig'));

const listPresetIds = (library, setlistId = 'gig') =>
  library
    .getState()
    .presetsBySetlistId.get(setlistId)
    ?.map(({ id }) => id);

const receiveRecord = (library, record) =>
  library.updateStoredRecords(() => [{ record, syncStatus: 'synced' }]);

describe('saveRecords', () => {
  it('gives the same state after a restart', async () => {
    const { library, backend } = await openGig();
    await library.saveRecords([createKitDraft('kit')]);
    const restarted = await openTestLibrary({ backend });
    expect(restarted.library.getState()).toEqual(library.getState());
    expect(library.getState().liveCounts).toEqual({ setlist: 1, preset: 3, kit: 1 });
  });

  it('appends a new preset and keeps the index of an edited one', async () => {
    const { library } = await openGig();
    await library.saveRecords([createPresetDraft('0', 'gig'), createPresetDraft('a', 'gig')]);
    expect(listPresetIds(library)).toEqual(['a', 'b', 'c', '0']);
  });

  it('appends a preset whose setlistId changes', async () => {
    const { library } = await openGig();
    await library.saveRecords([createSetlistDraft('other'), createPresetDraft('z', 'other')]);
    await library.saveRecords([createPresetDraft('a', 'other')]);
    expect(listPresetIds(library, 'other')).toEqual(['z', 'a']);
  });

  it('writes one key for one edit', async () => {
    const { library, backend } = await openGig();
    const multiSet = vi.spyOn(backend, 'multiSet');
    await library.saveRecords([createPresetDraft('a', 'gig', { bpm: 90 })]);
    expect(multiSet.mock.calls).toEqual([[[['barline:preset:a', expect.any(String)]]]]);
  });

  it.each(['🥁 Solo', '夜に駆ける', '<b>Bold</b>'])('trims and keeps the name %s', async (name) => {
    const { library, backend } = await openGig();
    await library.saveRecords([createSetlistDraft('gig', ` ${name} `)]);
    const restarted = await openTestLibrary({ backend });
    expect(restarted.library.findRecord(GIG).name).toBe(name);
  });

  it('writes nothing when one draft is invalid', async () => {
    const { library, backend } = await openTestLibrary();
    const drafts = [...createPresetDrafts(120), createPresetDraft('bad', 'gig', { bpm: 301 })];
    await expect(library.saveRecords(drafts)).rejects.toThrow('bpm');
    expect(backend.entries.size).toBe(0);
  });

  it('stamps an edit 1 s after a version that is ahead of the clock', async () => {
    const { library } = await openGig();
    await receiveRecord(library, {
      ...library.findRecord(GIG),
      updatedAt: '2027-03-01T10:04:00.000Z',
    });
    await library.saveRecords([createSetlistDraft('gig', 'Renamed')]);
    expect(library.findRecord(GIG).updatedAt).toBe('2027-03-01T10:04:01.000Z');
  });

  it('keeps unknown fields at every depth', async () => {
    const { library } = await openGig();
    const trainer = { ...DEFAULT_TRAINER_CONFIG, curve: 'ease' };
    await receiveRecord(library, { ...library.findRecord(SONG_A), key: 'Bb', trainer });
    await library.saveRecords([
      createPresetDraft('a', 'gig', { trainer: { ...DEFAULT_TRAINER_CONFIG, targetBpm: 140 } }),
    ]);
    expect(library.findRecord(SONG_A)).toMatchObject({
      key: 'Bb',
      trainer: { curve: 'ease', targetBpm: 140 },
    });
  });

  it('keeps the identity of unchanged lists', async () => {
    const { library } = await openGig();
    await library.saveRecords([createSetlistDraft('other')]);
    const before = library.getState();
    await library.saveRecords([createPresetDraft('z', 'other')]);
    expect(library.getState().setlists).toBe(before.setlists);
    expect(library.getState().presetsBySetlistId.get('gig')).toBe(
      before.presetsBySetlistId.get('gig'),
    );
  });

  it('reports progress for each slice that it validates and each that it writes', async () => {
    const { library } = await openGig();
    const progressValues = [];
    await library.saveRecords(createPresetDrafts(100), (progress) => progressValues.push(progress));
    expect(progressValues).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('accepts presets up to the capacity and refuses the next', async () => {
    const { library } = await openTestLibrary();
    const drafts = createPresetDrafts(LIBRARY_CAPACITY.preset);
    expect(await library.saveRecords(drafts)).toEqual({ status: 'saved' });
    expect(await library.saveRecords([createPresetDraft('extra', 'gig')])).toEqual({
      status: 'full',
      kind: 'preset',
    });
  });
});

describe('deleteRecord', () => {
  it('writes tombstones for a setlist and its presets', async () => {
    const { library } = await openGig();
    await library.deleteRecord(GIG);
    const storedRecords = [...library.getStoredRecords().values()];
    expect(storedRecords.map(({ record }) => record.deleted)).toEqual([true, true, true, true]);
    expect(library.getState().setlists).toEqual([]);
  });

  it('is undone by saving the record again', async () => {
    const { library } = await openGig();
    await library.deleteRecord(SONG_A);
    await library.saveRecords([createPresetDraft('a', 'gig')]);
    expect(listPresetIds(library)).toEqual(['a', 'b', 'c']);
  });

  it('shows a deleted setlist while it has a live preset', async () => {
    const { library } = await openGig();
    const remotePreset = { ...library.findRecord(SONG_A), id: 'remote' };
    await library.deleteRecord(GIG);
    await receiveRecord(library, remotePreset);
    expect(library.getState().setlists).toMatchObject([{ id: 'gig', name: 'gig' }]);
    await library.deleteRecord(remotePreset);
    expect(library.getState().setlists).toEqual([]);
  });

  it('prunes old tombstones that no server needs', async () => {
    const { library, backend } = await openTestLibrary();
    await library.saveRecords(createPresetDrafts(RETAINED_TOMBSTONE_COUNT + 20));
    await library.deleteRecord(GIG);
    expect(backend.entries.size).toBe(RETAINED_TOMBSTONE_COUNT + 1);
  });

  it('keeps every tombstone that has yet to reach the server', async () => {
    const { library, backend } = await openTestLibrary();
    await library.saveRecords(createPresetDrafts(RETAINED_TOMBSTONE_COUNT + 20));
    await library.updateStoredRecords((records) =>
      [...records.values()].map(({ record }) => ({ record, syncStatus: 'synced' })),
    );
    await library.deleteRecord(GIG);
    expect(backend.entries.size).toBe(RETAINED_TOMBSTONE_COUNT + 21);
  });
});

describe('moveRecord', () => {
  it('writes only the moved preset, stamped 1 ms after its previous version', async () => {
    const { library, backend } = await openGig();
    const multiSet = vi.spyOn(backend, 'multiSet');
    await library.moveRecord(SONG_A, 1);
    expect(listPresetIds(library)).toEqual(['b', 'a', 'c']);
    expect(multiSet.mock.calls).toEqual([[[['barline:preset:a', expect.any(String)]]]]);
    expect(library.findRecord(SONG_A).updatedAt).toBe('2027-03-01T10:00:00.001Z');
  });

  it('moves a setlist', async () => {
    const { library } = await openGig();
    await library.saveRecords([createSetlistDraft('other')]);
    await library.moveRecord(GIG, 1);
    expect(library.getState().setlists.map(({ id }) => id)).toEqual(['other', 'gig']);
  });
});
