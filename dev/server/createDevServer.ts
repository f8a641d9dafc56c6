import { randomBytes } from 'node:crypto';

import cors from '@fastify/cors';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

import { addFaultInjection } from './faults';
import { createMemoryRepository } from './memoryRepository';
import { verifyDevReceipt } from './verifyDevReceipt';
import { createHttpServer } from '../../server/http/createHttpServer';
import { registerApi } from '../../server/http/registerApi';
import { RATE_LIMITS, type RateLimits } from '../../server/limits';
import { openPostgresRepository } from '../../server/postgres/postgresRepository';

export interface DevServerOptions {
  /** When omitted, records are kept in memory. */
  databaseUrl?: string;
  logger?: FastifyServerOptions['logger'];
  rateLimits?: RateLimits;
  getNowMs?: () => number;
}

/** The production API with the dev receipt verifier, CORS and fault injection. */
export async function createDevServer({
  databaseUrl,
  logger = false,
  rateLimits = RATE_LIMITS,
  getNowMs = Date.now,
}: DevServerOptions = {}): Promise<FastifyInstance> {
  const app = createHttpServer({ logger });
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  addFaultInjection(app);
  await app.register(registerApi, {
    repository: databaseUrl
      ? await openPostgresRepository(databaseUrl, app.log)
      : createMemoryRepository(),
    verifyReceipt: verifyDevReceipt,
    tokenSecret: randomBytes(32).toString('hex'),
    rateLimits,
    getNowMs,
  });
  return app;
}
