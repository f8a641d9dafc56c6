import axios, { type AxiosRequestConfig } from 'axios';
import { array, boolean, object, string, type Schema } from 'yup';

import { timestampSchema } from '@/shared/records/fieldSchemas';
import type { LibraryRecord } from '@/shared/records/records';
import type {
  PullResponse,
  PushResponse,
  SessionResponse,
  StoreReceipt,
} from '@/shared/records/syncProtocol';

import { parseRetryAfterMs } from './retryPolicy';
import { SyncError, type SyncFailure } from './syncError';

const REQUEST_TIMEOUT_MS = 10_000;

/** The calls that one token allows. Each rejects with a `SyncError`. */
export interface SyncSession {
  accountId: string;
  pullRecords: (cursor: string | null) => Promise<PullResponse>;
  pushRecords: (records: readonly LibraryRecord[]) => Promise<PushResponse>;
  deleteAccount: () => Promise<void>;
}

const sessionSchema = object({ token: string().required(), accountId: string().required() });

const pullSchema = object({
  records: array().required(),
  cursor: string().required(),
  hasMore: boolean().required(),
  epoch: string().required(),
  serverTime: timestampSchema,
});

function getFailure(status: number): SyncFailure {
  if (status === 401) return 'unauthorized';
  if (status === 403) return 'receiptRefused';
  return status >= 500 || status === 429 || status === 408 ? 'serverUnavailable' : 'requestRefused';
}

/** Exchanges `receipt` for a token, which is kept only in memory. `signal` aborts every call. */
export async function openSession(
  syncUrl: string,
  receipt: StoreReceipt,
  signal: AbortSignal,
): Promise<SyncSession> {
  const http = axios.create({
    baseURL: syncUrl,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
    validateStatus: null,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig, schema?: Schema): Promise<Body> {
    const { status, headers, data } = await http.request<Body>(config).catch(() => {
      // The axios error is dropped, because it holds the token or the receipt.
      throw new SyncError('unreachable');
    });
    if (status >= 300) {
      throw new SyncError(getFailure(status), parseRetryAfterMs(headers['retry-after']));
    }
    // A captive portal answers 200 with a page of its own.
    const isExpected = schema ? schema.isValidSync(data, { strict: true }) : status === 204;
    if (!isExpected) throw new SyncError('unreachable');
    return data;
  }

  const { token, accountId } = await sendRequest<SessionResponse>(
    { method: 'POST', url: '/auth/session', data: receipt },
    sessionSchema,
  );
  http.defaults.headers.common.Authorization = `Bearer ${token}`;

  return {
    accountId,
    pullRecords: (since) => sendRequest({ url: '/sync', params: { since } }, pullSchema),
    pushRecords: (records) =>
      sendRequest(
        { method: 'PUT', url: '/sync', data: { records } },
        object({ results: array().required().length(records.length) }),
      ),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
