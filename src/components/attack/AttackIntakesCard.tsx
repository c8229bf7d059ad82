import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../contexts/DependenciesContext';
import { removeDraftIntake } from '../../domain/attacks/draft';
import { isInFuture } from '../../domain/attacks/validation';
import { indexById } from '../../domain/collections';
import type { IntakeWithMedication } from '../../domain/medications/intakes';
import type { AttackFormState } from '../../hooks/useAttackForm';
import type { Medication, MedicationIntake } from '../../types/medication';
import { Button } from '../common/Button';
import { CollapsibleCard } from '../common/CollapsibleCard';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { InstantField } from '../common/InstantField';
import { LabelBlock } from '../common/LabelBlock';
import { Row } from '../common/Row';
import { TextField } from '../common/TextField';
import { MedicationSearchDialog } from '../medications/MedicationSearchDialog';

interface AttackIntakesCardProps {
  form: AttackFormState;
  medications: Medication[];
}

export function AttackIntakesCard({ form, medications }: AttackIntakesCardProps): ReactNode {
  const { t } = useTranslation();
  const { random } = useDependencies();
  const [isSearching, setIsSearching] = useState(false);
  const { draft, updateDraft, now } = form;
  const { intakes } = draft;
  const draftMedications = intakes.map(({ medication }) => medication);

  function addIntake(medication: Medication): void {
    const intake: IntakeWithMedication = {
      id: random.createId(),
      attackId: draft.id,
      medicationId: medication.id,
      medication,
      takenAt: draft.status === 'open' ? now : draft.startAt,
      dose: '',
    };
    updateDraft({ intakes: [...intakes, intake] });
    setIsSearching(false);
  }

  function updateIntake(intakeId: string, changes: Partial<MedicationIntake>): void {
    updateDraft({
      intakes: intakes.map((intake) =>
        intake.id === intakeId ? { ...intake, ...changes } : intake,
      ),
    });
  }

  return (
    <CollapsibleCard
      title={t('attack.intakes.title')}
      summary={draftMedications.map(({ name }) => name).join(' · ') || t('attack.notRecorded')}
      isForcedOpen={intakes.some(({ takenAt }) => isInFuture(takenAt, now))}
    >
      {intakes.map(({ id, medication, takenAt, dose }) => (
        <Fragment key={id}>
          <Row>
            <LabelBlock
              label={medication.name}
              description={t(`catalog.medicationClasses.${medication.class}`)}
            />
            <IconButton
              icon="trash-outline"
              color="dangerText"
              label={t('attack.intakes.remove', { name: medication.name })}
              onPress={() => updateDraft(removeDraftIntake(draft, id))}
            />
          </Row>
          <InstantField
            label={t('attack.intakes.takenAt')}
            value={takenAt}
            error={isInFuture(takenAt, now) ? t('attack.errors.intakeInFuture') : undefined}
            onChange={(value) => updateIntake(id, { takenAt: value })}
          />
          <TextField
            label={t('attack.intakes.dose')}
            value={dose}
            onChangeText={(value) => updateIntake(id, { dose: value })}
          />
          <Divider />
        </Fragment>
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('attack.intakes.add')}
        onPress={() => setIsSearching(true)}
      />
      {isSearching && (
        <MedicationSearchDialog
          medications={[...indexById([...medications, ...draftMedications]).values()]}
          onSelect={addIntake}
          onClose={() => setIsSearching(false)}
        />
      )}
    </CollapsibleCard>
  );
}
