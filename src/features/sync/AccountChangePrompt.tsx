import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CardRow } from '@/components/Card';
import { Text } from '@/components/Text';
import { useSettings } from '@/shared/settings/settingsStore';

import { useSync, useSyncState } from './syncStore';

export function AccountChangePrompt(): ReactNode {
  const { t } = useTranslation();
  const { mergeWithNewAccount } = useSync();
  const { updateSettings } = useSettings();
  const isSyncing = useSyncState((state) => state.isSyncing);
  return (
    <CardRow>
      <Text>{t('sync.mergeQuestion')}</Text>
      <Button
        label={t('sync.merge')}
        variant="primary"
        busy={isSyncing}
        onPress={() => void mergeWithNewAccount()}
      />
      <Button label={t('sync.turnOff')} onPress={() => updateSettings({ syncEnabled: false })} />
    </CardRow>
  );
}
