import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createDevServer, type DevServerOptions } from '../../dev/server/createDevServer';
import type { Faults } from '../../dev/server/faults';

interface SyncServerOptions extends Omit<DevServerOptions, 'databaseUrl'> {
  storage: 'memory' | 'postgres';
  /** Defaults to a free port. */
  port?: number;
}

export interface SyncServer {
  url: string;
  /** Null for `storage: 'memory'`. */
  database: TestDatabase | null;
  setFaults: (faults: Partial<Faults>) => Promise<void>;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

/** Starts the dev server in this process, in memory or on a new PostgreSQL database. */
export async function startSyncServer({
  storage,
  port = 0,
  ...options
}: SyncServerOptions): Promise<SyncServer> {
  const database = storage === 'postgres' ? await createTestDatabase() : null;
  const app = await createDevServer({ ...options, databaseUrl: database?.url });

  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    database,
    async setFaults(faults) {
      await app.inject({ method: 'PUT', url: '/dev/faults', body: faults });
    },
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await database?.drop();
    },
  };
}
