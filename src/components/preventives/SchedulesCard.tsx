import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isScheduleOngoing, type PreventiveTreatment } from '../../domain/treatments/schedules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { stopSchedule } from '../../services/treatments/preventives';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { StopTreatmentButton } from '../treatments/StopTreatmentButton';
import { describeDosage, describeScheduleDates } from './describeSchedule';

interface SchedulesCardProps {
  treatment: PreventiveTreatment;
}

export function SchedulesCard({ treatment }: SchedulesCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { medication, schedules, latestSchedule } = treatment;
  const isOngoing = isScheduleOngoing(latestSchedule, today);

  return (
    <Card title={t('treatments.schedule.title')}>
      {[...schedules].reverse().map((schedule) => (
        <LinkRow
          key={schedule.id}
          label={describeDosage(t, schedule)}
          description={describeScheduleDates(t, formatter, schedule)}
          onPress={() => navigate('ScheduleForm', { scheduleId: schedule.id })}
        />
      ))}
      <Button
        variant="secondary"
        label={t(isOngoing ? 'treatments.schedule.change' : 'treatments.resume')}
        onPress={() => navigate('ScheduleForm', { previousScheduleId: latestSchedule.id })}
      />
      {isOngoing && latestSchedule.startDate <= today && (
        <StopTreatmentButton
          medicationName={medication.name}
          minimumDate={latestSchedule.startDate}
          stopTreatment={(dependencies, date) => stopSchedule(dependencies, latestSchedule, date)}
        />
      )}
    </Card>
  );
}
