import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { addMonths } from '../../domain/dates';
import { listMonthWeeks, REFERENCE_WEEK } from '../../domain/monthGrid';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import type { CalendarDate, CalendarMonth } from '../../types/primitives';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface MonthCalendarProps {
  month: CalendarMonth;
  maximumMonth?: CalendarMonth;
  onMonthChange(month: CalendarMonth): void;
  /** Returns a `CalendarDay`. */
  renderDay(date: CalendarDate): ReactNode;
}

/** Goes directly inside a `Card`. */
export function MonthCalendar({
  month,
  maximumMonth,
  onMonthChange,
  renderDay,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatter();

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <AppText role="heading" isStrong align="center" style={styles.cell}>
          {capitalizeText(formatMonth(month))}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          isDisabled={maximumMonth !== undefined && month >= maximumMonth}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {REFERENCE_WEEK.map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="mutedText"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Takes most of the card's padding, so that seven 44 pt days fit a 360 pt screen.
  calendar: { marginHorizontal: -SPACING.md, marginTop: -SPACING.sm, gap: SPACING.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
