import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getInstantDate } from '../../domain/instants';
import { type InjectedTreatment, isTreatmentOngoing } from '../../domain/treatments/injections';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useInjectionStatus } from '../../hooks/useInjectionStatus';
import { resumeInjections, stopInjections } from '../../services/treatments/injections';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { joinLabels } from '../common/joinLabels';
import { TONES } from '../common/tones';
import { ValueRow } from '../common/ValueRow';
import { StopTreatmentButton } from '../treatments/StopTreatmentButton';

interface InjectedTreatmentCardProps {
  treatment: InjectedTreatment;
}

export function InjectedTreatmentCard({ treatment }: InjectedTreatmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { label, tone } = useInjectionStatus(treatment);
  const resume = useAction(resumeInjections, { successMessage: t('common.saved') });
  const { medication, latestInjection } = treatment;
  const latestDate = getInstantDate(latestInjection.givenAt);

  return (
    <Card title={medication.name}>
      <AppText isStrong color={tone === 'neutral' ? 'text' : TONES[tone].color}>
        {label}
      </AppText>
      <ValueRow label={t('injections.latest')} value={formatDate(latestDate)} />
      <ValueRow
        label={t('injections.interval')}
        value={t('common.dayCount', { count: latestInjection.intervalDays })}
      />
      {isTreatmentOngoing(treatment) ? (
        <StopTreatmentButton
          medicationName={medication.name}
          minimumDate={latestDate}
          stopTreatment={(dependencies, date) => stopInjections(dependencies, treatment, date)}
        />
      ) : (
        <Button
          variant="plain"
          label={t('treatments.resume')}
          accessibilityLabel={joinLabels(t('treatments.resume'), medication.name)}
          onPress={() => resume.runAction(medication.id)}
        />
      )}
    </Card>
  );
}
