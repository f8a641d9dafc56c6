import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Adjustable } from '@/components/Adjustable';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import { MAX_BPM, MIN_BPM } from '@/shared/music/tempo';

import { createTempoDrag, type GetBpmChange } from './createTempoDrag';

interface TempoDragAreaProps {
  /** Must keep its identity during a drag. */
  getBpmChange: GetBpmChange;
  style: StyleProp<ViewStyle>;
}

/** Sets the tempo by dragging, and by a screen reader's increment and decrement. */
export function TempoDragArea({
  getBpmChange,
  style,
  children,
}: PropsWithChildren<TempoDragAreaProps>): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormat();
  const playback = usePlayback();
  const bpm = usePlaybackState((state) => state.click.bpm);
  const gesture = useMemo(() => createTempoDrag(playback, getBpmChange), [playback, getBpmChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        <Adjustable
          label={t('metronome.dial')}
          value={bpm}
          valueText={t('music.bpmValue', { bpm: formatBpm(bpm) })}
          min={MIN_BPM}
          max={MAX_BPM}
          onStep={(direction) => playback.updateClick({ bpm: bpm + direction })}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </GestureDetector>
  );
}
