import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { spawnServer, type ServerProcess } from './serverProcess';
import { createServerSettings } from './serverSettings';
import { createSessionTokens } from '../../../server/http/sessionTokens';
import { createTestDatabase, type TestDatabase } from '../../support/testDatabase';

/** Processes of the production bundle that share one new database. */
export interface Deployment {
  database: TestDatabase;
  tokenSecret: string;
  startServer: (envOverrides?: Record<string, string>) => Promise<ServerProcess>;
  /** Inserts an account directly, because only a real store can issue a receipt for this server. */
  createAccountToken: () => Promise<string>;
  destroy: () => Promise<void>;
}

export async function createDeployment(): Promise<Deployment> {
  const database = await createTestDatabase();
  // Test files run in parallel, so each deployment has its own build.
  const buildDirectory = `dist/server-${randomUUID()}`;
  execSync(`npm run build:server -- --outdir=${buildDirectory}`, { stdio: 'pipe' });
  const { env, removeFiles } = createServerSettings(database.url);
  const tokens = createSessionTokens(env.TOKEN_SECRET, Date.now);
  const servers: ServerProcess[] = [];

  return {
    database,
    tokenSecret: env.TOKEN_SECRET,
    async startServer(envOverrides) {
      const server = await spawnServer([`${buildDirectory}/main.mjs`], { ...env, ...envOverrides });
      servers.push(server);
      return server;
    },
    async createAccountToken() {
      const [account] = await database.runSql(
        'INSERT INTO accounts (purchase_hash) VALUES (gen_random_uuid()) RETURNING id',
      );
      return tokens.issueToken(account?.id);
    },
    async destroy() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await database.drop();
      removeFiles();
      rmSync(buildDirectory, { recursive: true });
    },
  };
}
