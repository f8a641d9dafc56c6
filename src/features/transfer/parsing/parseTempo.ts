import {
  DEFAULT_CLICK_SETTINGS,
  TEMPO_UNITS,
  type ClickSettings,
  type TempoUnit,
  type TimeSignature,
} from '@/shared/music/clickSettings';
import { listTempoUnits, QUARTERS_PER_TEMPO_UNIT } from '@/shared/music/meter';
import { parseDecimal } from '@/shared/music/parseDecimal';
import { clampBpm, MAX_BPM, MIN_BPM } from '@/shared/music/tempo';

import { findEnumValue, foldToAscii } from './normalizeText';
import type { Flag, Flagged, SongCells } from './song';
import { findTempoUnit } from './tempoMarks';

type Tempo = Pick<ClickSettings, 'bpm' | 'tempoUnit'>;

interface WrittenTempo {
  bpm: number;
  tempoUnit?: TempoUnit;
}

const TEMPO_PREFIX = /^(?:(?:tempo|bpm)[\s:=]*|@\s*)?(?:[~≈]|ca?\.?|approx\.?)?/i;

export function isBpmInRange(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

/** Parses text that is a tempo and nothing else, such as `92,5`, `~148 bpm` or `♩. = 72`. */
export function parseWrittenTempo(text: string): WrittenTempo | null {
  const asciiText = foldToAscii(text).trim();
  const [mark = ''] = asciiText.split('=', 1);
  const tempoUnit = findTempoUnit(mark);
  const numberText = tempoUnit ? asciiText.slice(mark.length + 1).trim() : asciiText;
  const bpm = parseDecimal(numberText.replace(TEMPO_PREFIX, ''));
  // Streaming services export 0 for an unknown tempo.
  return bpm === null || bpm === 0 ? null : { bpm, tempoUnit };
}

/** Finds the first plausible tempo in text such as `120-126` or `96 (half time)`. */
function findEmbeddedTempo(text: string): WrittenTempo | null {
  const numberTexts = foldToAscii(text).match(/\d[\d.,:]*/g) ?? [];
  const bpm = numberTexts.map(parseDecimal).find((value) => value !== null && isBpmInRange(value));
  return bpm ? { bpm } : null;
}

export function parseTempo(cells: SongCells, signature: TimeSignature): Flagged<Tempo> {
  const { tempo: text = '', tempoUnit: unitText = '' } = cells;
  const exactTempo = parseWrittenTempo(text);
  const tempo = exactTempo ?? findEmbeddedTempo(text);
  if (!tempo) {
    return {
      value: { bpm: DEFAULT_CLICK_SETTINGS.bpm, tempoUnit: 'quarter' },
      flags: [text ? { code: 'tempoUnreadable', text } : { code: 'tempoMissing' }],
    };
  }

  const flags: Flag[] = exactTempo ? [] : [{ code: 'tempoAmbiguous', text }];
  const columnUnit = findTempoUnit(unitText) ?? findEnumValue(TEMPO_UNITS, unitText);
  if (unitText && !columnUnit) flags.push({ code: 'settingIgnored', text: unitText });

  let { bpm } = tempo;
  let tempoUnit = tempo.tempoUnit ?? columnUnit ?? 'quarter';
  if (!listTempoUnits(signature).includes(tempoUnit)) {
    bpm *= QUARTERS_PER_TEMPO_UNIT[tempoUnit];
    tempoUnit = 'quarter';
    flags.push({ code: 'tempoConverted', text });
  }
  if (clampBpm(bpm) !== bpm) {
    flags.push({ code: isBpmInRange(bpm) ? 'tempoRounded' : 'tempoOutOfRange', text });
  }
  return { value: { bpm: clampBpm(bpm), tempoUnit }, flags };
}
