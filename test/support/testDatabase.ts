import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

const ADMIN_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  runSql: (sql: string, values?: unknown[]) => Promise<QueryResultRow[]>;
  /** Simulates an outage of this database: ends its connections and refuses new ones. */
  refuseConnections: () => Promise<void>;
  allowConnections: () => Promise<void>;
  drop: () => Promise<void>;
}

async function runSql(url: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `barline_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(ADMIN_URL);
  url.pathname = name;

  await runSql(ADMIN_URL, `CREATE DATABASE ${name}`).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot create a test database at ${url.host} (${error.message || error.code}): start PostgreSQL and set DATABASE_URL to a role with CREATEDB.`,
    );
  });

  return {
    url: url.href,
    runSql: (sql, values) => runSql(url.href, sql, values),
    async refuseConnections() {
      await runSql(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      const sql = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                   WHERE datname = $1 AND usename = current_user`;
      await runSql(ADMIN_URL, sql, [name]);
    },
    async allowConnections() {
      await runSql(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
    async drop() {
      await runSql(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
