import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Drum from 'lucide-react-native/icons/drum';
import ListMusic from 'lucide-react-native/icons/list-music';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { LockBadge } from '@/components/LockBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import { SPACING } from '@/shared/theme/tokens';

export function NavigationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();

  async function openTrainer(): Promise<void> {
    if (await requestUnlock('trainer')) navigation.navigate('Trainer');
  }

  return (
    <View style={styles.row}>
      <NavigationItem
        icon={ListMusic}
        label={t('metronome.tabs.setlists')}
        onPress={() => navigation.navigate('Setlists')}
      />
      <NavigationItem
        icon={TrendingUp}
        label={t('metronome.tabs.trainer')}
        locked={!isPremium}
        onPress={openTrainer}
      />
      <NavigationItem
        icon={Timer}
        label={t('metronome.tabs.practice')}
        onPress={() => navigation.navigate('Practice')}
      />
      <NavigationItem
        icon={Drum}
        label={t('metronome.tabs.kits')}
        onPress={() => navigation.navigate('Kits')}
      />
    </View>
  );
}

interface NavigationItemProps {
  icon: LucideIcon;
  label: string;
  locked?: boolean;
  onPress: () => void;
}

function NavigationItem({ icon, label, locked = false, onPress }: NavigationItemProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Icon icon={icon} color="muted" />
      <Text variant="label" size={12} color="muted" align="center" maxScale={1.2}>
        {label}
      </Text>
      {locked && (
        <View style={styles.badge}>
          <LockBadge />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  item: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: 6 },
});
