import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PAIN_ZONE_IDS } from '../../../constants/painZones';
import type { Analysis } from '../../../domain/analysis/analysisTypes';
import { PainHeatmap } from '../../charts/PainHeatmap';
import { Card } from '../../common/Card';
import { HintText } from '../../common/HintText';
import { AttackCountCard } from './AttackCountCard';

export function HeatmapCard({ locationCounts }: Pick<Analysis, 'locationCounts'>): ReactNode {
  const { t } = useTranslation();
  const title = t('analyses.heatmap.title');
  const categories = PAIN_ZONE_IDS.map((zoneId) => ({
    label: t(`catalog.painZones.${zoneId}`),
    count: locationCounts[zoneId] ?? 0,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

  if (categories.length === 0) {
    return (
      <Card title={title}>
        <HintText>{t('analyses.heatmap.empty')}</HintText>
      </Card>
    );
  }
  return (
    <AttackCountCard
      title={title}
      categoryHeader={t('analyses.heatmap.zone')}
      categories={categories}
    >
      <PainHeatmap locationCounts={locationCounts} />
    </AttackCountCard>
  );
}
