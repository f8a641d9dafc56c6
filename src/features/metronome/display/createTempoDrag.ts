import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { PlaybackStore } from '@/features/playback';

import type { Point } from './dialGeometry';

/** Below a scroll view's own threshold, so that the drag wins. */
const ACTIVATION_DISTANCE = 6;

/** Converts a movement of the finger, in the dragged view's coordinates, to a tempo change. */
export type GetBpmChange = (from: Point, to: Point) => number;

/** Changes the tempo in whole BPM by relative movement, so that touching never makes it jump. */
export function createTempoDrag(playback: PlaybackStore, getBpmChange: GetBpmChange): PanGesture {
  // Gesture callbacks compile to worklets, which copy captured variables but share this object.
  const drag = { previousPoint: { x: 0, y: 0 }, remainderBpm: 0 };

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin((point) => {
      drag.previousPoint = point;
      drag.remainderBpm = 0;
    })
    .onStart(() => Keyboard.dismiss())
    .onUpdate((point) => {
      drag.remainderBpm += getBpmChange(drag.previousPoint, point);
      drag.previousPoint = point;
      const stepBpm = Math.trunc(drag.remainderBpm);
      if (stepBpm === 0) return;
      drag.remainderBpm -= stepBpm;
      playback.updateClick({ bpm: playback.getState().click.bpm + stepBpm });
    });
}
