import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { UnsecuredJWT } from 'jose';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { createAppleVerifier } from './appleVerifier';
import { createReceiptVerifier } from './receiptVerifier';
import {
  createCertificateChain,
  generatePrivateKeyPem,
} from '../../test/server/support/certificateChain';
import { startStoreMock, type StoreMock } from '../../test/server/support/storeMock';

const BUNDLE_ID = 'test.barline';
const TRANSACTION = {
  transactionId: '2002',
  originalTransactionId: '1001',
  bundleId: BUNDLE_ID,
  productId: 'premium',
  type: 'Non-Consumable',
  environment: 'Production',
  signedDate: Date.parse('2026-03-01T12:00:00.000Z'),
};

const chain = createCertificateChain();
let store: StoreMock;

/** Apple's own client, with its transport directed at the mock. */
function createApiClient(environment) {
  class LocalApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${store.url}/${environment}${path}`, { method, body, headers });
    }
  }
  return new LocalApiClient(generatePrivateKeyPem(), 'key-id', 'issuer-id', BUNDLE_ID, environment);
}

const verifier = createReceiptVerifier({
  ios: createAppleVerifier({
    rootCertificate: chain.rootCertificate,
    bundleId: BUNDLE_ID,
    appId: 1234,
    productId: 'premium',
    createApiClient,
  }),
  android: vi.fn(),
});

const verifyReceipt = (receipt: string) => verifier({ platform: 'ios', receipt });
const signReceipt = (fields = {}) => chain.signTransaction({ ...TRANSACTION, ...fields });
const encodeUnsigned = (fields = {}) => new UnsecuredJWT({ ...TRANSACTION, ...fields }).encode();

/** Makes the mock return a transaction, and resolves to its receipt. */
async function storeTransaction(fields = {}) {
  const signedTransactionInfo = await signReceipt(fields);
  store.setResponse({ status: 200, body: { signedTransactionInfo } });
  return signedTransactionInfo;
}

async function alterPayload() {
  const [header, , signature] = (await signReceipt({ transactionId: '1' })).split('.');
  return [header, encodeUnsigned().split('.')[1], signature].join('.');
}

beforeAll(async () => {
  store = await startStoreMock();
  return store.stop;
});

beforeEach(async () => {
  await storeTransaction();
});

test.each(['Production', 'Sandbox'])(
  'a %s receipt is confirmed with, and keyed by, its own environment',
  async (environment) => {
    const receipt = await storeTransaction({ environment });

    expect(await verifyReceipt(receipt)).toBe(`apple:${environment}:1001`);
    expect(store.requests).toEqual([
      {
        url: `/${environment}/inApps/v1/transactions/2002`,
        authorization: expect.stringMatching(/^Bearer /),
      },
    ]);
  },
);

test('appTransactionId keys the account when present', async () => {
  const receipt = await storeTransaction({ appTransactionId: '7007' });

  expect(await verifyReceipt(receipt)).toBe('apple:Production:7007');
});

test.each([
  ['a dev receipt', () => 'dev-receipt:a'],
  ['an unsigned receipt', () => encodeUnsigned()],
  ['an unsigned Xcode receipt', () => encodeUnsigned({ environment: 'Xcode' })],
  ['a signed LocalTesting receipt', () => signReceipt({ environment: 'LocalTesting' })],
  ['a receipt of another app', () => signReceipt({ bundleId: 'test.other' })],
  ['a receipt from another root', () => createCertificateChain().signTransaction(TRANSACTION)],
  ['a receipt with an altered payload', alterPayload],
])('%s is refused without a store request', async (_title, createReceipt) => {
  await expect(verifyReceipt(await createReceipt())).rejects.toMatchObject({
    code: 'invalidReceipt',
  });
  expect(store.requests).toEqual([]);
});

test('a receipt for another product is refused', async () => {
  const receipt = await storeTransaction({ productId: 'tip-jar' });

  await expect(verifyReceipt(receipt)).rejects.toMatchObject({ code: 'wrongProduct' });
});

test('a receipt signed before its refund is refused', async () => {
  const receipt = await signReceipt();
  await storeTransaction({ revocationDate: TRANSACTION.signedDate + 1000 });

  await expect(verifyReceipt(receipt)).rejects.toMatchObject({ code: 'purchaseRevoked' });
});

test.each([
  ['a server error', { status: 500, body: { errorCode: 5000001 } }],
  ['a rate limit', { status: 429, body: { errorCode: 4290000 } }],
  ['a refused API key', { status: 401, body: '' }],
  ['a signed transaction that is not found', { status: 404, body: { errorCode: 4040010 } }],
  ['an HTML page', { status: 200, body: '<html>Maintenance</html>' }],
  ['an unsigned response', { status: 200, body: { signedTransactionInfo: encodeUnsigned() } }],
  ['a closed socket', 'closeSocket'],
])('%s is a 503, not a refusal', async (_title, response) => {
  store.setResponse(response);

  await expect(verifyReceipt(await signReceipt())).rejects.toMatchObject({
    code: 'storeUnavailable',
    statusCode: 503,
  });
});
