import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as libraryModule from '@/shared/library/createLibraryStore';

import { createPresetDraft, createSetlistDraft } from '../../../test/doubles/testLibrary';
import { advanceTimers, renderApp } from '../../../test/native/renderApp';

const GIG = [
  createSetlistDraft('gig', 'Gig'),
  createPresetDraft('Alpha', 'gig'),
  createPresetDraft('Bravo', 'gig', { bpm: 100 }),
  createPresetDraft('Charlie', 'gig', { accents: ['accent', 'mute', 'normal', 'mute'] }),
];

let library;

/** Launches the app on the free tier, and exposes its library store as `library`. */
async function launchApp(path, drafts = GIG, options = {}) {
  const createLibraryStore = jest.spyOn(libraryModule, 'createLibraryStore');
  const documents = Object.fromEntries(
    drafts.map((draft, index) => {
      const version = { order: index * 1000, updatedAt: '2026-01-01T00:00:00.000Z' };
      const record = { ...draft, ...version, deleted: false };
      return [`${draft.kind}:${draft.id}`, { record, syncStatus: 'new' }];
    }),
  );
  await renderApp({ path, documents, ...options });
  library = createLibraryStore.mock.results.at(-1).value;
}

const getButton = (namePrefix) => screen.getByRole('button', { name: RegExp(`^${namePrefix}`) });
const findPreset = (id) => library.findRecord({ kind: 'preset', id });
const listSongNames = (setlistId = 'gig') =>
  (library.getState().presetsBySetlistId.get(setlistId) ?? []).map(({ name }) => name);

async function pressButtons(...namePrefixes) {
  for (const namePrefix of namePrefixes) {
    fireEvent.press(getButton(namePrefix));
    await advanceTimers();
  }
}

async function enterName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await advanceTimers(0);
}

describe('lists', () => {
  test('Move down reorders a song without a drag', async () => {
    await launchApp('setlists/gig');
    await pressButtons('Options for Alpha', 'Move down');
    expect(listSongNames()).toEqual(['Bravo', 'Alpha', 'Charlie']);
  });

  test('Undo restores a deleted song at its index', async () => {
    await launchApp('setlists/gig');
    await pressButtons('Options for Bravo', 'Delete');
    expect(listSongNames()).toEqual(['Alpha', 'Charlie']);

    await pressButtons('Undo');
    expect(listSongNames()).toEqual(['Alpha', 'Bravo', 'Charlie']);
  });

  test('a setlist is deleted only after confirmation', async () => {
    await launchApp('setlists');
    await pressButtons('Gig', 'Setlist options', 'Delete');
    expect(listSongNames()).toHaveLength(3);

    await pressButtons('Delete');
    expect(screen.getByText('No setlists yet — create one')).toBeVisible();
  });

  test('a renamed setlist shows its new name', async () => {
    await launchApp('setlists');
    await pressButtons('Options for Gig', 'Rename');
    await enterName('Festival');
    await pressButtons('Save');
    expect(getButton('Options for Festival')).toBeVisible();
  });

  test.each([
    ['setlists/unknown', 'This setlist isn’t here'],
    ['setlists/gig/song/unknown', 'This song isn’t here'],
  ])('the link %s shows "%s"', async (path, expectedTitle) => {
    await launchApp(path);
    expect(screen.getByText(expectedTitle)).toBeVisible();
  });
});

describe('free limit', () => {
  test('a second setlist is named after the purchase', async () => {
    await launchApp('setlists');
    await pressButtons('New setlist', 'Unlock for');
    await enterName('Festival');
    await pressButtons('Save');
    expect(library.getState().setlists.map(({ name }) => name)).toEqual(['Gig', 'Festival']);
  });

  test('a refused Save in the editor completes after the purchase', async () => {
    await launchApp('setlists/gig/song');
    await enterName('Delta');
    await pressButtons('Save', 'Unlock for');
    expect(listSongNames()).toEqual(['Alpha', 'Bravo', 'Charlie', 'Delta']);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('Undo opens Unlock when the setlist has filled up again', async () => {
    await launchApp('setlists/gig');
    await pressButtons('Options for Bravo', 'Delete');
    await act(() => library.saveRecords([createPresetDraft('Delta', 'gig')]));

    await pressButtons('Undo');
    expect(getButton('Unlock for')).toBeVisible();
    expect(listSongNames()).toEqual(['Alpha', 'Charlie', 'Delta']);
  });
});

describe('editor', () => {
  async function editBravo() {
    await launchApp('setlists/gig/song/Bravo');
    await enterName('Bravo, live');
  }

  test('Back asks before discarding the draft', async () => {
    await editBravo();
    await pressButtons('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bravo, live');
  });

  test('a change to the stored song leaves the draft as it is', async () => {
    await editBravo();
    await act(() => library.saveRecords([{ ...findPreset('Bravo'), name: 'Other', bpm: 200 }]));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bravo, live');
    expect(getButton('Edit tempo, 100.0')).toBeVisible();
  });

  test('Save restores a song that was deleted while it was open', async () => {
    await editBravo();
    await act(() => library.deleteRecord(findPreset('Bravo')));
    expect(screen.getByText(/deleted on another device/)).toBeVisible();

    await pressButtons('Save');
    expect(listSongNames()).toEqual(['Alpha', 'Bravo, live', 'Charlie']);
  });

  test('a failed write keeps the draft', async () => {
    await editBravo();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
    await pressButtons('Save');
    expect(screen.getByText(/Could not save/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bravo, live');
  });
});

describe('metronome', () => {
  async function loadBravo() {
    await launchApp('setlists/gig');
    await pressButtons('Bravo');
  }

  test('Next loads the following song and stops at the end', async () => {
    await loadBravo();
    await pressButtons('Next song');
    expect(getButton('Beat 2, mute')).toBeVisible();
    expect(getButton('Next song')).toBeDisabled();
  });

  test.each([
    ['Revert', 'normal'],
    ['Update', 'ghost'],
  ])('%s leaves a changed beat %s in the click and the song', async (action, expectedLevel) => {
    await loadBravo();
    await pressButtons('Beat 2, normal', action);
    expect(findPreset('Bravo').accents[1]).toBe(expectedLevel);
    expect(getButton(`Beat 2, ${expectedLevel}`)).toBeVisible();
    expect(screen.queryByText('Changed')).toBeNull();
  });

  test('saving an edit of the loaded song reloads it', async () => {
    await loadBravo();
    await pressButtons('Bravo', 'Edit song', 'Beat 2, normal', 'Save');
    expect(screen.getByText('Gig · 2 of 3')).toBeVisible();
    expect(getButton('Beat 2, ghost')).toBeVisible();
  });

  test('Save as preset creates the first setlist', async () => {
    await launchApp('', []);
    await pressButtons('Save as preset');
    await enterName('Alpha');
    await pressButtons('Save');
    expect(screen.getByText('My setlist · 1 of 1')).toBeVisible();
  });

  test('Save as preset adds the song to the chosen setlist', async () => {
    await launchApp('', [...GIG, createSetlistDraft('Festival')], { isPremium: true });
    await pressButtons('Save as preset');
    await enterName('Delta');
    await pressButtons('Gig', 'Festival', 'Save');
    expect(listSongNames('Festival')).toEqual(['Delta']);
  });
});
