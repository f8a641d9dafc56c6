import fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';

import { sendError } from './sendError';
import { ApiError } from '../apiError';
import { MAX_BODY_BYTES } from '../limits';
import { logResponse } from '../logging';

const REQUEST_TIMEOUT_MS = 30_000;

/** Closing waits for every connection, and one that was busy would otherwise be kept alive. */
function disableKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/** Creates a Fastify instance with strict parsing and the API's error format, but no routes. */
export function createHttpServer(
  options: Pick<FastifyServerOptions, 'logger' | 'trustProxy'>,
): FastifyInstance {
  const app = fastify({
    ...options,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false } },
    // The default, 'error', would let one record fail its whole batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: sendError,
    logController: new LogController({ disableRequestLogging: true }),
  });

  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('notFound', `no route matches ${request.method} ${request.url}`);
  });
  // Keeps tokens and records out of the phone's HTTP cache, which is plain storage.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', logResponse);
  disableKeepAliveOnClose(app);
  return app;
}
