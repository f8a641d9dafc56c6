export { connectHaptics } from './connectHaptics';
export { createCues, CuesContext } from './cues';
export type { Cues } from './cues';
export { FlashOverlay } from './FlashOverlay';
