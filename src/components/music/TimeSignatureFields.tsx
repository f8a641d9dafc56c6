import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findGrouping, getGroupingAccents, listGroupings } from '@/shared/music/accents';
import {
  BEAT_UNITS,
  MAX_BEATS_PER_BAR,
  MIN_BEATS_PER_BAR,
  type ClickSettings,
  type TimeSignature,
} from '@/shared/music/clickSettings';
import { changeTimeSignature, formatTimeSignature, listTempoUnits } from '@/shared/music/meter';
import { SPACING } from '@/shared/theme/tokens';

import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { TempoUnitIcon } from './NoteIcons';

const COMMON_SIGNATURES: TimeSignature[] = [
  { beatsPerBar: 2, beatUnit: 4 },
  { beatsPerBar: 3, beatUnit: 4 },
  { beatsPerBar: 4, beatUnit: 4 },
  { beatsPerBar: 5, beatUnit: 4 },
  { beatsPerBar: 6, beatUnit: 8 },
  { beatsPerBar: 7, beatUnit: 8 },
  { beatsPerBar: 9, beatUnit: 8 },
  { beatsPerBar: 12, beatUnit: 8 },
];

export interface ClickFormProps {
  click: ClickSettings;
  onChange: (changes: Partial<ClickSettings>) => void;
}

export function TimeSignatureFields({ click, onChange }: ClickFormProps): ReactNode {
  const { t } = useTranslation();
  const { beatsPerBar, beatUnit } = click;
  const tempoUnits = listTempoUnits(click);
  const groupings = listGroupings(beatsPerBar);

  function selectSignature(signature: TimeSignature): void {
    onChange(changeTimeSignature(click, signature));
  }

  return (
    <>
      <Section title={t('music.timeSignature')}>
        <SegmentedControl
          label={t('music.timeSignature')}
          columnCount={4}
          options={COMMON_SIGNATURES.map((value) => ({ value, label: formatTimeSignature(value) }))}
          value={COMMON_SIGNATURES.find(
            (signature) => signature.beatsPerBar === beatsPerBar && signature.beatUnit === beatUnit,
          )}
          onChange={selectSignature}
        />
      </Section>
      <Stepper
        label={t('music.beatsPerBar')}
        value={beatsPerBar}
        min={MIN_BEATS_PER_BAR}
        max={MAX_BEATS_PER_BAR}
        editable={false}
        onChange={(value) => selectSignature({ beatsPerBar: value, beatUnit })}
      />
      <View style={styles.beatUnitRow}>
        <Text variant="bodyStrong" style={styles.beatUnitLabel}>
          {t('music.beatUnit')}
        </Text>
        <View style={styles.beatUnitOptions}>
          <SegmentedControl
            label={t('music.beatUnit')}
            options={BEAT_UNITS.map((value) => ({ value, label: String(value) }))}
            value={beatUnit}
            onChange={(value) => selectSignature({ beatsPerBar, beatUnit: value })}
          />
        </View>
      </View>
      {tempoUnits.length > 1 && (
        <Section title={`${t('music.tempoUnit')} · ${t(`music.tempoUnits.${click.tempoUnit}`)}`}>
          <SegmentedControl
            label={t('music.tempoUnit')}
            options={tempoUnits.map((value) => ({
              value,
              label: t(`music.tempoUnits.${value}`),
              renderContent: (color) => <TempoUnitIcon tempoUnit={value} color={color} size={26} />,
            }))}
            value={click.tempoUnit}
            onChange={(tempoUnit) => onChange({ tempoUnit })}
          />
        </Section>
      )}
      <Section title={t('music.grouping')}>
        <SegmentedControl
          label={t('music.grouping')}
          options={groupings.map((value) => ({ value, label: value }))}
          value={findGrouping(click.accents)}
          onChange={(grouping) => onChange({ accents: getGroupingAccents(grouping) })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  beatUnitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  beatUnitLabel: { flexGrow: 1, maxWidth: '100%' },
  beatUnitOptions: { width: 200 },
});
