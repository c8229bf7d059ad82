import { readCsvTable } from '../../domain/csvImport/csvTable';
import type { CsvTable } from '../../types/csvImport';
import type { Dependencies } from '../../types/dependencies';
import { pickAndReadFile } from '../journal/pickFile';

export interface CsvFile {
  name: string;
  table: CsvTable;
}

/** Returns null if the user cancels. Throws `FileError` or `CsvFileError`. */
export async function pickCsvFile(dependencies: Dependencies): Promise<CsvFile | null> {
  const file = await pickAndReadFile(dependencies);
  return file && { name: file.name, table: readCsvTable(file.bytes) };
}
