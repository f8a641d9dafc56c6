import type { SoundBank } from '@/features/playback';
import type { LibraryStore } from '@/shared/library/libraryStore';
import { DEFAULT_KIT_ID, type KitSounds } from '@/shared/music/kits';

import {
  getBuiltInSounds,
  isBuiltInKitId,
  isKitLocked,
  KIT_RECIPES,
  resolveSound,
  resolveSounds,
} from './builtInKits';
import { COUNT_IN } from './sounds/electronicRecipes';
import { loadSamples } from './sounds/loadSamples';

interface SoundBankServices {
  library: Pick<LibraryStore, 'findRecord'>;
  isPremium: () => boolean;
}

export function createSoundBank({ library, isPremium }: SoundBankServices): SoundBank {
  function findKitSounds(kitId: string): KitSounds | undefined {
    if (isKitLocked(kitId, isPremium())) return undefined;
    if (isBuiltInKitId(kitId)) return getBuiltInSounds(kitId);
    const customKit = library.findRecord({ kind: 'kit', id: kitId });
    return customKit && resolveSounds(customKit.sounds);
  }

  return {
    resolveKit: (kitId) => findKitSounds(kitId) ?? getBuiltInSounds(DEFAULT_KIT_ID),
    getSamples(sound, sampleRate) {
      const { kitId, role } = resolveSound(sound);
      return loadSamples(KIT_RECIPES[kitId][role], sampleRate);
    },
    getCountInSamples: (sampleRate) => loadSamples(COUNT_IN, sampleRate),
  };
}
