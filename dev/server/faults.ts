import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { ApiError } from '../../server/apiError';

export interface Faults {
  /** Delays every API request. */
  delayMs: number;
  /** Answers every API request with 503. */
  failRequests: boolean;
  /** Answers 401 on the routes that need a token. Sessions are still issued. */
  rejectTokens: boolean;
}

const FAULTS_PATH = '/dev/faults';
const AUTHENTICATED_PATHS = new Set<string | undefined>(['/sync', '/account']);

const faultsSchema = {
  type: 'object',
  additionalProperties: false,
  properties: {
    delayMs: { type: 'integer', minimum: 0, maximum: 60_000 },
    failRequests: { type: 'boolean' },
    rejectTokens: { type: 'boolean' },
  },
};

/** Adds `GET` and `PUT /dev/faults`, and applies the faults to every other route of `app`. */
export function addFaultInjection(app: FastifyInstance): void {
  const faults: Faults = { delayMs: 0, failRequests: false, rejectTokens: false };

  app.get(FAULTS_PATH, () => faults);
  app.put<{ Body: Partial<Faults> }>(FAULTS_PATH, { schema: { body: faultsSchema } }, (request) =>
    Object.assign(faults, request.body),
  );

  app.addHook('onRequest', async (request) => {
    const path = request.routeOptions.url;
    if (path === FAULTS_PATH) return;
    if (faults.delayMs > 0) await sleep(faults.delayMs);
    if (faults.failRequests) throw new ApiError('databaseUnavailable', 'failRequests is enabled');
    if (faults.rejectTokens && AUTHENTICATED_PATHS.has(path)) {
      throw new ApiError('invalidToken', 'rejectTokens is enabled');
    }
  });
}
