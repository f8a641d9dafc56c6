import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { getRecordKey } from '@/shared/records/recordKey';
import { MAX_CLOCK_SKEW_MS } from '@/shared/records/syncProtocol';

import { selectIsPending } from './syncStore';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';
import { startManualDevice } from '../../../test/doubles/syncDevice';
import { forwardRequest, installSyncNetwork } from '../../../test/doubles/syncNetwork';
import {
  createKitDraft,
  createPresetDraft,
  createSetlistDraft,
} from '../../../test/doubles/testLibrary';

const HOUR_MS = 3_600_000;
const SIMULATION_TIMEOUT_MS = 180_000;

// Few records, so that devices often change the same one.
const DRAFTS = [
  createSetlistDraft('gig'),
  createSetlistDraft('lesson'),
  createPresetDraft('opener', 'gig'),
  createPresetDraft('encore', 'gig'),
  createKitDraft('kit'),
];

const deviceIndex = fc.nat(2);
const mutation = fc.record({
  type: fc.constantFrom('save', 'save', 'move', 'delete'),
  deviceIndex,
  draft: fc.constantFrom(...DRAFTS),
  toIndex: fc.nat(1),
});
const syncAttempt = fc.record({
  type: fc.constant('sync'),
  deviceIndex,
  fault: fc.constantFrom('none', 'none', 'none', 'dropRequest', 'dropResponse', 'kill'),
  faultMethod: fc.constantFrom('get', 'put'),
  killWriteIndex: fc.nat(4),
  mutationDuringPush: fc.option(mutation, { freq: 2 }),
});
const step = fc.record({
  action: fc.oneof(mutation, mutation, syncAttempt),
  elapsedMs: fc.constantFrom(0, 7, 2000, 600_000),
});
const clockSkewsMs = fc.array(fc.constantFrom(0, 240_000, -240_000, HOUR_MS, -24 * HOUR_MS), {
  minLength: 3,
  maxLength: 3,
});

async function createSimulation(skewsMs) {
  const clock = { nowMs: Date.UTC(2027, 0, 1) };
  const network = installSyncNetwork(() => clock.nowMs);
  const startDevice = (index, backend) =>
    startManualDevice(network, {
      backend,
      getNowMs: () => clock.nowMs + skewsMs[index],
    });
  const devices = await Promise.all(skewsMs.map((_, index) => startDevice(index)));
  /** Each save and delete, with the version that it replaced. */
  const edits = [];

  async function mutateLibrary({ type, deviceIndex, draft, toIndex }) {
    const { library } = devices[deviceIndex];
    if (type === 'move') return draft.kind !== 'kit' && library.moveRecord(draft, toIndex);

    const before = new Map(library.getStoredRecords());
    if (type === 'save') await library.saveRecords([{ ...draft, name: `edit ${edits.length}` }]);
    else await library.deleteRecord(draft);
    for (const [key, { record }] of library.getStoredRecords()) {
      const replaced = before.get(key)?.record;
      const mayBeRestamped = Date.parse(record.updatedAt) >= clock.nowMs + MAX_CLOCK_SKEW_MS;
      if (record !== replaced) edits.push({ key, record, replaced, mayBeRestamped });
    }
  }

  async function attemptSync({ deviceIndex, fault, faultMethod, ...attempt }) {
    const { sync, connection, backend } = devices[deviceIndex];
    connection.intercept = async ({ method }, forward) => {
      if (fault === 'dropRequest' && method === faultMethod) throw new Error('request dropped');
      const response = await forward();
      if (method === 'put' && fault !== 'kill' && attempt.mutationDuringPush) {
        await mutateLibrary({ ...attempt.mutationDuringPush, deviceIndex });
      }
      if (fault === 'dropResponse' && method === faultMethod) throw new Error('response dropped');
      return response;
    };
    if (fault === 'kill') backend.failWritesAfter(attempt.killWriteIndex);
    await sync.syncNow();
    connection.intercept = forwardRequest;
    if (fault === 'kill') {
      devices[deviceIndex] = await startDevice(deviceIndex, createMemoryBackend(backend.entries));
    }
  }

  async function runStep({ action, elapsedMs }) {
    clock.nowMs += elapsedMs;
    await (action.type === 'sync' ? attemptSync(action) : mutateLibrary(action));
  }

  async function syncAllDevices() {
    for (const { sync } of devices) {
      // A restamped record needs a second push.
      for (let round = 0; round < 2 && selectIsPending(sync.getState()); round += 1) {
        await sync.syncNow();
      }
    }
    for (const { sync } of devices) await sync.syncNow();
  }

  return { network, devices, edits, runStep, syncAllDevices };
}

function mapLiveRecords(records) {
  const liveRecords = records.filter((record) => !record.deleted);
  return Object.fromEntries(liveRecords.map((record) => [getRecordKey(record), record]));
}

/** Every save has a unique name, which moves, restamps and deletes keep. */
function isSameEdit(first, second) {
  return first?.name === second.name && first.deleted === second.deleted;
}

function assertOnlyOlderConcurrentEditsLost(edits, serverRecords) {
  const winnersByKey = new Map(serverRecords.map((record) => [getRecordKey(record), record]));
  const lostEdits = edits.filter(({ key, record, replaced, mayBeRestamped }) => {
    const winner = winnersByKey.get(key);
    if (!winner) return true;
    // Two devices can delete one version, and the later delete may beat an undo of the earlier.
    const isWinnerUnique = edits.filter((edit) => isSameEdit(edit.record, winner)).length === 1;
    const wasUndone = isWinnerUnique && isSameEdit(replaced, winner) && !isSameEdit(record, winner);
    return wasUndone || (!mayBeRestamped && record.updatedAt > winner.updatedAt);
  });
  expect(lostEdits).toEqual([]);
}

it(
  'three devices converge, and lose only the older of two concurrent edits',
  async () => {
    // Otherwise the poll timers of thousands of finished devices stay pending.
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const steps = fc.array(step, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(clockSkewsMs, steps, async (skewsMs, steps) => {
      vi.clearAllTimers();
      const simulation = await createSimulation(skewsMs);
      for (const step of steps) await simulation.runStep(step);
      await simulation.syncAllDevices();

      const serverRecords = await simulation.network.listServerRecords();
      for (const { library, sync } of simulation.devices) {
        const records = [...library.getStoredRecords().values()].map(({ record }) => record);
        expect(mapLiveRecords(records)).toEqual(mapLiveRecords(serverRecords));
        expect(selectIsPending(sync.getState())).toBe(false);
      }
      assertOnlyOlderConcurrentEditsLost(simulation.edits, serverRecords);
    });
    await fc.assert(property, { numRuns: 1000, unbiased: true });
  },
  SIMULATION_TIMEOUT_MS,
);
