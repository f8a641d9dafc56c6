export const TRAINER_MODES = ['smooth', 'step'] as const;
export type TrainerMode = (typeof TRAINER_MODES)[number];

export const TRAINER_RANGES = {
  durationMin: { min: 1, max: 60 },
  stepBars: { min: 1, max: 32 },
  stepBpm: { min: 0.1, max: 20 },
} as const;

export interface TrainerConfig {
  startBpm: number;
  targetBpm: number;
  mode: TrainerMode;
  /** Used in smooth mode. */
  durationMin: number;
  /** Used in step mode. */
  stepBars: number;
  /** Used in step mode. */
  stepBpm: number;
}

export const DEFAULT_TRAINER_CONFIG: TrainerConfig = {
  startBpm: 80,
  targetBpm: 100,
  mode: 'smooth',
  durationMin: 5,
  stepBars: 4,
  stepBpm: 2,
};
