import { beforeEach, expect, it, vi } from 'vitest';

import {
  listSetlistNames,
  startManualDevice,
  startSyncedDevice,
} from '../../../test/doubles/syncDevice';
import { installSyncNetwork } from '../../../test/doubles/syncNetwork';
import { createSetlistDraft } from '../../../test/doubles/testLibrary';

let network;

beforeEach(() => {
  network = installSyncNetwork();
});

it('exchanges no record with another account until the user agrees', async () => {
  const { backend } = await startSyncedDevice(network);
  const { sync, connection } = await startSyncedDevice(network, [], { backend, receipt: 'ben' });
  expect(sync.getState().failure).toBe('accountChanged');
  expect(connection.methods).toEqual(['post']);
});

it('merges in both directions once the user agrees', async () => {
  await startSyncedDevice(network, [createSetlistDraft('lesson')], { receipt: 'ben' });
  const { backend } = await startSyncedDevice(network);
  const device = await startSyncedDevice(network, [], { backend, receipt: 'ben' });
  await device.sync.mergeWithNewAccount();
  expect(listSetlistNames(device)).toEqual(['gig', 'lesson']);
  expect(await network.listServerRecords('ben')).toHaveLength(2);
});

it('deletes cloud data, turns sync off and keeps the records on the device', async () => {
  const device = await startSyncedDevice(network);
  expect(await device.sync.deleteCloudData()).toBeNull();
  expect(await network.listServerRecords()).toEqual([]);
  expect(device.settings.getState().syncEnabled).toBe(false);
  expect(listSetlistNames(device)).toEqual(['gig']);
});

it('refuses to delete the cloud data of an account that it has not synced with', async () => {
  await startSyncedDevice(network, [createSetlistDraft('lesson')], { receipt: 'ben' });
  const { backend } = await startSyncedDevice(network);
  const { sync } = await startManualDevice(network, { backend, receipt: 'ben' });
  expect(await sync.deleteCloudData()).toBe('accountChanged');
  expect(await network.listServerRecords('ben')).toHaveLength(1);
});

it('deletes cloud data once the user has switched back to the synced account', async () => {
  const { backend } = await startSyncedDevice(network);
  const { sync, billing } = await startManualDevice(network, { backend });
  vi.spyOn(billing, 'getReceipt').mockResolvedValueOnce({ platform: 'ios', receipt: 'ben' });
  await sync.deleteCloudData();
  await sync.deleteCloudData();
  expect(await network.listServerRecords()).toEqual([]);
});

it('uploads everything when sync is turned on after deleting cloud data', async () => {
  const { sync, settings } = await startSyncedDevice(network);
  await sync.deleteCloudData();
  settings.updateSettings({ syncEnabled: true });
  await sync.syncNow();
  expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
});

it('asks before uploading to an account that another device deleted', async () => {
  const phone = await startSyncedDevice(network);
  const tablet = await startSyncedDevice(network, []);
  await phone.sync.deleteCloudData();
  await tablet.library.saveRecords([createSetlistDraft('lesson')]);
  await tablet.sync.syncNow();
  expect(tablet.sync.getState().failure).toBe('accountChanged');
  expect(await network.listServerRecords()).toEqual([]);
});

it('leaves sync on when deleting cloud data fails', async () => {
  const { sync, settings, connection } = await startSyncedDevice(network);
  connection.intercept = async () => ({ status: 503 });
  expect(await sync.deleteCloudData()).toBe('serverUnavailable');
  expect(settings.getState().syncEnabled).toBe(true);
});

it('stores neither the token nor the receipt', async () => {
  const { backend } = await startSyncedDevice(network);
  expect([...backend.entries.values()].join()).not.toMatch(/token:|anna/);
});

it('asks the store again when the server refuses the receipt', async () => {
  const { sync, premium, connection } = await startManualDevice(network);
  const refreshEntitlement = vi.spyOn(premium, 'refreshEntitlement');
  connection.intercept = async () => ({ status: 403 });
  await sync.syncNow();
  expect(refreshEntitlement).toHaveBeenCalledOnce();
});
