import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_SIZE_MB } from '../../constants/fileLimits';
import { CsvFileError } from '../../domain/csvImport/csvFileError';
import { FileError } from '../../domain/fileError';
import { useAction } from '../../hooks/useAction';
import type { Translator } from '../../i18n';
import { type CsvFile, pickCsvFile } from '../../services/csvImport/pickCsvFile';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { IconList } from '../common/IconList';
import { Notice } from '../common/Notice';

const INTRO_ITEMS = [
  { key: 'migraineBuddy', icon: 'phone-portrait-outline' },
  { key: 'spreadsheet', icon: 'grid-outline' },
  { key: 'preview', icon: 'eye-outline' },
] as const;

interface FileChooserProps {
  title: string;
  /** Receives null if the user cancels. */
  onChoose(file: CsvFile | null): void;
}

function describeFileError(error: Error, t: Translator): string {
  if (error instanceof CsvFileError) {
    return t(`csvImport.fileErrors.${error.reason}`, { rowNumber: error.rowNumber });
  }
  return error instanceof FileError && error.reason === 'tooLarge'
    ? t('csvImport.fileErrors.tooLarge', { maxSizeMb: MAX_FILE_SIZE_MB })
    : error.message;
}

export function FileChooser({ title, onChoose }: FileChooserProps): ReactNode {
  const { t } = useTranslation();
  const errorTitle = t('csvImport.fileErrors.title');
  const pick = useAction(pickCsvFile, { errorMessage: errorTitle, onSuccess: onChoose });

  return (
    <DetailScreen
      title={title}
      footer={
        <Button
          icon="document-outline"
          label={t(pick.isRunning ? 'csvImport.reading' : 'csvImport.chooseFile')}
          isDisabled={pick.isRunning}
          onPress={() => pick.runAction()}
        />
      }
    >
      {pick.error && (
        <Notice tone="danger" title={errorTitle} message={describeFileError(pick.error, t)} />
      )}
      <Card title={t('csvImport.intro.title')}>
        <IconList
          items={INTRO_ITEMS.map(({ key, icon }) => ({
            icon,
            label: t(`csvImport.intro.${key}.label`),
            description: t(`csvImport.intro.${key}.description`),
          }))}
        />
      </Card>
    </DetailScreen>
  );
}
