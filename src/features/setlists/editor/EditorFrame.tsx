import Trash from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/components/music/PlayButton';
import { Screen } from '@/components/Screen';
import { useWindowLayout } from '@/components/useWindowLayout';
import { SPACING } from '@/shared/theme/tokens';

import type { DraftAudition } from './useAudition';

interface EditorFrameProps {
  title: string;
  /** Stays in view, since its cause may be scrolled away. */
  error: string | undefined;
  audition: DraftAudition;
  isSaveLocked: boolean;
  isSaving: boolean;
  onSave: () => void;
  onDelete: (() => void) | undefined;
}

/** The editor's header and buttons. In landscape a footer would leave no room above the keyboard. */
export function EditorFrame({
  title,
  error,
  audition: { isPlaying, toggleAudition },
  isSaveLocked,
  isSaving,
  onSave,
  onDelete,
  children,
}: PropsWithChildren<EditorFrameProps>): ReactNode {
  const { t } = useTranslation();
  const { isShort, hasTwoPanes } = useWindowLayout();
  const hasButtonsInHeader = isShort && hasTwoPanes;

  const buttons = (
    <View style={styles.buttons}>
      <PlayButton
        isPlaying={isPlaying}
        label={isPlaying ? t('common.stop') : t('songs.editor.play')}
        variant="secondary"
        size="regular"
        onPress={toggleAudition}
        style={[styles.button, !hasButtonsInHeader && styles.playInFooter]}
      />
      <Button
        label={t('common.save')}
        variant="primary"
        locked={isSaveLocked}
        busy={isSaving}
        onPress={onSave}
        style={[styles.button, !hasButtonsInHeader && styles.saveInFooter]}
      />
    </View>
  );

  const actions = (
    <>
      {onDelete && (
        <IconButton
          icon={Trash}
          color="danger"
          label={t('songs.editor.delete')}
          onPress={onDelete}
        />
      )}
      {hasButtonsInHeader && buttons}
    </>
  );

  const footer = (error !== undefined || !hasButtonsInHeader) && (
    <>
      <FieldError message={error} />
      {!hasButtonsInHeader && buttons}
    </>
  );

  return (
    <Screen title={title} actions={actions} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { minWidth: 112 },
  // In the header, Yoga would widen the row of growing buttons until it displaced the title.
  playInFooter: { flexGrow: 1 },
  saveInFooter: { flexGrow: 6 },
});
