import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

interface OutgoingFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The temporary file stays until the next launch: the receiving app can read it after the sheet closes. */
export async function shareBytes(
  { files }: Dependencies,
  { fileName, mimeType, bytes }: OutgoingFile,
): Promise<void> {
  const uri = await applyTimeout(
    files.writeTemporaryFile(fileName, bytes),
    'files.writeTemporaryFile',
  );
  if (!uri) {
    throw new Error(`files.writeTemporaryFile must return a URI, got ${uri}`);
  }
  await files.shareFile(uri, mimeType);
}
