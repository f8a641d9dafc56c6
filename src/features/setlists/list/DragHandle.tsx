import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/Icon';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/theme/tokens';

/**
 * Starts a drag on touch-down. Screen readers and keyboards use the row's menu instead.
 *
 * A busy JavaScript thread can start the drag after touch-up. The list then ends it on its next
 * render, which its `shouldUpdateActiveItem` prop causes, so that prop must stay set.
 */
export function DragHandle(): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      style={styles.handle}
    >
      <Icon icon={GripVertical} color="muted" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    // Takes over the row's end padding, which leaves more width for the name.
    marginRight: -SPACING.md,
    // A browser would otherwise scroll the list instead of reporting the drag.
    touchAction: 'none',
    userSelect: 'none',
  },
});
