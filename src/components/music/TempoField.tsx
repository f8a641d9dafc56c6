import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { createThemedStyles } from '@/shared/theme/theme';

import { NumberInput } from '../NumberInput';
import { useTextStyle } from '../Text';

interface TempoFieldProps {
  initialBpm: number;
  fontSize: number;
  onChangeText?: (text: string) => void;
  onBlur: () => void;
  /** Called as the field unmounts, so that a rotation keeps the text too. */
  onCommit: (text: string) => void;
}

/** The text input that replaces the tempo readout while it is edited. */
export function TempoField({
  initialBpm,
  fontSize,
  onChangeText,
  onBlur,
  onCommit,
}: TempoFieldProps): ReactNode {
  const { t } = useTranslation();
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
  const commitText = useEffectEvent(() => onCommit(text));
  useLayoutEffect(() => () => commitText(), []);

  return (
    <NumberInput
      aria-label={t('music.tempo')}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText?.(newText);
      }}
      onBlur={onBlur}
      autoFocus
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
