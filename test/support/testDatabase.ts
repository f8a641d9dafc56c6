import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

const ADMIN_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  runSql: (sql: string, values?: unknown[]) => Promise<QueryResultRow[]>;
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
    async drop() {
      await runSql(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
