import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExchange } from '../types/files';

const OUTPUT_DIRECTORY_NAME = 'Shared';

/** expo-print and expo-document-picker write into the last two. */
const TEMPORARY_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export function createFileExchange(): FileExchange {
  return {
    async pickFile() {
      // No type filter: providers report CSV and backup files under many MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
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
      for (const name of TEMPORARY_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) {
          directory.delete();
        }
      }
    },
  };
}
