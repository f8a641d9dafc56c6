import { MAX_SWING, MIN_SWING, SUBDIVISIONS, type Subdivision } from '@/shared/music/clickSettings';
import { GHOST_GAIN } from '@/shared/music/kits';
import { CLICKS_PER_BEAT, getBeatDurationSec, supportsSwing } from '@/shared/music/meter';
import { MAX_BPM } from '@/shared/music/tempo';

const SHORTEST_BEAT_SEC = getBeatDurationSec(MAX_BPM, {
  beatsPerBar: 16,
  beatUnit: 16,
  tempoUnit: 'quarter',
});

/** For each frame, the largest absolute sample of any of `sounds` at that frame or later. */
function getCeiling(sounds: Float32Array[]): Float32Array {
  const ceiling = new Float32Array(Math.max(...sounds.map((samples) => samples.length)));
  for (let frame = ceiling.length - 1; frame >= 0; frame -= 1) {
    const levels = sounds.map((samples) => Math.abs(samples[frame] ?? 0));
    ceiling[frame] = Math.max(ceiling[frame + 1] ?? 0, ...levels);
  }
  return ceiling;
}

function getOnsetSec(clickIndex: number, subdivision: Subdivision, swing: number): number {
  const isSwung = supportsSwing(subdivision) && clickIndex % 2 === 1;
  const position = clickIndex + (isSwung ? swing / 50 - 1 : 0);
  return (position / CLICKS_PER_BEAT[subdivision]) * SHORTEST_BEAT_SEC;
}

/**
 * Returns an upper bound on the output level when each beat is any of `beatSounds` and the
 * subdivisions are `tickSound`. It adds ceilings, as if every overlap were in phase. A ceiling
 * never rises, so the bound at the shortest beat holds for every slower tempo.
 */
export function getOverlapBound(
  beatSounds: Float32Array[],
  tickSound: Float32Array,
  sampleRate: number,
): number {
  const beatCeiling = getCeiling(beatSounds);
  const tickCeiling = getCeiling([tickSound]).map((level) => level * GHOST_GAIN);
  const beatCount = Math.ceil(beatCeiling.length / sampleRate / SHORTEST_BEAT_SEC) + 1;

  function getPatternBound(subdivision: Subdivision, swing: number): number {
    const clicksPerBeat = CLICKS_PER_BEAT[subdivision];
    const clicks = Array.from({ length: beatCount * clicksPerBeat }, (_, index) => ({
      onsetSec: getOnsetSec(index, subdivision, swing),
      ceiling: index % clicksPerBeat === 0 ? beatCeiling : tickCeiling,
    }));
    const getLevel = (timeSec: number): number =>
      clicks.reduce(
        (sum, { onsetSec, ceiling }) =>
          sum + (ceiling[Math.floor((timeSec - onsetSec) * sampleRate)] ?? 0),
        0,
      );
    return Math.max(...clicks.map(({ onsetSec }) => getLevel(onsetSec)));
  }

  let bound = 0;
  for (const subdivision of SUBDIVISIONS) {
    for (let swing = MIN_SWING; swing <= MAX_SWING; swing += 1) {
      bound = Math.max(bound, getPatternBound(subdivision, swing));
    }
  }
  return bound;
}
