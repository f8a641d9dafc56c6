import { PERSISTED_ENTITLEMENT } from '@/features/premium/entitlementCache';
import { createLibraryStore } from '@/shared/library/createLibraryStore';
import { createRecordId } from '@/shared/library/createRecordId';
import type { Billing } from '@/shared/services/billing';
import type { DocumentStorage } from '@/shared/storage/documentStorage';

import { SAMPLE_LIBRARY } from './sampleLibrary';

const SAMPLE_SEEDED_KEY = 'dev:sampleSeeded';

export interface LaunchOptions {
  /** The host that serves the app, and so also the dev sync server. */
  devHost: string;
  isPremium: boolean;
  hasSample: boolean;
  hasPanel: boolean;
  /** Null keeps the value of the previous launch. */
  account: string | null;
  /** Null keeps the value of the previous launch. */
  syncPort: number | null;
}

/** Leaves the install as a completed purchase does, so that the first frame is premium. */
async function grantPremium(billing: Billing, storage: DocumentStorage): Promise<void> {
  await billing.purchase();
  await storage.writeDocuments([[PERSISTED_ENTITLEMENT.key, await billing.currentEntitlement()]]);
}

/** Seeds once for each install, so that edits and deletions of the sample are kept. */
export async function seedSampleLibrary(storage: DocumentStorage): Promise<void> {
  const [isSeeded] = await storage.readDocuments([SAMPLE_SEEDED_KEY], Boolean);
  if (isSeeded) return;

  const library = createLibraryStore({
    storage,
    isPremium: () => true,
    createId: createRecordId,
    getNowMs: Date.now,
  });
  await library.saveRecords(SAMPLE_LIBRARY);
  await storage.writeDocuments([[SAMPLE_SEEDED_KEY, true]]);
}

/** Applies the launch options that must be in storage before the app reads it. */
export async function prepareInstall(
  options: Pick<LaunchOptions, 'isPremium' | 'hasSample'>,
  billing: Billing,
  storage: DocumentStorage,
): Promise<void> {
  if (options.isPremium) await grantPremium(billing, storage);
  if (options.hasSample) await seedSampleLibrary(storage);
}
