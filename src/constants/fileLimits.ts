export const BYTES_PER_MB = 1_000_000;

/** The largest file that restore and import read. */
export const MAX_FILE_SIZE_MB = 50;

/** The largest total size of the entries of a zip that restore opens. */
export const MAX_UNZIPPED_SIZE_MB = 200;

/** Reading or writing a file on a cloud drive can wait for the network. */
export const FILE_TIMEOUT_MS = 60_000;
