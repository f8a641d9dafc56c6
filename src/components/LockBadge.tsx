import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme/theme';
import { RADIUS } from '@/shared/theme/tokens';

import { Icon } from './Icon';

/** Marks a premium control on the free tier. */
export function LockBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('common.locked')} style={styles.badge}>
      <Icon icon={Lock} color="onBrass" size={11} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.brass,
  },
}));
