import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { clickSettingsSchema } from '@/shared/records/clickSchemas';
import { nameSchema } from '@/shared/records/fieldSchemas';

import { isEmptyLine, parseLineList } from './parseLineList';
import { isHeadingRow } from './song';

async function parseLine(line) {
  const [{ song, flags }] = await parseLineList([line]);
  return { ...song, flagCodes: flags.map(({ code }) => code) };
}

async function parseSongNames(lines) {
  return (await parseLineList(lines))
    .filter((row) => !isHeadingRow(row))
    .map(({ song }) => song.name);
}

describe('a line', () => {
  it.each([
    ['1. Harbour Lights - 132 bpm', 'Harbour Lights', 132],
    ['1)Harbour Lights 132BPM', 'Harbour Lights', 132],
    ['• Harbour Lights — 132', 'Harbour Lights', 132],
    ['- [x] Harbour Lights @132', 'Harbour Lights', 132],
    ['Harbour Lights, Tempo: 132', 'Harbour Lights', 132],
    ['Harbour Lights ........ 132', 'Harbour Lights', 132],
    ['132 bpm Harbour Lights', 'Harbour Lights', 132],
    ['Harbour Lights (Live) (132)', 'Harbour Lights (Live)', 132],
    ['Night Bus - 92,5', 'Night Bus', 92.5],
    ['Night Bus - ~148', 'Night Bus', 148],
    ['Route 66 - 140', 'Route 66', 140],
    ['Route 66 BPM: 140', 'Route 66', 140],
    ['1979, 127', '1979', 127],
    ['22 - 104', '22', 104],
    ['5.15 - 100', '5.15', 100],
    ['夜のバス（９６）', '夜のバス', 96],
  ])('%s gives a name and a tempo', async (line, name, bpm) => {
    expect(await parseLine(line)).toMatchObject({ name, bpm, flagCodes: [] });
  });

  it.each([
    'Slow Waltz (84, 3/4)',
    'Slow Waltz (3/4, 84)',
    'Slow Waltz,84,3/4',
    'Slow Waltz,3/4,84 bpm',
    'Slow Waltz - 84 bpm 3/4',
  ])('%s gives a time signature', async (line) => {
    expect(await parseLine(line)).toMatchObject({
      name: 'Slow Waltz',
      bpm: 84,
      beatsPerBar: 3,
      flagCodes: [],
    });
  });

  it.each([
    '2 Doors Down',
    '1979',
    'Song 2',
    "Summer of '69",
    'Open 24/7',
    'Summer (1969)',
    'Night Bus - 3:45',
  ])('%s is a name without a tempo', async (line) => {
    expect(await parseLine(line)).toMatchObject({
      name: line,
      bpm: 120,
      flagCodes: ['tempoMissing'],
    });
  });

  it.each(['Jig ♩.=72 6/8', 'Jig (dotted quarter = 72, 6/8)'])(
    '%s gives a tempo unit',
    async (line) => {
      expect(await parseLine(line)).toMatchObject({
        name: 'Jig',
        bpm: 72,
        tempoUnit: 'dottedQuarter',
        flagCodes: [],
      });
    },
  );

  it.each([
    ['Night Bus - TBD', 120, 'tempoUnreadable'],
    ['Night Bus (N/A)', 120, 'tempoUnreadable'],
    ['Night Bus - 1200 bpm', 300, 'tempoOutOfRange'],
    ['Night Bus - 120-126', 120, 'tempoAmbiguous'],
    ['Night Bus 96', 96, 'tempoAmbiguous'],
    ['Night Bus 100-170', 100, 'tempoAmbiguous'],
    ['Night Bus ♩. = 72', 108, 'tempoConverted'],
  ])('%s is kept at %d BPM and flagged', async (line, bpm, flagCode) => {
    expect(await parseLine(line)).toMatchObject({ name: 'Night Bus', bpm, flagCodes: [flagCode] });
  });

  it.each(['Night Bus - 96 (capo 2)', 'Night Bus (capo 2, 96)'])(
    '%s reports the unused text',
    async (line) => {
      expect(await parseLineList([line])).toMatchObject([
        { song: { name: 'Night Bus', bpm: 96 }, flags: [{ code: 'textIgnored', text: 'capo 2' }] },
      ]);
    },
  );

  it.each([
    'BREAK',
    'Set 2',
    '2nd set',
    '-- Encore --',
    'Break (15 min)',
    'Zugabe',
    '休憩',
    '## Acoustic',
    'Spares:',
  ])('%s is a heading', async (line) => {
    expect((await parseLine(line)).flagCodes).toEqual(['heading']);
  });

  it('is a song when a section word has a tempo', async () => {
    expect(await parseLine('Encore - 120')).toMatchObject({ name: 'Encore', flagCodes: [] });
  });
});

describe('a list', () => {
  it('does not flag trailing numbers when most lines end in one', async () => {
    const rows = await parseLineList(['Night Bus 96', 'Route 66 140', 'Slow Waltz 84']);
    expect(rows.flatMap(({ flags }) => flags)).toEqual([]);
  });

  it('drops unpunctuated numbers that count up', async () => {
    expect(await parseSongNames(['1 Night Bus', '2 Slow Waltz', '3 2 Doors Down'])).toEqual([
      'Night Bus',
      'Slow Waltz',
      '2 Doors Down',
    ]);
  });

  it('keeps leading numbers that do not count up', async () => {
    const lines = ['2 Doors Down', '9 to 5', '99 Balloons'];
    expect(await parseSongNames(lines)).toEqual(lines);
  });

  it('treats the line above the numbering as a title', async () => {
    expect(await parseSongNames(['Gig 25', '1. Night Bus'])).toEqual(['Night Bus']);
  });

  it('keeps the first of plain names when a heading follows it', async () => {
    expect(await parseSongNames(['Night Bus', 'BREAK', 'Slow Waltz'])).toEqual([
      'Night Bus',
      'Slow Waltz',
    ]);
  });

  it('keeps the first of double-spaced names', async () => {
    expect(await parseSongNames(['Night Bus', '', 'Slow Waltz'])).toEqual([
      'Night Bus',
      'Slow Waltz',
    ]);
  });
});

describe('fuzzing', () => {
  const token = fc.oneof(
    fc.constantFrom(
      ...' \t-–,.;:|/()[]@~=#"\'?♩♪\0\ud83c\u200b'.split(''),
      ' - ',
      '....',
      'bpm',
      'Tempo',
      '6/8',
      'Set',
    ),
    fc.nat(400).map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const line = fc
    .tuple(fc.array(token, { maxLength: 10 }), fc.constantFrom(1, 1, 1, 30, 140))
    .map(([tokens, repeatCount]) => tokens.join('').repeat(repeatCount).trim());

  it('gives one valid song for every non-empty line', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(line, { maxLength: 6 }), async (lines) => {
        const rows = await parseLineList(lines);

        expect(rows).toHaveLength(lines.filter((text) => !isEmptyLine(text)).length);
        for (const { song } of rows) {
          expect(nameSchema.isValidSync(song.name, { strict: true })).toBe(true);
          expect(clickSettingsSchema.isValidSync(song, { strict: true })).toBe(true);
        }
      }),
      { numRuns: 1500 },
    );
  });
});
