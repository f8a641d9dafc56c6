import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';
import { runner } from 'node-pg-migrate';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function migrateDatabase(databaseUrl: string, log: FastifyBaseLogger): Promise<void> {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    // The build copies this directory next to the bundle.
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Several processes may start at once.
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  }).catch((error: NodeJS.ErrnoException) => {
    // A connection refused on several addresses is an AggregateError, which has only a code.
    throw new Error(`cannot migrate the database at DATABASE_URL: ${error.message || error.code}`);
  });
}
