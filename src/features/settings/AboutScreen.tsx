import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarlineMark } from '@/components/BarlineMark';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { SPACING } from '@/shared/theme/tokens';

// Names of works and licences are the same in every language.
const TYPEFACE_CREDIT = 'Manrope, Fraunces · SIL Open Font License 1.1';
const ICON_CREDIT = 'Lucide · ISC License';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <Card padded style={styles.identity}>
        <BarlineMark size={64} />
        <View>
          <Text variant="heading" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="muted" align="center" selectable>
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Text align="center">{t('settings.about.description')}</Text>
      </Card>
      <Section title={t('settings.about.credits')}>
        <Card>
          <ListRow title={t('settings.about.typefaces')} subtitle={TYPEFACE_CREDIT} />
          <ListRow title={t('settings.about.icons')} subtitle={ICON_CREDIT} />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.xxl },
});
