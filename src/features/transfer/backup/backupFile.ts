import { array, number, object, string, ValidationError } from 'yup';

import type { LibraryState } from '@/shared/library/libraryStore';
import { processInSlices } from '@/shared/library/slices';
import { parseRecord } from '@/shared/records/parseRecord';
import type { LibraryRecord } from '@/shared/records/records';

import { decodeText } from '../files/decodeText';
import { TransferError } from '../transferError';

const BACKUP_FORMAT = 'barline-backup';
const BACKUP_VERSION = 1;

const envelopeSchema = object({
  format: string().required().oneOf([BACKUP_FORMAT]),
  version: number().required().integer().min(1),
  records: array(),
}).required();

interface Backup {
  /** Live records only. */
  records: LibraryRecord[];
  invalidCount: number;
}

export function formatBackup(library: LibraryState, exportedAt: Date): string {
  const records: LibraryRecord[] = [
    ...library.customKits,
    // A setlist that was deleted on another device is visible for as long as it has songs.
    ...library.setlists.map((setlist) => ({ ...setlist, deleted: false })),
    ...Array.from(library.presetsBySetlistId.values()).flat(),
  ];
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, records });
}

function parseJson(bytes: ArrayBuffer | Uint8Array): unknown {
  try {
    return JSON.parse(decodeText(bytes));
  } catch {
    throw new TransferError('notBackup');
  }
}

/** Rejects with a `TransferError` for another kind of file. An invalid record is only counted. */
export async function parseBackup(bytes: ArrayBuffer | Uint8Array): Promise<Backup> {
  const envelope = parseJson(bytes);
  if (!envelopeSchema.isValidSync(envelope, { strict: true })) throw new TransferError('notBackup');
  if (envelope.version > BACKUP_VERSION) throw new TransferError('newerBackup');
  if (!envelope.records) throw new TransferError('notBackup');

  const backup: Backup = { records: [], invalidCount: 0 };
  await processInSlices<unknown>(envelope.records, (values) => {
    for (const value of values) {
      try {
        const record = parseRecord(value);
        if (!record.deleted) backup.records.push(record);
      } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        backup.invalidCount += 1;
      }
    }
  });
  return backup;
}
