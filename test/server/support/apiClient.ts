import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import type {
  PullResponse,
  PushResponse,
  PushResult,
  SessionResponse,
} from '@/shared/records/syncProtocol';

interface ApiClient {
  /** Resolves for every status. The other members reject unless the status is 200. */
  http: AxiosInstance;
  pushRecords: (records: unknown[]) => Promise<PushResult[]>;
  pullPage: (since?: string) => Promise<PullResponse>;
  pullAllRecords: () => Promise<unknown[]>;
}

const REQUIRE_OK = { validateStatus: (status: number) => status === 200 };

export function createApiClient(baseURL: string, token?: string): ApiClient {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL, headers, proxy: false, validateStatus: null });

  async function pullPage(since?: string): Promise<PullResponse> {
    return (await http.get<PullResponse>('/sync', { params: { since }, ...REQUIRE_OK })).data;
  }

  return {
    http,
    pullPage,
    async pushRecords(records) {
      return (await http.put<PushResponse>('/sync', { records }, REQUIRE_OK)).data.results;
    },
    async pullAllRecords() {
      const records: unknown[] = [];
      let page: PullResponse | undefined;
      do {
        page = await pullPage(page?.cursor);
        records.push(...page.records);
      } while (page.hasMore);
      return records;
    },
  };
}

/** Signs in to a dev server, by default to a new account. */
export async function openDevSession(
  baseURL: string,
  accountName: string = randomUUID(),
): Promise<ApiClient & SessionResponse> {
  const body = { platform: 'ios', receipt: `dev-receipt:${accountName}` };
  const { http } = createApiClient(baseURL);
  const { data: session } = await http.post<SessionResponse>('/auth/session', body, REQUIRE_OK);
  return { ...session, ...createApiClient(baseURL, session.token) };
}
