export const BYTES_PER_MB = 1_000_000;

/** The largest file that restore and import read. */
export const MAX_FILE_SIZE_MB = 50;

/** The largest `journal.json` that restore extracts from a zip. */
export const MAX_UNZIPPED_SIZE_MB = 200;
