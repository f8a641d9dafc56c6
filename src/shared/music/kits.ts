export const BUILT_IN_KIT_IDS = [
  'classic',
  'wood',
  'drum',
  'digital',
  'soft',
  'percussion',
  'oscillator',
] as const;
export type BuiltInKitId = (typeof BUILT_IN_KIT_IDS)[number];

export const DEFAULT_KIT_ID: BuiltInKitId = 'classic';

export const SOUND_ROLES = ['accent', 'normal', 'ghost'] as const;
export type SoundRole = (typeof SOUND_ROLES)[number];

/** Gain of ghost beats and subdivision ticks, applied at playback. */
export const GHOST_GAIN = 0.35;

export function getRoleGain(role: SoundRole): number {
  return role === 'ghost' ? GHOST_GAIN : 1;
}

export interface SoundRef {
  kitId: string;
  role: SoundRole;
}

export type KitSounds = Record<SoundRole, SoundRef>;
