import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useRequestUnlock } from '@/features/premium';

export function FreeLimitCard({
  remainingFreeSongCount,
}: {
  remainingFreeSongCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const requestUnlock = useRequestUnlock();
  return (
    <Card>
      <ListRow
        title={t('transfer.preview.unlock')}
        subtitle={
          remainingFreeSongCount > 0
            ? t('transfer.preview.freeSlots', { count: remainingFreeSongCount })
            : t('transfer.preview.noFreeSlots')
        }
        locked
        chevron
        onPress={() => requestUnlock('songs')}
      />
    </Card>
  );
}
