import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { QueryView } from '../../src/components/common/QueryView';
import { InjectedTreatmentCard } from '../../src/components/injections/InjectedTreatmentCard';
import { InjectionCalendar } from '../../src/components/injections/InjectionCalendar';
import { InjectionLogCard } from '../../src/components/injections/InjectionLogCard';
import { LogInjectionButton } from '../../src/components/injections/LogInjectionButton';
import { getMonth } from '../../src/domain/dates';
import { type InjectedTreatment, isTreatmentOngoing } from '../../src/domain/treatments/injections';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { useToday } from '../../src/hooks/useNow';
import { loadInjectionLog } from '../../src/services/treatments/injections';

function renderTreatment(treatment: InjectedTreatment): ReactNode {
  return <InjectedTreatmentCard key={treatment.medication.id} treatment={treatment} />;
}

export function InjectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(useToday()));
  const query = useJournalQuery(loadInjectionLog, month);

  return (
    <DetailScreen
      title={t('injections.title')}
      footer={<LogInjectionButton variant="primary" treatments={query.data?.treatments ?? []} />}
    >
      <QueryView query={query}>
        {(log) => (
          <>
            {log.treatments.filter(isTreatmentOngoing).map(renderTreatment)}
            <InjectionCalendar log={log} onMonthChange={setMonth} />
            <InjectionLogCard log={log} />
            {log.treatments
              .filter((treatment) => !isTreatmentOngoing(treatment))
              .map(renderTreatment)}
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
