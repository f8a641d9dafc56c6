import { expect, test } from 'vitest';

import { MAX_CLOCK_SKEW_MS } from '@/shared/records/syncProtocol';

import { describeContract } from './support/contractSuite';
import { createPreset, createSetlist, createSetlists, createTimestamp } from './support/records';
import { createKitDraft } from '../doubles/testLibrary';

const older = createSetlist('a', { name: 'Older' });
const newer = createSetlist('a', { name: 'Newer', updatedAt: createTimestamp(1) });

describeContract('GET and PUT /sync', (context) => {
  test('a new account has an empty page', async () => {
    expect(await context.client.pullPage()).toEqual({
      records: [],
      cursor: '1970-01-01T00:00:00.000Z',
      hasMore: false,
      epoch: expect.any(String),
      serverTime: createTimestamp(0),
    });
  });

  test('records of different kinds can share an id', async () => {
    const kit = { ...createKitDraft('a'), updatedAt: createTimestamp(0), deleted: false };
    const records = [createSetlist('a'), createPreset('a', { bpm: 92.5 }), kit];

    const results = await context.client.pushRecords(records);

    expect(results).toEqual(records.map(({ kind, id }) => ({ kind, id, status: 'applied' })));
    expect(await context.client.pullAllRecords()).toEqual(records);
  });

  test('a newer version replaces the stored one', async () => {
    await context.client.pushRecords([older]);
    await context.client.pushRecords([newer]);

    expect(await context.client.pullAllRecords()).toEqual([newer]);
  });

  test('an older version is superseded by the stored one', async () => {
    await context.client.pushRecords([newer]);

    expect(await context.client.pushRecords([older])).toEqual([
      { kind: 'setlist', id: 'a', status: 'superseded', record: newer },
    ]);
  });

  test('a batch can hold several versions of one record', async () => {
    const results = await context.client.pushRecords([older, newer, older]);

    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'superseded']);
    expect(await context.client.pullAllRecords()).toEqual([newer]);
  });

  test('a tombstone wins a tie on updatedAt, in either order of arrival', async () => {
    const tombstones = ['a', 'b'].map((id) => createSetlist(id, { deleted: true }));
    await context.client.pushRecords([tombstones[0], createSetlist('b')]);
    await context.client.pushRecords([createSetlist('a'), tombstones[1]]);

    expect(await context.client.pullAllRecords()).toEqual(tombstones);
  });

  test('a repeated push is applied without creating a change', async () => {
    await context.client.pushRecords([older]);
    const { cursor } = await context.client.pullPage();

    expect(await context.client.pushRecords([older])).toMatchObject([{ status: 'applied' }]);
    expect(await context.client.pullPage(cursor)).toMatchObject({ records: [], cursor });
  });

  test('deleting a setlist does not cascade to its presets', async () => {
    const preset = createPreset('song', { setlistId: 'a' });
    const tombstone = { ...newer, deleted: true };
    await context.client.pushRecords([older, preset]);
    await context.client.pushRecords([tombstone]);

    expect(await context.client.pullAllRecords()).toEqual([preset, tombstone]);
  });

  test('an offline edit is delivered although its updatedAt precedes the cursor', async () => {
    await context.client.pushRecords([older]);
    const { cursor } = await context.client.pullPage();
    const offlineEdit = createSetlist('b', { updatedAt: createTimestamp(-86_400_000) });
    await context.client.pushRecords([offlineEdit]);

    expect((await context.client.pullPage(cursor)).records).toEqual([offlineEdit]);
  });

  test('a change is delivered after the server clock moves backwards', async () => {
    await context.client.pushRecords([older]);
    const { cursor } = await context.client.pullPage();
    context.nowMs -= 60_000;
    await context.client.pushRecords([newer]);

    expect((await context.client.pullPage(cursor)).records).toEqual([newer]);
  });

  test('a page boundary inside a batch delivers each record once', async () => {
    const records = createSetlists('setlist', 1000);
    await context.client.pushRecords(records.slice(0, 300));
    await context.client.pushRecords(records.slice(300, 700));
    await context.client.pushRecords(records.slice(700));

    const firstPage = await context.client.pullPage();
    const secondPage = await context.client.pullPage(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...secondPage.records]).toEqual(records);
  });

  test('updatedAt is accepted up to the clock skew limit and rejected beyond it', async () => {
    const atLimit = createSetlist('a', { updatedAt: createTimestamp(MAX_CLOCK_SKEW_MS) });
    const beyondLimit = createSetlist('a', { updatedAt: createTimestamp(MAX_CLOCK_SKEW_MS + 1) });

    expect(await context.client.pushRecords([atLimit, beyondLimit])).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', reason: 'futureTimestamp', record: atLimit },
    ]);
  });

  test('unknown fields are preserved, including NUL and a lone surrogate', async () => {
    const record = createSetlist('a', { venue: { notes: ['\0', '\ud83c'], capacity: 120 } });
    await context.client.pushRecords([record]);

    expect(await context.client.pullAllRecords()).toEqual([record]);
  });

  test('SQL and array syntax in an id or name is stored as text', async () => {
    const texts = ["'); DROP TABLE records; --", '{"a",b}\\', 'NULL', '$1', '🥁 夜に駆ける'];
    const records = texts.map((text) => createSetlist(text, { name: text }));
    await context.client.pushRecords(records);

    expect(await context.client.pullAllRecords()).toEqual(records);
  });
});
