import { useTranslation } from 'react-i18next';

import { useIsPremium } from '@/features/premium';
import { useLibraryState } from '@/shared/library/libraryStore';
import { BUILT_IN_KIT_IDS, SOUND_ROLES } from '@/shared/music/kits';

import { getBuiltInSounds, isKitLocked, resolveSounds, type BuiltInSounds } from './builtInKits';

export interface KitOption {
  id: string;
  name: string;
  description: string;
  sounds: BuiltInSounds;
  isBuiltIn: boolean;
  isLocked: boolean;
}

/** Lists the built-in kits, then the user's own. */
export function useKitOptions(): KitOption[] {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const customKits = useLibraryState((state) => state.customKits);

  const builtInOptions = BUILT_IN_KIT_IDS.map((id) => ({
    id,
    name: t(`kits.names.${id}`),
    description: t(`kits.descriptions.${id}`),
    sounds: getBuiltInSounds(id),
    isBuiltIn: true,
    isLocked: isKitLocked(id, isPremium),
  }));
  const customOptions = customKits.map((kit) => {
    const sounds = resolveSounds(kit.sounds);
    const soundNames = SOUND_ROLES.map((role) =>
      t(`kits.sounds.${sounds[role].kitId}.${sounds[role].role}`),
    );
    return {
      id: kit.id,
      name: kit.name,
      description: soundNames.join(' · '),
      sounds,
      isBuiltIn: false,
      isLocked: isKitLocked(kit.id, isPremium),
    };
  });
  return [...builtInOptions, ...customOptions];
}
