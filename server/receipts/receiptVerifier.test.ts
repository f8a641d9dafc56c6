import { afterEach, expect, test, vi } from 'vitest';

import { createReceiptVerifier } from './receiptVerifier';

afterEach(() => {
  vi.useRealTimers();
});

test("a store that never responds is a 503 before the app's 10 s timeout", async () => {
  vi.useFakeTimers();
  const verifyReceipt = createReceiptVerifier({
    ios: () => new Promise(() => {}),
    android: vi.fn(),
  });
  const onRejected = vi.fn();

  verifyReceipt({ platform: 'ios', receipt: 'receipt' }).catch(onRejected);
  await vi.advanceTimersByTimeAsync(9000);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ statusCode: 503 }));
});
