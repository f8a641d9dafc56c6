import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNameError, MAX_NAME_LENGTH } from '@/shared/records/fieldSchemas';

import { TextField, type TextFieldProps } from './TextField';

interface NameFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** The name of a setlist, song or kit, in a form that validates it with `nameSchema.trim()`. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: NameFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const nameError = fieldState.invalid ? findNameError(value) : null;
  return (
    <TextField
      ref={ref}
      label={t('common.name')}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={nameError ? t(`common.nameErrors.${nameError}`, { max: MAX_NAME_LENGTH }) : undefined}
      autoCorrect={false}
      enterKeyHint="done"
      {...textFieldProps}
    />
  );
}
