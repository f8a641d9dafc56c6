import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { useNotices } from '@/shared/notices/noticeStore';

import { useIsPremium, usePremium } from './premiumStore';

/** The Settings section with the tier and Restore purchase. */
export function PurchaseSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showNotice } = useNotices();
  const premium = usePremium();
  const isPremium = useIsPremium();
  const [isRestoring, setIsRestoring] = useState(false);

  async function restorePurchase(): Promise<void> {
    setIsRestoring(true);
    const result = await premium.restorePurchase();
    setIsRestoring(false);
    showNotice({ messageKey: `premium.results.${result}`, isError: result === 'unavailable' });
  }

  return (
    <Section title={t('premium.sectionTitle')}>
      <Card>
        {isPremium ? (
          <ListRow icon={BadgeCheck} title={t('premium.owned')} />
        ) : (
          <ListRow
            icon={LockOpen}
            title={t('premium.open')}
            subtitle={t('premium.summary')}
            chevron
            onPress={() => navigation.navigate('Unlock')}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('premium.restore')}
          trailing={isRestoring && <Spinner />}
          disabled={isRestoring}
          onPress={restorePurchase}
        />
      </Card>
    </Section>
  );
}
