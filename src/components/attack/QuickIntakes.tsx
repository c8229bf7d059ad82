import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useHaptic } from '../../hooks/useHaptic';
import {
  deleteIntake,
  logAttackIntake,
  type OpenAttackData,
} from '../../services/attacks/attackCard';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { LabelBlock } from '../common/LabelBlock';
import { Row } from '../common/Row';
import { MedicationSearchDialog } from '../medications/MedicationSearchDialog';

interface QuickIntakesProps {
  data: OpenAttackData;
}

/** Logs a recently used medication in one tap, and lists the open attack's intakes. */
export function QuickIntakes({ data }: QuickIntakesProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const playHaptic = useHaptic();
  const [isSearching, setIsSearching] = useState(false);
  const removal = useAction(deleteIntake, { successMessage: t('attack.intakes.removed') });
  const logging = useAction(logAttackIntake, {
    successMessage: t('attack.intakes.logged'),
    onSuccess() {
      playHaptic('success');
      setIsSearching(false);
    },
  });
  const { attack, intakes, medications, recentMedications } = data;

  return (
    <Field label={t('attack.intakes.takenNow')}>
      <Row isWrapping>
        {recentMedications.map((medication) => (
          <Chip
            key={medication.id}
            role="button"
            icon="add"
            label={medication.name}
            accessibilityLabel={t('attack.intakes.log', { name: medication.name })}
            isDisabled={logging.isRunning}
            onPress={() => logging.runAction(attack.id, medication)}
          />
        ))}
        <Chip
          role="button"
          icon="search"
          label={t(recentMedications.length > 0 ? 'attack.intakes.other' : 'attack.intakes.add')}
          onPress={() => setIsSearching(true)}
        />
      </Row>
      {intakes.map(({ id, medication, dose, takenAt }) => (
        <Row key={id}>
          <Icon name="checkmark-circle" size={18} color="successText" />
          <LabelBlock label={`${formatTime(takenAt)} · ${medication.name} ${dose}`.trim()} />
          <IconButton
            icon="close"
            color="mutedText"
            label={t('attack.intakes.remove', { name: medication.name })}
            onPress={() => removal.runAction(id)}
          />
        </Row>
      ))}
      {isSearching && (
        <MedicationSearchDialog
          medications={medications}
          error={logging.error}
          onSelect={(medication) => logging.runAction(attack.id, medication)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Field>
  );
}
