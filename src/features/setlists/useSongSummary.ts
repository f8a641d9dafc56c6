import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { type ClickSettings } from '@/shared/music/clickSettings';
import { formatTimeSignature, isSwingAudible } from '@/shared/music/meter';

interface SongSummary {
  /** For example "4/4 · Eighth · Swing 58%". */
  feel: string;
  /** For example "132.5 BPM · 4/4 · Eighth · Swing 58%". */
  tempoAndFeel: string;
}

export function useSongSummary(click: ClickSettings, hasTrainer: boolean): SongSummary {
  const { t } = useTranslation();
  const { formatBpm, formatPercent } = useFormat();

  const parts = [formatTimeSignature(click), t(`music.subdivisions.${click.subdivision}`)];
  if (isSwingAudible(click)) {
    parts.push(t('songs.swing', { percent: formatPercent(click.swing) }));
  }
  if (hasTrainer) parts.push(t('songs.trainer'));

  const bpmText = t('music.bpmValue', { bpm: formatBpm(click.bpm) });
  const tempo =
    click.tempoUnit === 'quarter'
      ? bpmText
      : `${bpmText} (${t(`music.tempoUnits.${click.tempoUnit}`)})`;
  return { feel: parts.join(' · '), tempoAndFeel: [tempo, ...parts].join(' · ') };
}
