import { string } from 'yup';

import type { DocumentStorage } from '@/shared/storage/documentStorage';

const INSTALL_ID_KEY = 'installId';

const installIdSchema = string().strict().required();

/** Reads this install's random id, and creates it on first use. */
export async function loadInstallId(
  storage: DocumentStorage,
  createId: () => string,
): Promise<string> {
  const [storedId] = await storage.readDocuments([INSTALL_ID_KEY], (value) =>
    installIdSchema.validateSync(value),
  );
  if (storedId !== undefined) return storedId;

  const installId = createId();
  void storage.writeDocuments([[INSTALL_ID_KEY, installId]]);
  return installId;
}
