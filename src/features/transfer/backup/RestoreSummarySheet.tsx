import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { RECORD_KINDS } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import type { RestorePlan } from './planRestore';

export interface RestoreSummary extends RestorePlan {
  invalidCount: number;
}

interface RestoreSummarySheetProps {
  summary: RestoreSummary;
  onClose: () => void;
}

export function RestoreSummarySheet({ summary, onClose }: RestoreSummarySheetProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, newerCount, invalidCount } = summary;
  const restoredCounts = RECORD_KINDS.map((kind) => ({
    kind,
    count: drafts.filter((draft) => draft.kind === kind).length,
  })).filter(({ count }) => count > 0);

  return (
    <Sheet
      title={t(
        drafts.length > 0 ? 'transfer.backup.resultTitle' : 'transfer.backup.unchangedTitle',
      )}
      onClose={onClose}
    >
      <View style={styles.lines}>
        {restoredCounts.map(({ kind, count }) => (
          <Text key={kind}>{t(`transfer.backup.restored.${kind}`, { count })}</Text>
        ))}
        {newerCount > 0 && (
          <Text color="muted">{t('transfer.backup.newer', { count: newerCount })}</Text>
        )}
        {invalidCount > 0 && (
          <Text color="danger">{t('transfer.backup.invalid', { count: invalidCount })}</Text>
        )}
        {drafts.length + newerCount + invalidCount === 0 && (
          <Text color="muted">{t('transfer.backup.unchanged')}</Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.sm } });
