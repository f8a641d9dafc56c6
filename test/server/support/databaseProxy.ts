import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

interface DatabaseProxy {
  url: string;
  /** Resets every connection with no message from PostgreSQL, as a network failure does. */
  resetConnections: () => void;
  stop: () => void;
}

/** Starts a local TCP proxy in front of the test database. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    resetConnections: () => sockets.forEach((socket) => socket.resetAndDestroy()),
    stop: () => void server.close(),
  };
}
