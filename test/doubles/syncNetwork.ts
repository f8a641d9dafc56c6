import axios, { type InternalAxiosRequestConfig } from 'axios';

import { createMemoryRepository } from '../../dev/server/memoryRepository';
import { ApiError } from '../../server/apiError';
import { createSyncService } from '../../server/sync/syncService';

interface Response {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** Sits between one device and the server. It throws to drop a request or a response. */
type Interceptor = (
  request: InternalAxiosRequestConfig,
  forward: () => Promise<Response>,
) => Promise<Response>;

export const forwardRequest: Interceptor = (_request, forward) => forward();

/**
 * Connects axios to the server's real sync service without sockets, so that tests can use fake
 * timers. It replaces the previous network. A token is `token:<accountId>`.
 */
export function installSyncNetwork(getNowMs = () => Date.now()) {
  const interceptorsByUrl = new Map<string | undefined, Interceptor>();
  let service = createSyncService(createMemoryRepository(), getNowMs);

  async function routeRequest(request: InternalAxiosRequestConfig): Promise<unknown> {
    const { method, data, params, headers } = request;
    const tokenAccountId = String(headers.Authorization).replace('Bearer token:', '');
    if (method === 'get') return service.pullRecords(tokenAccountId, Date.parse(params.since) || 0);
    if (method === 'put') return service.pushRecords(tokenAccountId, JSON.parse(data).records);
    if (method === 'delete') return service.deleteAccount(tokenAccountId);
    const accountId = await service.openAccount(JSON.parse(data).receipt);
    return {
      token: `token:${accountId}`,
      accountId,
      serverTime: new Date(getNowMs()).toISOString(),
    };
  }

  async function handleRequest(request: InternalAxiosRequestConfig): Promise<Response> {
    try {
      const body = await routeRequest(request);
      return { status: body ? 200 : 204, data: JSON.stringify(body) };
    } catch (error) {
      if (error instanceof ApiError) return { status: error.statusCode };
      throw error;
    }
  }

  axios.defaults.adapter = async (config) => {
    const intercept = interceptorsByUrl.get(config.baseURL);
    const response = await intercept(config, () => handleRequest(config));
    return { data: '', headers: {}, statusText: '', config, ...response };
  };

  return {
    /** Returns the base URL whose requests go through `intercept`. */
    connectDevice(intercept: Interceptor): string {
      const url = `https://device-${interceptorsByUrl.size}.invalid`;
      interceptorsByUrl.set(url, intercept);
      return url;
    },
    async listServerRecords(receipt = 'anna') {
      return (await service.pullRecords(await service.openAccount(receipt), 0)).records;
    },
    /** Simulates restoring a backup that was made before any record was pushed. */
    async restoreEmptyDatabase() {
      const restored = createSyncService(createMemoryRepository(), getNowMs);
      const accountId = await restored.openAccount('restored');
      service = {
        ...service,
        pullRecords: (_id, sinceMs) => restored.pullRecords(accountId, sinceMs),
        pushRecords: (_id, records) => restored.pushRecords(accountId, records),
      };
    },
  };
}
