import type { FastifyInstance } from 'fastify';

import type { SessionResponse, StoreReceipt } from '@/shared/records/syncProtocol';

import type { SessionTokens } from './sessionTokens';
import type { ReceiptVerifier } from '../receipts/receiptVerifier';
import type { SyncService } from '../sync/syncService';

interface SessionRouteOptions {
  sync: SyncService;
  tokens: SessionTokens;
  verifyReceipt: ReceiptVerifier;
  sessionsPerMinute: number;
  getNowMs: () => number;
}

const receiptSchema = {
  type: 'object',
  required: ['platform', 'receipt'],
  properties: {
    platform: { enum: ['ios', 'android'] },
    receipt: { type: 'string', minLength: 1 },
  },
};

export async function registerSessionRoutes(
  app: FastifyInstance,
  { sync, tokens, verifyReceipt, sessionsPerMinute, getNowMs }: SessionRouteOptions,
): Promise<void> {
  app.post<{ Body: StoreReceipt }>(
    '/auth/session',
    { schema: { body: receiptSchema }, config: { rateLimit: { max: sessionsPerMinute } } },
    async (request): Promise<SessionResponse> => {
      const purchaseKey = await verifyReceipt(request.body);
      const accountId = await sync.openAccount(purchaseKey);
      const token = await tokens.issueToken(accountId);
      return { token, accountId, serverTime: new Date(getNowMs()).toISOString() };
    },
  );
}
