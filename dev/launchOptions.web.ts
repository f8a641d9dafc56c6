import type { LaunchOptions } from './prepareInstall';

const PANEL_SESSION_KEY = 'barline-panel';

/** Reads the dev query parameters and removes them, so that a reload does not apply them again. */
export function consumeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);

  function consumeParameter(name: string): string | null {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  }

  if (consumeParameter('panel') !== null) sessionStorage.setItem(PANEL_SESSION_KEY, 'true');
  const options: LaunchOptions = {
    devHost: url.hostname,
    isPremium: consumeParameter('tier') === 'premium',
    hasSample: consumeParameter('sample') !== null,
    hasPanel: sessionStorage.getItem(PANEL_SESSION_KEY) !== null,
    account: consumeParameter('account') || null,
    syncPort: Number(consumeParameter('syncPort')) || null,
  };
  history.replaceState(history.state, '', url);
  return options;
}
