import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileExchange } from '../types/files';

const OUTPUT_DIRECTORY_NAME = 'Shared';

/** expo-print writes into `Print`. */
const CACHE_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print'];

/** iOS copies each picked file into `tmp/<bundle id>-Inbox`. Android reads it where it is. */
function listPickerDirectories(): (Directory | File)[] {
  if (Platform.OS !== 'ios') {
    return [];
  }
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporaryDirectory.list().filter(({ name }) => name.endsWith('-Inbox'));
}

export function createFileExchange(): FileExchange {
  return {
    async pickFile() {
      // No type filter: providers report CSV and backup files under many MIME types.
      // No cached copy: Android would copy a file of any size before it can be refused.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      const asset = assets?.[0];
      if (asset === undefined) {
        return null;
      }
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },
    async writeTemporaryFile(fileName, bytes) {
      const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return file.uri;
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
    async deleteTemporaryFiles() {
      const cacheDirectories = CACHE_DIRECTORY_NAMES.map(
        (name) => new Directory(Paths.cache, name),
      );
      for (const directory of [...cacheDirectories, ...listPickerDirectories()]) {
        if (directory.exists) {
          directory.delete();
        }
      }
    },
  };
}
