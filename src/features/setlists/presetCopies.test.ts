import { expect, test } from 'vitest';

import { copyPresetToSetlist, duplicatePreset } from './presetCopies';
import {
  createPresetDraft,
  createSetlistDraft,
  openTestLibrary,
} from '../../../test/doubles/testLibrary';

async function createLibrary(namesBySetlistId, isPremium = true) {
  const { library } = await openTestLibrary({ isPremium: () => isPremium });
  for (const [setlistId, names] of Object.entries(namesBySetlistId)) {
    await library.saveRecords([
      createSetlistDraft(setlistId),
      ...names.map((name) => createPresetDraft(library.createRecordId(), setlistId, { name })),
    ]);
  }
  return library;
}

const listPresets = (library, setlistId) => library.getState().presetsBySetlistId.get(setlistId);
const listNames = (library, setlistId) => listPresets(library, setlistId).map(({ name }) => name);

test('a duplicate follows its original', async () => {
  const library = await createLibrary({ friday: ['Intro', 'Waltz', 'Encore'] });

  await duplicatePreset(library, listPresets(library, 'friday')[1]);

  expect(listNames(library, 'friday')).toEqual(['Intro', 'Waltz', 'Waltz (2)', 'Encore']);
});

test.each([
  ['takes the next unused number', 'Waltz (2)', 'Waltz (3)'],
  ['keeps a year in the name', 'Waltz (1999)', 'Waltz (1999) (2)'],
  ['shortens a name of maximum length by code points', '🎷'.repeat(60), `${'🎷'.repeat(56)} (2)`],
])('a duplicate %s', async (_, name, expectedName) => {
  const library = await createLibrary({ friday: [name] });

  await duplicatePreset(library, listPresets(library, 'friday')[0]);

  expect(listNames(library, 'friday')).toEqual([name, expectedName]);
});

test('a duplicate past the free limit is refused', async () => {
  const library = await createLibrary({ friday: ['Intro', 'Waltz', 'Encore'] }, false);

  const result = await duplicatePreset(library, listPresets(library, 'friday')[0]);

  expect(result).toEqual({ status: 'locked', kind: 'preset' });
  expect(listNames(library, 'friday')).toEqual(['Intro', 'Waltz', 'Encore']);
});

test('a copy is appended to the other setlist and leaves the original', async () => {
  const library = await createLibrary({ friday: ['Intro'], sunday: ['Hymn', 'Anthem'] });

  await copyPresetToSetlist(library, listPresets(library, 'friday')[0], 'sunday');

  expect(listNames(library, 'sunday')).toEqual(['Hymn', 'Anthem', 'Intro']);
  expect(listNames(library, 'friday')).toEqual(['Intro']);
});
