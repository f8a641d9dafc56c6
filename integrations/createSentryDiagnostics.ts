import * as Sentry from '@sentry/react-native';

import type { Diagnostics } from '@/shared/services/diagnostics';

/** The JavaScript engine words these errors itself, from identifiers in the code. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];

/** Any other message may quote a song name, a file name or a token, so only its stack is sent. */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) =>
    ENGINE_ERROR_TYPES.includes(exception.type ?? '')
      ? exception
      : { ...exception, value: '[redacted]' },
  );
  return {
    ...event,
    exception: { values: exceptions },
    message: undefined,
    extra: undefined,
    request: undefined,
  };
}

/** Without a `dsn`, Sentry is never started. */
export function createSentryDiagnostics(dsn: string | undefined): Diagnostics {
  let isEnabled = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // `close` is asynchronous, and would shut down a client that was started before it settled.
  function enqueueOperation(operation: () => unknown): void {
    lastOperation = lastOperation.then(operation).catch(() => undefined);
  }

  return {
    enableReporting(installId) {
      if (!dsn) return;
      isEnabled = true;
      enqueueOperation(() => {
        Sentry.init({
          dsn,
          sendDefaultPii: false,
          // Breadcrumbs, the native ones too, would hold console output, URLs and tapped labels.
          maxBreadcrumbs: 0,
          beforeSend: (event) => (isEnabled ? removeUserData(event) : null),
        });
        Sentry.setUser({ id: installId });
      });
    },

    disableReporting() {
      isEnabled = false;
      enqueueOperation(Sentry.close);
    },

    recordUsage(category, name) {
      if (!isEnabled) return;
      enqueueOperation(() =>
        Sentry.metrics.count(`usage.${category}`, 1, { attributes: { name } }),
      );
    },

    reportError(error) {
      if (isEnabled) enqueueOperation(() => Sentry.captureException(error));
    },
  };
}
