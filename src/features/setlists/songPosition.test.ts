import { expect, test } from 'vitest';

import { findSongPosition } from './songPosition';

const setlist = { id: 'friday' };
const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id, setlistId: 'friday' }));

function createLibraryState(presets) {
  return { setlists: [setlist], presetsBySetlistId: new Map([['friday', presets]]) };
}

const libraryState = createLibraryState([first, second, third]);

test('finds the index and the neighbours of the loaded song', () => {
  expect(findSongPosition(libraryState, second)).toEqual({
    setlist,
    preset: second,
    index: 1,
    count: 3,
    previous: first,
    next: third,
  });
});

test('does not wrap around at either end', () => {
  expect(findSongPosition(libraryState, first).previous).toBeUndefined();
  expect(findSongPosition(libraryState, third).next).toBeUndefined();
});

test('follows a reorder made after the song was loaded', () => {
  const position = findSongPosition(createLibraryState([second, third, first]), first);

  expect(position).toMatchObject({ index: 2, previous: third });
});

test('returns null after the loaded song is deleted', () => {
  expect(findSongPosition(createLibraryState([first, third]), second)).toBeNull();
});
