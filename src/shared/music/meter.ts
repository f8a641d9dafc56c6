import {
  MIN_SWING,
  TEMPO_UNITS,
  type BeatLevel,
  type ClickSettings,
  type Meter,
  type Subdivision,
  type TempoUnit,
  type TimeSignature,
} from './clickSettings';

export const CLICKS_PER_BEAT: Record<Subdivision, number> = {
  quarter: 1,
  eighth: 2,
  triplet: 3,
  sixteenth: 4,
  sixteenthTriplet: 6,
};

export const QUARTERS_PER_TEMPO_UNIT: Record<TempoUnit, number> = {
  quarter: 1,
  dottedQuarter: 1.5,
  eighth: 0.5,
  half: 2,
};

export function getBeatDurationSec(bpm: number, meter: Meter): number {
  return ((60 / bpm) * (4 / meter.beatUnit)) / QUARTERS_PER_TEMPO_UNIT[meter.tempoUnit];
}

export function getBarDurationSec(bpm: number, meter: Meter): number {
  return getBeatDurationSec(bpm, meter) * meter.beatsPerBar;
}

export function supportsSwing(subdivision: Subdivision): boolean {
  return subdivision === 'eighth' || subdivision === 'sixteenth';
}

export function isSwingAudible({ subdivision, swing }: ClickSettings): boolean {
  return supportsSwing(subdivision) && swing > MIN_SWING;
}

export function formatTimeSignature({ beatsPerBar, beatUnit }: TimeSignature): string {
  return `${beatsPerBar}/${beatUnit}`;
}

/** Lists the note values that a tempo in this signature can be marked in. */
export function listTempoUnits({ beatsPerBar, beatUnit }: TimeSignature): TempoUnit[] {
  const isAllowed: Record<TempoUnit, boolean> = {
    quarter: true,
    dottedQuarter: beatUnit === 8 && beatsPerBar % 3 === 0,
    eighth: beatUnit === 8 || beatUnit === 16,
    half: beatUnit === 2,
  };
  return TEMPO_UNITS.filter((tempoUnit) => isAllowed[tempoUnit]);
}

/** Applies a new signature: resizes `accents` and resets a `tempoUnit` that it rules out. */
export function changeTimeSignature(click: ClickSettings, signature: TimeSignature): ClickSettings {
  const { beatsPerBar, beatUnit } = signature;
  if (beatsPerBar === click.beatsPerBar && beatUnit === click.beatUnit) return click;

  const accents = Array.from({ length: beatsPerBar }, (_, index): BeatLevel =>
    index === 0 ? 'accent' : (click.accents[index] ?? 'normal'),
  );
  const keepsTempoUnit = listTempoUnits(signature).includes(click.tempoUnit);
  const tempoUnit = keepsTempoUnit ? click.tempoUnit : 'quarter';
  return { ...click, beatsPerBar, beatUnit, tempoUnit, accents };
}
