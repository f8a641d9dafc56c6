import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';

import { useRegisterOverlay } from './OverlayHost';
import { subscribeToDismissKey } from './subscribeToDismissKey';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onDismiss: () => void;
  /** Defaults to `onDismiss`. */
  onBackdropPress?: () => void;
}

/**
 * The modal layer under a sheet or dialog. `children` render in the screen's `OverlayHost` one
 * commit late, so a text input must keep its state inside them.
 */
export function Overlay({
  label,
  onDismiss,
  onBackdropPress = onDismiss,
  children,
}: PropsWithChildren<OverlayProps>): ReactNode {
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const registerOverlay = useRegisterOverlay();
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => registerOverlay(), [registerOverlay]);
  useEffect(
    () => (isScreenFocused ? subscribeToDismissKey(() => dismissOverlay()) : undefined),
    [isScreenFocused],
  );

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, styles.overlay]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onBackdropPress()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { overflow: 'hidden', backgroundColor: colors.backdrop },
}));
