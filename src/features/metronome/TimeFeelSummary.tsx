import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import { MIN_SWING, type ClickSettings } from '@/shared/music/clickSettings';
import { formatTimeSignature, supportsSwing } from '@/shared/music/meter';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { TimeFeelSheet } from './TimeFeelSheet';
import { useSoundingClick } from './useSoundingClick';

type Summary = Record<'signature' | 'subdivision' | 'swing', string>;

/** Shows the signature, subdivision and swing, and opens the sheet that edits them. */
export function TimeFeelSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { isShort } = useWindowLayout();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function summarizeClick(click: ClickSettings): Summary {
    return {
      signature: formatTimeSignature(click),
      subdivision: t(`music.subdivisions.${click.subdivision}`),
      swing: formatPercent(supportsSwing(click.subdivision) ? click.swing : MIN_SWING),
    };
  }
  const selected = usePlaybackState(useShallow((state) => summarizeClick(state.click)));
  const sounding = useSoundingClick(useShallow(summarizeClick));

  return (
    <>
      <Touchable
        aria-label={t('metronome.openTimeFeel', selected)}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.summary, isShort && styles.shortSummary]}
      >
        <SummaryCell
          label={t('metronome.time')}
          value={selected.signature}
          soundingValue={sounding.signature}
        />
        <SummaryCell
          label={t('music.subdivision')}
          value={selected.subdivision}
          soundingValue={sounding.subdivision}
          style={styles.middleCell}
        />
        <SummaryCell
          label={t('music.swing')}
          value={selected.swing}
          soundingValue={sounding.swing}
        />
      </Touchable>
      {isSheetOpen && <TimeFeelSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface SummaryCellProps {
  label: string;
  value: string;
  /** Differs from `value` while the change waits for the bar line. */
  soundingValue: string;
  style?: ViewStyle;
}

function SummaryCell({ label, value, soundingValue, style }: SummaryCellProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const styles = useStyles();
  const isPending = value !== soundingValue;
  return (
    <View style={[styles.cell, style]}>
      <Text
        variant={isShort ? 'bodyStrong' : 'subheading'}
        color={isPending ? 'brassText' : 'text'}
        align="center"
        maxScale={1.2}
        tabular
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color={isPending ? 'brassText' : 'muted'}
        numberOfLines={1}
        align="center"
        maxScale={1.2}
      >
        {isPending ? t('metronome.nextBar') : label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    paddingVertical: 9,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  shortSummary: { paddingVertical: 5 },
  cell: { flexGrow: 1, flexBasis: '26%', justifyContent: 'center', paddingHorizontal: SPACING.xs },
  middleCell: {
    flexBasis: 'auto',
    flexShrink: 1,
    minWidth: '30%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
}));
