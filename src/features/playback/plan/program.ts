import type { ClickSettings } from '@/shared/music/clickSettings';
import type { SoundRole } from '@/shared/music/kits';
import type { PracticeConfig } from '@/shared/music/practiceConfig';

import type { TrainerRun } from '../playbackStore';

/** The planner's whole input. */
export interface Program {
  /** Changes when a song is loaded or a trainer is armed. A new section starts on a bar line. */
  sectionId: number;
  click: ClickSettings;
  sounds: Record<SoundRole | 'countIn', Float32Array<ArrayBuffer>>;
  masterGain: number;
  /** When set, the ramp determines the tempo and `click.bpm` is ignored. */
  trainer: TrainerRun | null;
  practice: PracticeConfig;
  /** Selects the dropped beats. Constant from Start to Stop. */
  dropSeed: number;
}

type Section = Pick<Program, 'sectionId' | 'click'>;

function hasSignatureChange(current: ClickSettings, requested: ClickSettings): boolean {
  return current.beatsPerBar !== requested.beatsPerBar || current.beatUnit !== requested.beatUnit;
}

/** Returns whether `requested` holds a change that waits for the next bar line. */
export function hasBarLineChange(current: Section, requested: Section): boolean {
  return (
    current.sectionId !== requested.sectionId ||
    hasSignatureChange(current.click, requested.click) ||
    current.click.tempoUnit !== requested.click.tempoUnit ||
    current.click.subdivision !== requested.click.subdivision ||
    current.click.swing !== requested.click.swing
  );
}

/** Applies the parts of `requested` that may change in the middle of a bar. */
export function applyMidBarChanges(current: Program, requested: Program): Program {
  const { click, sounds, masterGain, practice } = requested;
  if (current.sectionId !== requested.sectionId) return { ...current, masterGain, practice };

  const { accents } = hasSignatureChange(current.click, click) ? current.click : click;
  return {
    ...current,
    click: { ...current.click, bpm: click.bpm, kitId: click.kitId, accents },
    sounds,
    masterGain,
    practice,
    trainer: requested.trainer === null ? null : current.trainer,
  };
}
