import type { DocumentPickerAsset } from 'expo-document-picker';

export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
} as const;

export interface OutgoingFile {
  /** The file name without its extension. It may be user text. */
  baseName: string;
  extension: keyof typeof FILE_TYPES;
  content: string;
}

/** Implemented once for phones and once for browsers. */
export interface FileAccess {
  readBytes: (asset: DocumentPickerAsset) => Promise<ArrayBuffer>;
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to `clipboard` where there is no share sheet and `text` was copied instead. */
  shareText: (text: string) => Promise<'shareSheet' | 'clipboard'>;
}

/** Path separators, leading dots, and what Windows or a `java.net.URI` rejects in a file name. */
const UNSAFE_CHARACTERS = /^\.+|[\0-\x1F"*/:<>?[\\\]^`{|}]+/g;

export function getFileName({ baseName, extension }: OutgoingFile): string {
  return `${baseName.replace(UNSAFE_CHARACTERS, '-')}.${extension}`;
}
