import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { BpmText } from '@/components/music/BpmText';
import { TempoUnitIcon } from '@/components/music/NoteIcons';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useWindowLayout } from '@/components/useWindowLayout';
import { usePlaybackState } from '@/features/playback';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Meter } from '@/shared/music/clickSettings';
import { formatTimeSignature } from '@/shared/music/meter';
import type { TrainerConfig } from '@/shared/music/trainerConfig';
import type { RampPosition } from '@/shared/music/trainerRamp';
import { SPACING } from '@/shared/theme/tokens';

import { RampChart } from './RampChart';
import { getRampProgress, listRampPoints } from './rampProgress';

const MAX_TEXT_SCALE = 1.4;
const START_POSITION: RampPosition = { elapsedSec: 0, completedBarCount: 0 };

/** The live tempo and progress of the ramp. It shows the start of `config` until it is armed. */
export function RampCard({ config, meter }: { config: TrainerConfig; meter: Meter }): ReactNode {
  const { t } = useTranslation();
  const { formatBpm, formatDuration } = useFormat();
  const { isShort } = useWindowLayout();
  const position = usePlaybackState((state) => state.trainer ?? START_POSITION);
  const bpm = usePlaybackState((state) => (state.trainer ? state.click.bpm : config.startBpm));
  const { currentPoint, fraction, remainingSec } = getRampProgress(config, meter, position);

  return (
    <Card padded style={styles.card}>
      <View style={styles.row}>
        <BpmText bpm={bpm} size={isShort ? 44 : 56} />
        <View style={styles.details}>
          <Text
            variant="bodyStrong"
            color={remainingSec > 0 ? 'text' : 'brassText'}
            align="right"
            tabular
            maxScale={MAX_TEXT_SCALE}
          >
            {remainingSec > 0
              ? t('trainer.timeLeft', { time: formatDuration(remainingSec) })
              : t('trainer.targetReached')}
          </Text>
          <View style={styles.countedNote}>
            <View>
              <TempoUnitIcon tempoUnit={meter.tempoUnit} color="muted" size={14} />
            </View>
            <Text variant="caption" color="muted" maxScale={MAX_TEXT_SCALE} style={styles.shrink}>
              {t('trainer.countedNote', {
                note: t(`music.tempoUnits.${meter.tempoUnit}`),
                signature: formatTimeSignature(meter),
              })}
            </Text>
          </View>
        </View>
      </View>
      <RampChart
        points={listRampPoints(config, meter)}
        currentPoint={currentPoint}
        height={isShort ? 64 : 96}
      />
      <ProgressBar label={t('trainer.progress')} progress={fraction} />
      <View style={styles.row}>
        <Text variant="label" color="muted" maxScale={MAX_TEXT_SCALE}>
          {t('music.bpmValue', { bpm: formatBpm(config.startBpm) })}
        </Text>
        <Text variant="label" color="muted" maxScale={MAX_TEXT_SCALE}>
          {t('music.bpmValue', { bpm: formatBpm(config.targetBpm) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  details: { flex: 1, alignItems: 'flex-end' },
  countedNote: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
