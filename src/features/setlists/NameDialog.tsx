import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/NameField';
import { Dialog } from '@/components/overlays/Dialog';
import { useNameForm } from '@/components/useNameForm';

interface NameDialogProps {
  title: string;
  message?: string;
  initialName?: string;
  locked?: boolean;
  /** Keeps the typed name while another overlay takes the dialog's place. */
  hidden?: boolean;
  /** Receives the trimmed name. The dialog keeps its text until the caller unmounts it. */
  onSave: (name: string) => Promise<void>;
  onCancel: () => void;
}

export function NameDialog({
  initialName = '',
  hidden = false,
  onSave,
  children,
  ...dialogProps
}: PropsWithChildren<NameDialogProps>): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useNameForm(initialName);
  const submitForm = (): void => void handleSubmit(({ name }) => onSave(name))();

  if (hidden) return null;
  return (
    <Dialog
      confirmLabel={t('common.save')}
      busy={formState.isSubmitting}
      onConfirm={submitForm}
      {...dialogProps}
    >
      <NameField control={control} name="name" autoFocus onSubmitEditing={submitForm} />
      {children}
    </Dialog>
  );
}
