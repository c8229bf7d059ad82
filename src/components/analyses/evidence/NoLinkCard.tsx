import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Evidence } from '../../../domain/evidence/computeEvidence';
import { computeRisks } from '../../../domain/statistics/mantelHaenszel';
import { useFormatter } from '../../../hooks/useFormatter';
import { getExposureLabel } from '../../../i18n/analysisText';
import { DataTable } from '../../charts/DataTable';
import { CollapsibleCard } from '../../common/CollapsibleCard';
import { HintText } from '../../common/HintText';

interface NoLinkCardProps {
  /** The exposures of level `none`. */
  evidence: Evidence[];
}

export function NoLinkCard({ evidence }: NoLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const rows = evidence.map((item) => {
    const { exposedRisk, unexposedRisk } = computeRisks(item.counts);
    return [getExposureLabel(t, item), formatPercent(exposedRisk), formatPercent(unexposedRisk)];
  });

  return (
    <CollapsibleCard
      title={t('evidence.levels.none')}
      summary={t('evidence.factorCount', { count: evidence.length })}
    >
      <HintText>{t('evidence.noLinkHint')}</HintText>
      <DataTable
        headers={[t('evidence.factor'), t('evidence.exposedDays'), t('evidence.otherDays')]}
        rows={rows}
      />
    </CollapsibleCard>
  );
}
