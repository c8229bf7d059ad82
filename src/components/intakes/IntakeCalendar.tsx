import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useToday } from '../../hooks/useNow';
import { loadMonthIntakes } from '../../services/medications/intakes';
import { CalendarDay, type DayMark } from '../common/CalendarDay';
import { CalendarLegend } from '../common/CalendarLegend';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { MonthCalendar } from '../common/MonthCalendar';
import { QueryView } from '../common/QueryView';
import { TONES } from '../common/tones';
import { IntakeRow } from './IntakeRow';

export function IntakeCalendar(): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useJournalQuery(loadMonthIntakes, month);
  const intakeDates = new Set(query.data?.map(({ takenAt }) => getInstantDate(takenAt)));
  const mark: DayMark = { ...TONES.warning, icon: 'medical', label: t('medications.intakes.mark') };

  return (
    <>
      <Card>
        <MonthCalendar
          month={month}
          maximumMonth={currentMonth}
          onMonthChange={setMonth}
          renderDay={(date) => (
            <CalendarDay date={date} mark={intakeDates.has(date) ? mark : undefined} />
          )}
        />
        <CalendarLegend marks={[mark]} />
      </Card>
      <QueryView query={query}>
        {(intakes) =>
          intakes.length === 0 ? (
            <Card>
              <EmptyState icon="leaf-outline" title={t('medications.intakes.empty')} />
            </Card>
          ) : (
            <Card title={t('medications.intakes.count', { count: intakes.length })}>
              {intakes.map((intake) => (
                <IntakeRow key={intake.id} intake={intake} />
              ))}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
