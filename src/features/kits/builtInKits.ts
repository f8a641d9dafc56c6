import {
  BUILT_IN_KIT_IDS,
  DEFAULT_KIT_ID,
  SOUND_ROLES,
  type BuiltInKitId,
  type KitSounds,
  type SoundRef,
  type SoundRole,
} from '@/shared/music/kits';

import * as acoustic from './sounds/acousticRecipes';
import * as electronic from './sounds/electronicRecipes';
import type { Recipe } from './sounds/recipe';

export interface BuiltInSound extends SoundRef {
  kitId: BuiltInKitId;
}

export type BuiltInSounds = Record<SoundRole, BuiltInSound>;

export const KIT_RECIPES: Record<BuiltInKitId, Record<SoundRole, Recipe>> = {
  classic: { accent: acoustic.BELL, normal: acoustic.TICK, ghost: acoustic.LIGHT_TICK },
  wood: { accent: acoustic.HIGH_BLOCK, normal: acoustic.LOW_BLOCK, ghost: acoustic.MUTED_BLOCK },
  drum: { accent: acoustic.KICK, normal: acoustic.SNARE, ghost: acoustic.HI_HAT },
  digital: { accent: electronic.HIGH_CLICK, normal: electronic.LOW_CLICK, ghost: electronic.BLIP },
  soft: { accent: acoustic.HIGH_MALLET, normal: acoustic.LOW_MALLET, ghost: acoustic.FELT_TAP },
  percussion: { accent: acoustic.COWBELL, normal: acoustic.CLAVE, ghost: acoustic.SHAKER },
  oscillator: {
    accent: electronic.HIGH_TONE,
    normal: electronic.LOW_TONE,
    ghost: electronic.SHORT_TONE,
  },
};

const FREE_KIT_IDS: readonly string[] = ['classic', 'wood'] satisfies BuiltInKitId[];

export function isBuiltInKitId(kitId: string): kitId is BuiltInKitId {
  return BUILT_IN_KIT_IDS.some((builtInId) => builtInId === kitId);
}

export function isKitLocked(kitId: string, isPremium: boolean): boolean {
  return !isPremium && !FREE_KIT_IDS.includes(kitId);
}

export function getBuiltInSounds(kitId: BuiltInKitId): BuiltInSounds {
  return {
    accent: { kitId, role: 'accent' },
    normal: { kitId, role: 'normal' },
    ghost: { kitId, role: 'ghost' },
  };
}

/** A record from a newer version may name an unknown kit, which resolves to the default kit. */
export function resolveSound({ kitId, role }: SoundRef): BuiltInSound {
  return { kitId: isBuiltInKitId(kitId) ? kitId : DEFAULT_KIT_ID, role };
}

/**
 * Lists the roles whose sounds a custom kit may use as `role`. The ghost sound also plays the
 * subdivisions, as little as 6 ms apart, where a longer sound would overlap itself and clip.
 */
export function listSourceRoles(role: SoundRole): SoundRole[] {
  if (role === 'ghost') return [role];
  return [role, ...SOUND_ROLES.filter((otherRole) => otherRole !== role)];
}

/** Replaces any sound of a synced or restored kit that the editor would not have offered. */
export function resolveSounds({ accent, normal, ghost }: KitSounds): BuiltInSounds {
  return {
    accent: resolveSound(accent),
    normal: resolveSound(normal),
    ghost: resolveSound({ kitId: ghost.kitId, role: 'ghost' }),
  };
}
