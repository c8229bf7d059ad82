import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isTreatmentOngoing } from '../../domain/treatments/injections';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadTreatmentsCard } from '../../services/treatments/overview';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { InjectedTreatmentRow } from '../injections/InjectedTreatmentRow';
import { DoseChecklist } from '../preventives/DoseChecklist';

export function TreatmentsCard(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadTreatmentsCard);

  return (
    <QueryView query={query} isLoadingHidden>
      {({ todayDoses, injectedTreatments }) =>
        (todayDoses.length > 0 || injectedTreatments.some(isTreatmentOngoing)) && (
          <Card title={t('treatments.homeTitle')}>
            <DoseChecklist doses={todayDoses} />
            {injectedTreatments.filter(isTreatmentOngoing).map((treatment) => (
              <InjectedTreatmentRow key={treatment.medication.id} treatment={treatment} />
            ))}
          </Card>
        )
      }
    </QueryView>
  );
}
