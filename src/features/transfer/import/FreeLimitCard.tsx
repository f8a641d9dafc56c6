import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useRequestUnlock } from '@/features/premium';

export function FreeLimitCard({ freeSlotCount }: { freeSlotCount: number }): ReactNode {
  const { t } = useTranslation();
  const requestUnlock = useRequestUnlock();
  return (
    <Card padded>
      <Text>
        {freeSlotCount > 0
          ? t('transfer.preview.freeSlots', { count: freeSlotCount })
          : t('transfer.preview.noFreeSlots')}
      </Text>
      <Button label={t('transfer.preview.unlock')} locked onPress={() => requestUnlock('songs')} />
    </Card>
  );
}
