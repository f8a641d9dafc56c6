import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { TransportBar } from '@/features/metronome';
import { usePlaybackState } from '@/features/playback';
import { useServices } from '@/shared/services/appServices';

import { CrashScreen } from './CrashScreen';
import type { RootStackParamList } from './routes';

type RouteName = keyof RootStackParamList;

const ROUTES_WITH_OWN_STOP: RouteName[] = ['Metronome', 'Stage', 'Practice'];

/** Gives every screen its error boundary, keyboard and safe-area insets, overlays and transport. */
export function ScreenFrame({
  routeName,
  children,
}: PropsWithChildren<{ routeName: RouteName }>): ReactNode {
  const { diagnostics } = useServices();
  const hasOwnStop = usePlaybackState(({ trainer }) =>
    routeName === 'Trainer' ? trainer !== null : ROUTES_WITH_OWN_STOP.includes(routeName),
  );
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => diagnostics.reportError(error)}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
        <OverlayHost>
          <SafeAreaView style={styles.fill}>
            {children}
            {!hasOwnStop && <TransportBar />}
          </SafeAreaView>
        </OverlayHost>
      </KeyboardAvoidingView>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
