import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import { TrainerForm } from '@/features/trainer';
import type { ClickSettings } from '@/shared/music/clickSettings';
import { clampBpm } from '@/shared/music/tempo';
import { DEFAULT_TRAINER_CONFIG, type TrainerConfig } from '@/shared/music/trainerConfig';

const START_TEMPO_RATIO = 0.8;

/** Returns a ramp that builds up to the song's tempo, or away from it at the minimum tempo. */
function suggestTrainerConfig(bpm: number): TrainerConfig {
  const startBpm = clampBpm(Math.round(bpm * START_TEMPO_RATIO));
  return { ...DEFAULT_TRAINER_CONFIG, startBpm, targetBpm: Math.max(bpm, startBpm + 1) };
}

interface TrainerFieldsProps {
  config: TrainerConfig | null;
  click: ClickSettings;
  onChange: (config: TrainerConfig | null) => void;
}

/** A song's optional trainer: its switch, and its form while it is on. */
export function TrainerFields({ config, click, onChange }: TrainerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();
  const [disabledConfig, setDisabledConfig] = useState<TrainerConfig | null>(null);

  async function toggleTrainer(): Promise<void> {
    if (config) {
      setDisabledConfig(config);
      onChange(null);
    } else if (await requestUnlock('trainer')) {
      onChange(disabledConfig ?? suggestTrainerConfig(click.bpm));
    }
  }

  return (
    <>
      <Card>
        <SwitchRow
          title={t('songs.editor.trainer')}
          subtitle={t('songs.editor.trainerHint')}
          icon={TrendingUp}
          locked={!isPremium}
          value={config !== null}
          onChange={() => void toggleTrainer()}
        />
      </Card>
      {config && <TrainerForm config={config} meter={click} onChange={onChange} />}
    </>
  );
}
