import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCatalogEntry } from '../../domain/medications/catalog';
import type { MedicationClass } from '../../types/medication';
import { Button } from '../common/Button';
import { HintText } from '../common/HintText';
import { MedicationClassPicker } from './MedicationClassPicker';

interface CustomMedicationFieldsProps {
  name: string;
  onConfirm(medicationClass: MedicationClass): void;
}

export function CustomMedicationFields({
  name,
  onConfirm,
}: CustomMedicationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [medicationClass, setMedicationClass] = useState(findCatalogEntry(name)?.class ?? null);

  return (
    <>
      <MedicationClassPicker value={medicationClass} onChange={setMedicationClass} />
      <HintText>{t('medicationSearch.classHint')}</HintText>
      <Button
        label={t('medicationSearch.confirmCustom')}
        isDisabled={medicationClass === null}
        onPress={() => medicationClass && onConfirm(medicationClass)}
      />
    </>
  );
}
