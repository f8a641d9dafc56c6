import fastify from 'fastify';

type MockResponse = { status: number; body: unknown } | 'closeSocket';

export interface StoreMock {
  url: string;
  /** The requests received since the last `setResponse`. */
  requests: { url: string; authorization?: string }[];
  setResponse: (response: MockResponse) => void;
  stop: () => Promise<void>;
}

/** Starts a local HTTP server in place of a store's API, with one response for every request. */
export async function startStoreMock(): Promise<StoreMock> {
  const app = fastify({ forceCloseConnections: true });
  const requests: StoreMock['requests'] = [];
  let response: MockResponse = 'closeSocket';

  app.get('/*', (request, reply) => {
    requests.push({ url: request.url, authorization: request.headers.authorization });
    if (response === 'closeSocket') request.socket.destroy();
    else reply.code(response.status).send(response.body);
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    setResponse(nextResponse) {
      response = nextResponse;
      requests.length = 0;
    },
    stop: () => app.close(),
  };
}
