import { describe, expect, it } from 'vitest';

import { buildRecords } from './drafts';
import { EMPTY_VIEW } from './libraryView';
import { getRecordKey } from '../records/recordKey';

const JANUARY = '2027-01-01T00:00:00.000Z';
const FEBRUARY = '2027-02-01T00:00:00.000Z';
const NOW = '2027-03-01T00:00:00.000Z';
const APRIL = '2027-04-01T00:00:00.000Z';
const GIG = { kind: 'setlist', id: 'gig', name: 'Gig', order: 1, deleted: false };

describe('a draft from a backup', () => {
  it.each([
    ['keeps its stamp on a device that has never synced', [], FEBRUARY, FEBRUARY],
    ['keeps its stamp over an older version', [{ updatedAt: JANUARY }], FEBRUARY, FEBRUARY],
    [
      'beats a later tombstone by 1 s',
      [{ updatedAt: FEBRUARY, deleted: true }],
      JANUARY,
      '2027-02-01T00:00:01.000Z',
    ],
    ['keeps its stamp on a synced device that lacks it', [{ id: 'other' }], JANUARY, JANUARY],
    ['does not keep a stamp from the future', [], APRIL, NOW],
  ])('%s', async (_name, syncedFields, backupUpdatedAt, expectedStamp) => {
    const syncedRecords = syncedFields.map((fields) => ({ ...GIG, ...fields }));
    const records = new Map(
      syncedRecords.map((record) => [getRecordKey(record), { record, syncStatus: 'synced' }]),
    );
    const drafts = [{ ...GIG, backupUpdatedAt }];
    const [{ record }] = await buildRecords(drafts, records, EMPTY_VIEW, Date.parse(NOW));
    expect(record).toStrictEqual({ ...GIG, updatedAt: expectedStamp });
  });
});
