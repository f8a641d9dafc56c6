import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardRow } from '@/components/Card';
import { LockBadge } from '@/components/LockBadge';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import type { Settings } from '@/shared/settings/settings';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';
import { SPACING } from '@/shared/theme/tokens';

import { useCues } from './cues';
import { FlashSwatches } from './FlashSwatches';
import { HapticsPicker } from './HapticsPicker';

/** The Settings section for haptics and flash. Choosing a value previews it. */
export function CueSettings(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const cues = useCues();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();
  // After a refund the stored values are kept, but no cue fires, so the controls show Off.
  const activeHaptics = useSettingsState(({ haptics }) => (isPremium ? haptics : 'off'));
  const activeFlashColor = useSettingsState(({ flashColor }) => (isPremium ? flashColor : 'off'));

  async function selectHaptics(haptics: Settings['haptics']): Promise<void> {
    if (haptics !== 'off' && !(await requestUnlock('haptics'))) return;
    updateSettings({ haptics });
    cues.haptics.previewCue();
  }

  async function selectFlashColor(flashColor: Settings['flashColor']): Promise<void> {
    if (flashColor !== 'off' && !(await requestUnlock('flash'))) return;
    updateSettings({ flashColor });
    cues.flash.previewCue();
  }

  return (
    <Section title={t('cues.title')} hint={t('cues.hint')}>
      <Card>
        <CardRow>
          <CueTitle title={t('cues.haptics')} isLocked={!isPremium} />
          <HapticsPicker value={activeHaptics} onChange={selectHaptics} />
        </CardRow>
        <CardRow>
          <View style={styles.titleLine}>
            <CueTitle title={t('cues.flash')} isLocked={!isPremium} />
            <Text color="muted">{t(`cues.flashColors.${activeFlashColor}`)}</Text>
          </View>
          <FlashSwatches value={activeFlashColor} onChange={selectFlashColor} />
        </CardRow>
      </Card>
    </Section>
  );
}

function CueTitle({ title, isLocked }: { title: string; isLocked: boolean }): ReactNode {
  return (
    <View style={styles.title}>
      <Text variant="bodyStrong" style={styles.titleText}>
        {title}
      </Text>
      {isLocked && <LockBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  titleText: { flexShrink: 1 },
});
