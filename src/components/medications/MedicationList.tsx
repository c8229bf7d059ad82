import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../domain/collections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Medication } from '../../types/medication';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { LinkRow } from '../common/LinkRow';

const SECTIONS = ['acute', 'preventive', 'archived'] as const;

interface MedicationListProps {
  medications: Medication[];
}

function getSection({ archived, isPreventive }: Medication): (typeof SECTIONS)[number] {
  if (archived) {
    return 'archived';
  }
  return isPreventive ? 'preventive' : 'acute';
}

export function MedicationList({ medications }: MedicationListProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const medicationsBySection = groupByKey(medications, getSection);

  if (medications.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="medkit-outline"
          title={t('medications.empty')}
          message={t('medications.emptyHint')}
        />
      </Card>
    );
  }
  return SECTIONS.filter((section) => medicationsBySection.has(section)).map((section) => (
    <Card key={section} title={t(`medications.sections.${section}`)}>
      {medicationsBySection.get(section)?.map((medication) => (
        <LinkRow
          key={medication.id}
          label={medication.name}
          description={t(`catalog.medicationClasses.${medication.class}`)}
          onPress={() => navigate('MedicationForm', { medicationId: medication.id })}
        />
      ))}
    </Card>
  ));
}
