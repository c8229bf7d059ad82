import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAttackDateRange } from '../../domain/attacks/coverage';
import { getMonth, isDateInRange } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useNow } from '../../hooks/useNow';
import { type HistoryItem, loadHistoryMonth } from '../../services/history/loadHistory';
import type { HistoryCriteria } from '../../types/history';
import type { CalendarDate } from '../../types/primitives';
import { Button } from '../common/Button';
import type { DayMark } from '../common/CalendarDay';
import { CalendarLegend } from '../common/CalendarLegend';
import { Card } from '../common/Card';
import { DayPickerCalendar } from '../common/DayPickerCalendar';
import { HintText } from '../common/HintText';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';
import { TONES } from '../common/tones';
import { getAttackTone } from './attackTone';
import { HistoryRow } from './HistoryRow';

/** A day with several attacks takes the first mark that applies. */
const MARKS = [
  { tone: 'danger', icon: 'flash', labelKey: 'history.severeMigraine' },
  { tone: 'warning', icon: 'flash-outline', labelKey: 'catalog.headacheTypes.migraine' },
  { tone: 'neutral', icon: 'ellipse-outline', labelKey: 'catalog.headacheTypes.other' },
] as const;

interface HistoryCalendarProps {
  criteria: HistoryCriteria;
}

export function HistoryCalendar({ criteria }: HistoryCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { formatDate } = useFormatter();
  const now = useNow();
  const today = getInstantDate(now);
  const [selectedDate, setSelectedDate] = useState(today);
  const query = useJournalQuery(loadHistoryMonth, criteria, getMonth(selectedDate));
  const marks = MARKS.map((mark) => ({ ...TONES[mark.tone], ...mark, label: t(mark.labelKey) }));
  const datedItems = (query.data ?? []).map((item) => ({
    ...item,
    range: getAttackDateRange(item.attack, now),
  }));

  function listItems(date: CalendarDate): HistoryItem[] {
    return datedItems.filter(({ range }) => isDateInRange(date, range));
  }

  function findMark(date: CalendarDate): DayMark | undefined {
    const tones = listItems(date).map(({ attack }) => getAttackTone(attack));
    return marks.find(({ tone }) => tones.includes(tone));
  }

  const selectedItems = listItems(selectedDate);
  return (
    <>
      <Card>
        <DayPickerCalendar value={selectedDate} findMark={findMark} onChange={setSelectedDate} />
        <CalendarLegend marks={marks} />
      </Card>
      <SectionHeader title={formatDate(selectedDate, 'full')} />
      <QueryView query={query}>
        {() =>
          selectedItems.length === 0 ? (
            <HintText>{t('history.emptyDay')}</HintText>
          ) : (
            selectedItems.map((item) => <HistoryRow key={item.attack.id} item={item} />)
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        label={t('history.addOnDay')}
        onPress={() => navigate('AttackDetail', { date: selectedDate })}
      />
    </>
  );
}
