import { beforeEach, expect, test } from 'vitest';

import { openDevSession } from '../../test/server/support/apiClient';
import { startSyncServer, type SyncServer } from '../../test/support/syncServer';

const PREVIEW_HEADERS = { origin: 'http://localhost:8081' };

let server: SyncServer;
let client: Awaited<ReturnType<typeof openDevSession>>;

beforeEach(async () => {
  server = await startSyncServer({ storage: 'memory' });
  client = await openDevSession(server.url);
  return server.stop;
});

test('PUT /dev/faults changes only the switches that it names', async () => {
  await client.http.put('/dev/faults', { failRequests: true });
  await client.http.put('/dev/faults', { delayMs: 250 });

  const { data } = await client.http.get('/dev/faults');

  expect(data).toEqual({ delayMs: 250, failRequests: true, rejectTokens: false });
});

test('PUT /dev/faults refuses a negative delayMs', async () => {
  expect((await client.http.put('/dev/faults', { delayMs: -1 })).status).toBe(400);
});

test('delayMs holds a response past a shorter client timeout', async () => {
  await server.setFaults({ delayMs: 1000 });

  await expect(client.http.get('/sync', { timeout: 100 })).rejects.toThrow('timeout');
});

test('failRequests answers a 503 that a browser can read', async () => {
  await server.setFaults({ failRequests: true });

  const { status, headers } = await client.http.get('/sync', { headers: PREVIEW_HEADERS });

  expect([status, headers['access-control-allow-origin']]).toEqual([503, '*']);
});

test('rejectTokens refuses even a newly issued token', async () => {
  await server.setFaults({ rejectTokens: true });

  const refreshedClient = await openDevSession(server.url);

  expect((await refreshedClient.http.get('/sync')).status).toBe(401);
});

test('a preflight allows PUT with a bearer token', async () => {
  const { headers } = await client.http.options('/sync', {
    headers: {
      ...PREVIEW_HEADERS,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(headers['access-control-allow-methods']).toContain('PUT');
  expect(headers['access-control-allow-headers']).toBe('authorization');
});
