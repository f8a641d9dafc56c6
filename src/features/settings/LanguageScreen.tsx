import { useLocales } from 'expo-localization';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { resolveLanguage } from '@/shared/i18n/LanguageProvider';
import { LANGUAGE_NAMES, LANGUAGES } from '@/shared/i18n/languages';
import type { Settings } from '@/shared/settings/settings';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const deviceLanguage = resolveLanguage('system', useLocales());
  return (
    <Screen title={t('settings.language')}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        <Card>
          <LanguageRow
            language="system"
            title={t('settings.systemLanguage')}
            subtitle={LANGUAGE_NAMES[deviceLanguage]}
          />
          {LANGUAGES.map((language) => (
            <LanguageRow
              key={language}
              language={language}
              title={LANGUAGE_NAMES[language]}
              accessibilityLanguage={language}
            />
          ))}
        </Card>
      </View>
    </Screen>
  );
}

function LanguageRow({
  language,
  ...rowProps
}: Pick<Settings, 'language'> & ListRowProps): ReactNode {
  const { updateSettings } = useSettings();
  const isSelected = useSettingsState((settings) => settings.language === language);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      selected={isSelected}
      trailing={isSelected && <Icon icon={Check} color="brassText" />}
      onPress={() => updateSettings({ language })}
      {...rowProps}
    />
  );
}
