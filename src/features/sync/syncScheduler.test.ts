import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { selectIsPending } from './syncStore';
import { startSyncDevice } from '../../../test/doubles/syncDevice';
import { forwardRequest, installSyncNetwork } from '../../../test/doubles/syncNetwork';
import { createSetlistDraft } from '../../../test/doubles/testLibrary';

const HOUR_MS = 3_600_000;

let network;

beforeEach(() => {
  vi.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  network = installSyncNetwork();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);
const saveSetlist = ({ library }, name) => library.saveRecords([createSetlistDraft('gig', name)]);

/** Starts a device, completes its first sync, and clears its request log. */
async function startIdleDevice() {
  const device = await startSyncDevice(network);
  await advanceTime(0);
  device.connection.methods.length = 0;
  return device;
}

async function startFailedDevice(response) {
  const device = await startIdleDevice();
  device.connection.intercept = async () => response;
  await device.sync.syncNow();
  device.connection.intercept = forwardRequest;
  device.connection.methods.length = 0;
  return device;
}

describe('triggers', () => {
  it('syncs at start', async () => {
    const { connection } = await startSyncDevice(network);
    await advanceTime(0);
    expect(connection.methods).toEqual(['post', 'get']);
  });

  it('syncs once after an edit', async () => {
    const device = await startIdleDevice();
    await saveSetlist(device);
    await advanceTime(29_000);
    expect(device.connection.methods).toEqual(['get', 'put']);
  });

  it('follows up within 1 s on an edit made during a push', async () => {
    const device = await startIdleDevice();
    device.connection.intercept = async ({ data }, forward) => {
      if (data?.includes('First')) await saveSetlist(device, 'Second');
      return forward();
    };
    await saveSetlist(device, 'First');
    await advanceTime(1000);
    expect(await network.listServerRecords()).toMatchObject([{ name: 'Second' }]);
  });

  it('polls every 30 s', async () => {
    const { connection } = await startIdleDevice();
    await advanceTime(90_000);
    expect(connection.methods).toEqual(['get', 'get', 'get']);
  });

  it.each(['isForeground', 'isOnline'])('waits while %s is false, then syncs', async (field) => {
    const { connection, deviceStatus } = await startIdleDevice();
    deviceStatus.setState({ [field]: false });
    await advanceTime(HOUR_MS);
    expect(connection.methods).toEqual([]);
    deviceStatus.setState({ [field]: true });
    await advanceTime(0);
    expect(connection.methods).toEqual(['get']);
  });

  it('uploads existing records when sync is turned on', async () => {
    const device = await startSyncDevice(network, { syncEnabled: false });
    await saveSetlist(device);
    device.settings.updateSettings({ syncEnabled: true });
    await advanceTime(0);
    expect(await network.listServerRecords()).toMatchObject([{ id: 'gig' }]);
  });

  it.each(['syncEnabled', 'isPremium', 'hasSyncUrl'])(
    'makes no request and shows no badge when %s is false',
    async (option) => {
      const device = await startSyncDevice(network, { [option]: false });
      await saveSetlist(device);
      await device.sync.syncNow();
      await advanceTime(HOUR_MS);
      expect(device.connection.methods).toEqual([]);
      expect(selectIsPending(device.sync.getState())).toBe(false);
    },
  );

  it('makes no further request when sync is turned off during a pull', async () => {
    const device = await startIdleDevice();
    device.connection.intercept = (_request, forward) => {
      device.settings.updateSettings({ syncEnabled: false });
      return forward();
    };
    await saveSetlist(device);
    await advanceTime(HOUR_MS);
    expect(device.connection.methods).toEqual(['get']);
  });

  it('runs one sync at a time', async () => {
    const { connection, sync } = await startIdleDevice();
    connection.intercept = () => new Promise(() => {});
    sync.syncNow();
    await advanceTime(0);
    sync.syncNow();
    await advanceTime(0);
    expect(connection.methods).toEqual(['get']);
  });
});

describe('retries', () => {
  it.each([
    { random: 0, expectedDelaysSec: [1, 2, 4, 8, 16, 32, 60, 60] },
    { random: 1, expectedDelaysSec: [2, 4, 8, 16, 32, 64, 120, 120] },
  ])('backs off on 5xx with a jitter of $random', async ({ random, expectedDelaysSec }) => {
    const { connection, sync } = await startIdleDevice();
    vi.spyOn(Math, 'random').mockReturnValue(random);
    const timesSec = [];
    connection.intercept = async () => {
      timesSec.push(Date.now() / 1000);
      return { status: 503 };
    };
    await sync.syncNow();
    await advanceTime(400_000);
    const delaysSec = expectedDelaysSec.map((_, index) => timesSec[index + 1] - timesSec[index]);
    expect(delaysSec).toEqual(expectedDelaysSec);
  });

  it.each([302, 404])('retries after a %d', async (status) => {
    const { connection } = await startFailedDevice({ status });
    await advanceTime(2000);
    expect(connection.methods).toEqual(['get']);
  });

  it('retries after a network error', async () => {
    const { connection, sync } = await startIdleDevice();
    connection.intercept = vi.fn(forwardRequest).mockRejectedValueOnce(new Error('ECONNRESET'));
    await sync.syncNow();
    await advanceTime(2000);
    expect(connection.methods).toEqual(['get', 'get']);
  });

  it('retries after the store fails to return the receipt', async () => {
    const { billing, connection, settings } = await startSyncDevice(network, {
      syncEnabled: false,
    });
    vi.spyOn(billing, 'getReceipt').mockRejectedValueOnce(new Error('store is unavailable'));
    settings.updateSettings({ syncEnabled: true });
    await advanceTime(2000);
    expect(connection.methods).toEqual(['post', 'get']);
  });

  it('gives every request a timeout of 10 s', async () => {
    const device = await startSyncDevice(network, { isOnline: false });
    const intercept = vi.spyOn(device.connection, 'intercept');
    await saveSetlist(device);
    await device.sync.syncNow();
    expect(intercept.mock.calls.map(([{ timeout }]) => timeout)).toEqual([10_000, 10_000, 10_000]);
  });

  it('sends an edit when the backoff ends, and no sooner', async () => {
    const device = await startFailedDevice({ status: 500 });
    await saveSetlist(device);
    await advanceTime(999);
    expect(device.connection.methods).toEqual([]);
    await advanceTime(1001);
    expect(selectIsPending(device.sync.getState())).toBe(false);
  });

  it.each(['90', 'Fri, 01 Jan 2027 00:01:30 GMT'])(
    'obeys Retry-After: %s, even against Sync now',
    async (retryAfter) => {
      const device = await startFailedDevice({
        status: 429,
        headers: { 'retry-after': retryAfter },
      });
      await advanceTime(89_999);
      await device.sync.syncNow();
      expect(device.connection.methods).toEqual([]);
      await advanceTime(1);
      expect(device.connection.methods).toEqual(['get']);
    },
  );

  it('refreshes the session after a 401 and continues', async () => {
    const { connection, sync } = await startIdleDevice();
    connection.intercept = vi.fn(forwardRequest).mockResolvedValueOnce({ status: 401 });
    await sync.syncNow();
    expect(connection.methods).toEqual(['get', 'post', 'get']);
    expect(sync.getState().failure).toBeNull();
  });

  it('stops and shows the badge after a second 401', async () => {
    const { connection, sync } = await startIdleDevice();
    connection.intercept = async ({ method }, forward) =>
      method === 'post' ? forward() : { status: 401 };
    await advanceTime(HOUR_MS);
    expect(connection.methods).toEqual(['get', 'post', 'get']);
    expect(selectIsPending(sync.getState())).toBe(true);
  });

  it('tries again after an edit when a 401 has stopped it', async () => {
    const device = await startFailedDevice({ status: 401 });
    await saveSetlist(device);
    await advanceTime(0);
    expect(selectIsPending(device.sync.getState())).toBe(false);
  });
});
