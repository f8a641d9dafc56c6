import { useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type ScrollProps = Pick<FlatListProps<unknown>, 'onContentSizeChange' | 'onScrollToIndexFailed'>;

/**
 * Scrolls a newly mounted list to `initialIndex`. Rows differ in height, so the list can only
 * reach rows that it has measured: it scrolls as far as it can, and continues as more are laid out.
 */
export function useInitialScroll<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  initialIndex: number,
  rowCount: number,
): ScrollProps {
  const isPending = useRef(initialIndex > 0);
  return {
    onContentSizeChange: () => {
      if (!isPending.current) return;
      isPending.current = false;
      if (initialIndex >= rowCount) return;
      listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 0.5, animated: false });
    },
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      isPending.current = true;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
