import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resizeReminderTimes } from '../../domain/treatments/schedules';
import type { TimeOfDay } from '../../types/primitives';
import { Card } from '../common/Card';
import { DateTimeButton } from '../common/DateTimeButton';
import { Row } from '../common/Row';
import { SwitchRow } from '../common/SwitchRow';
import { NotificationPermissionNotice } from '../settings/NotificationPermissionNotice';

interface DoseRemindersCardProps {
  /** One time per dose, or none. */
  value: TimeOfDay[];
  dosesPerDay: number;
  onChange(value: TimeOfDay[]): void;
}

export function DoseRemindersCard({
  value,
  dosesPerDay,
  onChange,
}: DoseRemindersCardProps): ReactNode {
  const { t } = useTranslation();

  function replaceTime(doseIndex: number, newTime: TimeOfDay): void {
    onChange(value.map((time, index) => (index === doseIndex ? newTime : time)));
  }

  return (
    <Card>
      <SwitchRow
        label={t('treatments.schedule.reminders')}
        description={t('treatments.schedule.remindersHint')}
        value={value.length > 0}
        onChange={(isOn) => onChange(isOn ? resizeReminderTimes([], dosesPerDay) : [])}
      />
      {value.length > 0 && (
        <>
          <Row isWrapping>
            {value.map((time, doseIndex) => (
              <DateTimeButton
                key={doseIndex}
                mode="time"
                label={t('treatments.schedule.reminderTime', { number: doseIndex + 1 })}
                value={time}
                onChange={(newTime) => replaceTime(doseIndex, newTime)}
              />
            ))}
          </Row>
          <NotificationPermissionNotice />
        </>
      )}
    </Card>
  );
}
