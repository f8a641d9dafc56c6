import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/StatusChip';

import { selectHasProblem, selectIsPending, useSyncState } from './syncStore';

/** Longer than an ordinary sync, so that the badge does not flash after every edit. */
const APPEARANCE_DELAY_MS = 800;

function DelayedChip(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasProblem = useSyncState(selectHasProblem);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible && !hasProblem) return null;
  return (
    <StatusChip
      label={t('sync.pending')}
      icon={CloudOff}
      onPress={hasProblem ? () => navigation.navigate('Settings') : undefined}
    />
  );
}

/** Renders nothing unless sync is pending. After a failure it leads to the cause in Settings. */
export function SyncBadge(): ReactNode {
  return useSyncState(selectIsPending) ? <DelayedChip /> : null;
}
