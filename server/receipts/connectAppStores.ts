import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import { createReceiptVerifier, type ReceiptVerifier } from './receiptVerifier';
import type { ServerConfig } from '../config';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** Creates the verifier that calls the App Store Server API and the Google Play Developer API. */
export function connectAppStores({ productId, apple, google }: ServerConfig): ReceiptVerifier {
  const { privateKey, keyId, issuerId, bundleId, appId, rootCertificate } = apple;
  const googleAuth = new auth.JWT({ ...google.serviceAccount, scopes: ANDROID_PUBLISHER_SCOPE });

  return createReceiptVerifier({
    ios: createAppleVerifier({
      rootCertificate,
      bundleId,
      appId,
      productId,
      createApiClient: (environment) =>
        new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment),
    }),
    android: createGoogleVerifier({
      publisher: androidpublisher({ version: 'v3', auth: googleAuth }),
      packageName: google.packageName,
      productId,
    }),
  });
}
