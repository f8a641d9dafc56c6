import Bug from 'lucide-react-native/icons/bug';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useNotices } from '@/shared/notices/noticeStore';
import { useServices } from '@/shared/services/appServices';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';

function useHasAdPrivacyOptions(): boolean {
  const { adSlot, diagnostics } = useServices();
  const [hasOptions, setHasOptions] = useState(false);

  useEffect(() => {
    adSlot.hasPrivacyOptions().then(setHasOptions, diagnostics.reportError);
  }, [adSlot, diagnostics]);

  return hasOptions;
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { adSlot, privacyPolicyUrl } = useServices();
  const { showNotice } = useNotices();
  const { updateSettings } = useSettings();
  const isSharing = useSettingsState((settings) => settings.diagnosticsEnabled);
  const hasAdPrivacyOptions = useHasAdPrivacyOptions();

  function showOpenFailure(): void {
    showNotice({ messageKey: 'privacy.openFailed', isError: true });
  }

  return (
    <Screen title={t('privacy.title')}>
      <Section hint={t('privacy.shareHint')}>
        <Card>
          <SwitchRow
            title={t('privacy.share')}
            value={isSharing}
            onChange={(diagnosticsEnabled) => updateSettings({ diagnosticsEnabled })}
          />
        </Card>
      </Section>

      <Section title={t('privacy.collected')} hint={t('privacy.neverCollected')}>
        <Card>
          <ListRow
            icon={Hash}
            title={t('privacy.installId')}
            subtitle={t('privacy.installIdHint')}
          />
          <ListRow
            icon={ChartColumn}
            title={t('privacy.usage')}
            subtitle={t('privacy.usageHint')}
          />
          <ListRow icon={Bug} title={t('privacy.crashes')} subtitle={t('privacy.crashesHint')} />
        </Card>
      </Section>

      <Section title={t('privacy.otherData')}>
        <Card>
          <ListRow icon={Cloud} title={t('privacy.sync')} subtitle={t('privacy.syncHint')} />
          <ListRow icon={Megaphone} title={t('privacy.ads')} subtitle={t('privacy.adsHint')} />
          {hasAdPrivacyOptions && (
            <ListRow
              chevron
              title={t('privacy.adChoices')}
              onPress={() => adSlot.showPrivacyOptions().catch(showOpenFailure)}
            />
          )}
          {privacyPolicyUrl !== undefined && (
            <ListRow
              chevron
              role="link"
              title={t('privacy.policy')}
              onPress={() => Linking.openURL(privacyPolicyUrl).catch(showOpenFailure)}
            />
          )}
        </Card>
      </Section>
    </Screen>
  );
}
