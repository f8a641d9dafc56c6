import { describe, expect, it } from 'vitest';

import { parseSongList } from './parseSongList';
import { parseTableRows } from './parseTableRows';

async function parseRows(...lines) {
  return (await parseSongList(lines.join('\n'))).rows.map(({ song, flags }) => ({
    ...song,
    flagCodes: flags.map(({ code }) => code),
  }));
}

describe('headers', () => {
  it.each([
    ['en', 'TRACK NAME;tempo (bpm);time_signature'],
    ['de', 'Titel;Tempo;Taktart'],
    ['es', 'Cancion;Tempo;Compás'],
    ['fr', 'Morceau;Tempo;Mesure'],
    ['it', 'Brano;BPM;Metro'],
    ['nl', 'Naam;Tempo;Maatsoort'],
    ['pl', 'Tytuł;Tempo;Metrum'],
    ['pt', 'Música;Andamento;Compasso'],
    ['tr', 'ŞARKI;HIZ;ÖLÇÜ'],
    ['ru', 'Название;Темп;Размер'],
    ['ja', '曲名;テンポ（ＢＰＭ）;拍子'],
    ['ko', '제목;템포;박자'],
    ['zh-Hans', '歌名;速度;拍号'],
    ['zh-Hant', '標題;速度;拍號'],
  ])('are recognised in %s', async (_language, header) => {
    expect(await parseRows(`#;${header}`, '101;Slow Waltz;84;3')).toMatchObject([
      { name: 'Slow Waltz', bpm: 84, beatsPerBar: 3, beatUnit: 4, flagCodes: [] },
    ]);
  });

  it('do not take Set Name or Album Name for the name', async () => {
    expect(
      await parseRows('Set Name,Album Name,Name,BPM', 'Friday,Low Tide,Night Bus,96'),
    ).toMatchObject([{ name: 'Night Bus' }]);
  });

  it('leave the name column to the user when none is named', async () => {
    expect((await parseSongList('Album Name,BPM\nLow Tide,96')).table.columns).toEqual({
      tempo: 1,
    });
  });

  it('are not needed for a column of time signatures', async () => {
    expect(await parseRows('Song,BPM,Time', 'Slow Waltz,84,3/4')).toMatchObject([
      { beatsPerBar: 3 },
    ]);
  });

  it('prefer BPM to Tempo', async () => {
    expect(await parseRows('Song,Tempo,BPM', 'Night Bus,Medium,96')).toMatchObject([
      { bpm: 96, flagCodes: [] },
    ]);
  });

  it('are not found in a song that is named like one', async () => {
    expect(await parseRows('Name, 148', 'Night Bus, 96')).toMatchObject([
      { name: 'Name' },
      { name: 'Night Bus' },
    ]);
  });

  it('give way to the columns that the user chooses', async () => {
    const { table } = await parseSongList('Song,BPM,Live\nNight Bus,96,104');
    const [row] = await parseTableRows({ ...table, columns: { name: 0, tempo: 2 } }, []);
    expect(row.song.bpm).toBe(104);
  });
});

describe('cells', () => {
  it.each([
    ['92,5', 92.5, []],
    ['~148', 148, []],
    ['83.439', 83.4, ['tempoRounded']],
    ['N/A', 120, ['tempoUnreadable']],
    ['TBD', 120, ['tempoUnreadable']],
    ['3:45', 120, ['tempoUnreadable']],
    ['0', 120, ['tempoUnreadable']],
    ['', 120, ['tempoMissing']],
    ['12', 20, ['tempoOutOfRange']],
    ['350', 300, ['tempoOutOfRange']],
    ['96 then 140', 96, ['tempoAmbiguous']],
  ])('tempo "%s" gives %d', async (text, bpm, flagCodes) => {
    expect(await parseRows('Song;BPM', `Night Bus;${text}`)).toMatchObject([{ bpm, flagCodes }]);
  });

  it.each([
    ['6/8', 6, 8, []],
    ['5', 5, 4, []],
    ['4-Mar', 3, 4, ['signatureFromDate']],
    ['06. Aug', 6, 8, ['signatureFromDate']],
    ['2027-04-02', 2, 4, ['signatureFromDate']],
    ['4/3', 4, 4, ['signatureUnreadable']],
    ['21/8', 4, 4, ['signatureUnreadable']],
    ['2+2+3/8', 4, 4, ['signatureUnreadable']],
    ['6/8, 3/4', 4, 4, ['signatureUnreadable']],
  ])('time signature "%s" gives %d/%d', async (text, beatsPerBar, beatUnit, flagCodes) => {
    expect(await parseRows('Song;BPM;Meter', `Night Bus;96;${text}`)).toMatchObject([
      { beatsPerBar, beatUnit, flagCodes },
    ]);
  });

  it('a long name is cut at 60 code points and flagged', async () => {
    expect(await parseRows('Song,BPM', `${'🎷'.repeat(61)},96`)).toMatchObject([
      { name: '🎷'.repeat(60), flagCodes: ['nameTooLong'] },
    ]);
  });

  it.each([
    ['Swing', '90', 'settingIgnored'],
    ['Kit', 'Brushes', 'settingIgnored'],
    ['Accents', 'accent normal', 'settingIgnored'],
    ['Tempo Unit', 'whole', 'settingIgnored'],
    ['Trainer Start BPM', '80', 'trainerIgnored'],
  ])('an invalid %s is flagged', async (header, text, flagCode) => {
    expect(await parseRows(`Song,BPM,${header}`, `Night Bus,96,${text}`)).toMatchObject([
      { flagCodes: [flagCode] },
    ]);
  });
});

describe('rows', () => {
  it('flags a row with too many cells', async () => {
    expect(await parseRows('Song,BPM', 'Night Bus,92,5')).toMatchObject([
      { bpm: 92, flagCodes: ['tooManyCells'] },
    ]);
  });

  it('accepts a delimiter at the end of every row', async () => {
    expect(await parseRows('Song,BPM', 'Night Bus,96,', 'Slow Waltz,84,')).toMatchObject([
      { flagCodes: [] },
      { flagCodes: [] },
    ]);
  });

  it('keeps a row that has a tempo but no name', async () => {
    expect(await parseRows('Song,BPM', ',96')).toMatchObject([
      { bpm: 96, flagCodes: ['nameMissing'] },
    ]);
  });

  it.each(['BREAK,', 'Song,BPM', 'Total,96'])('treats "%s" as a heading', async (line) => {
    expect((await parseRows('Song,BPM', 'Night Bus,96', line))[1].flagCodes).toEqual(['heading']);
  });
});
