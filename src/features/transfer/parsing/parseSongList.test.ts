import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { formatTimeSignature } from '@/shared/music/meter';
import { findNameError } from '@/shared/records/fieldSchemas';

import { parseSongList } from './parseSongList';
import { isHeadingRow, isWarning } from './song';
import { decodeText } from '../files/decodeText';
import { TransferError } from '../transferError';

const EXPECTED_SONGS = [
  'Harbour Lights 132 4/4',
  'Slow Waltz 84 3/4',
  'Café Müller 92.5 4/4',
  'Hello, Goodnight 148 6/8',
  '1979 127 4/4',
];

function readFixture(fileName) {
  return decodeText(readFileSync(`test/fixtures/import/${fileName}`));
}

async function describeSongs(text) {
  return (await parseSongList(text)).rows
    .filter((row) => !isHeadingRow(row))
    .map(({ song, flags }) => {
      const warningCodes = flags.filter(isWarning).map(({ code }) => code);
      return [song.name, song.bpm, formatTimeSignature(song), ...warningCodes].join(' ');
    });
}

function expectRefusal(readInput, code, values = {}) {
  return expect(readInput).rejects.toMatchObject({ code, values });
}

describe('the same list', () => {
  it.each(['plain.csv', 'german-spreadsheet.csv', 'notes-table.md', 'copied-cells.tsv'])(
    'gives the same songs from %s',
    async (fileName) => {
      expect(await describeSongs(readFixture(fileName))).toEqual(EXPECTED_SONGS);
    },
  );

  it.each([
    ['a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['a delimiter hint', (text) => `sep=,\n${text}`],
    ['a title and empty rows', (text) => `Friday,,\n,,\n${text},,\n\n`],
    ['a code fence', (text) => `\`\`\`csv\n${text}\`\`\``],
  ])('gives the same songs with %s', async (_variant, rewriteText) => {
    expect(await describeSongs(rewriteText(readFixture('plain.csv')))).toEqual(EXPECTED_SONGS);
  });
});

describe('other samples', () => {
  it('reads a list whose lines are each typed differently', async () => {
    expect(await describeSongs(readFixture('typed-list.txt'))).toEqual([
      'Harbour Lights 132 4/4',
      'Slow Waltz 84 3/4',
      'Café Müller 92.5 4/4',
      '2 Doors Down 118 4/4',
      'Route 66 140 4/4',
      'Seven Steps Home 112 7/8',
      'Hello, Goodnight 148 4/4',
      'Jig for Jo 72 6/8',
    ]);
  });

  it("reads a streaming service's export", async () => {
    expect(await describeSongs(readFixture('streaming-export.csv'))).toEqual([
      'Harbour Lights 132 4/4',
      'Slow Waltz 83.4 3/4',
      'Night Bus 120 4/4 tempoUnreadable',
    ]);
  });

  it.each([
    ['typed-list.txt', 'Friday at the Anchor'],
    ['german-spreadsheet.csv', 'Sommerfest 2027'],
    ['notes-table.md', 'Friday set'],
    ['plain.csv', null],
  ])('finds the title of %s', async (fileName, title) => {
    expect((await parseSongList(readFixture(fileName))).title).toBe(title);
  });

  it('finds a title directly above a section heading', async () => {
    const text = 'Friday @ The Crown\nSET 1\n1. Mustang Sally - 116';
    expect((await parseSongList(text)).title).toBe('Friday @ The Crown');
  });
});

describe('refusals', () => {
  it.each([
    ['UTF-16', Buffer.from('\uFEFFCafé - 96', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Night Bus - 96', 'utf16le')],
    ['Windows-1252', Buffer.from('Café - 96', 'latin1')],
    ['a zip archive, such as .xlsx', Buffer.from('PK\x03\x04\x14\x00\x06\x00', 'latin1')],
    ['PDF', Buffer.from('%PDF-1.4\n1 0 obj')],
    ['RTF', Buffer.from('{\\rtf1\\ansi Night Bus}')],
  ])('refuses %s', async (_format, bytes) => {
    await expectRefusal(async () => parseSongList(decodeText(bytes)), 'notText');
  });

  it('names the line of an unbalanced quote', async () => {
    const text = 'Song,BPM\n\nSlow Waltz,84\n"Night Bus,96\n1979,127';
    await expectRefusal(async () => parseSongList(text), 'unbalancedQuote', { lineNumber: 4 });
  });

  it.each(['', ' \n\n', 'Title,BPM\n'])('refuses %j, which has no songs', async (text) => {
    await expectRefusal(async () => parseSongList(text), 'noSongs');
  });

  it('refuses text over 2 MB', async () => {
    await expectRefusal(async () => parseSongList('a'.repeat(2 * 1024 * 1024 + 1)), 'tooLarge', {
      maxMegabytes: 2,
    });
  });

  it('accepts as many songs as the library holds', async () => {
    expect((await parseSongList('Night Bus - 96\n'.repeat(5000))).rows).toHaveLength(5000);
  });

  it.each([5001, 100_000])('refuses %d songs', async (songCount) => {
    await expectRefusal(
      async () => parseSongList('Night Bus - 96\n'.repeat(songCount)),
      'tooManyRows',
      {
        maxCount: 5000,
      },
    );
  });

  it('gives valid names or a refusal for any table', async () => {
    const token = fc.constantFrom(
      ...',;|\t\n"\' #:'.split(''),
      'Title',
      'BPM',
      'Night Bus',
      '96',
      '6/8',
      '\n',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(token, { maxLength: 40, size: 'max' }), async (tokens) => {
        try {
          const { rows } = await parseSongList(tokens.join(''));
          return rows.every(({ song }) => findNameError(song.name) === null);
        } catch (error) {
          return error instanceof TransferError;
        }
      }),
      { numRuns: 1500 },
    );
  });
});

it.each([
  ['list', 'Night Bus - 96\n'],
  ['table', 'Night Bus;96\n'],
])('lets timers run while it parses a long %s', async (_format, line) => {
  const onTimeout = vi.fn();
  setTimeout(onTimeout, 0);
  await parseSongList(line.repeat(1000));
  expect(onTimeout).toHaveBeenCalled();
});
