import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_SIZE_MB } from '../../constants/fileLimits';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  type CsvFile,
  type CsvFileRejection,
  pickCsvFile,
} from '../../services/csvImport/pickCsvFile';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DetailScreen } from '../common/DetailScreen';
import { IconList } from '../common/IconList';
import { joinLabels } from '../common/joinLabels';
import { Notice } from '../common/Notice';

const INTRO_ITEMS = [
  { key: 'migraineBuddy', icon: 'phone-portrait-outline' },
  { key: 'spreadsheet', icon: 'grid-outline' },
  { key: 'preview', icon: 'eye-outline' },
] as const;

interface FileChooserProps {
  title: string;
  onChoose(file: CsvFile): void;
}

export function FileChooser({ title, onChoose }: FileChooserProps): ReactNode {
  const { t } = useTranslation();
  const errorTitle = t('csvImport.fileErrors.title');
  const [rejection, setRejection] = useState<CsvFileRejection | null>(null);
  const pick = useAction(pickCsvFile, {
    errorMessage: errorTitle,
    onSuccess(result) {
      if (result && 'table' in result) {
        onChoose(result);
      } else {
        setRejection(result);
      }
    },
  });
  const rejectionMessage =
    rejection &&
    t(`csvImport.fileErrors.${rejection.reason}`, {
      rowNumber: rejection.rowNumber,
      maxSizeMb: MAX_FILE_SIZE_MB,
    });
  useAnnouncement(rejectionMessage && joinLabels(errorTitle, rejectionMessage));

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
      {rejectionMessage && <Notice tone="danger" title={errorTitle} message={rejectionMessage} />}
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
