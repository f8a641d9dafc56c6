import { setImmediate as flushEvents } from 'node:timers/promises';

import { createStoreBilling } from './createStoreBilling';
import { appStore, PRODUCT_ID, PURCHASED_AT } from '../test/doubles/expoIapNative';

jest.mock('expo-modules-core', () => {
  const modulesCore = jest.requireActual('expo-modules-core');
  return {
    ...modulesCore,
    requireNativeModule: (name) =>
      name === 'ExpoIap'
        ? jest.requireActual('../test/doubles/expoIapNative').expoIapNativeModule
        : modulesCore.requireNativeModule(name),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({
    isInternetReachable: jest.requireActual('../test/doubles/expoIapNative').appStore.state
      .isOnline,
  }),
}));

const PREMIUM = { premium: true, productId: PRODUCT_ID, purchasedAt: PURCHASED_AT };

function launchApp(productId = PRODUCT_ID) {
  appStore.terminateApp();
  return createStoreBilling(productId);
}

beforeEach(appStore.resetState);
afterEach(() => flushEvents());

test('returns the price as the store formats it', async () => {
  expect(await launchApp().getPrice()).toBe('4,99 €');
});

test('names a product that the store does not know', async () => {
  await expect(launchApp('misspelt.unlock').getPrice()).rejects.toThrow('"misspelt.unlock"');
});

test('unlocks and acknowledges a purchase', async () => {
  expect(await launchApp().purchase()).toMatchObject({ status: 'purchased', entitlement: PREMIUM });
  expect(appStore.state.isAcknowledged).toBe(true);
});

test('treats a closed purchase sheet as cancelled', async () => {
  appStore.state.sheetAction = 'cancel';

  expect(await launchApp().purchase()).toEqual({ status: 'cancelled' });
});

describe('a pending payment', () => {
  beforeEach(() => {
    appStore.state.sheetAction = 'defer';
  });

  test('is neither premium nor acknowledged', async () => {
    const billing = launchApp();

    expect(await billing.purchase()).toEqual({ status: 'pending' });
    expect(await billing.currentEntitlement()).toMatchObject({ premium: false });
    expect(appStore.state.isAcknowledged).toBe(false);
  });

  test('is still pending when the user buys again', async () => {
    const billing = launchApp();
    await billing.purchase();

    expect(await billing.purchase()).toEqual({ status: 'pending' });
  });

  test('unlocks when it is approved while the app runs', async () => {
    const billing = launchApp();
    const listener = jest.fn();
    billing.subscribeToPurchases(listener);
    await billing.purchase();

    appStore.completePayment();

    expect(listener.mock.calls).toEqual([[expect.objectContaining(PREMIUM)]]);
    expect(appStore.state.isAcknowledged).toBe(true);
  });

  test('unlocks on a later launch when it was approved in between', async () => {
    await launchApp().purchase();
    appStore.terminateApp();
    appStore.completePayment();

    expect(await launchApp().currentEntitlement()).toMatchObject(PREMIUM);
    expect(appStore.state.isAcknowledged).toBe(true);
  });
});

describe('an account that owns the unlock', () => {
  beforeEach(appStore.completePayment);

  test('unlocks when the user buys again', async () => {
    expect(await launchApp().purchase()).toMatchObject({ entitlement: PREMIUM });
    expect(appStore.state.isAcknowledged).toBe(true);
  });

  test('unlocks on Restore', async () => {
    expect(await launchApp().restore()).toMatchObject(PREMIUM);
  });

  test('has a receipt for the sync server', async () => {
    expect(await launchApp().getReceipt()).toEqual({
      platform: process.env.EXPO_OS,
      receipt: 'receipt-token',
    });
  });

  test("stays premium offline, from the store's cache", async () => {
    appStore.state.isOnline = false;

    expect(await launchApp().currentEntitlement()).toMatchObject(PREMIUM);
  });

  test.each([
    ['leaves the purchase list', () => null],
    ['carries a revocation date', (purchase) => ({ ...purchase, revocationDateIOS: 1 })],
  ])('loses premium when the refunded purchase %s', async (_, refundPurchase) => {
    appStore.state.purchase = refundPurchase(appStore.state.purchase);

    expect(await launchApp().currentEntitlement()).toMatchObject({ premium: false });
  });
});

test('restores nothing for an account without a purchase', async () => {
  expect(await launchApp().restore()).toMatchObject({ premium: false, purchasedAt: null });
});

test.each(['getPrice', 'purchase', 'restore', 'currentEntitlement', 'getReceipt'])(
  '%s rejects offline when the cache is empty',
  async (method) => {
    appStore.state.isOnline = false;

    await expect(launchApp()[method]()).rejects.toMatchObject({
      message: expect.stringMatching(/offline|Failed to|network-error/),
    });
  },
);

test('unlocks although acknowledging failed, and acknowledges at the next query', async () => {
  const billing = launchApp();
  appStore.state.canAcknowledge = false;
  expect(await billing.purchase()).toMatchObject({ status: 'purchased' });

  appStore.state.canAcknowledge = true;
  await billing.currentEntitlement();

  expect(appStore.state.isAcknowledged).toBe(true);
});

test('reconnects after the store dropped the connection', async () => {
  const billing = launchApp();
  await billing.getPrice();
  appStore.state.isConnected = false;
  await expect(billing.getPrice()).rejects.toMatchObject({ code: 'not-prepared' });

  expect(await billing.getPrice()).toBe('4,99 €');
});
