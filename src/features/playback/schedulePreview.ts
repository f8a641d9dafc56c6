import type { OpenOutput } from './audio/audioOutput';
import { getMasterGain } from './createProgram';
import type { PlaybackServices } from './playbackServices';
import type { PreviewNote } from './playbackStore';

/** Replaces any preview that is still playing, and returns the offset of the last note. */
export function schedulePreview(
  { soundBank, settings }: PlaybackServices,
  { context, previewSources, leadSec }: OpenOutput,
  notes: readonly PreviewNote[],
): number {
  // Synthesis can take longer than leadSec, so it precedes reading the audio clock.
  const sounds = notes.map(({ sound, offsetSec, gain }) => ({
    offsetSec,
    samples: soundBank.getSamples(sound, context.sampleRate),
    gain: gain * getMasterGain(settings),
  }));
  previewSources.cancelAll();
  const startSec = context.currentTime + leadSec;
  for (const { offsetSec, samples, gain } of sounds) {
    previewSources.scheduleClick({ timeSec: startSec + offsetSec, samples, gain });
  }
  return Math.max(0, ...notes.map((note) => note.offsetSec));
}
