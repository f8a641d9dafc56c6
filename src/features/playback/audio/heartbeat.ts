import { connectSource, createSilentBuffer } from './bufferSources';
import type { StartHeartbeat } from '../playbackServices';

/**
 * Ticks on each loop of a silent source. Android freezes JavaScript timers in the background,
 * but the audio engine's events do not go through timers.
 */
export const startHeartbeat: StartHeartbeat = (context, intervalSec, { onTick }) => {
  const source = connectSource(context, createSilentBuffer(context, intervalSec));
  source.loop = true;
  source.onLoopEnded = onTick;
  source.start();

  // This closure also retains `source`, which would lose its callback if garbage collected.
  return () => {
    source.onLoopEnded = null;
    source.stop(0);
  };
};
