import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../src/components/common/Card';
import { LinkRow } from '../../src/components/common/LinkRow';
import { QueryView } from '../../src/components/common/QueryView';
import { TabScreen } from '../../src/components/common/TabScreen';
import { InjectionsCard } from '../../src/components/injections/InjectionsCard';
import { DoseChecklist } from '../../src/components/preventives/DoseChecklist';
import { PreventivesCard } from '../../src/components/preventives/PreventivesCard';
import { NotificationPermissionNotice } from '../../src/components/settings/NotificationPermissionNotice';
import { AcuteMedicationCard } from '../../src/components/treatments/AcuteMedicationCard';
import { isTreatmentOngoing } from '../../src/domain/treatments/injections';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadTreatmentsOverview } from '../../src/services/treatments/overview';

export function TreatmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadTreatmentsOverview);
  const hasReminders =
    query.data?.injectedTreatments.some(isTreatmentOngoing) ||
    query.data?.todayDoses.some(({ schedule }) => schedule.reminderTimes.length > 0);

  return (
    <TabScreen title={t('common.tabs.Treatments')}>
      {hasReminders && <NotificationPermissionNotice />}
      <QueryView query={query}>
        {({ todayDoses, preventiveTreatments, injectedTreatments }) => (
          <>
            {todayDoses.length > 0 && (
              <Card title={t('treatments.doses.today')}>
                <DoseChecklist doses={todayDoses} />
              </Card>
            )}
            <AcuteMedicationCard />
            <PreventivesCard treatments={preventiveTreatments} />
            <InjectionsCard treatments={injectedTreatments} />
            <Card>
              <LinkRow
                icon="medkit-outline"
                label={t('medications.title')}
                description={t('medications.description')}
                onPress={() => navigate('Medications')}
              />
            </Card>
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
