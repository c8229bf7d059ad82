import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../services/csvImport/previewImport';
import { RowListCard } from './RowListCard';

interface RowReportCardsProps {
  preview: ImportPreview;
}

/** Lists the rows that are skipped, and those with a value that only the notes can hold. */
export function RowReportCards({
  preview: { attacks, skippedRows },
}: RowReportCardsProps): ReactNode {
  const { t } = useTranslation();
  const unreadRows = attacks
    .filter(({ unreadLines }) => unreadLines.length > 0)
    .map(({ row, unreadLines }) => ({ ...row, content: unreadLines.join(' · ') }));

  return (
    <>
      <RowListCard title={t('csvImport.skippedRows')} rows={skippedRows} />
      <RowListCard
        title={t('csvImport.unreadRows')}
        hint={t('csvImport.unreadHint')}
        rows={unreadRows}
      />
    </>
  );
}
