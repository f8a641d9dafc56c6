import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clampBpm, MAX_BPM, MIN_BPM } from '@/shared/music/tempo';
import { findTempoMarking, TEMPO_MARKINGS } from '@/shared/music/tempoMarkings';
import { SPACING } from '@/shared/theme/tokens';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

interface TempoMarkingsSheetProps {
  bpm: number;
  onSelect: (bpm: number) => void;
  onClose: () => void;
}

export function TempoMarkingsSheet({ bpm, onSelect, onClose }: TempoMarkingsSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectTempo(selectedBpm: number): void {
    onSelect(clampBpm(selectedBpm));
    onClose();
  }

  return (
    <Sheet title={t('music.markings')} onClose={onClose}>
      <View style={styles.buttons}>
        <Button
          label={t('music.halfTempo')}
          disabled={bpm / 2 < MIN_BPM}
          onPress={() => selectTempo(bpm / 2)}
          style={styles.button}
        />
        <Button
          label={t('music.doubleTempo')}
          disabled={bpm * 2 > MAX_BPM}
          onPress={() => selectTempo(bpm * 2)}
          style={styles.button}
        />
      </View>
      <SegmentedControl<number>
        label={t('music.markings')}
        columnCount={2}
        value={findTempoMarking(bpm).typicalBpm}
        onChange={selectTempo}
        options={TEMPO_MARKINGS.map(({ name, typicalBpm }) => ({
          value: typicalBpm,
          label: `${name} ${t('music.bpmValue', { bpm: typicalBpm })}`,
          renderContent: (color) => (
            <View style={styles.marking}>
              <Text variant="marking" size={20} color={color}>
                {name}
              </Text>
              <Text variant="caption" color={color} maxScale={1.5}>
                {t('music.bpmValue', { bpm: typicalBpm })}
              </Text>
            </View>
          ),
        }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  marking: { width: 128, alignItems: 'center', paddingVertical: SPACING.xs },
});
