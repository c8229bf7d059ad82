import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_HABIT_NAME_LENGTH, validateHabitName } from '../../domain/habits';
import { useAction } from '../../hooks/useAction';
import { deleteHabit, saveHabit, setHabitArchived } from '../../services/habits/editHabits';
import type { Habit } from '../../types/habit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface HabitDialogProps {
  /** Null to create a habit. */
  habit: Habit | null;
  habits: Habit[];
  onClose(): void;
}

export function HabitDialog({ habit, habits, onClose }: HabitDialogProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(habit?.name ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const save = useAction(saveHabit, { successMessage: t('common.saved'), onSuccess: onClose });
  const archiving = useAction(setHabitArchived, {
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const deletion = useAction(deleteHabit, {
    successMessage: t('habits.deleted'),
    onSuccess: onClose,
  });
  const nameError = validateHabitName(
    name,
    habits.filter(({ id }) => id !== habit?.id),
  );
  const isErrorShown = nameError !== null && (isSubmitted || nameError === 'tooLong');

  function submitName(): void {
    setIsSubmitted(true);
    if (nameError === null) {
      void save.runAction(habit, name);
    }
  }

  // The same Dialog changes its content: iOS cannot present a modal while it dismisses another.
  if (habit && isDeleting) {
    return (
      <Dialog
        title={t('habits.deleteTitle', { name: habit.name })}
        error={deletion.error}
        onClose={() => setIsDeleting(false)}
      >
        <AppText>{t('habits.deleteMessage')}</AppText>
        <Button
          variant="danger"
          label={t('habits.confirmDelete')}
          onPress={() => deletion.runAction(habit.id)}
        />
        <Button variant="plain" label={t('common.cancel')} onPress={() => setIsDeleting(false)} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t(habit ? 'habits.edit' : 'habits.add')}
      error={save.error ?? archiving.error}
      onClose={onClose}
    >
      <TextField
        label={t('habits.name')}
        value={name}
        error={
          isErrorShown
            ? t(`habits.errors.${nameError}`, { maxLength: MAX_HABIT_NAME_LENGTH })
            : undefined
        }
        autoFocus={habit === null}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} isDisabled={save.isRunning} onPress={submitName} />
      {habit && (
        <>
          <Button
            variant="secondary"
            label={t(habit.archived ? 'habits.unarchive' : 'habits.archive')}
            onPress={() => archiving.runAction(habit, !habit.archived)}
          />
          <Button variant="danger" label={t('common.delete')} onPress={() => setIsDeleting(true)} />
        </>
      )}
    </Dialog>
  );
}
