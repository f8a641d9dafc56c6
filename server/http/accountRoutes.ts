import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { MAX_PUSH_RECORD_COUNT } from '@/shared/records/syncProtocol';

import type { SessionTokens } from './sessionTokens';
import { ApiError } from '../apiError';
import { MAX_PUSH_BODY_BYTES } from '../limits';
import type { SyncService } from '../sync/syncService';

declare module 'fastify' {
  interface FastifyRequest {
    /** The subject of the bearer token. A request with an empty one never reaches a handler. */
    accountId: string;
  }
}

interface AccountRouteOptions {
  sync: SyncService;
  tokens: SessionTokens;
  requestsPerMinute: number;
}

const pullQuerySchema = {
  type: 'object',
  properties: { since: { type: 'string', format: 'date-time' } },
};

const pushBodySchema = {
  type: 'object',
  required: ['records'],
  properties: { records: { type: 'array', maxItems: MAX_PUSH_RECORD_COUNT } },
};

function readBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
}

function parseCursor(since: string | undefined): number {
  const sinceMs = since === undefined ? 0 : Date.parse(since);
  // The `date-time` format admits leap seconds, which Date cannot parse.
  if (Number.isNaN(sinceMs)) {
    throw new ApiError('invalidRequest', 'querystring/since must be a cursor from GET /sync');
  }
  return sinceMs;
}

/** The routes that need a session. The account comes from the token and from nowhere else. */
export async function registerAccountRoutes(
  app: FastifyInstance,
  { sync, tokens, requestsPerMinute }: AccountRouteOptions,
): Promise<void> {
  app.decorateRequest('accountId', '');
  app.addHook('onRequest', async (request) => {
    request.accountId = (await tokens.verifyToken(readBearerToken(request))) ?? '';
  });
  // Keyed by account, because a mobile carrier puts many users behind one address.
  app.addHook(
    'onRequest',
    app.rateLimit({
      max: requestsPerMinute,
      keyGenerator: (request) => request.accountId || normalizeIP(request.ip),
    }),
  );
  app.addHook('onRequest', async (request) => {
    if (!request.accountId) {
      throw new ApiError('invalidToken', 'bearer token is missing, invalid or expired');
    }
  });

  app.get<{ Querystring: { since?: string } }>(
    '/sync',
    { schema: { querystring: pullQuerySchema } },
    (request) => sync.pullRecords(request.accountId, parseCursor(request.query.since)),
  );

  app.put<{ Body: { records: unknown[] } }>(
    '/sync',
    { schema: { body: pushBodySchema }, bodyLimit: MAX_PUSH_BODY_BYTES },
    (request) => sync.pushRecords(request.accountId, request.body.records),
  );

  app.delete('/account', async (request, reply) => {
    await sync.deleteAccount(request.accountId);
    return reply.code(204).send();
  });
}
