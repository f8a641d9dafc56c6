import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardRow } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Slider } from '@/components/Slider';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { VOLUME_PERCENT_RANGE } from '@/shared/settings/settings';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';

const VOLUME_STEP_PERCENT = 5;

export function SoundSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useNavigation();
  const { updateSettings } = useSettings();
  const volumePercent = useSettingsState((settings) => settings.volumePercent);
  const playOverOtherApps = useSettingsState((settings) => settings.playOverOtherApps);
  const latencyOffsetMs = useSettingsState((settings) => settings.latencyOffsetMs);

  return (
    <Section title={t('settings.sound')}>
      <Card>
        <CardRow>
          <Slider
            label={t('settings.volume')}
            value={volumePercent}
            valueText={formatPercent(volumePercent)}
            {...VOLUME_PERCENT_RANGE}
            step={VOLUME_STEP_PERCENT}
            onChange={(value) => updateSettings({ volumePercent: value })}
          />
          {volumePercent === 0 && (
            <Text variant="caption" color="muted">
              {t('settings.silent')}
            </Text>
          )}
        </CardRow>
        <SwitchRow
          title={t('settings.playOverOtherApps')}
          subtitle={t('settings.playOverOtherAppsHint')}
          value={playOverOtherApps}
          onChange={(value) => updateSettings({ playOverOtherApps: value })}
        />
        <ListRow
          title={t('settings.latency.title')}
          subtitle={
            latencyOffsetMs === 0
              ? t('settings.latency.summary')
              : t('settings.latency.value', { milliseconds: latencyOffsetMs })
          }
          chevron
          onPress={() => navigation.navigate('Latency')}
        />
      </Card>
    </Section>
  );
}
