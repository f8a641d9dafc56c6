import type { Meter } from '@/shared/music/clickSettings';
import { getBarDurationSec } from '@/shared/music/meter';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import {
  getRampBpm,
  getRampDurationSec,
  getStepBpm,
  getStepCount,
  type RampPosition,
} from '@/shared/music/trainerRamp';

/** A ramp can have 2,800 steps. More than this many would be under 3 points wide on the chart. */
const MAX_PLOTTED_STEP_COUNT = 100;

export interface RampPoint {
  timeSec: number;
  bpm: number;
}

interface RampProgress {
  currentPoint: RampPoint;
  /** From 0 to 1. */
  fraction: number;
  remainingSec: number;
}

export function hasTempoChange({ startBpm, targetBpm }: TrainerConfig): boolean {
  return startBpm !== targetBpm;
}

/** Counts bars, because `elapsedSec` includes bars cut short by a pause or played in another meter. */
function getStepTimeSec(config: TrainerConfig, meter: Meter, position: RampPosition): number {
  const bpm = getRampBpm(config, position);
  const barDurationSec = getBarDurationSec(bpm, meter);
  const stepStartSec = getRampDurationSec({ ...config, targetBpm: bpm }, meter);
  const barStartSec =
    stepStartSec + (position.completedBarCount % config.stepBars) * barDurationSec;
  return Math.min(Math.max(position.elapsedSec, barStartSec), barStartSec + barDurationSec);
}

export function getRampProgress(
  config: TrainerConfig,
  meter: Meter,
  position: RampPosition,
): RampProgress {
  const durationSec = getRampDurationSec(config, meter);
  const playedSec =
    config.mode === 'step' ? getStepTimeSec(config, meter, position) : position.elapsedSec;
  const timeSec = Math.min(playedSec, durationSec);
  return {
    currentPoint: { timeSec, bpm: getRampBpm(config, position) },
    fraction: timeSec / durationSec,
    remainingSec: durationSec - timeSec,
  };
}

/** Lists the corners of the ramp's line, from the start to the target. */
export function listRampPoints(config: TrainerConfig, meter: Meter): RampPoint[] {
  const points = [{ timeSec: 0, bpm: config.startBpm }];
  if (config.mode === 'smooth') {
    return [...points, { timeSec: getRampDurationSec(config, meter), bpm: config.targetBpm }];
  }

  const stepCount = getStepCount(config);
  const stride = Math.ceil(stepCount / MAX_PLOTTED_STEP_COUNT);
  let timeSec = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += stride) {
    const startBpm = getStepBpm(config, stepIndex);
    const targetBpm = getStepBpm(config, stepIndex + stride);
    timeSec += getRampDurationSec({ ...config, startBpm, targetBpm }, meter);
    points.push({ timeSec, bpm: startBpm }, { timeSec, bpm: targetBpm });
  }
  return points;
}
