import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FILE_SIZE_MB, MAX_UNZIPPED_SIZE_MB } from '../../constants/fileLimits';
import { FileError } from '../../domain/fileError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';

interface RestoreErrorNoticeProps {
  error: Error;
}

export function RestoreErrorNotice({ error }: RestoreErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const reason = error instanceof FileError ? error.reason : 'unreadable';
  const title = t(`restore.errors.${reason}.title`);
  const limits = { maxFileSizeMb: MAX_FILE_SIZE_MB, maxUnzippedSizeMb: MAX_UNZIPPED_SIZE_MB };
  useAnnouncement(title);

  return (
    <Notice tone="danger" title={title} message={t(`restore.errors.${reason}.message`, limits)}>
      {(reason === 'invalidContent' || reason === 'unreadable') && (
        <HintText>
          {t('format.labelValue', { label: t('errors.technicalCause'), value: error.message })}
        </HintText>
      )}
    </Notice>
  );
}
