import type { SoundBank } from '@/features/playback/playbackServices';
import { BUILT_IN_KIT_IDS, SOUND_ROLES } from '@/shared/music/kits';

const LABELS = [
  'countIn',
  ...BUILT_IN_KIT_IDS.flatMap((kitId) => SOUND_ROLES.map((role) => `${kitId} ${role}`)),
];
const PULSES = LABELS.map((_, index) => new Float32Array(index + 1).fill(1));

function getPulse(label: string): Float32Array<ArrayBuffer> {
  const pulse = PULSES[LABELS.indexOf(label)];
  if (!pulse) throw new Error(`No built-in sound has the label "${label}"`);
  return pulse;
}

/** Each sound is a rectangular pulse: its length identifies it, and its height shows the gain. */
export const labelledSoundBank: SoundBank = {
  resolveKit: (kitId) => ({
    accent: { kitId, role: 'accent' },
    normal: { kitId, role: 'normal' },
    ghost: { kitId, role: 'ghost' },
  }),
  getSamples: ({ kitId, role }) => getPulse(`${kitId} ${role}`),
  getCountInSamples: () => getPulse('countIn'),
};

/** Returns a label such as `wood accent` or `countIn`. */
export function getSoundLabel({ samples }: { samples: Float32Array }): string | undefined {
  return LABELS[samples.length - 1];
}
