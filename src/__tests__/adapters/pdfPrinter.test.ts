import { printToFileAsync } from 'expo-print';
import { createPdfPrinter } from '../../adapters/pdfPrinter';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({
    uri: 'file:///cache/Print/3F2A.pdf',
    numberOfPages: 3,
  })),
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      parentDirectory: uri.slice(0, uri.lastIndexOf('/')),
      move: (destination, options) => mockMoveFile(uri, destination.uri, options),
    };
  }),
}));

const DOCUMENT = {
  html: '<p>Report</p>',
  pageFormat: { widthPt: 595, heightPt: 842, marginPt: 36 },
  fileName: 'report.pdf',
};

describe('createPdfPrinter', () => {
  it('passes the page format and a fixed text zoom to expo-print', async () => {
    await createPdfPrinter().printToFile(DOCUMENT);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('renames the file within its directory, replacing an earlier report', async () => {
    await createPdfPrinter().printToFile(DOCUMENT);

    expect(mockMoveFile).toHaveBeenLastCalledWith(
      'file:///cache/Print/3F2A.pdf',
      'file:///cache/Print/report.pdf',
      { overwrite: true },
    );
  });

  it('returns the URI of the renamed file', async () => {
    expect(await createPdfPrinter().printToFile(DOCUMENT)).toBe('file:///cache/Print/report.pdf');
  });

  it('rejects when the file cannot be renamed', async () => {
    mockMoveFile.mockRejectedValueOnce(new Error('disk full'));

    await expect(createPdfPrinter().printToFile(DOCUMENT)).rejects.toThrow('disk full');
  });
});
