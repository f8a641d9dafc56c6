import { FILE_TYPES, getFileName, type FileAccess } from './fileAccess';

/** Safari starts a download asynchronously, and fails if its URL is revoked before then. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const deviceFiles: FileAccess = {
  readBytes: (asset) => new Response(asset.file).arrayBuffer(),

  async shareFile(outgoingFile) {
    const blob = new Blob([outgoingFile.content], {
      type: FILE_TYPES[outgoingFile.extension].mimeType,
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = getFileName(outgoingFile);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'clipboard';
  },
};
