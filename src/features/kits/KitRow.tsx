import type { ReactNode } from 'react';

import { useRequestUnlock } from '@/features/premium';

import { createPreviewBar } from './previewNotes';
import type { KitOption } from './useKitOptions';
import { WaveformOption } from './WaveformOption';
import { getKitPeaks } from './waveformPeaks';

interface KitRowProps {
  kit: KitOption;
  selected: boolean;
  actions?: ReactNode;
  /** For a locked kit, it is called only after a purchase. */
  onSelect: (kitId: string) => void;
}

export function KitRow({ kit, selected, actions, onSelect }: KitRowProps): ReactNode {
  const requestUnlock = useRequestUnlock();

  async function selectKit(): Promise<void> {
    const unlockReason = kit.isBuiltIn ? 'kits' : 'mixAndMatch';
    if (!kit.isLocked || (await requestUnlock(unlockReason))) onSelect(kit.id);
  }

  return (
    <WaveformOption
      title={kit.name}
      subtitle={kit.description}
      titleLineCount={kit.isBuiltIn ? undefined : 1}
      peaks={getKitPeaks(kit.sounds)}
      previewName={kit.name}
      previewNotes={createPreviewBar(kit.sounds)}
      selected={selected}
      locked={kit.isLocked}
      actions={actions}
      onPress={() => void selectKit()}
    />
  );
}
