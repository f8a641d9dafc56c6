import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { FILE_TYPES, getFileName, type FileAccess } from './fileAccess';

export const deviceFiles: FileAccess = {
  readBytes: (asset) => new File(asset.uri).arrayBuffer(),

  async shareFile(outgoingFile) {
    // The file stays in the cache: on Android the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, getFileName(outgoingFile));
    file.create({ overwrite: true });
    file.write(outgoingFile.content);
    await shareAsync(file.uri, FILE_TYPES[outgoingFile.extension]);
  },

  async shareText(text) {
    await Share.share({ message: text });
    return 'shareSheet';
  },
};
