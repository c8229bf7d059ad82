import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EvidenceSection } from '../../src/components/analyses/evidence/EvidenceSection';
import { MethodButton } from '../../src/components/analyses/evidence/MethodButton';
import { CorrelationCard } from '../../src/components/analyses/period/CorrelationCard';
import { HeatmapCard } from '../../src/components/analyses/period/HeatmapCard';
import { KpiCard } from '../../src/components/analyses/period/KpiCard';
import { MonthlyFrequencyCard } from '../../src/components/analyses/period/MonthlyFrequencyCard';
import { OnsetCards } from '../../src/components/analyses/period/OnsetCards';
import { PeriodSelector } from '../../src/components/analyses/PeriodSelector';
import { TreatmentResponseCard } from '../../src/components/analyses/TreatmentResponseCard';
import { Button } from '../../src/components/common/Button';
import { Notice } from '../../src/components/common/Notice';
import { QueryView } from '../../src/components/common/QueryView';
import { SectionHeader } from '../../src/components/common/SectionHeader';
import { TabScreen } from '../../src/components/common/TabScreen';
import { DEFAULT_PERIOD_DAY_COUNT } from '../../src/domain/analysis/ranges';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadAnalysis } from '../../src/services/analysis/loadAnalysis';

export function AnalysesScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [periodDayCount, setPeriodDayCount] = useState(DEFAULT_PERIOD_DAY_COUNT);
  const query = useJournalQuery(loadAnalysis, periodDayCount);

  return (
    <TabScreen title={t('common.tabs.Analyses')} headerAccessory={<MethodButton />}>
      <QueryView query={query}>
        {(analysis) => (
          <>
            <EvidenceSection evidence={analysis.evidence} />

            <SectionHeader title={t('analyses.periodSection')} />
            <PeriodSelector value={periodDayCount} onChange={setPeriodDayCount} />
            <KpiCard period={analysis.period} kpis={analysis.kpis} />
            <MonthlyFrequencyCard months={analysis.months} />
            <HeatmapCard locationCounts={analysis.locationCounts} />
            {analysis.kpis.attackCount > 0 && <OnsetCards onsets={analysis.onsets} />}
            <CorrelationCard correlations={analysis.correlations} />

            {analysis.treatmentResponses.length > 0 && (
              <>
                <SectionHeader title={t('analyses.response.title')} />
                <TreatmentResponseCard responses={analysis.treatmentResponses} />
              </>
            )}
            <Button
              icon="document-text-outline"
              label={t('analyses.createReport')}
              onPress={() => navigate('Reports')}
            />
            <Notice message={t('common.disclaimer')} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
