import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { Button } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows the lock badge on the confirm button. */
  locked?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question or a short form, open for as long as it is mounted. The buttons stay in view. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  locked,
  busy,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // People tap outside a form to hide the keyboard, which must not discard what they typed.
  const onBackdropPress = children ? () => Keyboard.dismiss() : onCancel;
  return (
    <Overlay label={title} onDismiss={onCancel} onBackdropPress={onBackdropPress}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onCancel()}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              locked={locked}
              busy={busy}
              onPress={() => onConfirm()}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.edge },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.edge,
    paddingBottom: SPACING.edge,
  },
  button: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
}));
