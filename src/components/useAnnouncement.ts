import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to a phone's screen reader, which does not announce a new `alert` by itself. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
