import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../contexts/SettingsContext';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useNow';
import { saveSettings } from '../../services/settings/saveSettings';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';

export function JournalStartCard(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const today = useToday();
  const save = useAction(saveSettings, { successMessage: t('common.saved') });

  return (
    <Card title={t('tracking.start.title')}>
      <DateField
        label={t('tracking.start.label')}
        value={settings.journalStartDate}
        maximumDate={today}
        onChange={(journalStartDate) => save.runAction({ journalStartDate })}
      />
    </Card>
  );
}
