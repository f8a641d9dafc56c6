import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { createThemedStyles, useTheme } from '@/shared/theme/theme';

import { useTextStyle } from '../Text';

interface TempoFieldProps {
  initialBpm: number;
  fontSize: number;
  onChangeText?: (text: string) => void;
  /** Called when the field loses focus, which submitting also causes. */
  onFinish: (text: string) => void;
}

/** The text input that replaces the tempo readout while it is edited. */
export function TempoField({
  initialBpm,
  fontSize,
  onChangeText,
  onFinish,
}: TempoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBpm } = useFormat();
  const styles = useStyles();
  const { lineHeight: readoutHeight } = useTextStyle({ variant: 'display', size: fontSize });
  const textStyle = useTextStyle({
    variant: 'display',
    size: fontSize * 0.75,
    align: 'center',
    tabular: true,
  });
  const [text, setText] = useState(formatBpm(initialBpm));

  return (
    <TextInput
      aria-label={t('music.tempo')}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText?.(newText);
      }}
      onBlur={() => onFinish(text)}
      inputMode="decimal"
      enterKeyHint="done"
      autoFocus
      selectTextOnFocus
      disableFullscreenUI
      allowFontScaling={false}
      selectionColor={colors.brass}
      style={[textStyle, styles.input, { width: fontSize * 2.4, height: readoutHeight }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    padding: 0,
    borderBottomWidth: 2,
    borderBottomColor: colors.brassText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
