import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient, type QueryConfig, type QueryResultRow } from 'pg';

import { ApiError } from '../apiError';

export type RunQuery = <Row extends QueryResultRow>(query: QueryConfig) => Promise<Row[]>;

/** A connection pool that reports every failed query as `databaseUnavailable`. */
interface Database {
  runQuery: RunQuery;
  runTransaction<Result>(callback: (runQuery: RunQuery) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('databaseUnavailable', 'database is unavailable', { cause });
}

function createQueryRunner(connection: Pool | PoolClient): RunQuery {
  return (query) => connection.query(query).then(({ rows }) => rows, throwUnavailable);
}

export function connectDatabase(databaseUrl: string, log: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 3000,
    statement_timeout: 5000,
    // Enforced by the client, for a connection that was lost without being closed.
    query_timeout: 6000,
    // Releases an account's lock when the process that holds it hangs.
    idle_in_transaction_session_timeout: 10_000,
  });

  // An `error` event without a listener ends the process. A lost connection emits one on its
  // client, and the pool repeats it when that client was idle.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => log.debug('idle connection removed from the pool'));

  return {
    runQuery: createQueryRunner(pool),

    async runTransaction(callback) {
      const client = await pool.connect().catch(throwUnavailable);
      const runQuery = createQueryRunner(client);
      try {
        // At this level, a statement sees the commit of the previous holder of a lock.
        await runQuery({ text: 'BEGIN ISOLATION LEVEL READ COMMITTED' });
        const result = await callback(runQuery);
        await runQuery({ text: 'COMMIT' });
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, even when it can no longer send ROLLBACK.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
