import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

export const WAVEFORM_WIDTH = 52;
/** The narrowest window, divided by the text scale, whose rows fit both a picture and a name. */
const MIN_SCALED_WINDOW_WIDTH = 270;

/** The picture at the start of a row. It is omitted where large text needs its width. */
export function WaveformSlot({ children }: PropsWithChildren): ReactNode {
  const { width } = useWindowDimensions();
  const { fontScale } = useTheme();
  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) return null;
  return (
    <View aria-hidden style={styles.slot}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { alignItems: 'center', width: WAVEFORM_WIDTH } });
