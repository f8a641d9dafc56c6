import {
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import type { PlatformVerifier } from './receiptVerifier';
import { ApiError } from '../apiError';

/** App Review buys in Sandbox. The library checks no signature for Xcode and LocalTesting. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks validate the chain at the current date, which refuses a receipt that outlived
 * its signing certificate. The App Store Server API supplies the current state instead.
 */
const ENABLE_ONLINE_CHECKS = false;

interface AppleVerifierOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appId: number;
  productId: string;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface AppStore {
  environment: Environment;
  signatureVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/** Resolves to null unless Apple signed `jws` for this app and for the environment of `store`. */
async function decodeTransaction(
  store: AppStore,
  jws: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await store.signatureVerifier.verifyAndDecodeTransaction(jws);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function fetchTransaction(
  store: AppStore,
  transactionId: string,
): Promise<JWSTransactionDecodedPayload> {
  const response = await store.apiClient
    .getTransactionInfo(transactionId)
    .catch((error: unknown) => {
      if (!(error instanceof APIException)) throw error;
      // APIException has an empty message.
      throw new Error(
        `getTransactionInfo failed: status ${error.httpStatusCode}, errorCode ${error.apiError}`,
      );
    });
  const transaction = await decodeTransaction(store, response.signedTransactionInfo ?? '');
  if (!transaction) throw new Error('signedTransactionInfo failed verification');
  return transaction;
}

async function verifyTransaction(
  store: AppStore,
  transactionId: string,
  productId: string,
): Promise<string> {
  // A receipt that was signed before a refund still verifies, so only Apple's copy counts.
  const transaction = await fetchTransaction(store, transactionId);
  if (transaction.productId !== productId) {
    throw new ApiError('wrongProduct', `receipt is not for product ${productId}`);
  }
  if (transaction.revocationDate !== undefined) {
    throw new ApiError('purchaseRevoked', 'purchase was refunded or revoked');
  }
  // Both ids survive a restore, and appTransactionId also survives a repurchase.
  const purchaseId = transaction.appTransactionId || transaction.originalTransactionId;
  if (!purchaseId) throw new Error('signedTransactionInfo has no originalTransactionId');
  return `apple:${store.environment}:${purchaseId}`;
}

export function createAppleVerifier(options: AppleVerifierOptions): PlatformVerifier {
  const { rootCertificate, bundleId, appId, productId, createApiClient } = options;
  const stores = ENVIRONMENTS.map((environment) => ({
    environment,
    signatureVerifier: new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appId,
    ),
    apiClient: createApiClient(environment),
  }));

  return async (receipt) => {
    for (const store of stores) {
      const transactionId = (await decodeTransaction(store, receipt))?.transactionId;
      if (transactionId) return verifyTransaction(store, transactionId, productId);
    }
    throw new ApiError(
      'invalidReceipt',
      `receipt is not a signed App Store transaction of ${bundleId}`,
    );
  };
}
