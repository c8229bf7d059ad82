import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addMedicationAnswer,
  getMedicationAnswer,
  type MedicationAnswers,
} from '../../domain/csvImport/medicationRecords';
import { MEDICATION_ANSWERS } from '../../types/csvImport';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { ChoiceRow } from './ChoiceRow';

interface UnknownMedicationsCardProps {
  names: string[];
  answers: MedicationAnswers;
  onChange(answers: MedicationAnswers): void;
}

export function UnknownMedicationsCard({
  names,
  answers,
  onChange,
}: UnknownMedicationsCardProps): ReactNode {
  const { t } = useTranslation();
  if (names.length === 0) {
    return null;
  }
  const options = MEDICATION_ANSWERS.map((value) => ({
    value,
    label:
      value === 'notMedication'
        ? t('csvImport.medications.notMedication')
        : t(`catalog.medicationClasses.${value}`),
  }));

  return (
    <Card title={t('csvImport.medications.title')}>
      <HintText>{t('medicationSearch.classHint')}</HintText>
      {names.map((name) => (
        <ChoiceRow
          key={name}
          label={name}
          placeholder={t('medicationSearch.chooseClass')}
          options={options}
          value={getMedicationAnswer(answers, name)}
          onChange={(answer) => onChange(addMedicationAnswer(answers, name, answer))}
        />
      ))}
    </Card>
  );
}
