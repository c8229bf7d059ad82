import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { HabitGridCard } from '../../src/components/habits/HabitGridCard';
import { HabitListCard } from '../../src/components/habits/HabitListCard';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadHabitWeek } from '../../src/services/habits/loadHabitWeek';

export function HabitsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadHabitWeek);

  return (
    <DetailScreen title={t('menu.routes.Habits.label')}>
      <QueryView query={query}>
        {(week) => (
          <>
            <HabitGridCard week={week} />
            <HabitListCard habits={week.habits} />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
