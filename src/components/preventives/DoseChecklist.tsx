import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduledDose } from '../../domain/treatments/doses';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { setDoseTaken } from '../../services/treatments/preventives';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { LabelBlock } from '../common/LabelBlock';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { joinDetails } from '../treatments/joinDetails';

interface DoseChecklistProps {
  doses: ScheduledDose[];
}

export function DoseChecklist({ doses }: DoseChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatter();
  const toggle = useAction(setDoseTaken);

  return doses.map(({ key, medication, schedule, isTaken }) => {
    const { dose, dosesPerDay, reminderTimes } = schedule;
    const time = reminderTimes[key.doseIndex];
    const description = joinDetails(
      dose,
      dosesPerDay > 1 &&
        t('treatments.doses.position', { number: key.doseIndex + 1, total: dosesPerDay }),
      time && formatTimeOfDay(time),
    );
    return (
      <Touchable
        key={`${key.medicationId}-${key.doseIndex}`}
        role="checkbox"
        aria-label={joinLabels(medication.name, description)}
        aria-checked={isTaken}
        onPress={() => toggle.runAction(key, !isTaken)}
      >
        <Row gap="md">
          <Icon
            name={isTaken ? 'checkbox' : 'square-outline'}
            color={isTaken ? 'successText' : 'mutedText'}
          />
          <LabelBlock label={medication.name} description={description} />
        </Row>
      </Touchable>
    );
  });
}
