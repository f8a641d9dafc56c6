import { beforeEach, expect, it } from 'vitest';

import {
  listSetlistNames,
  startManualDevice,
  startSyncedDevice,
} from '../../../test/doubles/syncDevice';
import { installSyncNetwork } from '../../../test/doubles/syncNetwork';
import { createPresetDraft, createSetlistDraft } from '../../../test/doubles/testLibrary';

const SETLIST = createSetlistDraft('gig');
const SONG = createPresetDraft('night-bus', 'gig', { bpm: 96 });

let network;
let nowMs = Date.UTC(2027, 0, 1);

/** One clock for the server and every device. Each reading is a minute after the previous one. */
const getNowMs = () => (nowMs += 60_000);

beforeEach(() => {
  network = installSyncNetwork(getNowMs);
});

function createBackupDrafts({ library }) {
  return [SETLIST, SONG]
    .map((ref) => library.findRecord(ref))
    .map((record) => ({ ...record, backupUpdatedAt: record.updatedAt }));
}

async function syncInOrder(...devices) {
  for (const { sync } of devices) await sync.syncNow();
}

it('does not let a restore on a stale device replace a later edit', async () => {
  const phone = await startSyncedDevice(network, [SETLIST], { getNowMs });
  const tablet = await startSyncedDevice(network, [], { getNowMs });
  await phone.library.saveRecords([SONG]);
  const backupDrafts = createBackupDrafts(phone);
  await phone.library.saveRecords([{ ...SONG, bpm: 140 }]);

  await tablet.library.saveRecords(backupDrafts);
  await syncInOrder(phone, tablet, phone);

  expect(phone.library.findRecord(SONG).bpm).toBe(140);
});

it('keeps a setlist that is restored on a fresh install and deleted on the server', async () => {
  const phone = await startSyncedDevice(network, [SETLIST, SONG], { getNowMs });
  const backupDrafts = createBackupDrafts(phone);
  await phone.library.deleteRecord(SETLIST);
  await phone.sync.syncNow();

  await startSyncedDevice(network, backupDrafts, { getNowMs });

  expect(await network.listServerRecords()).toMatchObject([
    { id: SETLIST.id, deleted: false },
    { id: SONG.id, deleted: false },
  ]);
});

it('keeps a restored song whose tombstone lies before the cursor', async () => {
  const phone = await startSyncedDevice(network, [SETLIST, SONG], { getNowMs });
  const backupDrafts = createBackupDrafts(phone);
  await phone.library.deleteRecord(SONG);
  await phone.sync.syncNow();
  const tablet = await startSyncedDevice(network, [], { getNowMs });

  await tablet.library.saveRecords(backupDrafts);
  await syncInOrder(tablet, tablet, phone);

  expect(phone.library.findRecord(SONG)).toMatchObject(SONG);
});

it('keeps a restored setlist that is moved before the first sync', async () => {
  const phone = await startSyncedDevice(network, [SETLIST, SONG], { getNowMs });
  const backupDrafts = createBackupDrafts(phone);
  await phone.library.deleteRecord(SETLIST);
  const tablet = await startManualDevice(network, { getNowMs });
  await tablet.library.saveRecords([...backupDrafts, createSetlistDraft('lesson')]);

  await tablet.library.moveRecord(SETLIST, 1);
  await syncInOrder(phone, tablet);

  expect(tablet.library.findRecord(SETLIST).deleted).toBe(false);
});

it('applies a delete that was made after the restore', async () => {
  const phone = await startSyncedDevice(network, [SETLIST, SONG], { getNowMs });
  const tablet = await startManualDevice(network, { getNowMs });
  await tablet.library.saveRecords(createBackupDrafts(phone));

  await phone.library.deleteRecord(SETLIST);
  await syncInOrder(phone, tablet);

  expect(listSetlistNames(tablet)).toEqual([]);
});
