import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateHabitName } from '../../domain/habits';
import { useAction } from '../../hooks/useAction';
import { saveHabit } from '../../services/habits/editHabits';
import type { Habit } from '../../types/habit';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Field } from '../common/Field';
import { LinkRow } from '../common/LinkRow';
import { Row } from '../common/Row';
import { HabitDialog } from './HabitDialog';

const SUGGESTION_KEYS = [
  'alcohol',
  'skippedMeal',
  'stress',
  'caffeine',
  'screens',
  'dehydration',
] as const;

interface HabitListCardProps {
  habits: Habit[];
}

export function HabitListCard({ habits }: HabitListCardProps): ReactNode {
  const { t } = useTranslation();
  const [editedHabit, setEditedHabit] = useState<Habit | 'new' | null>(null);
  const save = useAction(saveHabit, { successMessage: t('common.saved') });
  const sortedHabits = [...habits].sort((a, b) => Number(a.archived) - Number(b.archived));
  const suggestions = SUGGESTION_KEYS.map((key) => t(`habits.suggestions.${key}`)).filter(
    (name) => validateHabitName(name, habits) === null,
  );

  return (
    <Card title={habits.length > 0 ? t('habits.list') : undefined}>
      {habits.length === 0 && (
        <EmptyState
          icon="checkbox-outline"
          title={t('habits.emptyTitle')}
          message={t('habits.emptyMessage')}
        />
      )}
      {sortedHabits.map((habit) => (
        <LinkRow
          key={habit.id}
          label={habit.name}
          description={habit.archived ? t('habits.archived') : undefined}
          onPress={() => setEditedHabit(habit)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('habits.add')}
        onPress={() => setEditedHabit('new')}
      />
      {suggestions.length > 0 && (
        <Field label={t('habits.suggestionsLabel')}>
          <Row isWrapping>
            {suggestions.map((name) => (
              <Chip
                key={name}
                role="button"
                icon="add"
                label={name}
                accessibilityLabel={t('habits.addSuggestion', { name })}
                isDisabled={save.isRunning}
                onPress={() => save.runAction(null, name)}
              />
            ))}
          </Row>
        </Field>
      )}
      {editedHabit !== null && (
        <HabitDialog
          habit={editedHabit === 'new' ? null : editedHabit}
          habits={habits}
          onClose={() => setEditedHabit(null)}
        />
      )}
    </Card>
  );
}
