import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import type { TempoUnit } from '@/shared/music/clickSettings';
import { parseNumberEntry } from '@/shared/music/parseNumberEntry';
import { MAX_BPM, MIN_BPM } from '@/shared/music/tempo';
import { findTempoMarking } from '@/shared/music/tempoMarkings';
import { SPACING } from '@/shared/theme/tokens';

import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStationaryPress } from '../useStationaryPress';
import { BpmText } from './BpmText';
import { TempoUnitIcon } from './NoteIcons';
import { TempoField } from './TempoField';
import { TempoMarkingsSheet } from './TempoMarkingsSheet';

const BPM_RULES = { min: MIN_BPM, max: MAX_BPM, fractionDigits: 1 } as const;

interface TempoReadoutProps {
  bpm: number;
  tempoUnit: TempoUnit;
  fontSize: number;
  /** Reports every keystroke, for a form whose Save can be pressed while the field has focus. */
  commitsWhileTyping?: boolean;
  onChange: (bpm: number) => void;
}

/** The tempo with its Italian marking. The number opens a text field, the marking a list. */
export function TempoReadout({
  bpm,
  tempoUnit,
  fontSize,
  commitsWhileTyping = false,
  onChange,
}: TempoReadoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [bpmBeforeEdit, setBpmBeforeEdit] = useState<number | null>(null);
  const [correctedBpm, setCorrectedBpm] = useState<number | null>(null);
  const [showsMarkings, setShowsMarkings] = useState(false);
  const markingPress = useStationaryPress(() => setShowsMarkings(true));
  const numberPress = useStationaryPress(() => setBpmBeforeEdit(bpm));
  const markingName = findTempoMarking(bpm).name;

  // The range hint lasts until the tempo next changes.
  if (correctedBpm !== null && correctedBpm !== bpm) setCorrectedBpm(null);

  function applyPartialText(text: string): void {
    onChange(parseNumberEntry(text, BPM_RULES, bpmBeforeEdit ?? bpm).value);
  }

  function commitText(text: string): void {
    const { value, isValid } = parseNumberEntry(text, BPM_RULES, bpmBeforeEdit ?? bpm);
    // An unchanged field must not overwrite a tempo that the trainer has moved meanwhile.
    if (value !== bpmBeforeEdit) onChange(value);
    setCorrectedBpm(isValid ? null : value);
  }

  return (
    <View style={styles.readout}>
      <Touchable
        aria-label={t('music.openMarkings', { marking: markingName })}
        {...markingPress}
        style={styles.marking}
      >
        <Text variant="marking" color="brassText" size={Math.max(16, fontSize * 0.28)}>
          {markingName}
        </Text>
      </Touchable>
      {bpmBeforeEdit === null ? (
        <Touchable
          aria-label={t('music.editTempo', { bpm: formatNumber(bpm, 1) })}
          {...numberPress}
        >
          <BpmText bpm={bpm} size={fontSize} />
        </Touchable>
      ) : (
        <TempoField
          initialBpm={bpmBeforeEdit}
          fontSize={fontSize}
          onChangeText={commitsWhileTyping ? applyPartialText : undefined}
          onBlur={() => setBpmBeforeEdit(null)}
          onCommit={commitText}
        />
      )}
      <View style={styles.unit}>
        {correctedBpm === null ? (
          <>
            <View accessible role="img" aria-label={t(`music.tempoUnits.${tempoUnit}`)}>
              <TempoUnitIcon tempoUnit={tempoUnit} color="muted" size={16} />
            </View>
            <Text variant="label" color="muted" maxScale={1.3}>
              {t('music.bpm')}
            </Text>
          </>
        ) : (
          <FieldError message={t('common.range', { min: MIN_BPM, max: MAX_BPM })} />
        )}
      </View>
      {showsMarkings && (
        <TempoMarkingsSheet bpm={bpm} onSelect={onChange} onClose={() => setShowsMarkings(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
  marking: { justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  unit: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
