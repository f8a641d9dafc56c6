import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatBackup, parseBackup } from './backupFile';
import { planRestore } from './planRestore';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
  openTestLibrary,
} from '../../../../test/doubles/testLibrary';
import {
  CUSTOM_KIT_ID,
  nameArbitrary,
  songArbitrary,
} from '../../../../test/support/songArbitraries';
import { parseSongList } from '../parsing/parseSongList';

const SETLIST = createSetlistDraft('friday');
const SONG = createPresetDraft('night-bus', 'friday', { bpm: 96 });

let nowMs = Date.UTC(2027, 0, 1);

async function createLibrary(drafts = [], isPremium = true) {
  const { library } = await openTestLibrary({
    isPremium: () => isPremium,
    getNowMs: () => (nowMs += 60_000),
  });
  await library.saveRecords(drafts);
  return library;
}

function createBackup(library) {
  return formatBackup(library.getState(), new Date(nowMs));
}

async function restoreBackup(library, text) {
  const plan = planRestore((await parseBackup(Buffer.from(text))).records, library);
  return { ...plan, ...(await library.saveRecords(plan.drafts)) };
}

function listRecordsWithoutStamps(library) {
  const { setlists, presetsBySetlistId, customKits } = library.getState();
  const presets = setlists.flatMap(({ id }) => presetsBySetlistId.get(id) ?? []);
  return [...customKits, ...setlists, ...presets].map((record) => ({ ...record, updatedAt: null }));
}

describe('restoring', () => {
  it('gives back every field of deleted records', async () => {
    const setlistArbitrary = fc.tuple(nameArbitrary, fc.array(songArbitrary, { maxLength: 4 }));
    await fc.assert(
      fc.asyncProperty(fc.array(setlistArbitrary, { maxLength: 3 }), async (setlists) => {
        const drafts = setlists.flatMap(([name, songs], setlistIndex) => [
          createSetlistDraft(`${setlistIndex}`, name),
          ...songs.map((song, index) =>
            createPresetDraft(`${setlistIndex}-${index}`, `${setlistIndex}`, song),
          ),
        ]);
        const library = await createLibrary([createKitDraft(CUSTOM_KIT_ID), ...drafts]);
        const expectedRecords = listRecordsWithoutStamps(library);
        const backup = createBackup(library);
        for (const record of expectedRecords) await library.deleteRecord(record);
        expect(listRecordsWithoutStamps(library)).toEqual([]);

        await restoreBackup(library, backup);

        expect(listRecordsWithoutStamps(library)).toEqual(expectedRecords);
      }),
    );
  });

  it('stamps a revived record later than its tombstone', async () => {
    const library = await createLibrary([SETLIST, SONG]);
    const backup = createBackup(library);
    await library.deleteRecord(SONG);
    const deletedAtMs = nowMs;

    await restoreBackup(library, backup);

    expect(Date.parse(library.findRecord(SONG).updatedAt)).toBeGreaterThan(deletedAtMs);
  });

  it('keeps records that the backup lacks', async () => {
    const library = await createLibrary([SETLIST]);
    const backup = createBackup(library);
    await library.saveRecords([SONG]);

    await restoreBackup(library, backup);

    expect(library.findRecord(SONG)).toMatchObject(SONG);
  });

  it('keeps an edit made after the backup', async () => {
    const library = await createLibrary([SETLIST, SONG]);
    const backup = createBackup(library);
    await library.saveRecords([{ ...SONG, bpm: 104 }]);

    expect(await restoreBackup(library, backup)).toMatchObject({
      drafts: [],
      supersededDrafts: [SONG],
    });
    expect(library.findRecord(SONG).bpm).toBe(104);
  });

  it('lets a newer backup replace what an older one restored', async () => {
    const source = await createLibrary([SETLIST, SONG]);
    const olderBackup = createBackup(source);
    await source.saveRecords([{ ...SONG, bpm: 104 }]);
    const target = await createLibrary();

    await restoreBackup(target, olderBackup);
    await restoreBackup(target, createBackup(source));

    expect(target.findRecord(SONG).bpm).toBe(104);
  });

  it('offers the version of a newer backup after an older one has revived the record', async () => {
    const library = await createLibrary([SETLIST, SONG]);
    const olderBackup = createBackup(library);
    await library.saveRecords([{ ...SONG, bpm: 104 }]);
    const newerBackup = createBackup(library);
    await library.deleteRecord(SETLIST);
    await restoreBackup(library, olderBackup);

    const { supersededDrafts } = await restoreBackup(library, newerBackup);
    await library.saveRecords(supersededDrafts);

    expect(library.findRecord(SONG).bpm).toBe(104);
  });

  it('keeps fields of a newer app', async () => {
    const backup = createBackup(await createLibrary([SETLIST, { ...SONG, key: 'Am' }]));
    const target = await createLibrary();

    await restoreBackup(target, backup);

    expect(target.findRecord(SONG).key).toBe('Am');
  });

  it('writes nothing past the free limit', async () => {
    const backup = createBackup(await createLibrary([SETLIST, createSetlistDraft('saturday')]));
    const target = await createLibrary([], false);

    expect(await restoreBackup(target, backup)).toMatchObject({ status: 'locked' });
    expect(target.getState().setlists).toEqual([]);
  });
});

describe('a backup file', () => {
  it('includes a deleted setlist that is visible because it has songs', async () => {
    const library = await createLibrary([SETLIST]);
    await library.deleteRecord(SETLIST);
    await library.saveRecords([SONG]);

    const { records } = await parseBackup(Buffer.from(createBackup(library)));

    expect(records).toMatchObject([SETLIST, SONG]);
  });

  it('yields its valid records and counts the others', async () => {
    const text = createBackup(await createLibrary([SETLIST, SONG])).replace(
      '"bpm":96',
      '"bpm":"96"',
    );
    expect(await parseBackup(Buffer.from(text))).toMatchObject({
      records: [SETLIST],
      invalidCount: 1,
    });
  });

  it.each([
    ['Title,BPM', 'notBackup'],
    ['null', 'notBackup'],
    ['{"version":1,"records":[]}', 'notBackup'],
    ['{"format":"barline-backup","version":1,"records":[{"kind"', 'notBackup'],
    ['{"format":"barline-backup","version":2}', 'newerBackup'],
  ])('holding %s is refused as %s', async (text, code) => {
    await expect(parseBackup(Buffer.from(text))).rejects.toMatchObject({ code });
  });

  it('is recognised when opened as a song list', async () => {
    const text = createBackup(await createLibrary([SETLIST, SONG]));
    await expect(parseSongList(text)).rejects.toThrow('backupAsList');
  });
});
