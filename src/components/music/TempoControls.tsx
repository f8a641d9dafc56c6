import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TempoUnit } from '@/shared/music/clickSettings';
import { SPACING } from '@/shared/theme/tokens';

import { Card } from '../Card';
import { TapButton } from './TapButton';
import { TempoReadout } from './TempoReadout';
import { TempoStepButton } from './TempoStepButton';

interface TempoControlsProps {
  bpm: number;
  tempoUnit: TempoUnit;
  onChange: (bpm: number) => void;
}

/** The metronome's tempo controls as a card for a form. */
export function TempoControls({ bpm, tempoUnit, onChange }: TempoControlsProps): ReactNode {
  return (
    <Card padded style={styles.card}>
      <View style={styles.row}>
        <TempoStepButton direction={-1} bpm={bpm} size={48} onChange={onChange} />
        <View style={styles.readout}>
          <TempoReadout
            bpm={bpm}
            tempoUnit={tempoUnit}
            fontSize={56}
            commitsWhileTyping
            onChange={onChange}
          />
        </View>
        <TempoStepButton direction={1} bpm={bpm} size={48} onChange={onChange} />
      </View>
      <TapButton onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xl },
  // The marking's tall target would otherwise push the number below the buttons' centre.
  readout: { flex: 1, marginTop: -SPACING.xl },
});
