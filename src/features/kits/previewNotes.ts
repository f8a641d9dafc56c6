import type { PreviewNote } from '@/features/playback';
import { getRoleGain, type KitSounds, type SoundRef, type SoundRole } from '@/shared/music/kits';

/** One bar of 4/4 in eighths, ending on the fourth beat. */
const PREVIEW_BAR: SoundRole[] = [
  'accent',
  'ghost',
  'normal',
  'ghost',
  'normal',
  'ghost',
  'normal',
];
const PREVIEW_INTERVAL_SEC = 0.22;

/** Returns `sound` at the gain that it has when it plays as `role`. */
export function createPreviewNote(sound: SoundRef, role: SoundRole, offsetSec = 0): PreviewNote {
  return { sound, offsetSec, gain: getRoleGain(role) };
}

export function createPreviewBar(sounds: KitSounds): PreviewNote[] {
  return PREVIEW_BAR.map((role, index) =>
    createPreviewNote(sounds[role], role, index * PREVIEW_INTERVAL_SEC),
  );
}
