import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/shared/theme/theme';
import type { ColorName } from '@/shared/theme/tokens';

export function Spinner({ color = 'brassText' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
