import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import { useSettings } from '@/shared/settings/settingsStore';

import { AccountChangePrompt } from './AccountChangePrompt';
import { DeleteCloudDataRow } from './DeleteCloudDataRow';
import { RejectedRecords } from './RejectedRecords';
import { SyncStatus } from './SyncStatus';
import { useSync, useSyncState } from './syncStore';

export function SyncSettings(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();
  const { updateSettings } = useSettings();
  const { syncNow } = useSync();
  const { isAvailable, isActive, isSyncing, failure, rejectedRecords, checkpoint } = useSyncState(
    (state) => state,
  );
  const hasAccountChanged = failure === 'accountChanged';

  async function setSyncEnabled(syncEnabled: boolean): Promise<void> {
    if (await requestUnlock('sync')) updateSettings({ syncEnabled });
  }

  return (
    <Section title={t('sync.title')}>
      <Card>
        <SwitchRow
          title={t('sync.toggle')}
          subtitle={isAvailable ? t('sync.description') : t('sync.unavailable')}
          disabled={!isAvailable}
          locked={isAvailable && !isPremium}
          value={isActive}
          onChange={(syncEnabled) => void setSyncEnabled(syncEnabled)}
        />
        {isActive && <SyncStatus />}
        {hasAccountChanged && <AccountChangePrompt />}
        {isActive && rejectedRecords.length > 0 && <RejectedRecords records={rejectedRecords} />}
        {isActive && !hasAccountChanged && (
          <ListRow
            icon={RefreshCw}
            title={t('sync.syncNow')}
            aria-label={t('sync.syncNow')}
            aria-busy={isSyncing}
            trailing={isSyncing && <Spinner />}
            onPress={() => void syncNow()}
          />
        )}
        {isAvailable && checkpoint.accountId !== null && !hasAccountChanged && (
          <DeleteCloudDataRow accountId={checkpoint.accountId} />
        )}
      </Card>
    </Section>
  );
}
