import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { TrackingAnswer } from '../../hooks/useImportForm';
import type { DateRange } from '../../types/primitives';
import { QuestionCard } from './QuestionCard';

interface TrackingQuestionCardProps {
  range: DateRange;
  value: TrackingAnswer | null;
  onChange(value: TrackingAnswer): void;
}

export function TrackingQuestionCard({
  range,
  value,
  onChange,
}: TrackingQuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { journalStartDate } = useSettings();
  const dates = { startDate: formatDate(range.startDate), endDate: formatDate(range.endDate) };
  const yesKey = range.startDate < journalStartDate ? 'moveStart' : 'trackRange';

  return (
    <QuestionCard<TrackingAnswer>
      title={t('csvImport.tracking.title')}
      label={t('csvImport.tracking.question', dates)}
      options={[
        {
          value: 'yes',
          label: t(`csvImport.tracking.${yesKey}`, dates),
          description: t('csvImport.tracking.yesHint'),
        },
        {
          value: 'no',
          label: t('csvImport.tracking.no'),
          description: t('csvImport.tracking.noHint'),
        },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
