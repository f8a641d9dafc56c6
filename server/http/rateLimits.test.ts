import { beforeEach, expect, test } from 'vitest';

import { createHttpServer } from './createHttpServer';
import { registerApi } from './registerApi';
import { createMemoryRepository } from '../../dev/server/memoryRepository';
import { verifyDevReceipt } from '../../dev/server/verifyDevReceipt';
import { DEFAULT_TRUSTED_PROXIES } from '../config';

// `inject` opens no socket: these addresses only label the simulated requests.
const PROXY_ADDRESS = '10.0.0.1';
const FIRST_ADDRESS = '203.0.113.1';
const SECOND_ADDRESS = '203.0.113.2';

let app: ReturnType<typeof createHttpServer>;

beforeEach(async () => {
  app = createHttpServer({ trustProxy: DEFAULT_TRUSTED_PROXIES });
  await app.register(registerApi, {
    repository: createMemoryRepository(),
    verifyReceipt: verifyDevReceipt,
    tokenSecret: 'x'.repeat(32),
    rateLimits: { sessionsPerMinute: 1, requestsPerMinute: 1 },
    getNowMs: Date.now,
  });
  return () => app.close();
});

/** Each `remoteAddress` signs in to its own account. */
function postSession(remoteAddress: string, forwardedFor?: string) {
  return app.inject({
    method: 'POST',
    url: '/auth/session',
    body: { platform: 'ios', receipt: `dev-receipt:${remoteAddress}` },
    headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    remoteAddress,
  });
}

async function getPullStatus(token: string) {
  const response = await app.inject({
    url: '/sync',
    headers: { authorization: `Bearer ${token}` },
  });
  return response.statusCode;
}

test('a request over the limit is a 429 with Retry-After', async () => {
  await postSession(FIRST_ADDRESS);

  const response = await postSession(FIRST_ADDRESS);

  expect([response.statusCode, response.json().code]).toEqual([429, 'rateLimited']);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('clients behind one proxy have separate limits', async () => {
  await postSession(PROXY_ADDRESS, FIRST_ADDRESS);

  expect((await postSession(PROXY_ADDRESS, SECOND_ADDRESS)).statusCode).toBe(200);
});

test('X-Forwarded-For from a direct client is ignored', async () => {
  await postSession(FIRST_ADDRESS);

  expect((await postSession(FIRST_ADDRESS, SECOND_ADDRESS)).statusCode).toBe(429);
});

test('an X-Forwarded-For entry that a proxied client supplied is ignored', async () => {
  await postSession(PROXY_ADDRESS, FIRST_ADDRESS);

  const response = await postSession(PROXY_ADDRESS, `${SECOND_ADDRESS}, ${FIRST_ADDRESS}`);

  expect(response.statusCode).toBe(429);
});

test('accounts at one address have separate limits', async () => {
  const firstToken = (await postSession(FIRST_ADDRESS)).json().token;
  const secondToken = (await postSession(SECOND_ADDRESS)).json().token;
  await getPullStatus(firstToken);

  expect([await getPullStatus(firstToken), await getPullStatus(secondToken)]).toEqual([429, 200]);
});

test('requests with invalid tokens are limited by address', async () => {
  expect([await getPullStatus('first'), await getPullStatus('second')]).toEqual([401, 429]);
});
