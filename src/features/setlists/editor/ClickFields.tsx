import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { AccentRow } from '@/components/music/AccentRow';
import { TempoControls } from '@/components/music/TempoControls';
import { TimeFeelForm } from '@/components/music/TimeFeelForm';
import type { ClickFormProps } from '@/components/music/TimeSignatureFields';
import { useBeatPulse } from '@/components/music/useBeatPulse';
import { Section } from '@/components/Section';
import { KitPicker } from '@/features/kits';
import { usePlayback } from '@/features/playback';

interface ClickFieldsProps extends ClickFormProps {
  /** Lights the accent chips in time with the audition. */
  isPlaying: boolean;
}

/** The metronome's own controls, bound to a draft. */
export function ClickFields({ click, isPlaying, onChange }: ClickFieldsProps): ReactNode {
  const { t } = useTranslation();
  const pulse = useBeatPulse(usePlayback().subscribeToBeats);
  return (
    <>
      <TempoControls
        bpm={click.bpm}
        tempoUnit={click.tempoUnit}
        onChange={(bpm) => onChange({ bpm })}
      />
      <Section title={t('songs.editor.accents')}>
        <AccentRow
          accents={click.accents}
          pulse={isPlaying ? pulse : undefined}
          onChange={(accents) => onChange({ accents })}
        />
      </Section>
      <Card padded>
        <TimeFeelForm click={click} onChange={onChange} />
      </Card>
      <Card>
        <KitPicker kitId={click.kitId} onChange={(kitId) => onChange({ kitId })} />
      </Card>
    </>
  );
}
