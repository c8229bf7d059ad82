import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../types/printer';

export function createPdfPrinter(): PdfPrinter {
  return {
    async printToFile({ html, pageFormat: { widthPt, heightPt, marginPt }, fileName }) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // iOS only. Android takes the margins from the document's @page rule.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android only. Without it, the phone's font scale changes the page breaks.
        textZoom: 100,
      });
      // expo-print names its file with a UUID.
      const printedFile = new File(uri);
      const namedFile = new File(printedFile.parentDirectory, fileName);
      await printedFile.move(namedFile, { overwrite: true });
      return namedFile.uri;
    },
  };
}
