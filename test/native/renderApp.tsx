import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { App } from '@/App';
import { subscribeToSystemInterruptions } from '@/features/background';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { seedSampleLibrary } from '../../dev/prepareInstall';
import { noOpDiagnostics } from '../../dev/standIns/noOpServices';
import { standInAdSlot } from '../../dev/standIns/standInAdSlot';
import { createStandInBilling } from '../../dev/standIns/standInBilling';
import { DEFAULT_STAND_IN_STATE } from '../../dev/standIns/standInState';

/** Runs pending promises and `durationMs` of fake timers. */
export async function advanceTimers(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app from a deep link, on fake timers. */
export async function renderApp({
  path = '',
  isPremium = false,
  hasSample = false,
  documents = {},
  services = {},
} = {}) {
  jest.useFakeTimers();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`barline://${path}`);
  const storage = createDocumentStorage(AsyncStorage, noOpDiagnostics.reportError);
  const billing = createStandInBilling(
    createStore(() => DEFAULT_STAND_IN_STATE),
    storage,
  );
  await storage.writeDocuments(Object.entries(documents));
  if (isPremium) await Promise.all([billing.purchase(), advanceTimers()]);
  if (hasSample) await Promise.all([seedSampleLibrary(storage), advanceTimers()]);

  render(
    <App
      services={{
        billing,
        adSlot: standInAdSlot,
        diagnostics: noOpDiagnostics,
        syncUrl: null,
        subscribeToInterruptions: subscribeToSystemInterruptions,
        ...services,
      }}
    />,
  );
  // The first pass builds the stores, and the second resolves the link.
  await advanceTimers();
  await advanceTimers();
}
