import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import type { SoundRole } from '@/shared/music/kits';

import { SoundSheet } from './SoundSheet';
import type { BuiltInSound } from '../builtInKits';
import { PreviewButton } from '../PreviewButton';
import { createPreviewNote } from '../previewNotes';
import { Waveform } from '../Waveform';
import { getSoundPeaks } from '../waveformPeaks';

interface SoundFieldProps {
  soundRole: SoundRole;
  sound: BuiltInSound;
  onChange: (sound: BuiltInSound) => void;
}

export function SoundField({ soundRole, sound, onChange }: SoundFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`kits.roles.${soundRole}`);

  function selectSound(selectedSound: BuiltInSound): void {
    setIsOpen(false);
    onChange(selectedSound);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={t('kits.soundName', {
          kit: t(`kits.names.${sound.kitId}`),
          sound: t(`kits.sounds.${sound.kitId}.${sound.role}`),
        })}
        leading={<Waveform peaks={getSoundPeaks(sound)} color="brassText" />}
        actions={<PreviewButton name={title} notes={[createPreviewNote(sound, soundRole)]} />}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SoundSheet
          soundRole={soundRole}
          selectedSound={sound}
          onSelect={selectSound}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
