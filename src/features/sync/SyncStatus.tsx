import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { useFormat } from '@/shared/i18n/useFormat';

import { selectIsPending, useSyncState } from './syncStore';

export function SyncStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useDeviceStatus((status) => status.isOnline);
  const failure = useSyncState((state) => state.failure);
  const queuedCount = useSyncState((state) => state.queuedCount);
  const { lastSyncedAtMs, hasSkippedRecords } = useSyncState((state) => state.checkpoint);
  const isUpToDate = !useSyncState(selectIsPending) && lastSyncedAtMs !== null;

  const details = [
    lastSyncedAtMs === null
      ? t('sync.neverSynced')
      : t('sync.lastSynced', { time: formatDateTime(new Date(lastSyncedAtMs)) }),
    queuedCount > 0 && t('sync.queued', { count: queuedCount }),
    !isOnline && t('sync.offline'),
    isOnline && failure && t(`sync.failures.${failure}`),
    hasSkippedRecords && t('sync.needsUpdate'),
  ];

  return (
    <ListRow
      icon={isUpToDate ? CloudCheck : CloudOff}
      title={isUpToDate ? t('sync.upToDate') : t('sync.pending')}
      subtitle={details.filter(Boolean).join('\n')}
    />
  );
}
