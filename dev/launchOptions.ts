import Constants from 'expo-constants';

import type { LaunchOptions } from './prepareInstall';

/** A phone has no query string: the panel in the dev menu offers the same actions. */
export function consumeLaunchOptions(): LaunchOptions {
  return {
    devHost: new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
    isPremium: false,
    hasSample: false,
    hasPanel: false,
    account: null,
    syncPort: null,
  };
}
