import { useFocusEffect } from '@react-navigation/native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/components/music/PlayButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { DEFAULT_CLICK_SETTINGS } from '@/shared/music/clickSettings';
import { LATENCY_OFFSET_MS_RANGE } from '@/shared/settings/settings';
import { useSettings, useSettingsState } from '@/shared/settings/settingsStore';
import { SPACING } from '@/shared/theme/tokens';

import { LatencyLight } from './LatencyLight';

const OFFSET_STEP_MS = 5;

/** At 60 BPM the largest offset is under half a beat, so a blink cannot match the wrong click. */
const TEST_BEAT = { ...DEFAULT_CLICK_SETTINGS, bpm: 60 };

export function LatencyScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useWindowLayout();
  const { playAudition, stopAudition } = usePlayback();
  const isAuditioning = usePlaybackState((state) => state.audition !== null);
  const { updateSettings } = useSettings();
  const offsetMs = useSettingsState((settings) => settings.latencyOffsetMs);
  const setOffset = (latencyOffsetMs: number): void => updateSettings({ latencyOffsetMs });
  const label = t('settings.latency.offset');

  useFocusEffect(useCallback(() => stopAudition, [stopAudition]));

  return (
    <Screen
      title={t('settings.latency.title')}
      footer={
        <PlayButton
          isPlaying={isAuditioning}
          label={isAuditioning ? t('common.stop') : t('settings.latency.play')}
          onPress={isAuditioning ? stopAudition : () => playAudition(TEST_BEAT)}
        />
      }
    >
      <Text color="muted">{t('settings.latency.instructions')}</Text>
      <Section hint={t('settings.latency.hint')}>
        <Card padded style={hasTwoPanes && styles.controls}>
          <View style={styles.controls}>
            <IconButton
              icon={Minus}
              variant="raised"
              label={t('common.decrease', { label })}
              disabled={offsetMs <= LATENCY_OFFSET_MS_RANGE.min}
              onPress={() => setOffset(offsetMs - OFFSET_STEP_MS)}
            />
            <LatencyLight />
            <IconButton
              icon={Plus}
              variant="raised"
              label={t('common.increase', { label })}
              disabled={offsetMs >= LATENCY_OFFSET_MS_RANGE.max}
              onPress={() => setOffset(offsetMs + OFFSET_STEP_MS)}
            />
          </View>
          <View style={hasTwoPanes && styles.sliderInRow}>
            <Slider
              label={label}
              value={offsetMs}
              valueText={t('settings.latency.value', { milliseconds: offsetMs })}
              {...LATENCY_OFFSET_MS_RANGE}
              step={OFFSET_STEP_MS}
              onChange={setOffset}
            />
          </View>
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  sliderInRow: { flex: 1 },
});
