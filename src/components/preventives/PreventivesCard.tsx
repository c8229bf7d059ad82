import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasScheduleEnded, isScheduleActive } from '../../domain/treatments/schedules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import {
  OVERVIEW_ADHERENCE_DAY_COUNT,
  type PreventiveOverview,
} from '../../services/treatments/overview';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HintText } from '../common/HintText';
import { LinkRow } from '../common/LinkRow';
import { ProgressBar } from '../common/ProgressBar';
import { ValueRow } from '../common/ValueRow';
import { describeDosage, describeScheduleDates } from './describeSchedule';

interface PreventivesCardProps {
  treatments: PreventiveOverview[];
}

export function PreventivesCard({ treatments }: PreventivesCardProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const adherenceLabel = t('treatments.adherence.overDays', {
    dayCount: OVERVIEW_ADHERENCE_DAY_COUNT,
  });

  function hasEnded({ latestSchedule }: PreventiveOverview): boolean {
    return hasScheduleEnded(latestSchedule, today);
  }

  function renderTreatment(treatment: PreventiveOverview): ReactNode {
    const { medication, schedules, latestSchedule, adherence } = treatment;
    const activeSchedule = schedules.find((schedule) => isScheduleActive(schedule, today));
    return (
      <Column key={medication.id} gap="sm">
        <LinkRow
          label={medication.name}
          description={
            activeSchedule
              ? describeDosage(t, activeSchedule)
              : describeScheduleDates(t, formatter, latestSchedule)
          }
          color={hasEnded(treatment) ? 'mutedText' : undefined}
          onPress={() => navigate('PreventiveDetail', { medicationId: medication.id })}
        />
        {activeSchedule && adherence.ratio !== null && (
          <>
            <ValueRow label={adherenceLabel} value={formatter.formatPercent(adherence.ratio)} />
            <ProgressBar label={adherenceLabel} ratio={adherence.ratio} />
          </>
        )}
      </Column>
    );
  }

  return (
    <Card title={t('treatments.preventives.title')}>
      {treatments.length === 0 && <HintText>{t('treatments.preventives.empty')}</HintText>}
      {treatments.filter((treatment) => !hasEnded(treatment)).map(renderTreatment)}
      {treatments.filter(hasEnded).map(renderTreatment)}
      <Button
        variant="secondary"
        icon="add"
        label={t('treatments.preventives.add')}
        onPress={() => navigate('ScheduleForm', {})}
      />
    </Card>
  );
}
