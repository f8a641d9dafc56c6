export const UNLOCK_REASONS = [
  'setlists',
  'songs',
  'trainer',
  'kits',
  'mixAndMatch',
  'haptics',
  'flash',
  'sync',
] as const;

/** The locked feature or limit that opened the Unlock screen. */
export type UnlockReason = (typeof UNLOCK_REASONS)[number];
