import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './accountRoutes';
import { registerSessionRoutes } from './sessionRoutes';
import { createSessionTokens } from './sessionTokens';
import { ApiError } from '../apiError';
import type { RateLimits } from '../limits';
import type { ReceiptVerifier } from '../receipts/receiptVerifier';
import type { SyncRepository } from '../sync/syncRepository';
import { createSyncService } from '../sync/syncService';

interface ApiOptions {
  /** Closed together with the server. */
  repository: SyncRepository;
  verifyReceipt: ReceiptVerifier;
  tokenSecret: string;
  rateLimits: RateLimits;
  getNowMs: () => number;
}

export async function registerApi(
  app: FastifyInstance,
  { repository, verifyReceipt, tokenSecret, rateLimits, getNowMs }: ApiOptions,
): Promise<void> {
  const sync = createSyncService(repository, getNowMs);
  const tokens = createSessionTokens(tokenSecret, getNowMs);
  const { sessionsPerMinute, requestsPerMinute } = rateLimits;
  app.addHook('onClose', () => repository.close());

  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rateLimited', `rate limit of ${max} requests per minute exceeded`),
  });
  await app.register(registerSessionRoutes, {
    sync,
    tokens,
    verifyReceipt,
    sessionsPerMinute,
    getNowMs,
  });
  await app.register(registerAccountRoutes, { sync, tokens, requestsPerMinute });

  app.get('/health', async () => {
    await repository.checkHealth();
    return { status: 'ok' };
  });
}
