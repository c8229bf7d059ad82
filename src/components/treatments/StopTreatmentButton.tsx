import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateStopDate } from '../../domain/treatments/validation';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Dialog } from '../common/Dialog';
import { joinLabels } from '../common/joinLabels';

interface StopTreatmentButtonProps {
  medicationName: string;
  minimumDate: CalendarDate;
  stopTreatment(dependencies: Dependencies, stopDate: CalendarDate): Promise<void>;
}

/** Asks for the date on which a preventive or an injected treatment stopped. */
export function StopTreatmentButton({
  medicationName,
  minimumDate,
  stopTreatment,
}: StopTreatmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [stopDate, setStopDate] = useState<CalendarDate | null>(null);
  const closeDialog = (): void => setStopDate(null);
  const stop = useAction(stopTreatment, {
    successMessage: t('common.saved'),
    onSuccess: closeDialog,
  });
  const errorCode =
    stopDate && validateStopDate(stopDate, { startDate: minimumDate, endDate: today });

  return (
    <>
      <Button
        variant="plain"
        label={t('treatments.stop.action')}
        accessibilityLabel={joinLabels(t('treatments.stop.action'), medicationName)}
        onPress={() => setStopDate(today)}
      />
      {stopDate !== null && (
        <Dialog title={medicationName} error={stop.error} onClose={closeDialog}>
          <AppText>{t('treatments.stop.message')}</AppText>
          <DateField
            label={t('treatments.stop.date')}
            value={stopDate}
            maximumDate={today}
            error={
              errorCode
                ? t(`treatments.errors.${errorCode}`, { date: formatDate(minimumDate) })
                : undefined
            }
            onChange={setStopDate}
          />
          <Button
            label={t('treatments.stop.confirm')}
            isDisabled={Boolean(errorCode) || stop.isRunning}
            onPress={() => stop.runAction(stopDate)}
          />
        </Dialog>
      )}
    </>
  );
}
