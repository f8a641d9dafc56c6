import { Client } from 'pg';
import { beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from './support/apiClient';
import { startDatabaseProxy } from './support/databaseProxy';
import { createDeployment, type Deployment } from './support/deployment';
import { createSetlists } from './support/records';
import type { ServerProcess } from './support/serverProcess';

const WAIT_OPTIONS = { timeout: 20_000, interval: 20 };

const firstBatch = createSetlists('first', 50);
const secondBatch = createSetlists('second', 50);

let deployment: Deployment;
let sharedServer: ServerProcess;
let token: string;

beforeAll(async () => {
  deployment = await createDeployment();
  return deployment.destroy;
});

beforeAll(async () => {
  sharedServer = await deployment.startServer();
});

beforeEach(async () => {
  token = await deployment.createAccountToken();
});

/** Starts a push, and blocks its transaction after it has inserted `records`. */
async function startBlockedPush(server: ServerProcess, records: unknown[]) {
  const lockHolder = new Client({ connectionString: deployment.database.url });
  await lockHolder.connect();
  // SHARE mode admits the push's SELECT FOR UPDATE, but not its final UPDATE of accounts.
  await lockHolder.query('BEGIN; LOCK TABLE accounts IN SHARE MODE');
  const outcome = createApiClient(server.url, token)
    .http.put('/sync', { records })
    .catch((error) => error);

  await vi.waitUntil(async () => {
    const { rows } = await lockHolder.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rows.length > 0;
  }, WAIT_OPTIONS);
  return { outcome, releaseLock: () => lockHolder.end() };
}

test('SIGKILL in mid-batch keeps acknowledged records and no partial batch', async () => {
  const killedServer = await deployment.startServer();
  const survivor = createApiClient(sharedServer.url, token);
  await createApiClient(killedServer.url, token).pushRecords(firstBatch);
  const push = await startBlockedPush(killedServer, secondBatch);

  await killedServer.stop('SIGKILL');
  await push.releaseLock();

  expect(await push.outcome).toMatchObject({ code: 'ECONNRESET' });
  expect(await survivor.pullAllRecords()).toEqual(firstBatch);
  await survivor.pushRecords(secondBatch);
  expect(await survivor.pullAllRecords()).toEqual([...firstBatch, ...secondBatch]);
});

test('SIGTERM completes the push in flight, then exits with 0', async () => {
  const server = await deployment.startServer();
  const push = await startBlockedPush(server, firstBatch);

  const exitCode = server.stop('SIGTERM');
  await vi.waitUntil(() => server.getOutput().includes('shutting down'), WAIT_OPTIONS);
  await push.releaseLock();

  expect(await push.outcome).toMatchObject({ status: 200, headers: { connection: 'close' } });
  expect(await exitCode).toBe(0);
});

test('a database connection reset in mid-transaction is a 503, and a retry succeeds', async () => {
  const proxy = await startDatabaseProxy(deployment.database.url);
  onTestFinished(proxy.stop);
  const server = await deployment.startServer({ DATABASE_URL: proxy.url });
  const client = createApiClient(server.url, token);
  const push = await startBlockedPush(server, firstBatch);

  proxy.resetConnections();
  const response = await push.outcome;
  await push.releaseLock();

  expect(response).toMatchObject({ status: 503, data: { code: 'databaseUnavailable' } });
  await client.pushRecords(firstBatch);
  expect(await client.pullAllRecords()).toEqual(firstBatch);
});

test('the health check fails during a database outage, and the server recovers', async () => {
  const client = createApiClient(sharedServer.url, token);
  await client.pushRecords(firstBatch);

  await deployment.database.refuseConnections();
  const healthDuringOutage = await client.http.get('/health');
  await deployment.database.allowConnections();

  expect(healthDuringOutage.status).toBe(503);
  await vi.waitUntil(async () => (await client.http.get('/health')).status === 200, WAIT_OPTIONS);
  expect(await client.pullAllRecords()).toEqual(firstBatch);
});
