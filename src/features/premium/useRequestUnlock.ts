import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePremium } from './premiumStore';
import type { UnlockReason } from './unlockReason';

/**
 * Returns a function that resolves to true at once for a premium user. Otherwise it opens the
 * Unlock screen, and resolves to whether the user is premium when that screen has closed.
 */
export function useRequestUnlock(): (reason: UnlockReason) => Promise<boolean> {
  const navigation = useNavigation();
  const premium = usePremium();

  return useCallback(
    async (reason) => {
      const isUnlockOpen = (): boolean =>
        navigation.getState()?.routes.some((route) => route.name === 'Unlock') ?? false;

      if (premium.getState().isPremium) return true;
      // The second press of a double tap must not repeat the action after the purchase.
      if (isUnlockOpen()) return false;

      navigation.navigate('Unlock', { reason });
      return new Promise((resolve) => {
        const unsubscribe = navigation.addListener('state', () => {
          if (isUnlockOpen()) return;
          unsubscribe();
          resolve(premium.getState().isPremium);
        });
      });
    },
    [navigation, premium],
  );
}
