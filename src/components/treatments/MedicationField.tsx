import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import type { Medication } from '../../types/medication';
import { Field } from '../common/Field';
import { getInputStyle } from '../common/inputStyle';
import { LinkRow } from '../common/LinkRow';
import { MedicationSearchDialog } from '../medications/MedicationSearchDialog';

interface MedicationFieldProps {
  value: Medication | null;
  medications: Medication[];
  /** Whether preventive or acute medications are listed before the user types. */
  isPreventive?: boolean;
  error?: string;
  onChange(medication: Medication): void;
}

export function MedicationField({
  value,
  medications,
  isPreventive,
  error,
  onChange,
}: MedicationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSearching, setIsSearching] = useState(false);

  function selectMedication(medication: Medication): void {
    setIsSearching(false);
    onChange(medication);
  }

  return (
    <Field label={t('medications.field')} error={error}>
      <LinkRow
        label={value?.name ?? t('medications.choose')}
        description={value ? t(`catalog.medicationClasses.${value.class}`) : undefined}
        style={getInputStyle(colors, Boolean(error))}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <MedicationSearchDialog
          medications={medications}
          isPreventive={isPreventive}
          onSelect={selectMedication}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Field>
  );
}
