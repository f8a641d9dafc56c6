import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import type { PreviewNote } from '@/features/playback';

import { PreviewButton } from './PreviewButton';
import { Waveform } from './Waveform';

interface WaveformOptionProps extends ListRowProps {
  peaks: readonly number[];
  previewName: string;
  previewNotes: readonly PreviewNote[];
  selected: boolean;
}

/** A kit or a sound in a radio group, with its waveform and a preview button. */
export function WaveformOption({
  peaks,
  previewName,
  previewNotes,
  selected,
  actions,
  ...rowProps
}: WaveformOptionProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      selected={selected}
      leading={<Waveform peaks={peaks} color={selected ? 'brassText' : 'muted'} />}
      badge={selected && <Icon icon={Check} color="brassText" size={18} />}
      actions={
        <>
          {actions}
          <PreviewButton name={previewName} notes={previewNotes} />
        </>
      }
      {...rowProps}
    />
  );
}
