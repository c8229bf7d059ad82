export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Files that enter or leave the app through the system's picker and share sheet. */
export interface FileExchange {
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns the URI of the new file. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Opens the share sheet. The system does not report whether the file was saved. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Deletes written files, printed reports and the picker's copies. */
  deleteTemporaryFiles(): Promise<void>;
}
