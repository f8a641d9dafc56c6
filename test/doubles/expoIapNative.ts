// Stands in for the native module under expo-iap 5.8, so that tests run the library's own
// JavaScript. It follows ExpoIapModule.swift or ExpoIapModule.kt for the Jest project's platform.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const PRODUCT_ID = 'barline.unlock';
export const PURCHASED_AT = '2026-03-01T10:00:00.000Z';

const isIos = Platform.OS === 'ios';
const emitter = new EventEmitter();

const createInitialState = () => ({
  isOnline: true,
  isConnected: false,
  canAcknowledge: true,
  /** What the user does on the purchase sheet: `pay`, `defer` or `cancel`. */
  sheetAction: 'pay',
  /** The store account's purchase of the unlock. */
  purchase: null,
  isAcknowledged: false,
});

const state = createInitialState();

const createNativeError = (code) => Object.assign(new Error(code), { code });

function setPurchase(purchaseState) {
  const transactionId = randomUUID();
  state.purchase = {
    id: transactionId,
    transactionId,
    productId: PRODUCT_ID,
    purchaseState,
    purchaseToken: 'receipt-token',
    transactionDate: Date.parse(PURCHASED_AT),
    store: isIos ? 'apple' : 'google',
    quantity: 1,
    isAutoRenewing: false,
  };
}

const serializePurchase = () =>
  isIos ? state.purchase : { ...state.purchase, isAcknowledgedAndroid: state.isAcknowledged };

const emitLater = (eventName, payload) => setImmediate(() => emitter.emit(eventName, payload));

/** Both platforms emit the error and reject, but Android may first resolve with no purchases. */
function failRequest(code) {
  emitLater('purchase-error', { code, message: code });
  if (isIos) throw createNativeError(code);
  return [];
}

function assertConnected() {
  if (!state.isConnected) throw createNativeError('not-prepared');
}

async function acknowledgePurchase() {
  if (!state.canAcknowledge) throw createNativeError('service-error');
  state.isAcknowledged = true;
}

export const expoIapNativeModule = {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
  async initConnection() {
    state.isConnected = true;
    return true;
  },
  async fetchProducts() {
    assertConnected();
    if (!state.isOnline) throw createNativeError('network-error');
    return [{ id: PRODUCT_ID, platform: Platform.OS, type: 'in-app', displayPrice: '4,99 €' }];
  },
  /** Answers from the device's cache, and so also offline. */
  async getAvailableItems() {
    assertConnected();
    return state.purchase ? [serializePurchase()] : [];
  },
  async requestPurchase() {
    assertConnected();
    if (!state.isOnline) return failRequest('network-error');
    if (state.purchase) return isIos ? serializePurchase() : failRequest('already-owned');
    if (state.sheetAction === 'cancel') return failRequest('user-cancelled');
    if (state.sheetAction === 'defer' && isIos) return failRequest('deferred-payment');

    setPurchase(state.sheetAction === 'pay' ? 'purchased' : 'pending');
    emitLater('purchase-updated', serializePurchase());
    // The library documents the event, and not this value, as the outcome.
    return isIos ? null : [];
  },
  finishTransaction: acknowledgePurchase,
  acknowledgePurchaseAndroid: acknowledgePurchase,
  async syncIOS() {
    if (!state.isOnline) throw createNativeError('sync-error');
    return true;
  },
};

/** The app store's side, for a test to drive and inspect. */
export const appStore = {
  state,
  resetState() {
    Object.assign(state, createInitialState());
  },
  terminateApp() {
    emitter.removeAllListeners();
    state.isConnected = false;
  },
  completePayment() {
    setPurchase('purchased');
    if (state.isConnected) emitter.emit('purchase-updated', serializePurchase());
  },
};
