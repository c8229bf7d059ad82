import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScheduleForm } from '../../src/components/preventives/ScheduleForm';
import { TreatmentFormLoader } from '../../src/components/treatments/TreatmentFormLoader';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadScheduleForm } from '../../src/services/treatments/scheduleForm';

export function ScheduleFormScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useRouteParams<'ScheduleForm'>();
  const query = useJournalQuery(loadScheduleForm, params);
  const title = t(
    params.scheduleId === undefined ? 'treatments.schedule.new' : 'treatments.schedule.edit',
  );
  return <TreatmentFormLoader title={title} query={query} form={ScheduleForm} />;
}
