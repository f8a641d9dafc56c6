import { AppState } from 'react-native';

import { createStores } from '@/createStores';
import { subscribeToSystemInterruptions } from '@/features/background';

import { SAMPLE_LIBRARY } from '../../dev/sampleLibrary';
import { noOpDiagnostics } from '../../dev/standIns/noOpServices';
import { unavailableBilling } from '../../integrations/unavailableServices';

/** Runs pending promise callbacks, and no timer. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

export async function setAppState(appState) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(appState);
  }
  await flushPromises();
}

/**
 * Builds the app's stores for a premium user with the sample library, and renders nothing. Timers
 * are fake, so unless a test advances them they are as dead as on a locked Android phone.
 */
export async function launchStores() {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  const reportError = jest.fn();
  const stores = await createStores({
    billing: { ...unavailableBilling, currentEntitlement: async () => ({ premium: true }) },
    diagnostics: { ...noOpDiagnostics, reportError },
    syncUrl: null,
    subscribeToInterruptions: subscribeToSystemInterruptions,
  });
  await Promise.all([
    stores.library.saveRecords(SAMPLE_LIBRARY),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  return { ...stores, reportError };
}
