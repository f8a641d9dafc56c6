import * as Sentry from '@sentry/react-native';

import type { Diagnostics } from '@/shared/services/diagnostics';
import { createTaskQueue } from '@/shared/storage/taskQueue';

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
    // `maxBreadcrumbs: 0` does not trim the native breadcrumbs that Sentry merges into an event.
    breadcrumbs: undefined,
    message: undefined,
    extra: undefined,
    request: undefined,
  };
}

/** Without a `dsn`, Sentry is never started. */
export function createSentryDiagnostics(dsn: string | undefined): Diagnostics {
  const enqueueTask = createTaskQueue();
  let isEnabled = false;

  // `close` is asynchronous, and would shut down a client that was started before it settled.
  function enqueueOperation(operation: () => unknown): void {
    enqueueTask(async () => operation()).catch(() => undefined);
  }

  return {
    enableReporting(installId) {
      if (!dsn) return;
      isEnabled = true;
      const setInstallId = (): void => Sentry.setUser({ id: installId });
      enqueueOperation(() => {
        Sentry.init({
          dsn,
          sendDefaultPii: false,
          // Breadcrumbs, the native ones too, would hold console output, URLs and tapped labels.
          maxBreadcrumbs: 0,
          beforeSend: (event) => (isEnabled ? removeUserData(event) : null),
          // After `close`, `setUser` does not reach the native SDK until that has started again.
          onReady: setInstallId,
        });
        setInstallId();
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
