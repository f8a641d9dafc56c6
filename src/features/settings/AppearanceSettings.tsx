import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useDeviceStatus } from '@/shared/device/deviceStatus';
import { LANGUAGE_NAMES } from '@/shared/i18n/languages';
import { THEME_PREFERENCES, VISUALS } from '@/shared/settings/settings';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefersReducedMotion = useDeviceStatus((status) => status.prefersReducedMotion);
  const { updateSettings } = useSettings();
  const visual = useSettingsState((settings) => settings.visual);
  const theme = useSettingsState((settings) => settings.theme);
  const language = useSettingsState((settings) => settings.language);

  return (
    <Section title={t('settings.appearance')}>
      <Card>
        <CardRow>
          <Text variant="bodyStrong">{t('settings.visual')}</Text>
          <SegmentedControl
            label={t('settings.visual')}
            options={VISUALS.map((value) => ({ value, label: t(`settings.visuals.${value}`) }))}
            value={visual}
            onChange={(value) => updateSettings({ visual: value })}
          />
          {visual === 'pendulum' && prefersReducedMotion && (
            <Text variant="caption" color="muted">
              {t('settings.reducedMotion')}
            </Text>
          )}
        </CardRow>
        <CardRow>
          <Text variant="bodyStrong">{t('settings.theme')}</Text>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </CardRow>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language]}
          chevron
          onPress={() => navigation.navigate('Language')}
        />
      </Card>
    </Section>
  );
}
