import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { BUILT_IN_KIT_IDS, type SoundRole } from '@/shared/music/kits';
import { SPACING } from '@/shared/theme/tokens';

import { listSourceRoles, type BuiltInSound } from '../builtInKits';
import { createPreviewNote } from '../previewNotes';
import { WaveformOption } from '../WaveformOption';
import { getSoundPeaks } from '../waveformPeaks';

interface SoundSheetProps {
  soundRole: SoundRole;
  selectedSound: BuiltInSound;
  onSelect: (sound: BuiltInSound) => void;
  onClose: () => void;
}

/** Lists every sound that a custom kit can use as `soundRole`. */
export function SoundSheet({
  soundRole,
  selectedSound,
  onSelect,
  onClose,
}: SoundSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`kits.roles.${soundRole}`);

  function renderSound(sound: BuiltInSound): ReactNode {
    const soundName = t(`kits.sounds.${sound.kitId}.${sound.role}`);
    return (
      <WaveformOption
        key={sound.kitId}
        title={t(`kits.names.${sound.kitId}`)}
        subtitle={soundName}
        previewName={soundName}
        peaks={getSoundPeaks(sound)}
        previewNotes={[createPreviewNote(sound, soundRole)]}
        selected={sound.kitId === selectedSound.kitId && sound.role === selectedSound.role}
        onPress={() => onSelect(sound)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.sections}>
        {listSourceRoles(soundRole).map((role) => (
          <Section key={role} title={t(`kits.roleGroups.${role}`)}>
            <Card>{BUILT_IN_KIT_IDS.map((kitId) => renderSound({ kitId, role }))}</Card>
          </Section>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.lg } });
