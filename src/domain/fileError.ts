export type FileErrorReason =
  'tooLarge' | 'unknownFormat' | 'newerVersion' | 'invalidContent' | 'decryptionFailed';

/** A file that the app refuses. Screens explain `reason`; `message` names the failing value. */
export class FileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, message: string) {
    super(message);
    this.name = 'FileError';
    this.reason = reason;
  }
}
