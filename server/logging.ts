import type { FastifyReply, FastifyRequest } from 'fastify';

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

export const LOGGER_OPTIONS = { serializers: { err: serializeError } };

/** An `onResponse` hook. It skips a successful GET, because polls are nearly all of the traffic. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.method === 'GET' && reply.statusCode === 200) return;
  request.log.info(
    {
      method: request.method,
      // Not the URL, whose path and query can hold anything.
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      clientAddress: request.ip,
      elapsedMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
