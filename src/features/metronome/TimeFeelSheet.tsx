import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeFeelForm } from '@/components/music/TimeFeelForm';
import { Sheet } from '@/components/overlays/Sheet';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { formatTimeSignature, listTempoUnits } from '@/shared/music/meter';

export function TimeFeelSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { updateClick } = usePlayback();
  const click = usePlaybackState((state) => state.click);
  const outgoingClick = usePlaybackState((state) => state.outgoingClick);

  function describePendingChange(): string | undefined {
    if (!outgoingClick) return undefined;
    const signature = formatTimeSignature(click);
    return signature === formatTimeSignature(outgoingClick)
      ? t('metronome.pendingChange')
      : t('metronome.pendingSignature', { signature });
  }

  return (
    <Sheet title={t('metronome.timeFeel')} status={describePendingChange()} onClose={onClose}>
      <TimeFeelForm click={click} onChange={updateClick} />
      {listTempoUnits(click).length === 1 && <View style={styles.tempoUnitSpacer} />}
    </Sheet>
  );
}

// As tall as the tempo unit's section, so that the sheet does not grow under the finger.
const styles = StyleSheet.create({ tempoUnitSpacer: { height: 74 } });
