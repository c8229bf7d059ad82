import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { findHabitAnswer } from '../../domain/habits';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { toggleHabitAnswer } from '../../services/habits/answerHabits';
import type { HabitWeek } from '../../services/habits/loadHabitWeek';
import type { Habit } from '../../types/habit';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { Touchable } from '../common/Touchable';
import { ANSWER_TEXT_COLORS, getAnswerName, getAnswerStyle } from './answerStyles';

const ANSWER_ICONS = { yes: 'checkmark', no: 'close', unanswered: 'help' } as const;

interface HabitGridRowProps {
  habit: Habit;
  week: HabitWeek;
}

/** Each tap moves a day from unanswered to Yes, to No, and back to unanswered. */
export function HabitGridRow({ habit, week }: HabitGridRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const toggle = useAction(toggleHabitAnswer);

  return (
    <Column gap="xs">
      <AppText variant="small" isStrong>
        {habit.name}
      </AppText>
      <View style={styles.week}>
        {week.dates.map((date) => {
          const answer = findHabitAnswer(week.entries, habit.id, date);
          const answerName = getAnswerName(answer);
          const color = ANSWER_TEXT_COLORS[answerName];
          return (
            <Touchable
              key={date}
              style={styles.day}
              aria-label={joinLabels(
                habit.name,
                formatDate(date, 'weekdayDayMonth'),
                t(`habits.answers.${answerName}`),
              )}
              onPress={() => toggle.runAction(habit.id, answer === null, date)}
            >
              <View style={[getAnswerStyle(colors, answerName), styles.cell]}>
                <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                  {formatDate(date, 'weekdayShort')}
                </AppText>
                <Icon name={ANSWER_ICONS[answerName]} size={18} color={color} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Takes half of the card's padding, so that seven 44 pt days fit a 360 pt screen.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  day: { flex: 1 },
  cell: { marginHorizontal: 2, paddingVertical: 4 },
});
