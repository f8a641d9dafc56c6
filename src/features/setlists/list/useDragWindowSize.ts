import { useCallback, useState } from 'react';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** In viewport heights: the visible one, and two on either side. */
const IDLE_WINDOW_SIZE = 5;

type WindowProps = Pick<
  ReorderableListProps<unknown>,
  'windowSize' | 'onScroll' | 'onDragStart' | 'onDragEnd'
>;

/**
 * Widens the list's render window by the distance that a drag has auto-scrolled. The dragged row
 * keeps its index until the drop, so it would be unmounted when that index left the window.
 */
export function useDragWindowSize(): WindowProps {
  const [scrolledViewportCount, setScrolledViewportCount] = useState(0);
  const isDragging = useSharedValue(false);
  const dragStartOffset = useSharedValue(0);
  const reportedCount = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    if (!isDragging.get()) dragStartOffset.set(contentOffset.y);
    const distance = Math.abs(contentOffset.y - dragStartOffset.get());
    const viewportCount = distance === 0 ? 0 : Math.ceil(distance / layoutMeasurement.height);
    if (viewportCount === reportedCount.get()) return;
    reportedCount.set(viewportCount);
    scheduleOnRN(setScrolledViewportCount, viewportCount);
  });

  const onDragStart = useCallback(() => {
    'worklet';
    isDragging.set(true);
  }, [isDragging]);

  const onDragEnd = useCallback(() => {
    'worklet';
    isDragging.set(false);
  }, [isDragging]);

  const windowSize = IDLE_WINDOW_SIZE + 2 * scrolledViewportCount;
  return { windowSize, onScroll, onDragStart, onDragEnd };
}
