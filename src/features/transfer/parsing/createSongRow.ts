import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';

import { parseName } from './parseName';
import { parseSettings } from './parseSettings';
import { parseTempo } from './parseTempo';
import { parseTimeSignature } from './parseTimeSignature';
import type { Flag, SongCells, SongRow } from './song';

interface SongRowInput {
  /** Must not be blank: it is the name when `cells` has none. */
  sourceText: string;
  cells: SongCells;
  /** Flags raised while the source was split into `cells`. */
  sourceFlags: Flag[];
  customKitIds?: readonly string[];
}

export function createSongRow({
  sourceText,
  cells,
  sourceFlags,
  customKitIds = [],
}: SongRowInput): SongRow {
  const name = parseName(cells.name || sourceText);
  const signature = parseTimeSignature(cells.timeSignature);
  const tempo = parseTempo(cells, signature.value);
  const settings = parseSettings(cells, signature.value, customKitIds);

  const flags = [
    ...sourceFlags,
    ...name.flags,
    ...tempo.flags,
    ...signature.flags,
    ...settings.flags,
  ];
  if (!cells.name) flags.unshift({ code: 'nameMissing' });
  const song = { name: name.value, ...signature.value, ...tempo.value, ...settings.value };
  return { sourceText, song, hasKit: Boolean(cells.kit), flags };
}

/** Returns `Friday` for `# Friday` and for `Friday:`. */
export function stripHeadingMarkup(text: string): string {
  return text.replace(/^#{1,6}\s+|(?<=\S):$/g, '');
}

/** A heading keeps its row, so that the user can still import a song named "Break". */
export function createHeadingRow(text: string): SongRow {
  return {
    sourceText: text,
    song: {
      ...DEFAULT_CLICK_SETTINGS,
      name: parseName(stripHeadingMarkup(text)).value,
      trainer: null,
    },
    hasKit: false,
    flags: [{ code: 'heading' }],
  };
}
