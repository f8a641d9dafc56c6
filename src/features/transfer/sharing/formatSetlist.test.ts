import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { formatSetlistCsv, formatSetlistText } from './formatSetlist';
import { CUSTOM_KIT_ID, songArbitrary } from '../../../../test/support/songArbitraries';
import { decodeText } from '../files/decodeText';
import { getFileName } from '../files/fileAccess';
import { parseSongList } from '../parsing/parseSongList';
import { isHeadingRow } from '../parsing/song';

const setlistNameArbitrary = fc.constantFrom('Friday set', 'Songs', 'Gig 25', '1. Mai', 'Set 2');
const songsArbitrary = fc.array(songArbitrary, { minLength: 1, maxLength: 5 });

function createSong(fields) {
  return { ...DEFAULT_CLICK_SETTINGS, trainer: null, ...fields };
}

describe('CSV', () => {
  it('imports again with every column', async () => {
    await fc.assert(
      fc.asyncProperty(songsArbitrary, async (songs) => {
        const text = decodeText(Buffer.from(formatSetlistCsv(songs)));
        const { rows } = await parseSongList(text, [CUSTOM_KIT_ID]);

        expect(rows.map(({ song }) => song)).toEqual(songs);
        expect(rows.flatMap(({ flags }) => flags)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  it.each(['=1+1', '+44', '-5', '@home'])('keeps the name %s as text in a spreadsheet', (name) => {
    const { data } = Papa.parse(formatSetlistCsv([createSong({ name })]));
    expect(data[1][0]).toBe(`'${name}`);
  });

  it('quotes a name that a semicolon would split into a formula', () => {
    expect(formatSetlistCsv([createSong({ name: 'Intro;=1+1' })])).toContain('\n"Intro;=1+1",');
  });

  it('has a file name without path separators', () => {
    expect(getFileName({ baseName: '../AC/DC: live', extension: 'csv', content: '' })).toBe(
      '--AC-DC- live.csv',
    );
  });
});

describe('text', () => {
  it('is a numbered list under the name of the setlist', () => {
    const songs = [
      createSong({ name: 'Harbour Lights', bpm: 132.5 }),
      createSong({ name: 'Jig', bpm: 72, beatsPerBar: 6, beatUnit: 8, tempoUnit: 'dottedQuarter' }),
    ];
    expect(formatSetlistText('Friday set', songs)).toBe(
      'Friday set\n\n1. Harbour Lights - 132.5 BPM, 4/4\n2. Jig - ♩. = 72 BPM, 6/8',
    );
  });

  it('imports again with the same names, time signatures and speeds', async () => {
    const pickFields = ({ name, bpm, tempoUnit, beatsPerBar, beatUnit }) => [
      name,
      bpm,
      tempoUnit,
      beatsPerBar,
      beatUnit,
    ];
    await fc.assert(
      fc.asyncProperty(setlistNameArbitrary, songsArbitrary, async (setlistName, songs) => {
        const { rows } = await parseSongList(formatSetlistText(setlistName, songs));
        const importedSongs = rows.filter((row) => !isHeadingRow(row)).map(({ song }) => song);

        expect(importedSongs.map(pickFields)).toEqual(songs.map(pickFields));
      }),
      { numRuns: 300 },
    );
  });
});
