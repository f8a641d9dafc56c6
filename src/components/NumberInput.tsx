import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/shared/theme/theme';

/** A number pad input whose text is selected on focus, and which blurs when the keyboard hides. */
export function NumberInput({ autoFocus = false, ...inputProps }: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    // On iOS, `selectTextOnFocus` applies to `focus()` but not to the `autoFocus` prop.
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus]);

  useEffect(() => {
    // Android's back button hides the keyboard without a blur.
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  return (
    <TextInput
      ref={inputRef}
      inputMode="decimal"
      enterKeyHint="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      selectTextOnFocus
      disableFullscreenUI
      allowFontScaling={false}
      selectionColor={colors.brass}
      {...inputProps}
    />
  );
}
