import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorResponse } from '@/shared/records/syncProtocol';

import { ApiError } from '../apiError';

function toErrorResponse(error: Error, statusCode: number): ErrorResponse {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  // Fastify's own 4xx errors name their cause: the JSON syntax, a field, the size or the media type.
  if (statusCode < 500) return { code: 'invalidRequest', message: error.message };
  return { code: 'internalError', message: 'internal server error' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(statusCode).send(toErrorResponse(error, statusCode));
}
