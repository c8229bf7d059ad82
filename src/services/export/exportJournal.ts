import { getToday } from '../../domain/instants';
import type { Dependencies } from '../../types/dependencies';
import { encodeExport } from '../journal/journalArchive';
import { readJournalSnapshot } from '../journal/readSnapshot';
import { shareBytes } from '../journal/shareBytes';
import type { ProgressListener } from '../progress';

/** Offers the whole journal, unencrypted, through the share sheet. */
export async function exportJournal(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<void> {
  const { journal } = await readJournalSnapshot(dependencies);
  await shareBytes(dependencies, {
    fileName: `accalmie-export-${getToday(dependencies.clock)}.zip`,
    mimeType: 'application/zip',
    bytes: await encodeExport(journal, onProgress),
  });
}
