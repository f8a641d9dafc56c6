import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { roundAndClampNumber, parseNumberEntry } from '@/shared/music/parseNumberEntry';
import { createThemedStyles } from '@/shared/theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '@/shared/theme/tokens';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { NumberInput } from './NumberInput';
import { Text, useTextStyle } from './Text';

const VALUE_TEXT = {
  variant: 'subheading',
  align: 'center',
  tabular: true,
  maxScale: 1.3,
} as const;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  fractionDigits?: 0 | 1;
  /** Set to false where a keyboard would be in the way, as in a sheet. */
  editable?: boolean;
  /** A message from the form. The stepper reports its own range. */
  error?: string;
  /** By default every keystroke is reported, so that Save never misses an edit. */
  commitsWhileTyping?: boolean;
  /** Receives only valid values. */
  onChange: (value: number) => void;
}

interface Draft {
  text: string;
  initialValue: number;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  fractionDigits = 0,
  editable = true,
  commitsWhileTyping = true,
  error,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const valueStyle = useTextStyle(VALUE_TEXT);
  const [draft, setDraft] = useState<Draft | null>(null);
  const [showsRange, setShowsRange] = useState(false);
  const rules = { min, max, fractionDigits };
  const valueText = formatNumber(value, fractionDigits);

  function stepValue(delta: number): void {
    setDraft(null);
    setShowsRange(false);
    onChange(roundAndClampNumber(value + delta, rules));
  }

  function updateDraft(text: string): void {
    const initialValue = draft?.initialValue ?? value;
    const entry = parseNumberEntry(text, rules, initialValue);
    setDraft({ text, initialValue });
    // A value below the range may still be incomplete, so it is reported on blur.
    setShowsRange(!entry.isValid && entry.value === max);
    if (commitsWhileTyping && entry.value !== value) onChange(entry.value);
  }

  function finishDraft(): void {
    if (!draft) return;
    const entry = parseNumberEntry(draft.text, rules, draft.initialValue);
    setDraft(null);
    setShowsRange(!entry.isValid);
    if (entry.value !== value) onChange(entry.value);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            variant="raised"
            iconSize={18}
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => stepValue(-step)}
          />
          {editable ? (
            <NumberInput
              aria-label={label}
              aria-invalid={showsRange || error !== undefined}
              value={draft?.text ?? valueText}
              onChangeText={updateDraft}
              onBlur={finishDraft}
              inputMode={fractionDigits === 0 ? 'numeric' : 'decimal'}
              style={[valueStyle, styles.value, styles.input]}
            />
          ) : (
            <Text {...VALUE_TEXT} aria-live="polite" style={styles.value}>
              {valueText}
            </Text>
          )}
          <IconButton
            icon={Plus}
            variant="raised"
            iconSize={18}
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => stepValue(step)}
          />
        </View>
      </View>
      <FieldError message={showsRange ? t('common.range', { min, max }) : error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  // With `flexShrink`, Yoga would squeeze the label instead of wrapping the row.
  label: { flexGrow: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  value: { width: 72 },
  input: {
    height: MIN_TARGET_SIZE,
    padding: 0,
    borderRadius: SPACING.sm,
    outlineColor: colors.brassText,
  },
}));
