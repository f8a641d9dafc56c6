import { EventEmitter, once } from 'node:events';

import { beforeAll, beforeEach, expect, test } from 'vitest';

import { createApiClient } from './support/apiClient';
import { createDeployment, type Deployment } from './support/deployment';
import { createIds, createSetlists } from './support/records';
import type { ServerProcess } from './support/serverProcess';

let deployment: Deployment;
let servers: ServerProcess[];
let token: string;

beforeAll(async () => {
  deployment = await createDeployment();
  return deployment.destroy;
});

// Both start at once on an empty database, so they also contend for the migration lock.
beforeAll(async () => {
  servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
});

beforeEach(async () => {
  token = await deployment.createAccountToken();
});

test('a paging reader misses nothing from four writers on two processes', async () => {
  const clients = servers.map(({ url }) => createApiClient(url, token));
  const commits = new EventEmitter();
  const acknowledgedIds: string[] = [];
  let activeWriterCount = 4;

  async function runWriter(writerIndex: number) {
    for (const [batchIndex, prefix] of createIds(`writer-${writerIndex}`, 30).entries()) {
      const records = createSetlists(prefix, batchIndex % 15 === 0 ? 400 : 5);
      const results = await clients[writerIndex % 2].pushRecords(records);
      acknowledgedIds.push(...results.map(({ id }) => id));
      commits.emit('commit');
    }
    activeWriterCount -= 1;
    commits.emit('commit');
  }

  async function runReader() {
    const pages = [];
    for (;;) {
      const areWritersDone = activeWriterCount === 0;
      const page = await clients[pages.length % 2].pullPage(pages.at(-1)?.cursor);
      pages.push(page);
      if (page.hasMore) continue;
      if (areWritersDone) return pages;
      if (activeWriterCount > 0) await once(commits, 'commit');
    }
  }

  // The reader starts more than a page behind.
  for (const prefix of createIds('backlog', 2)) {
    const results = await clients[0].pushRecords(createSetlists(prefix, 400));
    acknowledgedIds.push(...results.map(({ id }) => id));
  }
  const [pages] = await Promise.all([runReader(), ...[0, 1, 2, 3].map(runWriter)]);

  const receivedIds = pages.flatMap(({ records }) => records.map(({ id }) => id));
  expect(receivedIds).toHaveLength(4560);
  expect(receivedIds.sort()).toEqual(acknowledgedIds.sort());
});

test('a missing setting is named, with exit code 1', async () => {
  await expect(deployment.startServer({ TOKEN_SECRET: '' })).rejects.toThrow(
    /^exit code 1: TOKEN_SECRET is not set\n$/,
  );
});

test('a dev receipt is refused', async () => {
  const body = { platform: 'ios', receipt: 'dev-receipt:a' };

  const response = await createApiClient(servers[0].url).http.post('/auth/session', body);

  expect(response).toMatchObject({ status: 403, data: { code: 'invalidReceipt' } });
});

test('a new epoch is served without a restart', async () => {
  const client = createApiClient(servers[0].url, token);
  const { epoch } = await client.pullPage();

  await deployment.database.runSql('UPDATE sync_epoch SET epoch = DEFAULT');

  expect((await client.pullPage()).epoch).not.toBe(epoch);
});

test('deleting an account deletes its rows', async () => {
  const client = createApiClient(servers[0].url, token);
  await client.pushRecords(createSetlists('erased', 3));

  await client.http.delete('/account');

  const sql = "SELECT id FROM records WHERE id LIKE 'erased-%'";
  expect(await deployment.database.runSql(sql)).toEqual([]);
});

test('the log holds no token, receipt, secret or record content', async () => {
  const server = await deployment.startServer();
  const client = createApiClient(server.url, token);
  await client.http.post('/auth/session', { platform: 'ios', receipt: 'private-receipt' });
  await client.http.get('/sync', { params: { since: token } });
  // PostgreSQL quotes the failing row in the `detail` of this error.
  await deployment.database.runSql("ALTER TABLE records ADD CHECK (id <> 'private-record-0')");
  await client.http.put('/sync', { records: createSetlists('private-record', 1) });

  await server.stop('SIGTERM');

  expect(server.getOutput()).toContain('violates check constraint');
  for (const secret of ['private-', token, deployment.tokenSecret, deployment.database.url]) {
    expect(server.getOutput()).not.toContain(secret);
  }
});
