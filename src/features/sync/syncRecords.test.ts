import { beforeEach, expect, it, vi } from 'vitest';

import { selectIsPending } from './syncStore';
import {
  listSetlistNames,
  startManualDevice,
  startSyncedDevice,
} from '../../../test/doubles/syncDevice';
import { forwardRequest, installSyncNetwork } from '../../../test/doubles/syncNetwork';
import { createPresetDraft, createSetlistDraft } from '../../../test/doubles/testLibrary';

const LARGE_SETLIST = Array.from({ length: 720 }, (_, index) =>
  createPresetDraft(`${index}`, 'gig'),
);

let network;

beforeEach(() => {
  network = installSyncNetwork();
});

it('sends a change that was queued before a restart', async () => {
  const { library, backend } = await startSyncedDevice(network);
  await library.saveRecords([createSetlistDraft('gig', 'Renamed')]);
  await startSyncedDevice(network, [], { backend });
  expect(await network.listServerRecords()).toMatchObject([{ name: 'Renamed' }]);
});

it('transfers more records than fit in one batch or page', async () => {
  await startSyncedDevice(network, LARGE_SETLIST);
  const { library } = await startSyncedDevice(network, []);
  expect(library.getState().liveCounts.preset).toBe(LARGE_SETLIST.length);
});

it('keeps a preset that was added to a setlist deleted elsewhere', async () => {
  const phone = await startSyncedDevice(network, [createSetlistDraft('gig', 'Friday')]);
  const tablet = await startSyncedDevice(network, [createPresetDraft('encore', 'gig')]);
  await phone.library.deleteRecord({ kind: 'setlist', id: 'gig' });
  await phone.sync.syncNow();
  await tablet.sync.syncNow();
  expect([phone, tablet].map(listSetlistNames)).toEqual([['Friday'], ['Friday']]);
});

it('names a deleted setlist with a live preset on a device that never had the setlist', async () => {
  const phone = await startSyncedDevice(network, [createSetlistDraft('gig', 'Friday')]);
  await startSyncedDevice(network, [createPresetDraft('encore', 'gig')]);
  await phone.library.deleteRecord({ kind: 'setlist', id: 'gig' });
  await phone.sync.syncNow();
  expect(listSetlistNames(await startSyncedDevice(network, []))).toEqual(['Friday']);
});

it('restamps a record from a fast clock with the server time', async () => {
  const { sync } = await startSyncedDevice(network, undefined, {
    getNowMs: () => Date.UTC(2099, 0),
  });
  expect(sync.getState().queuedCount).toBe(1);
  await sync.syncNow();
  const [{ updatedAt }] = await network.listServerRecords();
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
});

it('restamps an edit after the version that it edited, when that is ahead of the server', async () => {
  await startSyncedDevice(network, undefined, { getNowMs: () => Date.now() + 120_000 });
  const { library, sync } = await startSyncedDevice(network, [], {
    getNowMs: () => Date.UTC(2099, 0),
  });
  await library.saveRecords([createSetlistDraft('gig', 'Renamed')]);
  await sync.syncNow();
  await sync.syncNow();
  expect(await network.listServerRecords()).toMatchObject([{ name: 'Renamed' }]);
});

it('does not bring back a large setlist that is deleted during its first upload', async () => {
  const { library, sync, connection } = await startManualDevice(network);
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
  const { sync } = await startSyncedDevice(network, [oversized, createSetlistDraft('gig')]);
  expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
  expect(sync.getState()).toMatchObject({
    queuedCount: 0,
    rejectedRecords: [{ record: { id: 'large' }, rejection: 'tooLarge' }],
  });
});

it('stops showing a rejected record once it is deleted', async () => {
  const oversized = { ...createSetlistDraft('large'), notes: 'x'.repeat(5000) };
  const { library, sync } = await startSyncedDevice(network, [oversized]);
  await library.deleteRecord(oversized);
  await sync.syncNow();
  expect(selectIsPending(sync.getState())).toBe(false);
});

it('sends a rejected record again on Sync now', async () => {
  const { library, sync } = await startManualDevice(network);
  await library.saveRecords([createSetlistDraft('gig')]);
  await library.updateStoredRecords((records) => [
    { ...records.get('setlist:gig'), rejection: 'accountFull' },
  ]);
  await sync.syncNow();
  expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
});

it('skips a record that it cannot parse, and pulls it again after a restart', async () => {
  await startSyncedDevice(network, [createSetlistDraft('newer'), createSetlistDraft('gig')]);
  const oldApp = await startManualDevice(network);
  oldApp.connection.intercept = async (_request, forward) => {
    const { status, data } = await forward();
    return { status, data: data.replace('"setlist"', '"unknownKind"') };
  };
  await oldApp.sync.syncNow();
  expect(listSetlistNames(oldApp)).toEqual(['gig']);
  const updatedApp = await startSyncedDevice(network, [], { backend: oldApp.backend });
  expect(listSetlistNames(updatedApp)).toEqual(['newer', 'gig']);
});

it('pulls a record again that is corrupt on the device', async () => {
  const { backend, sync } = await startSyncedDevice(network);
  await sync.syncNow();
  backend.entries.set('barline:setlist:gig', '{"version":1,"val');
  expect(listSetlistNames(await startSyncedDevice(network, [], { backend }))).toEqual(['gig']);
});

it('syncs the other records when one is stored in a newer format', async () => {
  const { backend } = await startSyncedDevice(network);
  backend.entries.set('barline:setlist:gig', '{"version":2}');
  await startSyncedDevice(network, [createSetlistDraft('lesson')], { backend });
  expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }, { id: 'lesson' }]);
});

it('pulls an edit of an unreadable record once the record is readable again', async () => {
  const { backend } = await startSyncedDevice(network);
  await startSyncedDevice(network, [createSetlistDraft('gig', 'Renamed')], {
    getNowMs: () => Date.now() + 1000,
  });
  const readableText = backend.entries.get('barline:setlist:gig');
  backend.entries.set('barline:setlist:gig', '{"version":2}');
  await startSyncedDevice(network, [], { backend });
  backend.entries.set('barline:setlist:gig', readableText);
  expect(listSetlistNames(await startSyncedDevice(network, [], { backend }))).toEqual(['Renamed']);
});

it('does not advance the cursor past records that storage refused', async () => {
  const device = await startSyncedDevice(network, []);
  await startSyncedDevice(network);
  vi.spyOn(device.backend, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  await device.sync.syncNow();
  expect(device.sync.getState().failure).toBe('storageFailed');
  await device.sync.syncNow();
  expect(listSetlistNames(device)).toEqual(['gig']);
});

it('pushes everything again after a new epoch', async () => {
  const { sync } = await startSyncedDevice(network);
  await network.restoreEmptyDatabase();
  await sync.syncNow();
  expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
});

it('pulls everything again after a new epoch', async () => {
  const { sync, connection } = await startSyncedDevice(network, []);
  await network.restoreEmptyDatabase();
  connection.intercept = vi.fn(forwardRequest);
  await sync.syncNow();
  expect(connection.intercept.mock.lastCall[0].params).toEqual({ since: null });
});

it('keeps the queue when a captive portal answers a push with 200', async () => {
  const { sync, library, connection } = await startSyncedDevice(network, []);
  await library.saveRecords([createSetlistDraft('gig')]);
  connection.intercept = async ({ method }, forward) =>
    method === 'put' ? { status: 200, data: '<html>Sign in</html>' } : forward();
  await sync.syncNow();
  expect(sync.getState()).toMatchObject({ failure: 'unreachable', queuedCount: 1 });
  expect(selectIsPending(sync.getState())).toBe(true);
});
