import { SOUND_ROLES, getRoleGain } from '@/shared/music/kits';

import { KIT_RECIPES, type BuiltInSound, type BuiltInSounds } from './builtInKits';
import { loadSamples } from './sounds/loadSamples';
import { getPeak } from './sounds/synthesizeSound';

const WAVEFORM_PEAK_COUNT = 15;
/** An outline needs no treble, and a low rate keeps a list of every sound quick to open. */
const WAVEFORM_SAMPLE_RATE = 8000;
/** The first 100 ms. All sounds share this time scale, so a long one looks long. */
const WAVEFORM_FRAME_COUNT = 800;

/** Splits the start of `sound` into `peakCount` equal slices, and returns the peak of each. */
export function getSoundPeaks(sound: BuiltInSound, peakCount = WAVEFORM_PEAK_COUNT): number[] {
  const samples = loadSamples(KIT_RECIPES[sound.kitId][sound.role], WAVEFORM_SAMPLE_RATE);
  const getSliceStart = (index: number): number =>
    Math.round((index * WAVEFORM_FRAME_COUNT) / peakCount);
  return Array.from({ length: peakCount }, (_, index) =>
    getPeak(samples.subarray(getSliceStart(index), getSliceStart(index + 1))),
  );
}

/** Returns the peaks of the accent, normal and ghost sounds in turn, at their playback gains. */
export function getKitPeaks(sounds: BuiltInSounds): number[] {
  const peaksPerSound = WAVEFORM_PEAK_COUNT / SOUND_ROLES.length;
  return SOUND_ROLES.flatMap((role) =>
    getSoundPeaks(sounds[role], peaksPerSound).map((peak) => peak * getRoleGain(role)),
  );
}
