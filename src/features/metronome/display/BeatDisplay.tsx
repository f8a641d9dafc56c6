import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BeatPulse } from '@/components/music/BeatLight';
import { useMeasuredSize } from '@/components/useMeasuredSize';
import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useSettingsState } from '@/shared/settings/settingsStore';

import { CircleDisplay } from './CircleDisplay';
import { PendulumDisplay } from './PendulumDisplay';

const MIN_DISPLAY_HEIGHT = 160;

/** Fills the free space with the circle or the pendulum, and the tempo controls. */
export function BeatDisplay({ pulse }: { pulse: BeatPulse }): ReactNode {
  const visual = useSettingsState((settings) => settings.visual);
  const prefersReducedMotion = useDeviceStatus((status) => status.prefersReducedMotion);
  const { size, onLayout } = useMeasuredSize();
  const showsPendulum = visual === 'pendulum' && !prefersReducedMotion;

  return (
    <View onLayout={onLayout} style={styles.area}>
      {size && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          {showsPendulum ? (
            <PendulumDisplay area={size} />
          ) : (
            <CircleDisplay area={size} pulse={pulse} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DISPLAY_HEIGHT },
  content: { alignItems: 'center', justifyContent: 'center' },
});
