import { expect, test } from 'vitest';

import { mergeBatch } from './mergeBatch';
import { validatePushedRecord } from './validatePushedRecord';
import { BASE_TIME_MS, createSetlist, createTimestamp } from '../../test/server/support/records';
import { MAX_ACCOUNT_RECORD_COUNT } from '../limits';

function mergeIntoAccount(recordCount: number, records: unknown[]) {
  const snapshot = { clockMs: 0, recordCount, records: [createSetlist('stored')] };
  return mergeBatch(snapshot, records.map(validatePushedRecord), BASE_TIME_MS);
}

test('new records are applied until the account is full', () => {
  const merged = mergeIntoAccount(MAX_ACCOUNT_RECORD_COUNT - 1, [
    createSetlist('a'),
    createSetlist('b'),
  ]);

  expect(merged).toMatchObject({
    results: [{ status: 'applied' }, { status: 'rejected', reason: 'accountFull' }],
    writes: [{ record: { id: 'a' } }],
    recordCount: MAX_ACCOUNT_RECORD_COUNT,
  });
});

test('a full account still accepts an edit', () => {
  const edit = createSetlist('stored', { updatedAt: createTimestamp(1) });

  expect(mergeIntoAccount(MAX_ACCOUNT_RECORD_COUNT, [edit])).toMatchObject({
    results: [{ status: 'applied' }],
    recordCount: MAX_ACCOUNT_RECORD_COUNT,
  });
});
