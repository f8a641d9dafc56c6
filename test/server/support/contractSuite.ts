import { beforeAll, beforeEach, describe } from 'vitest';

import { openDevSession } from './apiClient';
import { BASE_TIME_MS } from './records';
import { startSyncServer, type SyncServer } from '../../support/syncServer';

interface ContractContext {
  server: SyncServer;
  /** Signed in to an account that is new for each test. */
  client: Awaited<ReturnType<typeof openDevSession>>;
  /** The server's clock, which is reset for each test. */
  nowMs: number;
}

/** Defines the same tests against the in-memory stand-in and against PostgreSQL. */
export function describeContract(
  title: string,
  defineTests: (context: ContractContext) => void,
): void {
  describe.each(['memory', 'postgres'] as const)(`${title} (%s)`, (storage) => {
    const context = {} as ContractContext;

    beforeAll(async () => {
      context.server = await startSyncServer({
        storage,
        getNowMs: () => context.nowMs,
        rateLimits: { sessionsPerMinute: 1000, requestsPerMinute: 1000 },
      });
      return context.server.stop;
    });

    beforeEach(async () => {
      context.nowMs = BASE_TIME_MS;
      context.client = await openDevSession(context.server.url);
    });

    defineTests(context);
  });
}
