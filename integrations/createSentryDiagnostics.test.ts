import { setImmediate as flushOperations } from 'node:timers/promises';

import * as Sentry from '@sentry/react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { createSentryDiagnostics } from './createSentryDiagnostics';

vi.mock('@sentry/react-native', () => ({
  init: vi.fn(),
  close: vi.fn(),
  setUser: vi.fn(),
  captureException: vi.fn(),
  metrics: { count: vi.fn() },
}));

async function startDiagnostics(dsn = 'https://key@sentry.example.org/1') {
  const diagnostics = createSentryDiagnostics(dsn);
  diagnostics.enableReporting('install-1');
  await flushOperations();
  return diagnostics;
}

const runBeforeSend = (event) => Sentry.init.mock.lastCall[0].beforeSend(event);

beforeEach(() => {
  vi.resetAllMocks();
});

test('counts usage under the install id alone', async () => {
  (await startDiagnostics()).recordUsage('screen', 'Setlists');
  await flushOperations();

  expect(Sentry.setUser.mock.calls).toEqual([[{ id: 'install-1' }]]);
  expect(Sentry.metrics.count.mock.calls).toEqual([
    ['usage.screen', 1, { attributes: { name: 'Setlists' } }],
  ]);
});

test('sets the install id again once the native SDK has started', async () => {
  await startDiagnostics();
  Sentry.setUser.mockClear();

  Sentry.init.mock.lastCall[0].onReady({ didCallNativeInit: true });

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'install-1' });
});

test('never starts Sentry without a DSN', async () => {
  await startDiagnostics('');

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('removes names and tokens from an event, and keeps its stack', async () => {
  await startDiagnostics();
  const stacktrace = { frames: [{ function: 'saveFile' }] };

  const sentEvent = runBeforeSend({
    exception: { values: [{ type: 'Error', value: 'Cannot write Friday set.csv', stacktrace }] },
    breadcrumbs: [{ category: 'touch', message: 'Friday set' }],
    message: 'Friday set',
    extra: { purchaseToken: 'receipt' },
    request: { headers: { Authorization: 'Bearer token' } },
  });

  expect(sentEvent).toEqual({
    exception: { values: [{ type: 'Error', value: '[redacted]', stacktrace }] },
  });
});

test('records nothing once reporting is switched off', async () => {
  const diagnostics = await startDiagnostics();

  diagnostics.disableReporting();
  diagnostics.recordUsage('feature', 'trainer');
  diagnostics.reportError(new Error('failure'));
  await flushOperations();

  expect(Sentry.close).toHaveBeenCalledOnce();
  expect(Sentry.metrics.count).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
  expect(runBeforeSend({})).toBeNull();
});

test('waits for Sentry to close before it starts again', async () => {
  const diagnostics = await startDiagnostics();
  let finishClosing;
  Sentry.close.mockReturnValue(new Promise((resolve) => (finishClosing = resolve)));

  diagnostics.disableReporting();
  diagnostics.enableReporting('install-1');
  await flushOperations();
  expect(Sentry.init).toHaveBeenCalledTimes(1);

  finishClosing();
  await flushOperations();
  expect(Sentry.init).toHaveBeenCalledTimes(2);
});

test('drops an event that Sentry fails on, and reports the next', async () => {
  const diagnostics = await startDiagnostics();
  Sentry.captureException.mockImplementationOnce(() => {
    throw new Error('transport failure');
  });

  diagnostics.reportError('first');
  diagnostics.reportError('second');
  await flushOperations();

  expect(Sentry.captureException).toHaveBeenLastCalledWith('second');
});
