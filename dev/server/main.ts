import { createDevServer } from './createDevServer';

async function startDevServer(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const port = Number(process.env.PORT || 8787);
  const app = await createDevServer({ databaseUrl, logger: { level: 'warn' } });
  // Every interface, so that a development build on a phone can connect.
  await app.listen({ host: '0.0.0.0', port });
  console.log(
    `Sync server: http://localhost:${port} (${databaseUrl ? 'PostgreSQL' : 'in memory'})`,
  );
}

void startDevServer();
