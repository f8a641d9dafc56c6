import { setImmediate as flushPromises } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createDocumentStorage } from '@/shared/storage/documentStorage';

import { createPremiumStore } from './premiumStore';
import { createStandInBilling } from '../../../dev/standIns/standInBilling';
import { DEFAULT_STAND_IN_STATE, setOrderStatus } from '../../../dev/standIns/standInState';
import { createMemoryBackend } from '../../../test/doubles/memoryBackend';

/** Pass an earlier `appStore` and `backend` for a restart, or `appStore` alone for a reinstall. */
async function launchApp({
  appStore = createStore(() => DEFAULT_STAND_IN_STATE),
  backend = createMemoryBackend(),
  billingOverrides = {},
} = {}) {
  await flushPromises();
  const storage = createDocumentStorage(backend, () => {});
  const deviceStatus = createStore(() => ({ isForeground: true, isOnline: true }));
  const billing = { ...createStandInBilling(appStore, storage), ...billingOverrides };
  const premium = await createPremiumStore({ billing, storage, deviceStatus });
  await flushPromises();
  return { premium, appStore, backend, billing, deviceStatus };
}

async function launchPremiumApp() {
  const app = await launchApp();
  await app.premium.purchaseUnlock();
  return app;
}

describe('purchaseUnlock', () => {
  it.each([
    ['unlocked', {}, true],
    ['cancelled', { nextPurchaseOutcome: 'cancelled' }, false],
    ['pending', { nextPurchaseOutcome: 'pending' }, false],
    ['unavailable', { isStoreOffline: true }, false],
  ])('resolves to %s', async (expectedResult, appStoreState, expectedIsPremium) => {
    const { premium, appStore } = await launchApp();
    appStore.setState(appStoreState);
    expect(await premium.purchaseUnlock()).toBe(expectedResult);
    expect(premium.getState().isPremium).toBe(expectedIsPremium);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { premium, appStore } = await launchApp();
    appStore.setState({ nextPurchaseOutcome: 'pending' });
    await premium.purchaseUnlock();
    setOrderStatus(appStore, 'purchased');
    expect(premium.getState().isPremium).toBe(true);
  });

  it('is not undone by a query that started before the purchase', async () => {
    const { premium, billing } = await launchApp();
    const staleEntitlement = await billing.currentEntitlement();
    let resolveQuery;
    billing.currentEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));

    const refresh = premium.refreshEntitlement();
    await premium.purchaseUnlock();
    resolveQuery(staleEntitlement);
    await refresh;
    expect(premium.getState().isPremium).toBe(true);
  });
});

describe('restorePurchase', () => {
  it('unlocks after a reinstall', async () => {
    const { appStore } = await launchPremiumApp();
    const { premium } = await launchApp({ appStore });
    expect(premium.getState().isPremium).toBe(false);
    expect(await premium.restorePurchase()).toBe('unlocked');
    expect(premium.getState().isPremium).toBe(true);
  });

  it('finds nothing for an account without a purchase', async () => {
    const { premium } = await launchApp();
    expect(await premium.restorePurchase()).toBe('nothingToRestore');
  });

  it('keeps premium when the app store is unreachable', async () => {
    const { premium, appStore } = await launchPremiumApp();
    appStore.setState({ isStoreOffline: true });
    expect(await premium.restorePurchase()).toBe('unavailable');
    expect(premium.getState().isPremium).toBe(true);
  });
});

describe('the cached entitlement', () => {
  it('applies at launch before the app store has answered', async () => {
    const { appStore, backend } = await launchPremiumApp();
    const billingOverrides = { currentEntitlement: () => new Promise(() => {}) };
    const { premium } = await launchApp({ appStore, backend, billingOverrides });
    expect(premium.getState().isPremium).toBe(true);
  });

  it('is kept when the app store is unreachable at launch', async () => {
    const { appStore, backend } = await launchPremiumApp();
    appStore.setState({ isStoreOffline: true });
    const { premium } = await launchApp({ appStore, backend });
    expect(premium.getState().isPremium).toBe(true);
  });

  it('is recovered from the app store when it is corrupt', async () => {
    const { appStore, backend } = await launchPremiumApp();
    await flushPromises();
    backend.entries.set('barline:entitlement', '{"version":1,"val');
    const { premium } = await launchApp({ appStore, backend });
    expect(premium.getState().isPremium).toBe(true);
  });
});

describe('a refund', () => {
  it.each(['isForeground', 'isOnline'])('removes premium when %s becomes true', async (field) => {
    const { premium, appStore, deviceStatus } = await launchPremiumApp();
    deviceStatus.setState({ [field]: false });
    setOrderStatus(appStore, 'refunded');
    deviceStatus.setState({ [field]: true });
    await flushPromises();
    expect(premium.getState().isPremium).toBe(false);
  });

  it('is cached, so an offline launch does not bring premium back', async () => {
    const { appStore, backend } = await launchPremiumApp();
    setOrderStatus(appStore, 'refunded');
    await launchApp({ appStore, backend });
    appStore.setState({ isStoreOffline: true });
    const { premium } = await launchApp({ appStore, backend });
    expect(premium.getState().isPremium).toBe(false);
  });
});
