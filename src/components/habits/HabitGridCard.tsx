import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnansweredHabits } from '../../domain/habits';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { answerNoToRemainingHabits } from '../../services/habits/answerHabits';
import type { HabitWeek } from '../../services/habits/loadHabitWeek';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Field } from '../common/Field';
import { HintText } from '../common/HintText';
import { joinLabels } from '../common/joinLabels';
import { Row } from '../common/Row';
import { HabitGridRow } from './HabitGridRow';

interface HabitGridCardProps {
  week: HabitWeek;
}

export function HabitGridCard({ week }: HabitGridCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const answerNo = useAction(answerNoToRemainingHabits, { successMessage: t('common.saved') });
  const activeHabits = week.habits.filter(({ archived }) => !archived);
  const incompleteDates = week.dates.filter(
    (date) => listUnansweredHabits(week.habits, week.entries, date).length > 0,
  );

  if (activeHabits.length === 0) {
    return null;
  }
  return (
    <Card title={t('habits.week')}>
      <HintText>{t('habits.gridHint')}</HintText>
      {activeHabits.map((habit) => (
        <HabitGridRow key={habit.id} habit={habit} week={week} />
      ))}
      {incompleteDates.length > 0 && (
        <Field label={t('habits.noToRemaining')}>
          <Row isWrapping>
            {incompleteDates.map((date) => (
              <Chip
                key={date}
                role="button"
                label={formatDate(date, 'weekdayDayMonth')}
                accessibilityLabel={joinLabels(
                  t('habits.noToRemaining'),
                  formatDate(date, 'weekdayDayMonth'),
                )}
                onPress={() => answerNo.runAction(date)}
              />
            ))}
          </Row>
        </Field>
      )}
    </Card>
  );
}
