import { getDocumentAsync } from 'expo-document-picker';

import { deviceFiles } from './deviceFiles';
import { assertSizeWithinLimit } from '../sizeLimits';

interface PickedFile {
  baseName: string;
  bytes: ArrayBuffer;
}

/** Opens the system's file picker. Resolves to null when the user cancels. */
export async function pickFile(maxMegabytes: number): Promise<PickedFile | null> {
  // No type filter: Android's file providers disagree on the MIME types of CSV and JSON.
  const { assets } = await getDocumentAsync({ base64: false });
  const asset = assets?.[0];
  if (!asset) return null;

  assertSizeWithinLimit(asset.size ?? 0, maxMegabytes);
  const bytes = await deviceFiles.readBytes(asset);
  return { baseName: asset.name.replace(/\.\w+$/, ''), bytes };
}
