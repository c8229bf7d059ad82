import { Platform } from 'react-native';
import { createPdfPrinter } from '../src/adapters/pdfPrinter';
import type { FileExchange } from '../src/types/files';
import type { PdfPrinter } from '../src/types/printer';
import { createFakePdfPrinter } from './fakePrinter';

/** expo-print writes no file in a browser. The report is saved as HTML, which the browser prints. */
function createBrowserPrinter(files: FileExchange): PdfPrinter {
  const { printToFile } = createFakePdfPrinter(files);
  return {
    printToFile: (document) =>
      printToFile({ ...document, fileName: document.fileName.replace(/\.pdf$/, '.html') }),
  };
}

export function createDevPdfPrinter(files: FileExchange): PdfPrinter {
  return Platform.OS === 'web' ? createBrowserPrinter(files) : createPdfPrinter();
}
