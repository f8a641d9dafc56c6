import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/shared/store/createRequiredContext';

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
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);
  const isCovered = overlayCount > 0;

  return (
    <OverlayContext value={registerOverlay}>
      <View style={styles.fill}>
        <PortalProvider>
          <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </PortalProvider>
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
