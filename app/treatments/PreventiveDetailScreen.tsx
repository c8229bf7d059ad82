import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { UnavailableScreen } from '../../src/components/common/UnavailableScreen';
import { AdherenceCard } from '../../src/components/preventives/AdherenceCard';
import { DoseCalendar } from '../../src/components/preventives/DoseCalendar';
import { SchedulesCard } from '../../src/components/preventives/SchedulesCard';
import { useRouteParams } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadPreventiveDetail } from '../../src/services/treatments/preventives';

export function PreventiveDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { medicationId } = useRouteParams<'PreventiveDetail'>();
  const query = useJournalQuery(loadPreventiveDetail, medicationId);
  const title = query.data?.treatment.medication.name ?? t('treatments.preventives.title');

  if (query.data === null) {
    return <UnavailableScreen title={title} message={t('treatments.preventives.unavailable')} />;
  }
  return (
    <DetailScreen title={title}>
      <QueryView query={query}>
        {(data) =>
          data && (
            <>
              <AdherenceCard periods={data.adherencePeriods} />
              <DoseCalendar treatment={data.treatment} />
              <SchedulesCard treatment={data.treatment} />
            </>
          )
        }
      </QueryView>
    </DetailScreen>
  );
}
