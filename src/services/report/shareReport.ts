import type { Dependencies } from '../../types/dependencies';
import type { PrintableDocument } from '../../types/printer';
import { applyTimeout } from '../timeout';

/** Printing starts a WebView, which takes seconds on an old phone. */
const PRINT_TIMEOUT_MS = 30_000;

/** Prints `report` to a temporary PDF and opens the share sheet. */
export async function shareReport(
  { printer, files }: Dependencies,
  report: PrintableDocument,
): Promise<void> {
  const uri = await applyTimeout(printer.printToFile(report), 'printToFile', PRINT_TIMEOUT_MS);
  if (!uri) {
    throw new Error(`printToFile must return the URI of ${report.fileName}, got ${uri}`);
  }
  await files.shareFile(uri, 'application/pdf');
}
