import type { FastifyBaseLogger } from 'fastify';

import type { LibraryRecord, RecordRef } from '@/shared/records/records';

import { connectDatabase, type RunQuery } from './database';
import { migrateDatabase } from '../migrateDatabase';
import type {
  AccountSnapshot,
  AccountUpdate,
  ChangePage,
  ChangeQuery,
  SyncRepository,
} from '../sync/syncRepository';

/** One round trip: no row means no account, and a null `body` means no changes. */
async function selectChanges(
  runQuery: RunQuery,
  accountId: string,
  { sinceMs, limit }: ChangeQuery,
): Promise<ChangePage | null> {
  const rows = await runQuery<{
    epoch: string;
    stamp_ms: string | null;
    body: LibraryRecord | null;
  }>({
    name: 'select-changes',
    text: `SELECT (SELECT epoch FROM sync_epoch), stamp_ms, body
           FROM accounts
           LEFT JOIN (
             SELECT stamp_ms, body FROM records
             WHERE account_id = $1 AND stamp_ms > $2
             ORDER BY stamp_ms LIMIT $3
           ) AS changes ON true
           WHERE accounts.id = $1
           ORDER BY stamp_ms`,
    values: [accountId, sinceMs, limit],
  });
  if (!rows[0]) return null;

  const changes = rows.flatMap((row) =>
    row.body ? [{ record: row.body, stampMs: Number(row.stamp_ms) }] : [],
  );
  return { epoch: rows[0].epoch, changes };
}

/**
 * The lock is held until commit, so stamps become visible in ascending order and a reader's
 * cursor never passes an uncommitted one.
 */
async function lockAccount(
  runQuery: RunQuery,
  accountId: string,
  refs: readonly RecordRef[],
): Promise<AccountSnapshot | null> {
  const [account] = await runQuery<{ clock_ms: string; record_count: number }>({
    text: 'SELECT clock_ms, record_count FROM accounts WHERE id = $1 FOR UPDATE',
    values: [accountId],
  });
  if (!account) return null;

  const rows = await runQuery<{ body: LibraryRecord }>({
    text: `SELECT body
           FROM unnest($2::text[], $3::text[]) AS refs (kind, id)
           JOIN records USING (kind, id)
           WHERE account_id = $1`,
    values: [accountId, refs.map(({ kind }) => kind), refs.map(({ id }) => id)],
  });
  return {
    clockMs: Number(account.clock_ms),
    recordCount: account.record_count,
    records: rows.map(({ body }) => body),
  };
}

async function writeUpdate(
  runQuery: RunQuery,
  accountId: string,
  { writes, clockMs, recordCount }: AccountUpdate,
): Promise<void> {
  await runQuery({
    text: `INSERT INTO records (account_id, kind, id, stamp_ms, body)
           SELECT $1, * FROM unnest($2::text[], $3::text[], $4::bigint[], $5::json[])
           ON CONFLICT (account_id, kind, id)
           DO UPDATE SET stamp_ms = excluded.stamp_ms, body = excluded.body`,
    values: [
      accountId,
      writes.map(({ record }) => record.kind),
      writes.map(({ record }) => record.id),
      writes.map(({ stampMs }) => stampMs),
      writes.map(({ record }) => JSON.stringify(record)),
    ],
  });
  await runQuery({
    text: 'UPDATE accounts SET clock_ms = $2, record_count = $3 WHERE id = $1',
    values: [accountId, clockMs, recordCount],
  });
}

/** Applies pending migrations, then opens the connection pool. */
export async function openPostgresRepository(
  databaseUrl: string,
  log: FastifyBaseLogger,
): Promise<SyncRepository> {
  await migrateDatabase(databaseUrl, log);
  const database = connectDatabase(databaseUrl, log);

  return {
    async findOrCreateAccount(purchaseHash) {
      // DO NOTHING would return no row for an existing account.
      const [account] = await database.runQuery<{ id: string }>({
        text: `INSERT INTO accounts (purchase_hash) VALUES ($1)
               ON CONFLICT (purchase_hash) DO UPDATE SET purchase_hash = excluded.purchase_hash
               RETURNING id`,
        values: [purchaseHash],
      });
      if (!account) throw new Error('upsert into accounts returned no row');
      return account.id;
    },

    async deleteAccount(accountId) {
      const rows = await database.runQuery({
        text: 'DELETE FROM accounts WHERE id = $1 RETURNING id',
        values: [accountId],
      });
      return rows.length > 0;
    },

    readChanges: (accountId, query) => selectChanges(database.runQuery, accountId, query),

    updateAccount: (accountId, refs, computeUpdate) =>
      database.runTransaction(async (runQuery) => {
        const snapshot = await lockAccount(runQuery, accountId, refs);
        if (!snapshot) return null;
        const update = computeUpdate(snapshot);
        if (update.writes.length > 0) await writeUpdate(runQuery, accountId, update);
        return update;
      }),

    async checkHealth() {
      await database.runQuery({ text: 'SELECT epoch FROM sync_epoch' });
    },

    close: database.close,
  };
}
