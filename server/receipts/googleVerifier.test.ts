import { inspect } from 'node:util';

import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { beforeAll, expect, test, vi } from 'vitest';

import { createGoogleVerifier } from './googleVerifier';
import { createReceiptVerifier } from './receiptVerifier';
import { startStoreMock, type StoreMock } from '../../test/server/support/storeMock';

const PURCHASE_TOKEN = 'abcdefgh.AO-J1O_token';

let store: StoreMock;

beforeAll(async () => {
  store = await startStoreMock();
  return store.stop;
});

/** Uses Google's own client, with a fixed access token and its root URL set to the mock. */
function verifyReceipt(receipt = PURCHASE_TOKEN) {
  const oauthClient = new auth.OAuth2({ credentials: { access_token: 'access-token' } });
  const publisher = androidpublisher({
    version: 'v3',
    auth: oauthClient,
    rootUrl: store.url,
    noProxy: [store.url],
  });
  const android = createGoogleVerifier({
    publisher,
    packageName: 'test.barline',
    productId: 'premium',
  });
  return createReceiptVerifier({ android, ios: vi.fn() })({ platform: 'android', receipt });
}

function createErrorResponse(status: number, reason: string) {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

test('a purchase is accepted although the response omits productId and purchaseToken', async () => {
  store.setResponse({ status: 200, body: { purchaseState: 0 } });

  expect(await verifyReceipt()).toBe(`google:production:${PURCHASE_TOKEN}`);
  expect(store.requests).toEqual([
    {
      url: `/androidpublisher/v3/applications/test.barline/purchases/products/premium/tokens/${PURCHASE_TOKEN}`,
      authorization: 'Bearer access-token',
    },
  ]);
});

test("a license tester's purchase has a separate key", async () => {
  store.setResponse({ status: 200, body: { purchaseState: 0, purchaseType: 0 } });

  expect(await verifyReceipt()).toBe(`google:test:${PURCHASE_TOKEN}`);
});

test.each([
  [{ purchaseState: 1 }, 'purchaseRevoked'],
  [{ purchaseState: 2 }, 'purchasePending'],
  [{ purchaseState: 0, productId: 'tip-jar' }, 'wrongProduct'],
])('the purchase %j is refused as %s', async (body, code) => {
  store.setResponse({ status: 200, body });

  await expect(verifyReceipt()).rejects.toMatchObject({ code, statusCode: 403 });
});

test.each([
  [400, 'invalid', 'invalidReceipt'],
  [404, 'purchaseTokenNotFound', 'invalidReceipt'],
  [410, 'purchaseTokenNoLongerValid', 'invalidReceipt'],
  [400, 'purchaseTokenDoesNotMatchProductId', 'wrongProduct'],
])('status %i with reason %s is refused as %s', async (status, reason, code) => {
  store.setResponse(createErrorResponse(status, reason));

  await expect(verifyReceipt()).rejects.toMatchObject({ code, statusCode: 403 });
});

test.each(['dev-receipt:a', '..', 'a/b', 'a?b'])(
  'the token %s is refused without a store request',
  async (token) => {
    store.setResponse({ status: 200, body: { purchaseState: 0 } });

    await expect(verifyReceipt(token)).rejects.toMatchObject({ code: 'invalidReceipt' });
    expect(store.requests).toEqual([]);
  },
);

test.each([
  ['a server error', createErrorResponse(503, 'backendError')],
  ['an exhausted quota', createErrorResponse(403, 'quotaExceeded')],
  ['a missing permission', createErrorResponse(401, 'permissionDenied')],
  ['an unknown package name', createErrorResponse(404, 'applicationNotFound')],
  ['an OAuth error', { status: 400, body: { error: 'invalid_grant' } }],
  ['an HTML page', { status: 200, body: '<html>Maintenance</html>' }],
  ['a closed socket', 'closeSocket'],
])('%s is a 503, not a refusal', async (_title, response) => {
  store.setResponse(response);

  await expect(verifyReceipt()).rejects.toMatchObject({
    code: 'storeUnavailable',
    statusCode: 503,
  });
});

test('the error of a failed request does not contain the purchase token', async () => {
  store.setResponse('closeSocket');

  const errorText = inspect(await verifyReceipt().catch((error) => error), { depth: null });

  expect(errorText).toContain('ECONNRESET');
  expect(errorText).not.toContain(PURCHASE_TOKEN);
});
