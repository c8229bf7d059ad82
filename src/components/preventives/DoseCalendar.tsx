import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getEarlierDate, getMonth } from '../../domain/dates';
import { listScheduledDoses, type ScheduledDose } from '../../domain/treatments/doses';
import type { PreventiveTreatment } from '../../domain/treatments/schedules';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useToday } from '../../hooks/useNow';
import { capitalizeText } from '../../i18n/formatter';
import { loadMonthDoses } from '../../services/treatments/preventives';
import type { CalendarDate } from '../../types/primitives';
import { AppText } from '../common/AppText';
import type { DayMark } from '../common/CalendarDay';
import { CalendarLegend } from '../common/CalendarLegend';
import { Card } from '../common/Card';
import { DayPickerCalendar } from '../common/DayPickerCalendar';
import { Divider } from '../common/Divider';
import { HintText } from '../common/HintText';
import { QueryView } from '../common/QueryView';
import { TONES } from '../common/tones';
import { DoseChecklist } from './DoseChecklist';

interface DoseCalendarProps {
  treatment: PreventiveTreatment;
}

export function DoseCalendar({ treatment }: DoseCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(
    getEarlierDate(treatment.latestSchedule.endDate ?? today, today),
  );
  const query = useJournalQuery(loadMonthDoses, getMonth(selectedDate));
  // While another month loads, `query.data` would show every dose of this one as not taken.
  const monthDoses = query.isLoading || query.error ? undefined : query.data;
  const marks = {
    taken: { ...TONES.success, icon: 'checkmark', label: t('treatments.doses.taken') },
    partial: { ...TONES.warning, icon: 'contrast', label: t('treatments.doses.partial') },
    missed: { ...TONES.neutral, icon: 'close', label: t('treatments.doses.missed') },
  } satisfies Record<string, DayMark>;

  function listDoses(date: CalendarDate): ScheduledDose[] {
    return monthDoses && date <= today ? listScheduledDoses(treatment, monthDoses, date) : [];
  }

  function findMark(date: CalendarDate): DayMark | undefined {
    const doses = listDoses(date);
    const takenCount = doses.filter(({ isTaken }) => isTaken).length;
    if (takenCount > 0) {
      return takenCount === doses.length ? marks.taken : marks.partial;
    }
    return doses.length > 0 && date < today ? marks.missed : undefined;
  }

  const selectedDoses = listDoses(selectedDate);
  return (
    <Card>
      <DayPickerCalendar value={selectedDate} findMark={findMark} onChange={setSelectedDate} />
      <CalendarLegend marks={Object.values(marks)} />
      <Divider />
      <AppText role="heading" variant="small" isStrong>
        {capitalizeText(formatDate(selectedDate, 'full'))}
      </AppText>
      <QueryView query={{ ...query, data: monthDoses }}>
        {() =>
          selectedDoses.length === 0 ? (
            <HintText>{t('treatments.doses.none')}</HintText>
          ) : (
            <DoseChecklist doses={selectedDoses} />
          )
        }
      </QueryView>
    </Card>
  );
}
