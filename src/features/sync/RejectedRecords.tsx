import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/Card';
import { Text } from '@/components/Text';
import { type StoredRecord } from '@/shared/library/storedRecord';
import { getRecordKey } from '@/shared/records/recordKey';

const MAX_LISTED_COUNT = 10;

export function RejectedRecords({ records }: { records: readonly StoredRecord[] }): ReactNode {
  const { t } = useTranslation();
  const isAccountFull = records.some(({ rejection }) => rejection === 'accountFull');
  return (
    <CardRow>
      <Text color="danger">{t('sync.rejected', { count: records.length })}</Text>
      {records.slice(0, MAX_LISTED_COUNT).map(({ record }) => (
        <Text key={getRecordKey(record)} variant="bodyStrong">
          {record.name}
        </Text>
      ))}
      <Text variant="caption" color="muted">
        {isAccountFull ? t('sync.accountFull') : t('sync.rejectedHint')}
      </Text>
    </CardRow>
  );
}
