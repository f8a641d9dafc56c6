import type { FastifyRequest } from 'fastify';

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** An allowlist, because a library's error can carry its request, its connection or a row. */
function serializeError(error: Error): SerializedError {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    code: 'code' in error ? error.code : undefined,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route in place of the URL, whose path and query are chosen by the client. */
function serializeRequest(request: FastifyRequest): Record<string, string | undefined> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

export const LOGGER_OPTIONS = { serializers: { err: serializeError, req: serializeRequest } };
