export interface TempoMarking {
  /** Italian in every language, as in a score. */
  name: string;
  minBpm: number;
  /** The tempo that choosing the marking sets. */
  typicalBpm: number;
}

export const TEMPO_MARKINGS = [
  { name: 'Grave', minBpm: 20, typicalBpm: 35 },
  { name: 'Largo', minBpm: 40, typicalBpm: 50 },
  { name: 'Larghetto', minBpm: 60, typicalBpm: 63 },
  { name: 'Adagio', minBpm: 66, typicalBpm: 72 },
  { name: 'Andante', minBpm: 76, typicalBpm: 92 },
  { name: 'Moderato', minBpm: 108, typicalBpm: 112 },
  { name: 'Allegro', minBpm: 120, typicalBpm: 132 },
  { name: 'Vivace', minBpm: 156, typicalBpm: 160 },
  { name: 'Presto', minBpm: 168, typicalBpm: 184 },
  { name: 'Prestissimo', minBpm: 200, typicalBpm: 208 },
] as const satisfies TempoMarking[];

export function findTempoMarking(bpm: number): TempoMarking {
  return TEMPO_MARKINGS.findLast((marking) => bpm >= marking.minBpm) ?? TEMPO_MARKINGS[0];
}
