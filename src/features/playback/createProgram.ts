import { DEFAULT_PRACTICE_CONFIG } from '@/shared/music/practiceConfig';

import type { Program } from './plan/program';
import type { EngineState } from './playbackProgress';
import type { PlaybackServices } from './playbackServices';

/** An audition is a single section, so loading a song does not affect it. */
const AUDITION_DEFAULTS = { sectionId: -1, trainer: null, practice: DEFAULT_PRACTICE_CONFIG };

/** A square law, because a linear gain puts most of the audible range at the slider's low end. */
export function getMasterGain(settings: PlaybackServices['settings']): number {
  return (settings.getState().volumePercent / 100) ** 2;
}

/** Collects the planner's input. The first use of a kit synthesises its sounds here. */
export function createProgram(
  { soundBank, settings }: PlaybackServices,
  state: EngineState,
  sampleRate: number,
  dropSeed: number,
): Program {
  const { audition } = state;
  const { sectionId, click, trainer, practice } = audition
    ? { ...AUDITION_DEFAULTS, click: audition }
    : state;
  const kitSounds = soundBank.resolveKit(click.kitId);
  return {
    sectionId,
    click,
    trainer,
    practice,
    dropSeed,
    masterGain: getMasterGain(settings),
    sounds: {
      accent: soundBank.getSamples(kitSounds.accent, sampleRate),
      normal: soundBank.getSamples(kitSounds.normal, sampleRate),
      ghost: soundBank.getSamples(kitSounds.ghost, sampleRate),
      countIn: soundBank.getCountInSamples(sampleRate),
    },
  };
}
