import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Cues, HapticStrength } from './cues';

const IMPACT_STYLES: Record<HapticStrength, ImpactFeedbackStyle> = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

/**
 * Plays each haptic cue for the life of the process. Android uses `impactAsync` too, because the
 * effects of `performAndroidHapticsAsync` name gestures and have no order of strength.
 */
export function connectHaptics(cues: Cues): void {
  cues.haptics.subscribeToCues(({ setting: strength }) => {
    // A rejection means that the device cannot vibrate, which is no error of the app.
    impactAsync(IMPACT_STYLES[strength]).catch(() => {});
  });
}
