import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findLimitViolation } from './limits';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
  openTestLibrary,
} from '../../../test/doubles/testLibrary';

describe('findLimitViolation', () => {
  it.each([
    [{ preset: 2 }, { preset: 1 }, false, null],
    [{ preset: 3 }, { preset: 1 }, false, { status: 'locked', kind: 'preset' }],
    [{ preset: 2 }, { preset: 2 }, false, { status: 'locked', kind: 'preset' }],
    [{ setlist: 1 }, { setlist: 1 }, false, { status: 'locked', kind: 'setlist' }],
    [{}, { kit: 1 }, false, { status: 'locked', kind: 'kit' }],
    [{ setlist: 9, preset: 2 }, { preset: 1 }, false, null],
    [{ preset: 4999 }, { preset: 1 }, true, null],
    [{ preset: 5000 }, { preset: 1 }, true, { status: 'full', kind: 'preset' }],
    [{}, { preset: 5001 }, false, { status: 'full', kind: 'preset' }],
  ])('live %j, added %j, isPremium %s gives %j', (live, added, isPremium, expected) => {
    const liveCounts = { setlist: 0, preset: 0, kit: 0, ...live };
    expect(findLimitViolation(liveCounts, added, isPremium)).toEqual(expected);
  });
});

describe('the free tier', () => {
  it('lets only the first press of a double tap take the last slot', async () => {
    const { library } = await openTestLibrary({ isPremium: () => false });
    const savePreset = (id) => library.saveRecords([createPresetDraft(id, 'gig')]);
    const results = await Promise.all(['a', 'b', 'c', 'd'].map(savePreset));
    expect(results.map(({ status }) => status)).toEqual(['saved', 'saved', 'saved', 'locked']);
  });

  it('refuses an undo that would show a deleted setlist beside the live one', async () => {
    const { library } = await openTestLibrary({ isPremium: () => false });
    await library.saveRecords([createSetlistDraft('old'), createPresetDraft('a', 'old')]);
    await library.deleteRecord({ kind: 'setlist', id: 'old' });
    await library.saveRecords([createSetlistDraft('new')]);
    expect(await library.saveRecords([createPresetDraft('a', 'old')])).toEqual({
      status: 'locked',
      kind: 'setlist',
    });
  });
});

const EXPECTED_LIMITS = { setlist: 1, preset: 3, kit: 0 };

/** The drafts that each action saves. `selectItem` returns one item of a list, or none. */
const SAVE_ACTIONS = {
  newSetlist: ({ createId }) => [createSetlistDraft(createId())],
  newKit: ({ createId }) => [createKitDraft(createId())],
  addSong: ({ createId, selectItem, setlists }) =>
    selectItem(setlists).map(({ id }) => createPresetDraft(createId(), id)),
  saveAsPreset({ createId, setlists: [setlist = createSetlistDraft(createId())] }) {
    return [setlist, createPresetDraft(createId(), setlist.id)];
  },
  duplicateSong: ({ createId, selectItem, presets }) =>
    selectItem(presets).map((preset) => ({ ...preset, id: createId() })),
  copySong: ({ createId, selectItem, presets, setlists }) =>
    selectItem(presets).map((preset) => ({
      ...preset,
      id: createId(),
      setlistId: setlists.at(-1).id,
    })),
  duplicateSetlist: ({ createId, selectItem, presets, setlists }) =>
    selectItem(setlists).flatMap(({ id }) => {
      const setlistId = createId();
      const copies = presets
        .filter((preset) => preset.setlistId === id)
        .map((preset) => ({ ...preset, id: createId(), setlistId }));
      return [createSetlistDraft(setlistId), ...copies];
    }),
  importSetlist({ createId, index }) {
    const id = createId();
    const presets = Array.from({ length: index }, () => createPresetDraft(createId(), id));
    return [createSetlistDraft(id), ...presets];
  },
  undoDelete: ({ selectItem, deletedRecords }) => selectItem(deletedRecords),
  restoreBackup: ({ selectItem, backups }) => selectItem(backups).flat(),
  rename: ({ selectItem, records }) =>
    selectItem(records).map((record) => ({ ...record, name: 'Renamed' })),
};
const OTHER_ACTIONS = ['delete', 'delete', 'purchase', 'refund', 'refund', 'restart'];

const toKey = ({ kind, id }) => `${kind}:${id}`;

function listRecords(library) {
  const { setlists, presetsBySetlistId, customKits } = library.getState();
  const presets = setlists.flatMap(({ id }) => presetsBySetlistId.get(id) ?? []);
  return { setlists, presets, records: [...setlists, ...presets, ...customKits] };
}

/** A live preset makes its setlist visible. */
function listVisibleKeys(records) {
  const parentKeys = records.flatMap(({ setlistId }) => (setlistId ? `setlist:${setlistId}` : []));
  return [...new Set([...records.map(toKey), ...parentKeys])].sort();
}

/** The model: a save applies whole, unless it takes a free user past a limit or further past. */
function isPastFreeLimit(records, drafts) {
  return Object.entries(EXPECTED_LIMITS).some(([kind, limit]) => {
    const countVisible = (list) =>
      listVisibleKeys(list).filter((key) => key.startsWith(kind)).length;
    return countVisible([...records, ...drafts]) > Math.max(limit, countVisible(records));
  });
}

async function runActions(actions) {
  let isPremium = false;
  let opened = await openTestLibrary({ isPremium: () => isPremium });
  let expectedRecords = [];
  const history = { deletedRecords: [], backups: [] };

  for (const { name, index, tapCount } of actions) {
    const { library, backend } = opened;
    const selectItem = (items) => (items.length > 0 ? [items[index % items.length]] : []);
    const visible = listRecords(library);
    history.backups.unshift(visible.records);

    if (name === 'purchase' || name === 'refund') {
      isPremium = name === 'purchase';
    } else if (name === 'restart') {
      opened = await openTestLibrary({ backend, isPremium: () => isPremium });
    } else if (name === 'delete') {
      for (const record of selectItem(visible.records)) {
        const deleted = [
          record,
          ...visible.presets.filter(({ setlistId }) => setlistId === record.id),
        ];
        history.deletedRecords.unshift(...deleted);
        expectedRecords = expectedRecords.filter(({ id }) => !deleted.some((row) => row.id === id));
        await library.deleteRecord(record);
      }
    } else {
      const context = {
        ...visible,
        ...history,
        selectItem,
        index,
        createId: library.createRecordId,
      };
      const taps = Array.from({ length: tapCount }, () => SAVE_ACTIONS[name](context));
      const results = await Promise.all(taps.map((drafts) => library.saveRecords(drafts)));
      taps.forEach((drafts, tapIndex) => {
        const isLocked = !isPremium && isPastFreeLimit(expectedRecords, drafts);
        expect(results[tapIndex].status).toBe(isLocked ? 'locked' : 'saved');
        if (!isLocked) expectedRecords.push(...drafts);
      });
    }
    expect(listRecords(opened.library).records.map(toKey).sort()).toEqual(
      listVisibleKeys(expectedRecords),
    );
  }
}

it('a free user never gains a record past the limit, and nobody loses one', async () => {
  const action = fc.record({
    name: fc.constantFrom(...Object.keys(SAVE_ACTIONS), ...OTHER_ACTIONS),
    index: fc.nat(5),
    tapCount: fc.constantFrom(1, 2),
  });
  const actions = fc.array(action, { maxLength: 40, size: 'max' });
  await fc.assert(fc.asyncProperty(actions, runActions), { numRuns: 300, unbiased: true });
});
