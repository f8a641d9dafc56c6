import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { MAX_SWING, MIN_SWING, SUBDIVISIONS, type Subdivision } from '@/shared/music/clickSettings';
import { CLICKS_PER_BEAT, supportsSwing } from '@/shared/music/meter';
import { SPACING } from '@/shared/theme/tokens';

import { Section } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { SubdivisionIcon } from './NoteIcons';
import { TimeSignatureFields, type ClickFormProps } from './TimeSignatureFields';

const MARK_TEXT = { variant: 'caption', color: 'muted', maxScale: 1.2 } as const;

/** Edits the signature, tempo unit, grouping, subdivision and swing. */
export function TimeFeelForm({ click, onChange }: ClickFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const hasSwing = supportsSwing(click.subdivision);

  function describeSubdivision(subdivision: Subdivision): string {
    return t('music.subdivisionDetail', {
      name: t(`music.subdivisions.${subdivision}`),
      count: CLICKS_PER_BEAT[subdivision],
    });
  }

  return (
    <View style={styles.form}>
      <TimeSignatureFields click={click} onChange={onChange} />
      <Section title={`${t('music.subdivision')} · ${describeSubdivision(click.subdivision)}`}>
        <SegmentedControl
          label={t('music.subdivision')}
          options={SUBDIVISIONS.map((value) => ({
            value,
            label: describeSubdivision(value),
            renderContent: (color) => <SubdivisionIcon subdivision={value} color={color} />,
          }))}
          value={click.subdivision}
          onChange={(subdivision) => onChange({ subdivision })}
        />
      </Section>
      <View>
        <Slider
          label={t('music.swing')}
          labelVariant="label"
          value={click.swing}
          valueText={formatPercent(click.swing)}
          min={MIN_SWING}
          max={MAX_SWING}
          disabled={!hasSwing}
          onChange={(swing) => onChange({ swing })}
        />
        {hasSwing ? (
          <View style={styles.marks}>
            <Text {...MARK_TEXT} style={styles.straightMark}>
              {t('music.swingMarks.straight')}
            </Text>
            <Text {...MARK_TEXT}>{t('music.swingMarks.triplet')}</Text>
            <Text {...MARK_TEXT} align="right" style={styles.dottedMark}>
              {t('music.swingMarks.dotted')}
            </Text>
          </View>
        ) : (
          <Text variant="caption" color="muted">
            {t('music.swingUnavailable')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg },
  marks: { flexDirection: 'row', gap: SPACING.sm },
  straightMark: { flex: 1 },
  // Centres the triplet mark near 67%, two thirds along the track.
  dottedMark: { minWidth: '26%' },
});
