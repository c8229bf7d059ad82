import { CsvFileError } from '../../domain/csvImport/csvFileError';
import { readCsvTable } from '../../domain/csvImport/csvTable';
import { FileError } from '../../domain/fileError';
import type { CsvTable } from '../../types/csvImport';
import type { Dependencies } from '../../types/dependencies';
import { pickAndReadFile } from '../journal/pickFile';

export interface CsvFile {
  name: string;
  table: CsvTable;
}

/** A fault that the user can fix in the file. */
export interface CsvFileRejection {
  reason: CsvFileError['reason'] | 'tooLarge';
  rowNumber: number | null;
}

/** Returns null if the user cancels. */
export async function pickCsvFile(
  dependencies: Dependencies,
): Promise<CsvFile | CsvFileRejection | null> {
  try {
    const file = await pickAndReadFile(dependencies);
    return file && { name: file.name, table: readCsvTable(file.bytes) };
  } catch (error) {
    if (error instanceof CsvFileError) {
      return { reason: error.reason, rowNumber: error.rowNumber };
    }
    if (error instanceof FileError && error.reason === 'tooLarge') {
      return { reason: error.reason, rowNumber: null };
    }
    throw error;
  }
}
