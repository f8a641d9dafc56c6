import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Cloud from 'lucide-react-native/icons/cloud';
import Drum from 'lucide-react-native/icons/drum';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/shared/theme/tokens';

import type { UnlockReason } from './unlockReason';

interface Benefit {
  id: 'library' | 'trainer' | 'kits' | 'haptics' | 'flash' | 'sync' | 'ads';
  icon: LucideIcon;
  reasons: UnlockReason[];
}

const BENEFITS: Benefit[] = [
  { id: 'library', icon: InfinityIcon, reasons: ['setlists', 'songs'] },
  { id: 'trainer', icon: TrendingUp, reasons: ['trainer'] },
  { id: 'kits', icon: Drum, reasons: ['kits', 'mixAndMatch'] },
  { id: 'haptics', icon: Vibrate, reasons: ['haptics'] },
  { id: 'flash', icon: Zap, reasons: ['flash'] },
  { id: 'sync', icon: Cloud, reasons: ['sync'] },
  { id: 'ads', icon: Ban, reasons: [] },
];

/** Lists the premium features, and highlights the one that `reason` belongs to. */
export function BenefitList({ reason }: { reason: UnlockReason | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card padded>
      <View role="list" style={styles.list}>
        {BENEFITS.map(({ id, icon, reasons }) => {
          const isHighlighted = reason !== undefined && reasons.includes(reason);
          return (
            <View key={id} role="listitem" style={styles.row}>
              <Icon icon={icon} color="brassText" size={20} />
              <Text
                variant={isHighlighted ? 'bodyStrong' : 'body'}
                color={isHighlighted ? 'brassText' : 'text'}
                style={styles.label}
              >
                {t(`premium.benefits.${id}`)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.edge },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
