import type { FileExchange } from '../src/types/files';
import type { PdfPrinter } from '../src/types/printer';

export type FakePdfPrinter = PdfPrinter;

/** Writes the document's HTML where a phone writes the PDF. */
export function createFakePdfPrinter(files: FileExchange): FakePdfPrinter {
  return {
    printToFile: ({ html, fileName }) =>
      files.writeTemporaryFile(fileName, new TextEncoder().encode(html)),
  };
}
