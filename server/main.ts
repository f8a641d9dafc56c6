import { once } from 'node:events';

import { loadConfig } from './config';
import { createHttpServer } from './http/createHttpServer';
import { registerApi } from './http/registerApi';
import { RATE_LIMITS } from './limits';
import { LOGGER_OPTIONS } from './logging';
import { openPostgresRepository } from './postgres/postgresRepository';
import { connectAppStores } from './receipts/connectAppStores';

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const app = createHttpServer({ logger: LOGGER_OPTIONS, trustProxy: config.trustedProxies });
  await app.register(registerApi, {
    repository: await openPostgresRepository(config.databaseUrl, app.log),
    verifyReceipt: connectAppStores(config),
    tokenSecret: config.tokenSecret,
    rateLimits: RATE_LIMITS,
    getNowMs: Date.now,
  });

  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: config.host, port: config.port });
  await shutdownSignal;
  app.log.info('shutting down');
  await app.close();
}

// An explicit exit, because a timed-out App Store request cannot be aborted and holds its socket.
runServer().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
