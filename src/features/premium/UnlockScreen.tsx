import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarlineMark } from '@/components/BarlineMark';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/components/useWindowLayout';
import { useNotices } from '@/shared/notices/noticeStore';
import { SPACING } from '@/shared/theme/tokens';

import { BenefitList } from './BenefitList';
import { useIsPremium } from './premiumStore';
import { UnlockActions } from './UnlockActions';
import { UNLOCK_REASONS } from './unlockReason';

interface UnlockScreenProps {
  /** A deep link can carry any text as `reason`. */
  route: { params?: { reason?: string } };
}

export function UnlockScreen({ route }: UnlockScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showNotice } = useNotices();
  const { isShort } = useWindowLayout();
  const isPremium = useIsPremium();
  const reason = UNLOCK_REASONS.find((knownReason) => knownReason === route.params?.reason);

  // Follows the tier and not the buttons, because an approved pending purchase also unlocks.
  useFocusEffect(
    useCallback(() => {
      if (!isPremium) return;
      showNotice({ messageKey: 'premium.results.unlocked' });
      navigation.goBack();
    }, [isPremium, navigation, showNotice]),
  );

  return (
    <Screen dismissal="close" footer={<UnlockActions />}>
      {!isShort && <BarlineMark size={52} />}
      <View style={styles.introduction}>
        <View accessible role="heading">
          <Text variant="title">{t('premium.headline')}</Text>
          <Text variant="title" color="brassText">
            {t('premium.tagline')}
          </Text>
        </View>
        <Text color="muted">{reason ? t(`premium.reasons.${reason}`) : t('premium.summary')}</Text>
      </View>
      <Section hint={t('premium.syncScope')}>
        <BenefitList reason={reason} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.sm } });
