import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { FieldError } from './FieldError';
import { Text, useTextStyle } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only, for a search field with a placeholder. */
  labelHidden?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelHidden = false,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const textStyle = useTextStyle({ variant: 'body' });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        allowFontScaling={false}
        disableFullscreenUI
        placeholderTextColor={colors.muted}
        selectionColor={colors.brass}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          textStyle,
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.sm,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.brassText },
  invalid: { borderColor: colors.danger },
}));
