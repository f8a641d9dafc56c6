import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';

import { App } from '@/App';
import type { AppServices } from '@/shared/services/appServices';
import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { consumeLaunchOptions } from './launchOptions';
import { DevPanel } from './panel/DevPanel';
import { prepareInstall } from './prepareInstall';
import { noOpDiagnostics, noOpPush } from './standIns/noOpServices';
import { standInAdSlot } from './standIns/standInAdSlot';
import { createStandInBilling } from './standIns/standInBilling';
import { subscribeToInterruptions } from './standIns/standInInterruptions';
import { standInStore } from './standIns/standInStore';

const options = consumeLaunchOptions();
standInStore.setState(({ account, syncPort }) => ({
  account: options.account ?? account,
  syncPort: options.syncPort ?? syncPort,
}));
if (options.isPremium) {
  standInStore.setState({ isStoreOffline: false, nextPurchaseOutcome: 'purchased' });
}

const storage = createDocumentStorage(AsyncStorage, noOpDiagnostics.reportError);
const syncUrl = `http://${options.devHost}:${standInStore.getState().syncPort}`;

const services: AppServices = {
  billing: createStandInBilling(standInStore, storage),
  adSlot: standInAdSlot,
  diagnostics: noOpDiagnostics,
  push: noOpPush,
  syncUrl,
  subscribeToInterruptions,
};

function DevApp(): ReactNode {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareInstall(options, services.billing, storage).then(() => setIsPrepared(true));
  }, []);

  if (!isPrepared) return null;
  return (
    <>
      <App services={services} />
      <DevPanel hasTab={options.hasPanel} storage={storage} syncUrl={syncUrl} />
    </>
  );
}

registerRootComponent(DevApp);
