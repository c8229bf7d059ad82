import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countIncompleteDays, findHabitAnswer, listUnansweredHabits } from '../../domain/habits';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { useToday } from '../../hooks/useNow';
import { answerNoToRemainingHabits, toggleHabitAnswer } from '../../services/habits/answerHabits';
import { type HabitWeek, loadHabitWeek } from '../../services/habits/loadHabitWeek';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { LinkRow } from '../common/LinkRow';
import { QueryView } from '../common/QueryView';
import { HabitToggle } from '../habits/HabitToggle';

export function HabitsCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const today = useToday();
  const query = useJournalQuery(loadHabitWeek);
  const toggle = useAction(toggleHabitAnswer);
  const answerNo = useAction(answerNoToRemainingHabits, { successMessage: t('common.saved') });

  function renderWeek({ dates, habits, entries }: HabitWeek): ReactNode {
    const activeHabits = habits.filter(({ archived }) => !archived);
    const incompleteDayCount = countIncompleteDays(habits, entries, dates.slice(0, -1));
    return (
      <Card title={t('habits.today')}>
        {activeHabits.length === 0 && (
          <LinkRow
            label={t('habits.choose')}
            description={t('menu.routes.Habits.description')}
            onPress={() => navigate('Habits')}
          />
        )}
        {activeHabits.map(({ id, name }) => (
          <HabitToggle
            key={id}
            name={name}
            answer={findHabitAnswer(entries, id, today)}
            onPress={(value) => toggle.runAction(id, value)}
          />
        ))}
        {listUnansweredHabits(habits, entries, today).length > 0 && (
          <Button
            variant="plain"
            label={t('habits.noToRemaining')}
            onPress={() => answerNo.runAction()}
          />
        )}
        {incompleteDayCount > 0 && (
          <>
            <Divider />
            <LinkRow
              icon="calendar-outline"
              label={t('habits.incompleteDays', { count: incompleteDayCount })}
              onPress={() => navigate('Habits')}
            />
          </>
        )}
      </Card>
    );
  }

  return (
    <QueryView query={query} isLoadingHidden>
      {renderWeek}
    </QueryView>
  );
}
