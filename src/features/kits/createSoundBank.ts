import type { SoundBank } from '@/features/playback';
import type { LibraryStore } from '@/shared/library/libraryStore';
import { DEFAULT_KIT_ID, type KitSounds } from '@/shared/music/kits';

import {
  getBuiltInSounds,
  isBuiltInKitId,
  isKitLocked,
  KIT_RECIPES,
  resolveSound,
} from './builtInKits';
import { COUNT_IN } from './sounds/electronicRecipes';
import type { Recipe } from './sounds/recipe';
import { synthesizeSound } from './sounds/synthesizeSound';

interface SoundBankServices {
  library: Pick<LibraryStore, 'findRecord'>;
  isPremium: () => boolean;
}

/** Synthesises each sound when it is first requested. */
export function createSoundBank({ library, isPremium }: SoundBankServices): SoundBank {
  const cache = new Map<string, Float32Array<ArrayBuffer>>();

  function loadSamples(
    name: string,
    recipe: Recipe,
    sampleRate: number,
  ): Float32Array<ArrayBuffer> {
    const key = `${name}@${sampleRate}`;
    const samples = cache.get(key) ?? synthesizeSound(recipe, sampleRate);
    cache.set(key, samples);
    return samples;
  }

  function findKitSounds(kitId: string): KitSounds | undefined {
    if (isKitLocked(kitId, isPremium())) return undefined;
    if (isBuiltInKitId(kitId)) return getBuiltInSounds(kitId);
    return library.findRecord({ kind: 'kit', id: kitId })?.sounds;
  }

  return {
    resolveKit: (kitId) => findKitSounds(kitId) ?? getBuiltInSounds(DEFAULT_KIT_ID),
    getSamples(sound, sampleRate) {
      const { kitId, role } = resolveSound(sound);
      return loadSamples(`${kitId}.${role}`, KIT_RECIPES[kitId][role], sampleRate);
    },
    getCountInSamples: (sampleRate) => loadSamples('countIn', COUNT_IN, sampleRate),
  };
}
