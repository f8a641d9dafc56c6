export { connectHaptics } from './connectHaptics';
export { createCues, CuesContext } from './cues';
export type { Cues } from './cues';
export { CueSettings } from './CueSettings';
export { FlashOverlay } from './FlashOverlay';
