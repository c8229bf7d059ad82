/** All lengths are in PostScript points. */
export interface PageFormat {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export interface PrintableDocument {
  /** Self-contained: it loads no font, image or script. */
  html: string;
  pageFormat: PageFormat;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
}

export interface PdfPrinter {
  /** Returns the URI of a temporary file, which `FileExchange.deleteTemporaryFiles` removes. */
  printToFile(document: PrintableDocument): Promise<string>;
}
