import { createStore } from 'zustand/vanilla';

import { createSyncStore } from '@/features/sync/createSyncStore';

import { createMemoryBackend } from './memoryBackend';
import { forwardRequest, type installSyncNetwork } from './syncNetwork';
import { createSetlistDraft, openTestLibrary } from './testLibrary';

/** Starts the real library and sync stores of one device. Pass its `backend` to restart it. */
export async function startSyncDevice(
  network: ReturnType<typeof installSyncNetwork>,
  {
    backend = createMemoryBackend(),
    receipt = 'anna',
    syncEnabled = true,
    isPremium = true,
    isOnline = true,
    hasSyncUrl = true,
    getNowMs = (): number => Date.now(),
  } = {},
) {
  /** `methods` lists the HTTP method of each request that the device has sent. */
  const connection = { intercept: forwardRequest, methods: [] as string[] };
  const url = network.connectDevice((request, forward) => {
    connection.methods.push(request.method);
    return connection.intercept(request, forward);
  });

  const { library, storage } = await openTestLibrary({ backend, getNowMs });
  const settingsStore = createStore(() => ({ syncEnabled }));
  const services = {
    library,
    storage,
    settings: { ...settingsStore, updateSettings: settingsStore.setState },
    premium: { ...createStore(() => ({ isPremium })), refreshEntitlement: async () => {} },
    billing: { getReceipt: async () => ({ platform: 'ios', receipt }) },
    deviceStatus: createStore(() => ({ isOnline, isForeground: true })),
  };
  const sync = await createSyncStore({ ...services, syncUrl: hasSyncUrl ? url : null });
  return { ...services, sync, backend, connection };
}

/** The device is offline to its scheduler, so only `syncNow` makes requests. */
export function startManualDevice(network, options = {}) {
  return startSyncDevice(network, { isOnline: false, ...options });
}

export async function startSyncedDevice(
  network,
  drafts = [createSetlistDraft('gig')],
  options = {},
) {
  const device = await startManualDevice(network, options);
  await device.library.saveRecords(drafts);
  await device.sync.syncNow();
  return device;
}

export function listSetlistNames({ library }): string[] {
  return library.getState().setlists.map(({ name }) => name);
}
