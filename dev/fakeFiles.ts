import type { FileExchange, PickedFile } from '../src/types/files';

export interface SharedFile {
  uri: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFileExchange extends FileExchange {
  temporaryFiles: Map<string, Uint8Array>;
  sharedFiles: SharedFile[];
  /** Sets what `pickFile` returns. Until then it reports a cancellation. */
  setPickedFile(name: string, bytes: Uint8Array): void;
}

export function createFakeFileExchange(): FakeFileExchange {
  const temporaryFiles = new Map<string, Uint8Array>();
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    temporaryFiles,
    sharedFiles,
    setPickedFile(name, bytes) {
      pickedFile = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
    },
    pickFile: async () => pickedFile,
    async writeTemporaryFile(fileName, bytes) {
      const uri = `memory:///${fileName}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    async shareFile(uri, mimeType) {
      const bytes = temporaryFiles.get(uri);
      if (bytes === undefined) {
        throw new Error(`uri must name a temporary file, got ${uri}`);
      }
      sharedFiles.push({ uri, mimeType, bytes });
    },
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
