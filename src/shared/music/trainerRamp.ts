import type { Meter } from './clickSettings';
import { getBarDurationSec } from './meter';
import { roundBpm } from './tempo';
import type { TrainerConfig } from './trainerConfig';

/** How much of a ramp has been played, measured on the audio clock. */
export interface RampPosition {
  elapsedSec: number;
  completedBarCount: number;
}

/** Returns the tempo after `stepCount` steps. The last step is shortened to land on the target. */
export function getStepBpm(config: TrainerConfig, stepCount: number): number {
  const distanceBpm = config.targetBpm - config.startBpm;
  const coveredBpm = Math.min(stepCount * config.stepBpm, Math.abs(distanceBpm));
  return roundBpm(config.startBpm + Math.sign(distanceBpm) * coveredBpm);
}

/** Returns the tempo of the bar that starts at `position`. Smooth tempos are not rounded. */
export function getRampBpm(config: TrainerConfig, position: RampPosition): number {
  if (config.mode === 'step') {
    return getStepBpm(config, Math.floor(position.completedBarCount / config.stepBars));
  }
  const progress = position.elapsedSec / (config.durationMin * 60);
  if (progress >= 1) return config.targetBpm;
  return config.startBpm + (config.targetBpm - config.startBpm) * progress;
}

export function getStepCount(config: TrainerConfig): number {
  // Whole tenths divide exactly, where 0.3 / 0.1 does not.
  const distanceTenths = Math.round(Math.abs(config.targetBpm - config.startBpm) * 10);
  return Math.ceil(distanceTenths / Math.round(config.stepBpm * 10));
}

/** Returns the playing time until the ramp reaches its target. */
export function getRampDurationSec(config: TrainerConfig, meter: Meter): number {
  if (config.mode === 'smooth') return config.durationMin * 60;

  const stepCount = getStepCount(config);
  let durationSec = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    durationSec += config.stepBars * getBarDurationSec(getStepBpm(config, stepIndex), meter);
  }
  return durationSec;
}
