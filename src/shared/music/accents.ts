import type { BeatLevel } from './clickSettings';

const NEXT_LEVEL: Record<BeatLevel, BeatLevel> = {
  accent: 'normal',
  normal: 'ghost',
  ghost: 'mute',
  mute: 'accent',
};

/** The usual ways to divide a bar, by beats per bar. */
const GROUPINGS: Record<number, string[]> = {
  4: ['2+2'],
  5: ['3+2', '2+3'],
  6: ['3+3', '2+2+2'],
  7: ['2+2+3', '2+3+2', '3+2+2'],
  8: ['4+4', '3+3+2', '3+2+3'],
  9: ['3+3+3', '2+2+2+3'],
  10: ['5+5', '3+3+2+2'],
  11: ['3+3+3+2', '2+2+3+2+2'],
  12: ['3+3+3+3', '4+4+4'],
  13: ['3+3+3+2+2', '4+4+5'],
  14: ['7+7', '4+3+4+3'],
  15: ['3+3+3+3+3', '5+5+5'],
  16: ['4+4+4+4', '3+3+3+3+4'],
};

export function cycleBeatLevel(accents: readonly BeatLevel[], beatIndex: number): BeatLevel[] {
  return accents.map((level, index) => (index === beatIndex ? NEXT_LEVEL[level] : level));
}

/** Lists groupings as musicians write them, such as `2+2+3`, starting with the undivided bar. */
export function listGroupings(beatsPerBar: number): string[] {
  return [String(beatsPerBar), ...(GROUPINGS[beatsPerBar] ?? [])];
}

/** Accents the first beat of each group. */
export function getGroupingAccents(grouping: string): BeatLevel[] {
  return grouping
    .split('+')
    .flatMap((groupSize) =>
      Array.from({ length: Number(groupSize) }, (_, index) => (index === 0 ? 'accent' : 'normal')),
    );
}

/** Finds the listed grouping that gives exactly these accents. */
export function findGrouping(accents: readonly BeatLevel[]): string | undefined {
  return listGroupings(accents.length).find((grouping) =>
    getGroupingAccents(grouping).every((level, index) => level === accents[index]),
  );
}
