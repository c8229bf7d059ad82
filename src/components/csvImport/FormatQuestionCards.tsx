import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormatQuestions } from '../../domain/csvImport/formats';
import { useFormatter } from '../../hooks/useFormatter';
import { type CellFormats, DATE_ORDERS, DURATION_UNITS } from '../../types/csvImport';
import { QuestionCard } from './QuestionCard';

interface FormatQuestionCardsProps {
  questions: FormatQuestions;
  answers: Partial<CellFormats>;
  onChange(answers: Partial<CellFormats>): void;
}

export function FormatQuestionCards({
  questions: { ambiguousDate, ambiguousDuration },
  answers,
  onChange,
}: FormatQuestionCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <>
      {ambiguousDate !== null && (
        <QuestionCard
          title={t('csvImport.dateOrder.title')}
          label={t('csvImport.dateOrder.question', { text: ambiguousDate.text })}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: formatDate(ambiguousDate[value], 'long'),
            description: t(`csvImport.dateOrder.${value}`),
          }))}
          value={answers.dateOrder ?? null}
          onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
        />
      )}
      {ambiguousDuration !== null && (
        <QuestionCard
          title={t('csvImport.durationUnit.title')}
          label={t('csvImport.durationUnit.question', { text: ambiguousDuration })}
          options={DURATION_UNITS.map((value) => ({
            value,
            label: t(`csvImport.durationUnit.${value}`),
          }))}
          value={answers.durationUnit ?? null}
          onChange={(durationUnit) => onChange({ ...answers, durationUnit })}
        />
      )}
    </>
  );
}
