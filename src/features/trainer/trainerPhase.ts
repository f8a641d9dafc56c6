import type { PlaybackState } from '@/features/playback';

/** `idle` is a trainer that is off, or armed with nothing played yet. */
type TrainerPhase = 'idle' | 'running' | 'paused';

export function selectTrainerPhase({ trainer, status }: PlaybackState): TrainerPhase {
  if (!trainer) return 'idle';
  if (status !== 'stopped') return 'running';
  return trainer.elapsedSec > 0 ? 'paused' : 'idle';
}
