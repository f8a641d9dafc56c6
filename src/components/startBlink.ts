import { ReduceMotion, withDelay, withTiming, type SharedValue } from 'react-native-reanimated';

interface Blink {
  peak: number;
  holdMs: number;
  fadeMs: number;
  /** Removes the fade and keeps the hold. */
  prefersReducedMotion: boolean;
}

/** Sets `opacity` to `peak` at once, holds it, then fades it to 0. */
export function startBlink(
  opacity: SharedValue<number>,
  { peak, holdMs, fadeMs, prefersReducedMotion }: Blink,
): void {
  const fade = withTiming(0, { duration: prefersReducedMotion ? 0 : fadeMs });
  opacity.set(peak);
  // Under reduced motion Reanimated would skip the delay, and no frame would show the peak.
  opacity.set(withDelay(holdMs, fade, ReduceMotion.Never));
}
