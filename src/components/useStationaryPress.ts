import { useRef } from 'react';
import type { PressableProps } from 'react-native';

const MAX_PRESS_DISTANCE = 10;

/**
 * Press handlers for a button inside a draggable area. A browser reports a click at the end of a
 * drag that began on the button, where a phone cancels the press.
 */
export function useStationaryPress(
  onPress: () => void,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const origin = useRef<{ x: number; y: number } | null>(null);
  return {
    onPressIn: ({ nativeEvent: { pageX, pageY } }) => {
      origin.current = { x: pageX, y: pageY };
    },
    onPress: ({ nativeEvent: { pageX, pageY } }) => {
      const { x, y } = origin.current ?? { x: pageX, y: pageY };
      origin.current = null;
      const wasDragged = Math.hypot(pageX - x, pageY - y) > MAX_PRESS_DISTANCE;
      if (!wasDragged) onPress();
    },
  };
}
