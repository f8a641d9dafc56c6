import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/App';
import type { AppServices } from '@/shared/services/appServices';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { consumeLaunchOptions } from './launchOptions';
import { prepareInstall } from './prepareInstall';
import { noOpDiagnostics, noOpPush } from './standIns/noOpServices';
import { standInAdSlot } from './standIns/standInAdSlot';
import { createStandInBilling } from './standIns/standInBilling';
import { standInStore } from './standIns/standInStore';

const options = consumeLaunchOptions();
standInStore.setState(({ account, syncPort }) => ({
  account: options.account ?? account,
  syncPort: options.syncPort ?? syncPort,
}));

const storage = createDocumentStorage(AsyncStorage, noOpDiagnostics.reportError);

const services: AppServices = {
  billing: createStandInBilling(standInStore, storage),
  adSlot: standInAdSlot,
  diagnostics: noOpDiagnostics,
  push: noOpPush,
  syncUrl: `http://${options.devHost}:${standInStore.getState().syncPort}`,
  subscribeToInterruptions: (listener) =>
    standInStore.subscribe((state, previous) => {
      if (state.interruptionCount > previous.interruptionCount) listener();
    }),
};

function DevApp(): ReactElement | null {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareInstall(options, services.billing, storage).then(() => setIsPrepared(true));
  }, []);

  return isPrepared ? <App services={services} /> : null;
}

registerRootComponent(DevApp);
