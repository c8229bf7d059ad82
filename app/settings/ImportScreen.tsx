import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChooser } from '../../src/components/csvImport/FileChooser';
import { ImportForm } from '../../src/components/csvImport/ImportForm';
import type { CsvFile } from '../../src/services/csvImport/pickCsvFile';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const [file, setFile] = useState<CsvFile | null>(null);
  const title = t('menu.routes.Import.label');

  return file === null ? (
    <FileChooser title={title} onChoose={setFile} />
  ) : (
    <ImportForm title={title} file={file} onClose={() => setFile(null)} />
  );
}
