import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';

import { createApiClient, openDevSession } from './support/apiClient';
import { describeContract } from './support/contractSuite';
import { createSetlist, createTimestamp } from './support/records';
import { createSessionTokens } from '../../server/http/sessionTokens';
import { TOKEN_LIFETIME_SEC } from '../../server/limits';

const record = createSetlist('a');

describeContract('sessions and accounts', (context) => {
  async function expectTokenRefused(token?: string) {
    const { http } = createApiClient(context.server.url, token);
    const responses = await Promise.all([
      http.get('/sync'),
      http.put('/sync', { records: [record] }),
      http.delete('/account'),
    ]);
    for (const { status, data } of responses) {
      expect({ status, code: data.code }).toEqual({ status: 401, code: 'invalidToken' });
    }
  }

  test('concurrent sessions for one receipt share an account', async () => {
    const sessions = await Promise.all(
      Array.from({ length: 5 }, () => openDevSession(context.server.url, 'shared')),
    );

    expect(new Set(sessions.map(({ accountId }) => accountId)).size).toBe(1);
  });

  test('a refused receipt is a 403', async () => {
    const response = await context.client.http.post('/auth/session', {
      platform: 'android',
      receipt: 'unknown',
    });

    expect(response).toMatchObject({ status: 403, data: { code: 'invalidReceipt' } });
  });

  test("an account cannot read another account's records", async () => {
    const { accountId } = context.client;
    await context.client.pushRecords([record]);
    const otherClient = await openDevSession(context.server.url);

    const response = await otherClient.http.get('/sync', { params: { accountId } });

    expect(response.data.records).toEqual([]);
  });

  test("a push is not compared with another account's record of the same id", async () => {
    await context.client.pushRecords([record]);
    const otherClient = await openDevSession(context.server.url);

    const results = await otherClient.pushRecords([{ ...record, updatedAt: createTimestamp(-1) }]);

    expect(results).toEqual([{ kind: 'setlist', id: 'a', status: 'applied' }]);
  });

  test("an account cannot overwrite another account's records", async () => {
    const { accountId } = context.client;
    await context.client.pushRecords([record]);
    const otherClient = await openDevSession(context.server.url);

    await otherClient.pushRecords([{ ...record, accountId, deleted: true }]);

    expect(await context.client.pullAllRecords()).toEqual([record]);
  });

  test('a missing or malformed token is refused', async () => {
    await expectTokenRefused(undefined);
    await expectTokenRefused('not.a.token');
  });

  test('a token expires at the end of its lifetime', async () => {
    context.nowMs += (TOKEN_LIFETIME_SEC - 1) * 1000;
    expect((await context.client.http.get('/sync')).status).toBe(200);

    context.nowMs += 1000;
    await expectTokenRefused(context.client.token);
  });

  test('a token with an altered payload is refused', async () => {
    const otherClient = await openDevSession(context.server.url);
    const [header, , signature] = context.client.token.split('.');
    const [, otherPayload] = otherClient.token.split('.');

    await expectTokenRefused([header, otherPayload, signature].join('.'));
  });

  test('an unsigned token is refused', async () => {
    await expectTokenRefused(new UnsecuredJWT(decodeJwt(context.client.token)).encode());
  });

  test('a token signed with another secret is refused', async () => {
    const tokens = createSessionTokens('x'.repeat(32), () => context.nowMs);

    await expectTokenRefused(await tokens.issueToken(context.client.accountId));
  });

  test('deleting an account invalidates its token', async () => {
    expect((await context.client.http.delete('/account')).status).toBe(204);

    await expectTokenRefused(context.client.token);
  });

  test('deleting an account leaves other accounts intact', async () => {
    await context.client.pushRecords([record]);
    const otherClient = await openDevSession(context.server.url);

    await otherClient.http.delete('/account');

    expect(await context.client.pullAllRecords()).toEqual([record]);
  });

  test('a recreated account is empty and has a new id', async () => {
    const original = await openDevSession(context.server.url, 'recreated');
    await original.pushRecords([record]);
    await original.http.delete('/account');

    const recreated = await openDevSession(context.server.url, 'recreated');

    expect(recreated.accountId).not.toBe(original.accountId);
    expect(await recreated.pullAllRecords()).toEqual([]);
  });

  test('responses are not cacheable', async () => {
    const { headers } = await context.client.http.get('/sync');

    expect(headers['cache-control']).toBe('no-store');
  });
});
