import type { FileExchange, PickedFile } from '../../src/types/files';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              sizeBytes: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    });
    input.click();
  });
}

/** The picker is a file input, and sharing is a download. */
export function createBrowserFileExchange(): FileExchange {
  const fileNamesByUri = new Map<string, string>();
  return {
    pickFile,
    async writeTemporaryFile(fileName, bytes) {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      fileNamesByUri.set(uri, fileName);
      return uri;
    },
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileNamesByUri.get(uri) ?? '';
      link.click();
    },
    async deleteTemporaryFiles() {
      fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
      fileNamesByUri.clear();
    },
  };
}
