/** With any other type, an Android drive appends that type's extension to the file name. */
export const BACKUP_MIME_TYPE = 'application/octet-stream';

export const RETAINED_BACKUP_COUNT = 7;
