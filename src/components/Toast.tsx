import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotices, useNoticeState } from '@/shared/notices/noticeStore';
import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS, SPACING } from '@/shared/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

/** Shows the current notice over the header, clear of Stop and the keyboard. Only its action takes touches. */
export function Toast(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dismissNotice } = useNotices();
  const notice = useNoticeState((state) => state.notice);
  const message = notice ? t(notice.messageKey, notice.values ?? {}) : undefined;
  useAnnouncement(message);

  useEffect(() => {
    if (!notice) return undefined;
    const durationMs = notice.action || notice.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(dismissNotice, durationMs);
    return () => clearTimeout(timeout);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  const { action, isError } = notice;
  return (
    <View style={[styles.layer, { top: insets.top + SPACING.xs }]}>
      <View role="alert" style={styles.toast}>
        <View style={styles.content}>
          {isError && <Icon icon={CircleAlert} color="background" size={20} />}
          <Text color="background" maxScale={1.5} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissNotice();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="onBrass" maxScale={1.2}>
              {t(action.labelKey)}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    position: 'absolute',
    left: SPACING.edge,
    right: SPACING.edge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    padding: 2,
    borderRadius: RADIUS.sm + 2,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.brass,
  },
}));
