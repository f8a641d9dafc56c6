import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { CueSettings } from '@/features/cues';
import { PurchaseSettings } from '@/features/premium';
import { SyncSettings } from '@/features/sync';
import { BackupSettings } from '@/features/transfer';

import { AppearanceSettings } from './AppearanceSettings';
import { SoundSettings } from './SoundSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <SoundSettings />
      <CueSettings />
      <AppearanceSettings />
      <SyncSettings />
      <BackupSettings />
      <PurchaseSettings />
      <Card>
        <ListRow
          icon={Shield}
          title={t('settings.privacy')}
          chevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Info}
          title={t('settings.about.title')}
          chevron
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
