import Papa from 'papaparse';

import { formatTimeSignature } from '@/shared/music/meter';

import { FORMULA_PATTERN } from '../parsing/formulaEscape';
import { CSV_HEADERS, SONG_FIELDS, type Song, type SongField } from '../parsing/song';
import { TEMPO_MARKS } from '../parsing/tempoMarks';

/** Without it, Excel decodes a CSV file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatSongLine(song: Song, index: number): string {
  const mark = song.tempoUnit === 'quarter' ? '' : `${TEMPO_MARKS[song.tempoUnit][0]} = `;
  return `${index + 1}. ${song.name} - ${mark}${song.bpm} BPM, ${formatTimeSignature(song)}`;
}

export function formatSetlistText(setlistName: string, songs: readonly Song[]): string {
  return [setlistName, '', ...songs.map(formatSongLine)].join('\n');
}

/** Converts `dottedQuarter` to `dotted quarter`. */
function formatEnumValue(value: string): string {
  return value.replace(/[A-Z]/g, ' $&').toLowerCase();
}

function toCsvRow(song: Song): unknown[] {
  const cells: Record<SongField, string | number | undefined> = {
    name: song.name,
    tempo: song.bpm,
    tempoUnit: formatEnumValue(song.tempoUnit),
    timeSignature: formatTimeSignature(song),
    subdivision: formatEnumValue(song.subdivision),
    swing: song.swing,
    accents: song.accents.join(' '),
    kit: song.kitId,
    trainerMode: song.trainer?.mode,
    trainerStartBpm: song.trainer?.startBpm,
    trainerTargetBpm: song.trainer?.targetBpm,
    trainerDurationMin: song.trainer?.durationMin,
    trainerStepBars: song.trainer?.stepBars,
    trainerStepBpm: song.trainer?.stepBpm,
  };
  return SONG_FIELDS.map((field) => cells[field]);
}

export function formatSetlistCsv(songs: readonly Song[]): string {
  const csv = Papa.unparse(
    { fields: Object.values(CSV_HEADERS), data: songs.map(toCsvRow) },
    {
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet that splits on semicolons would otherwise start a cell inside a name.
      quotes: (cell) => String(cell).includes(';'),
    },
  );
  return BYTE_ORDER_MARK + csv;
}
