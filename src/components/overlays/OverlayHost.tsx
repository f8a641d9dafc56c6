import { PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/shared/store/createRequiredContext';

/** The second tap of a double tap on an overlay's button must not reach the screen under it. */
const DOUBLE_TAP_TIMEOUT_MS = 250;

/** Registers an open overlay, and returns the function that unregisters it. */
type RegisterOverlay = () => () => void;

const [OverlayContext, useRegisterOverlay] = createRequiredContext<RegisterOverlay>('Overlay');
export { useRegisterOverlay };

/**
 * Draws a screen's sheets and dialogs above it, and hides the screen from assistive technology
 * meanwhile. Unlike a native modal, an overlay stays with its screen, so a dialog keeps its draft
 * while Unlock is pushed on top.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const [blocksTouches, setBlocksTouches] = useState(false);
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    setBlocksTouches(true);
    return () => setOverlayCount((count) => count - 1);
  }, []);
  const isCovered = overlayCount > 0;

  useEffect(() => {
    if (isCovered || !blocksTouches) return undefined;
    const timeout = setTimeout(() => setBlocksTouches(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isCovered, blocksTouches]);

  return (
    <OverlayContext value={registerOverlay}>
      <View style={styles.fill}>
        <PortalProvider>
          <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.fill}>
            {children}
            {blocksTouches && <View collapsable={false} style={StyleSheet.absoluteFill} />}
          </View>
        </PortalProvider>
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
