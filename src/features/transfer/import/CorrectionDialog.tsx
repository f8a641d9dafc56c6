import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeSignatureFields } from '@/components/music/TimeSignatureFields';
import { NameField } from '@/components/NameField';
import { Dialog } from '@/components/overlays/Dialog';
import { Stepper } from '@/components/Stepper';
import { useNameForm } from '@/components/useNameForm';
import { MAX_BPM, MIN_BPM } from '@/shared/music/tempo';

import { truncateText } from './truncateText';
import type { Song, SongRow } from '../parsing/song';

interface CorrectionDialogProps {
  row: SongRow;
  onSave: (song: Song) => void;
  onCancel: () => void;
}

export function CorrectionDialog({ row, onSave, onCancel }: CorrectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useNameForm(row.song.name);
  const [song, setSong] = useState(row.song);

  function updateSong(changes: Partial<Song>): void {
    setSong((current) => ({ ...current, ...changes }));
  }

  return (
    <Dialog
      title={t('transfer.preview.correctSong')}
      message={t('transfer.preview.sourceText', { text: truncateText(row.sourceText) })}
      confirmLabel={t('common.save')}
      onConfirm={handleSubmit(({ name }) => onSave({ ...song, name }))}
      onCancel={onCancel}
    >
      <NameField control={control} name="name" />
      <Stepper
        label={t('music.tempo')}
        value={song.bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        fractionDigits={1}
        onChange={(bpm) => updateSong({ bpm })}
      />
      <TimeSignatureFields click={song} onChange={updateSong} />
    </Dialog>
  );
}
