import type { FakeAudioContext } from '../doubles/fakeAudioContext';
import { getSoundLabel } from '../doubles/labelledSoundBank';

export function listDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? NaN));
}

/** Lists each played sound's distance from the first, in frames. */
export function listOffsetFrames(context: FakeAudioContext): number[] {
  const frames = context.listPlayedSounds().map((sound) => sound.frame);
  return frames.map((frame) => frame - (frames[0] ?? NaN));
}

/** Lists each played sound's distance from the first, rounded to milliseconds. */
export function listOffsetsMs(context: FakeAudioContext): number[] {
  return listOffsetFrames(context).map((frame) => Math.round((frame / context.sampleRate) * 1000));
}

export function listLabels(context: FakeAudioContext): (string | undefined)[] {
  return context.listPlayedSounds().map(getSoundLabel);
}

export function listGains(context: FakeAudioContext): number[] {
  return context.listPlayedSounds().map(({ samples }) => Number(samples[0]?.toFixed(4)));
}
