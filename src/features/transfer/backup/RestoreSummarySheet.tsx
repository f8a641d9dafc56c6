import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { getRecordKey } from '@/shared/records/recordKey';
import { RECORD_KINDS } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import type { RestorePlan } from './planRestore';

const MAX_LISTED_COUNT = 10;

export interface RestoreSummary extends RestorePlan {
  invalidCount: number;
}

interface RestoreSummarySheetProps {
  summary: RestoreSummary;
  /** Saves `summary.supersededDrafts`. */
  onReplace: () => void;
  onClose: () => void;
}

function getTitleKey({ drafts, supersededDrafts }: RestorePlan): ParseKeys {
  if (drafts.length > 0) return 'transfer.backup.resultTitle';
  return supersededDrafts.length > 0 ? 'transfer.backup.restore' : 'transfer.backup.unchangedTitle';
}

export function RestoreSummarySheet({
  summary,
  onReplace,
  onClose,
}: RestoreSummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, supersededDrafts, invalidCount } = summary;
  const restoredCounts = RECORD_KINDS.map((kind) => ({
    kind,
    count: drafts.filter((draft) => draft.kind === kind).length,
  })).filter(({ count }) => count > 0);

  return (
    <Sheet title={t(getTitleKey(summary))} onClose={onClose}>
      <View style={styles.lines}>
        {restoredCounts.map(({ kind, count }) => (
          <Text key={kind}>{t(`transfer.backup.restored.${kind}`, { count })}</Text>
        ))}
        {invalidCount > 0 && (
          <Text color="danger">{t('transfer.backup.invalid', { count: invalidCount })}</Text>
        )}
        {drafts.length + supersededDrafts.length + invalidCount === 0 && (
          <Text color="muted">{t('transfer.backup.unchanged')}</Text>
        )}
        {supersededDrafts.length > 0 && (
          <>
            <Text color="muted">
              {t('transfer.backup.kept', { count: supersededDrafts.length })}
            </Text>
            {supersededDrafts.slice(0, MAX_LISTED_COUNT).map((draft) => (
              <Text key={getRecordKey(draft)} variant="bodyStrong">
                {draft.name}
              </Text>
            ))}
            <Button label={t('transfer.backup.replaceKept')} onPress={() => onReplace()} />
          </>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.sm } });
