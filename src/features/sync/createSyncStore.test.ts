import { beforeEach, describe, expect, it, vi } from 'vitest';

import { selectIsPending } from './syncStore';
import { startSyncDevice } from '../../../test/doubles/syncDevice';
import { forwardRequest, installSyncNetwork } from '../../../test/doubles/syncNetwork';
import { createPresetDraft, createSetlistDraft } from '../../../test/doubles/testLibrary';

const LARGE_SETLIST = Array.from({ length: 720 }, (_, index) =>
  createPresetDraft(`${index}`, 'gig'),
);

let network;

beforeEach(() => {
  network = installSyncNetwork();
});

/** Offline to the scheduler, so that only `syncNow` makes requests. */
const startDevice = (options) => startSyncDevice(network, { isOnline: false, ...options });

const listSetlistNames = ({ library }) => library.getState().setlists.map(({ name }) => name);

async function startSyncedDevice(drafts = [createSetlistDraft('gig')], options = {}) {
  const device = await startDevice(options);
  await device.library.saveRecords(drafts);
  await device.sync.syncNow();
  return device;
}

describe('records', () => {
  it('sends a change that was queued before a restart', async () => {
    const { library, backend } = await startSyncedDevice();
    await library.saveRecords([createSetlistDraft('gig', 'Renamed')]);
    await startSyncedDevice([], { backend });
    expect(await network.listServerRecords()).toMatchObject([{ name: 'Renamed' }]);
  });

  it('transfers more records than fit in one batch or page', async () => {
    await startSyncedDevice(LARGE_SETLIST);
    const { library } = await startSyncedDevice([]);
    expect(library.getState().liveCounts.preset).toBe(LARGE_SETLIST.length);
  });

  it('keeps a preset that was added to a setlist deleted elsewhere', async () => {
    const phone = await startSyncedDevice([createSetlistDraft('gig', 'Friday')]);
    const tablet = await startSyncedDevice([createPresetDraft('encore', 'gig')]);
    await phone.library.deleteRecord({ kind: 'setlist', id: 'gig' });
    await phone.sync.syncNow();
    await tablet.sync.syncNow();
    expect([phone, tablet].map(listSetlistNames)).toEqual([['Friday'], ['Friday']]);
  });

  it('restamps a record from a fast clock with the server time', async () => {
    const { sync } = await startSyncedDevice(undefined, { getNowMs: () => Date.UTC(2099, 0) });
    expect(sync.getState().queuedCount).toBe(1);
    await sync.syncNow();
    const [{ updatedAt }] = await network.listServerRecords();
    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('restamps an edit after the version that it edited, when that is ahead of the server', async () => {
    await startSyncedDevice(undefined, { getNowMs: () => Date.now() + 120_000 });
    const { library, sync } = await startSyncedDevice([], { getNowMs: () => Date.UTC(2099, 0) });
    await library.saveRecords([createSetlistDraft('gig', 'Renamed')]);
    await sync.syncNow();
    await sync.syncNow();
    expect(await network.listServerRecords()).toMatchObject([{ name: 'Renamed' }]);
  });

  it('does not bring back a large setlist that is deleted during its first upload', async () => {
    const { library, sync, connection } = await startDevice();
    await library.saveRecords(LARGE_SETLIST);
    connection.intercept = async ({ method }, forward) => {
      if (method === 'put') await library.deleteRecord({ kind: 'setlist', id: 'gig' });
      return forward();
    };
    await sync.syncNow();
    await sync.syncNow();
    expect(library.getState().liveCounts.preset).toBe(0);
  });

  it('shows a rejected record and syncs the rest', async () => {
    const oversized = { ...createSetlistDraft('large'), notes: 'x'.repeat(5000) };
    const { sync } = await startSyncedDevice([oversized, createSetlistDraft('gig')]);
    expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
    expect(sync.getState()).toMatchObject({
      queuedCount: 0,
      rejectedRecords: [{ record: { id: 'large' }, rejection: 'tooLarge' }],
    });
  });

  it('sends a rejected record again on Sync now', async () => {
    const { library, sync } = await startDevice();
    await library.saveRecords([createSetlistDraft('gig')]);
    await library.updateStoredRecords((records) => [
      { ...records.get('setlist:gig'), rejection: 'accountFull' },
    ]);
    await sync.syncNow();
    expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
  });

  it('skips a record that it cannot parse, and pulls it again after a restart', async () => {
    await startSyncedDevice([createSetlistDraft('newer'), createSetlistDraft('gig')]);
    const oldApp = await startDevice();
    oldApp.connection.intercept = async (_request, forward) => {
      const { status, data } = await forward();
      return { status, data: data.replace('"setlist"', '"unknownKind"') };
    };
    await oldApp.sync.syncNow();
    expect(listSetlistNames(oldApp)).toEqual(['gig']);
    const updatedApp = await startSyncedDevice([], { backend: oldApp.backend });
    expect(listSetlistNames(updatedApp)).toEqual(['newer', 'gig']);
  });

  it('pulls a record again that is corrupt on the device', async () => {
    const { backend, sync } = await startSyncedDevice();
    await sync.syncNow();
    backend.entries.set('barline:setlist:gig', '{"version":1,"val');
    expect(listSetlistNames(await startSyncedDevice([], { backend }))).toEqual(['gig']);
  });

  it('does not advance the cursor past records that storage refused', async () => {
    const device = await startSyncedDevice([]);
    await startSyncedDevice();
    vi.spyOn(device.backend, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await device.sync.syncNow();
    expect(device.sync.getState().failure).toBe('storageFailed');
    await device.sync.syncNow();
    expect(listSetlistNames(device)).toEqual(['gig']);
  });

  it('pushes everything again after a new epoch', async () => {
    const { sync } = await startSyncedDevice();
    await network.restoreEmptyDatabase();
    await sync.syncNow();
    expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
  });

  it('pulls everything again after a new epoch', async () => {
    const { sync, connection } = await startSyncedDevice([]);
    await network.restoreEmptyDatabase();
    connection.intercept = vi.fn(forwardRequest);
    await sync.syncNow();
    expect(connection.intercept.mock.lastCall[0].params).toEqual({ since: null });
  });
});

describe('accounts', () => {
  it('exchanges no record with another account until the user agrees', async () => {
    const { backend } = await startSyncedDevice();
    const { sync, connection } = await startSyncedDevice([], { backend, receipt: 'ben' });
    expect(sync.getState().failure).toBe('accountChanged');
    expect(connection.methods).toEqual(['post']);
  });

  it('merges in both directions once the user agrees', async () => {
    await startSyncedDevice([createSetlistDraft('lesson')], { receipt: 'ben' });
    const { backend } = await startSyncedDevice();
    const device = await startSyncedDevice([], { backend, receipt: 'ben' });
    await device.sync.mergeWithNewAccount();
    expect(listSetlistNames(device)).toEqual(['gig', 'lesson']);
    expect(await network.listServerRecords('ben')).toHaveLength(2);
  });

  it('deletes cloud data, turns sync off and keeps the records on the device', async () => {
    const device = await startSyncedDevice();
    expect(await device.sync.deleteCloudData()).toBe(true);
    expect(await network.listServerRecords()).toEqual([]);
    expect(device.settings.getState().syncEnabled).toBe(false);
    expect(listSetlistNames(device)).toEqual(['gig']);
  });

  it('uploads everything when sync is turned on after deleting cloud data', async () => {
    const { sync, settings } = await startSyncedDevice();
    await sync.deleteCloudData();
    settings.updateSettings({ syncEnabled: true });
    await sync.syncNow();
    expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
  });

  it('asks before uploading to an account that another device deleted', async () => {
    const phone = await startSyncedDevice();
    const tablet = await startSyncedDevice([]);
    await phone.sync.deleteCloudData();
    await tablet.library.saveRecords([createSetlistDraft('lesson')]);
    await tablet.sync.syncNow();
    expect(tablet.sync.getState().failure).toBe('accountChanged');
    expect(await network.listServerRecords()).toEqual([]);
  });

  it('leaves sync on when deleting cloud data fails', async () => {
    const { sync, settings, connection } = await startSyncedDevice();
    connection.intercept = async () => ({ status: 503 });
    expect(await sync.deleteCloudData()).toBe(false);
    expect(settings.getState().syncEnabled).toBe(true);
  });

  it('stores neither the token nor the receipt', async () => {
    const { backend } = await startSyncedDevice();
    expect([...backend.entries.values()].join()).not.toMatch(/token:|anna/);
  });

  it('asks the store again when the server refuses the receipt', async () => {
    const { sync, premium, connection } = await startDevice();
    const refreshEntitlement = vi.spyOn(premium, 'refreshEntitlement');
    connection.intercept = async () => ({ status: 403 });
    await sync.syncNow();
    expect(refreshEntitlement).toHaveBeenCalledOnce();
  });

  it('keeps the queue when a captive portal answers a push with 200', async () => {
    const { sync, library, connection } = await startSyncedDevice([]);
    await library.saveRecords([createSetlistDraft('gig')]);
    connection.intercept = async ({ method }, forward) =>
      method === 'put' ? { status: 200, data: '<html>Sign in</html>' } : forward();
    await sync.syncNow();
    expect(sync.getState()).toMatchObject({ failure: 'unreachable', queuedCount: 1 });
    expect(selectIsPending(sync.getState())).toBe(true);
  });
});
