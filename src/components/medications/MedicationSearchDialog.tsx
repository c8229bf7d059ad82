import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useSettings } from '../../contexts/SettingsContext';
import {
  type CatalogMatch,
  createMedication,
  findMedicationByName,
} from '../../domain/medications/catalog';
import { searchMedications } from '../../domain/medications/search';
import type { Medication } from '../../types/medication';
import { Dialog } from '../common/Dialog';
import { LinkRow } from '../common/LinkRow';
import { TextField } from '../common/TextField';
import { CustomMedicationFields } from './CustomMedicationFields';

interface MedicationSearchDialogProps {
  /** All of the user's medications, so that none is created twice. */
  medications: Medication[];
  /** Whether preventive or acute medications are listed before the user types. */
  isPreventive?: boolean;
  error?: Error | null;
  /** `medication` may be new: store it with `insertMedicationIfAbsent`. */
  onSelect(medication: Medication): void;
  onClose(): void;
}

export function MedicationSearchDialog({
  medications,
  isPreventive = false,
  error,
  onSelect,
  onClose,
}: MedicationSearchDialogProps): ReactNode {
  const { t } = useTranslation();
  const { random } = useDependencies();
  const { language } = useSettings();
  const [query, setQuery] = useState('');
  const [isCustom, setIsCustom] = useState(false);
  const typedName = query.trim();
  const { ownMedications, catalogMatches } = searchMedications(medications, typedName, language);
  const listedMedications = ownMedications.filter(
    (medication) =>
      typedName !== '' || (!medication.archived && medication.isPreventive === isPreventive),
  );

  function selectNewMedication(fields: Pick<Medication, 'name' | 'class' | 'externalRef'>): void {
    onSelect(createMedication({ id: random.createId(), ...fields }));
  }

  function describeMatch({ entry, name }: CatalogMatch): string {
    const className = t(`catalog.medicationClasses.${entry.class}`);
    return entry.aliases.includes(name) ? `${name} · ${className}` : className;
  }

  if (isCustom) {
    return (
      <Dialog title={typedName} error={error} onClose={() => setIsCustom(false)}>
        <CustomMedicationFields
          name={typedName}
          onConfirm={(medicationClass) =>
            selectNewMedication({ name: typedName, class: medicationClass, externalRef: null })
          }
        />
      </Dialog>
    );
  }
  return (
    <Dialog title={t('medicationSearch.title')} error={error} onClose={onClose}>
      <TextField
        label={t('medicationSearch.name')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        autoFocus={listedMedications.length === 0}
      />
      {listedMedications.map((medication) => (
        <LinkRow
          key={medication.id}
          label={medication.name}
          description={t(`catalog.medicationClasses.${medication.class}`)}
          onPress={() => onSelect(medication)}
        />
      ))}
      {catalogMatches.map(({ entry, name }) => (
        <LinkRow
          key={entry.id}
          label={entry[language]}
          description={describeMatch({ entry, name })}
          onPress={() =>
            selectNewMedication({
              name: entry[language],
              class: entry.class,
              externalRef: entry.id,
            })
          }
        />
      ))}
      {typedName !== '' && findMedicationByName(medications, typedName) === null && (
        <LinkRow
          icon="add"
          label={t('medicationSearch.addCustom', { name: typedName })}
          onPress={() => setIsCustom(true)}
        />
      )}
    </Dialog>
  );
}
